import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../config/theme';
import { formatTacticDetail, getTacticFigure, TacticRowKind } from '../../domain/tacticRows';
import { formatTacticName, TacticDimension } from '../../domain/tactics';
import { joinDetails } from '../../domain/text';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import { useNavigationActions } from '../../hooks/useNavigationActions';
import AppIcon from '../common/AppIcon';
import AppPressable from '../common/AppPressable';
import AppText from '../common/AppText';
import Row from '../common/Row';
import BarItem from './BarItem';
import TacticKindHeading from './TacticKindHeading';

const TooEarlyItem = ({ name, detail, hasChevron }) => (
  <Row style={styles.tooEarlyItem}>
    <Row variant="spread" style={styles.texts}>
      <AppText variant="label" style={styles.text}>
        {name}
      </AppText>
      <AppText variant="caption" color="textMuted" style={styles.text}>
        {detail}
      </AppText>
    </Row>
    <AppIcon name="chevron-forward" size={16} color={hasChevron ? 'textMuted' : 'transparent'} />
  </Row>
);

/**
 * Displays one row of "What worked". A row that has bites opens them in Catches. All props but
 * `request` are the fields of a row from `buildTacticRows`.
 * @param {object} request - The `scope`, `dimension` and `distanceUnit` that produced the row.
 */
const TacticItem = ({ tactic, kind, isFirstOfKind, fraction, hasClearLead, request }) => {
  const { weightUnit } = useDisplayFormats();
  const { openCatches } = useNavigationActions();
  const { scope, dimension, distanceUnit } = request;
  const { key, location } = tactic;
  const hasBites = tactic.biteCount > 0;
  const name = formatTacticName(tactic, dimension, distanceUnit);
  const needsLocation = scope.location === null && dimension !== TacticDimension.LOCATION;
  const title = needsLocation && location ? joinDetails([name, location.name]) : name;
  const { figure, emphasis } = getTacticFigure(tactic, kind);
  const detail = formatTacticDetail(tactic, kind, weightUnit);
  const label = joinDetails([title, hasClearLead && t`Clear lead`, figure, detail]);

  const openBites = () =>
    openCatches({
      year: scope.year,
      location: location ?? scope.location,
      group: { dimension, key, name },
    });

  const content =
    kind === TacticRowKind.TOO_EARLY ? (
      <TooEarlyItem name={title} detail={detail} hasChevron={hasBites} />
    ) : (
      <BarItem
        name={title}
        figure={figure}
        emphasis={emphasis}
        fraction={fraction}
        detail={detail}
        hasClearLead={hasClearLead}
        hasChevron={hasBites}
      />
    );

  return (
    <>
      {isFirstOfKind && <TacticKindHeading kind={kind} />}
      {hasBites ? (
        <AppPressable aria-label={label} onPress={openBites}>
          {content}
        </AppPressable>
      ) : (
        <View accessible role="group" aria-label={label}>
          {content}
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  tooEarlyItem: { minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  texts: { flex: 1 },
  text: { flexShrink: 1 },
});

export default TacticItem;
