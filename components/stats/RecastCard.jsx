import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { buildRecastRows } from '../../domain/recastBands';
import { joinDetails } from '../../domain/text';
import { useRecastBands } from '../../hooks/useStatsQueries';
import AppText from '../common/AppText';
import Card from '../common/Card';
import QueryPlaceholder from '../states/QueryPlaceholder';
import BarItem from './BarItem';
import CardHeading from './CardHeading';

const BandItem = ({ name, figure, emphasis, fraction, detail }) => (
  <View accessible role="group" aria-label={joinDetails([name, figure, detail])}>
    <BarItem name={name} figure={figure} emphasis={emphasis} fraction={fraction} detail={detail} />
  </View>
);

const BandList = ({ bands }) =>
  bands.some((band) => band.rodMs > 0) ? (
    <View>
      {buildRecastRows(bands).map((row) => (
        <BandItem key={row.name} {...row} />
      ))}
    </View>
  ) : (
    <AppText variant="bodySmall" color="textMuted" style={styles.message}>
      {t`No casts recorded yet. Start a rod’s timer each time you cast to fill this in.`}
    </AppText>
  );

/**
 * Displays "When to recast": the bite rate by time since the cast.
 * @param {object} scope
 */
const RecastCard = ({ scope }) => {
  const query = useRecastBands(scope);

  return (
    <Card style={styles.card}>
      <CardHeading
        title={t`When to recast`}
        subtitle={t`How often bites came, by time since the cast`}
        isOutdated={query.isOutdated}
      />
      {query.data ? (
        <BandList bands={query.data.bands} />
      ) : (
        <QueryPlaceholder
          variant="cardBody"
          query={query}
          errorTitle={t`Could not load when to recast`}
          loadingLabel={t`Loading when to recast`}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.sm },
  message: { marginVertical: spacing.sm },
});

export default RecastCard;
