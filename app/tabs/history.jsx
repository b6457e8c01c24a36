import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import HistoryActions from '../../components/history/HistoryActions';
import HistoryHeader from '../../components/history/HistoryHeader';
import SessionList from '../../components/history/SessionList';
import Screen from '../../components/layout/Screen';
import EmptyState from '../../components/states/EmptyState';
import QueryPlaceholder from '../../components/states/QueryPlaceholder';
import { spacing } from '../../config/theme';
import { EMPTY_FILTERS } from '../../domain/history';
import { useAppStore } from '../../hooks/useAppStore';
import { useNavigationActions } from '../../hooks/useNavigationActions';
import { useSessionPages } from '../../hooks/useSessionPages';
import { useSettingsCommands } from '../../hooks/useSettingsCommands';
import HistoryFiltersSheet from '../sheets/history-filters';
import HistorySortSheet from '../sheets/history-sort';

const selectRequest = ({ preferences }) => ({
  view: preferences.historyView,
  filters: preferences.lastFilters,
  sort: preferences.lastSort,
  weightUnit: preferences.weightUnit,
});

/** The History tab. */
const HistoryScreen = ({ navigation }) => {
  const { savePreference } = useSettingsCommands();
  const { openSession, openCatches, viewStripPhoto } = useNavigationActions();
  const request = useAppStore(useShallow(selectRequest));
  const hasActiveSession = useAppStore((state) => state.activeSession !== null);
  const query = useSessionPages(request);
  const [openSheetName, setOpenSheetName] = useState(null);

  const saveFilters = (filters) => savePreference('lastFilters', filters);
  const closeSheet = () => setOpenSheetName(null);
  const addPastSession = () => navigation.navigate('PastSession');

  const actions = (
    <HistoryActions onFindCatch={() => openCatches()} onAddPastSession={addPastSession} />
  );

  const renderSessions = () => {
    if (!query.data) {
      return (
        <QueryPlaceholder
          query={query}
          errorTitle={t`Could not load your history`}
          loadingLabel={t`Loading your history`}
        />
      );
    }
    if (query.data.matchCount > 0) {
      return (
        <SessionList
          query={query}
          header={actions}
          onOpenSession={openSession}
          onViewPhoto={viewStripPhoto}
        />
      );
    }
    const hasCompletedSessions = query.data.totalCount > 0;
    const canHaveCatches = hasCompletedSessions || hasActiveSession;
    return (
      <>
        {canHaveCatches && <View style={styles.actions}>{actions}</View>}
        {hasCompletedSessions ? (
          <EmptyState
            title={t`No matches`}
            message={t`None of your sessions fit these filters.`}
            action={{ title: t`Clear filters`, onPress: () => saveFilters(EMPTY_FILTERS) }}
          />
        ) : (
          <EmptyState
            title={t`No completed sessions yet.`}
            message={t`When you end a session, it’s kept here with its rods, bites and photos.`}
            action={
              canHaveCatches
                ? null
                : { title: t`Add past session`, icon: 'add', onPress: addPastSession }
            }
          />
        )}
      </>
    );
  };

  return (
    <Screen>
      <HistoryHeader
        request={request}
        counts={query.data}
        onChangeView={(view) => savePreference('historyView', view)}
        onOpenFilters={() => setOpenSheetName('filters')}
        onOpenSort={() => setOpenSheetName('sort')}
      />
      {renderSessions()}
      {openSheetName === 'filters' && (
        <HistoryFiltersSheet
          filters={request.filters}
          onChange={saveFilters}
          onClose={closeSheet}
        />
      )}
      {openSheetName === 'sort' && (
        <HistorySortSheet
          sort={request.sort}
          onChange={(sort) => savePreference('lastSort', sort)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  actions: { padding: spacing.md },
});

export default HistoryScreen;
