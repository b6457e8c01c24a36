import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import Card from '../common/Card';
import BiggestFishCard from './BiggestFishCard';
import BiteTotals from './BiteTotals';
import DistributionCards from './DistributionCards';
import EffortTotals from './EffortTotals';
import RecastCard from './RecastCard';
import SpeciesCard from './SpeciesCard';
import TacticsCard from './TacticsCard';

/**
 * Displays the cards of a scope that has bites. The lower cards take the scope from the loaded
 * `overview`, so their slower queries never delay it.
 * @param {object} overview - The data of `useOverview`.
 * @param {string[]} personalBestIds
 */
const StatsCards = ({ overview, personalBestIds }) => {
  const { request, totals, effort, biggestFish, speciesList } = overview;
  const { scope } = request;

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Card>
        <BiteTotals totals={totals} />
        <EffortTotals effort={effort} />
      </Card>
      <BiggestFishCard
        fish={biggestFish}
        year={scope.year}
        isPersonalBest={personalBestIds.includes(biggestFish?.id)}
      />
      {speciesList.length > 0 && (
        <SpeciesCard
          speciesList={speciesList}
          scope={scope}
          landedCount={totals.landedCount}
          personalBestIds={personalBestIds}
        />
      )}
      <TacticsCard scope={scope} />
      <RecastCard scope={scope} />
      <DistributionCards scope={scope} />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.md },
});

export default StatsCards;
