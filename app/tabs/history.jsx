import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import HistoryHeader from '../../components/history/HistoryHeader';
import SessionList from '../../components/history/SessionList';
import Screen from '../../components/layout/Screen';
import EmptyState from '../../components/states/EmptyState';
import QueryPlaceholder from '../../components/states/QueryPlaceholder';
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
const HistoryScreen = () => {
  const { savePreference } = useSettingsCommands();
  const { openSession, viewPhoto } = useNavigationActions();
  const request = useAppStore(useShallow(selectRequest));
  const query = useSessionPages(request);
  const [openSheetName, setOpenSheetName] = useState(null);

  const saveFilters = (filters) => savePreference('lastFilters', filters);
  const closeSheet = () => setOpenSheetName(null);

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
    if (query.data.totalCount === 0) {
      return (
        <EmptyState
          title="No completed sessions yet."
          message="When you end a session, it’s kept here with its rods, bites and photos."
        />
      );
    }
    if (query.data.matchCount === 0) {
      return (
        <EmptyState
          title="No matches"
          message="None of your sessions fit these filters."
          action={{ title: 'Clear filters', onPress: () => saveFilters(EMPTY_FILTERS) }}
        />
      );
    }
    return (
      <SessionList
        request={query.data.request}
        sessions={query.data.items}
        hasNextPage={query.hasNextPage}
        nextPageError={query.nextPageError}
        onLoadNextPage={query.loadNextPage}
        onOpenSession={openSession}
        onViewPhoto={viewPhoto}
      />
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

export default HistoryScreen;
