import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { formatInteger } from '../../domain/numbers';
import { buildTacticRows } from '../../domain/tacticRows';
import { getDimensionLabels, TacticDimension } from '../../domain/tactics';
import { useTactics } from '../../hooks/useStatsQueries';
import AppButton from '../common/AppButton';
import Card from '../common/Card';
import Chip from '../common/Chip';
import HorizontalScroller from '../common/HorizontalScroller';
import QueryPlaceholder from '../states/QueryPlaceholder';
import CardHeading from './CardHeading';
import TacticItem from './TacticItem';

const MAX_ROW_COUNT = 5;

const DimensionChips = ({ selectedDimension, onSelect }) => (
  <HorizontalScroller role="radiogroup" aria-label={t`Group by`}>
    {Object.entries(getDimensionLabels()).map(([dimension, label]) => (
      <Chip
        key={dimension}
        role="radio"
        label={label}
        isSelected={dimension === selectedDimension}
        onPress={() => onSelect(dimension)}
      />
    ))}
  </HorizontalScroller>
);

const TopTactics = ({ request, tactics }) => {
  const navigation = useNavigation();
  const { scope, dimension } = request;
  const rowCount = formatInteger(tactics.length);

  return (
    <View>
      {buildTacticRows(tactics)
        .slice(0, MAX_ROW_COUNT)
        .map((row) => (
          <TacticItem key={row.tactic.id} {...row} request={request} />
        ))}
      {tactics.length > MAX_ROW_COUNT && (
        <AppButton
          variant="neutral"
          size="regular"
          title={t`Show all ${rowCount}`}
          onPress={() => navigation.navigate('AllTactics', { scope, dimension })}
          style={styles.showAll}
        />
      )}
    </View>
  );
};

/**
 * Displays "What worked": the bite rates by bait, hook, distance, swim, spot or location.
 * @param {object} scope
 */
const TacticsCard = ({ scope }) => {
  const [dimension, setDimension] = useState(TacticDimension.BAIT);
  const query = useTactics(scope, dimension);

  return (
    <Card style={styles.card}>
      <CardHeading title={t`What worked`} isOutdated={query.isOutdated} />
      <DimensionChips selectedDimension={dimension} onSelect={setDimension} />
      {query.data ? (
        <TopTactics request={query.data.request} tactics={query.data.tactics} />
      ) : (
        <QueryPlaceholder
          variant="cardBody"
          query={query}
          errorTitle={t`Could not load what worked`}
          loadingLabel={t`Loading what worked`}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.sm },
  showAll: { marginVertical: spacing.sm },
});

export default TacticsCard;
