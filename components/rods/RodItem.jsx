import { plural, t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { formatBait, formatInterval } from '../../domain/rods';
import { formatSetup } from '../../domain/setup';
import { isSameText, joinDetails } from '../../domain/text';
import { MS_PER_MINUTE } from '../../domain/time';
import { formatMinutes } from '../../domain/timeFormats';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import AppIcon from '../common/AppIcon';
import AppPressable from '../common/AppPressable';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Row from '../common/Row';
import SplitRow from '../common/SplitRow';

const describeSetups = (fishedSetups, distanceUnit) => {
  const hasOneSwim = fishedSetups.every(({ setup }) =>
    isSameText(setup.swim, fishedSetups[0].setup.swim),
  );
  return fishedSetups.map(({ key, setup, durationMs, biteCount }) => ({
    key,
    bait: formatBait(setup),
    details: formatSetup({ ...setup, bait: '', swim: hasOneSwim ? '' : setup.swim }, distanceUnit),
    bites: plural(biteCount, { one: '# bite', other: '# bites' }),
    hasBites: biteCount > 0,
    duration: durationMs > 0 ? formatMinutes(Math.round(durationMs / MS_PER_MINUTE)) : '',
  }));
};

const Caption = ({ text }) =>
  text !== '' && (
    <AppText variant="caption" color="textMuted">
      {text}
    </AppText>
  );

/**
 * Displays a rod of a completed session with each setup that it fished.
 * @param {object} rod
 * @param {object[]} fishedSetups - From `listFishedSetups`.
 * @param {function} onPress - Receives the rod.
 */
const RodItem = ({ rod, fishedSetups, onPress }) => {
  const { distanceUnit } = useDisplayFormats();
  const rodNumber = rod.number;
  const rows = describeSetups(fishedSetups, distanceUnit);
  const summary = rows
    .map((row) => joinDetails([row.bait, row.details, row.bites, row.duration]))
    .join(', ');

  return (
    <AppPressable
      aria-label={t`Edit rod ${rodNumber}`}
      accessibilityValue={{ text: summary }}
      onPress={() => onPress(rod)}
      style={styles.item}
    >
      <Row>
        <Badge variant="primary" label={t`Rod ${rodNumber}`} />
        <AppText variant="caption" color="textMuted" style={styles.interval}>
          {formatInterval(rod.intervalMin)}
        </AppText>
        <AppIcon name="create-outline" color="textMuted" />
      </Row>
      {rows.map((row) => (
        <SplitRow
          key={row.key}
          trailing={
            <>
              <AppText variant="label" color={row.hasBites ? 'text' : 'textMuted'}>
                {row.bites}
              </AppText>
              <Caption text={row.duration} />
            </>
          }
        >
          <AppText variant="subheading">{row.bait}</AppText>
          <Caption text={row.details} />
        </SplitRow>
      ))}
    </AppPressable>
  );
};

const styles = StyleSheet.create({
  item: { gap: spacing.sm, paddingVertical: spacing.md },
  interval: { flex: 1 },
});

export default RodItem;
