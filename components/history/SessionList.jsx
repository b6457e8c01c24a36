import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { HistoryView, SortField } from '../../domain/history';
import PagedList from '../common/PagedList';
import SessionCard from '../sessions/SessionCard';
import DetailedSessionCard from './DetailedSessionCard';

/**
 * Displays the loaded pages of History as a virtualized list.
 * @param {object} query - From `useSessionPages`, with data.
 * @param {ReactNode} header - Scrolls with the sessions.
 * @param {function} onOpenSession - Receives the id of the session.
 * @param {function} onViewPhoto - Receives the id of the bite.
 */
const SessionList = ({ query, header, onOpenSession, onViewPhoto }) => {
  const { request, personalBestIds } = query.data;
  const isDetailed = request.view === HistoryView.DETAILED;
  const showsBiggestWeight = request.sort.field === SortField.BIGGEST_FISH;

  const renderSession = ({ item }) =>
    isDetailed ? (
      <DetailedSessionCard
        session={item}
        personalBestIds={personalBestIds}
        onOpen={onOpenSession}
        onViewPhoto={onViewPhoto}
      />
    ) : (
      <SessionCard session={item} showsBiggestWeight={showsBiggestWeight} onOpen={onOpenSession} />
    );

  return (
    <PagedList
      query={query}
      request={request}
      aria-label={t`Sessions`}
      nextPageTitle={t`Show more sessions`}
      nextPageErrorTitle={t`Could not load more sessions`}
      initialNumToRender={isDetailed ? 3 : 8}
      windowSize={5}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={styles.content}
      renderItem={renderSession}
    />
  );
};

const styles = StyleSheet.create({
  content: { padding: spacing.md },
  header: { paddingBottom: spacing.sm },
});

export default SessionList;
