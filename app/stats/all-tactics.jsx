import { t } from '@lingui/core/macro';
import BackHeader from '../../components/layout/BackHeader';
import Screen from '../../components/layout/Screen';
import QueryPlaceholder from '../../components/states/QueryPlaceholder';
import StatsList from '../../components/stats/StatsList';
import TacticItem from '../../components/stats/TacticItem';
import { buildTacticRows } from '../../domain/tacticRows';
import { getDimensionLabels } from '../../domain/tactics';
import { useTactics } from '../../hooks/useStatsQueries';

/** Every row of "What worked". The route parameters are `scope` and `dimension`. */
const AllTacticsScreen = ({ navigation, route }) => {
  const { scope, dimension } = route.params;
  const query = useTactics(scope, dimension);

  return (
    <Screen background="surface">
      <BackHeader title={t`What worked`} onBack={navigation.goBack} />
      {query.data ? (
        <StatsList
          scope={scope}
          subject={getDimensionLabels()[dimension]}
          data={buildTacticRows(query.data.tactics)}
          keyExtractor={(row) => row.tactic.id}
          renderItem={({ item }) => <TacticItem {...item} request={query.data.request} />}
        />
      ) : (
        <QueryPlaceholder
          query={query}
          errorTitle={t`Could not load what worked`}
          loadingLabel={t`Loading what worked`}
        />
      )}
    </Screen>
  );
};

export default AllTacticsScreen;
