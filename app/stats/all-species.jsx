import { t } from '@lingui/core/macro';
import Divider from '../../components/common/Divider';
import BackHeader from '../../components/layout/BackHeader';
import Screen from '../../components/layout/Screen';
import QueryPlaceholder from '../../components/states/QueryPlaceholder';
import SpeciesItem from '../../components/stats/SpeciesItem';
import StatsList from '../../components/stats/StatsList';
import { usePersonalBestIds } from '../../hooks/usePersonalBestIds';
import { useOverview } from '../../hooks/useStatsQueries';

/** Every row of "Best by species". The route parameter is `scope`. */
const AllSpeciesScreen = ({ navigation, route }) => {
  const { scope } = route.params;
  const query = useOverview(scope);
  const personalBestIds = usePersonalBestIds();

  return (
    <Screen background="surface">
      <BackHeader title={t`Best by species`} onBack={navigation.goBack} />
      {query.data ? (
        <StatsList
          scope={scope}
          data={query.data.speciesList}
          ItemSeparatorComponent={Divider}
          renderItem={({ item }) => (
            <SpeciesItem
              species={item}
              scope={scope}
              isPersonalBest={personalBestIds.includes(item.biggestFish.id)}
            />
          )}
        />
      ) : (
        <QueryPlaceholder
          query={query}
          errorTitle={t`Could not load your stats`}
          loadingLabel={t`Loading your stats`}
        />
      )}
    </Screen>
  );
};

export default AllSpeciesScreen;
