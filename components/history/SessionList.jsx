import { t } from '@lingui/core/macro';
import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { HistoryView } from '../../domain/history';
import AppButton from '../common/AppButton';
import SessionCard from '../sessions/SessionCard';
import QueryPlaceholder from '../states/QueryPlaceholder';
import DetailedSessionCard from './DetailedSessionCard';

const Separator = () => <View style={styles.separator} />;

/**
 * Displays the loaded pages of History as a virtualized list.
 * @param {object} request - The request that produced `sessions`. A new one scrolls to the top.
 * @param {object[]} sessions
 * @param {boolean} hasNextPage
 * @param {Error} [nextPageError]
 * @param {function} onLoadNextPage
 * @param {function} onOpenSession - Receives the id of the session.
 * @param {function} onViewPhoto - Receives the id of the bite.
 */
const SessionList = ({
  request,
  sessions,
  hasNextPage,
  nextPageError,
  onLoadNextPage,
  onOpenSession,
  onViewPhoto,
}) => {
  const listRef = useRef(null);
  const isDetailed = request.view === HistoryView.DETAILED;

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [request]);

  // FlatList calls onEndReached once for each content height, so the footer can also load a page.
  const footer = nextPageError ? (
    <QueryPlaceholder
      variant="section"
      errorTitle={t`Could not load more sessions`}
      query={{ error: nextPageError, retry: onLoadNextPage }}
    />
  ) : (
    <AppButton variant="text" size="regular" title="Show more sessions" onPress={onLoadNextPage} />
  );

  return (
    <FlatList
      ref={listRef}
      aria-label="Sessions"
      role="group"
      data={sessions}
      initialNumToRender={isDetailed ? 3 : 8}
      windowSize={5}
      onEndReached={hasNextPage ? onLoadNextPage : null}
      onEndReachedThreshold={1}
      ItemSeparatorComponent={Separator}
      ListFooterComponent={hasNextPage ? footer : null}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={styles.content}
      renderItem={({ item }) =>
        isDetailed ? (
          <DetailedSessionCard session={item} onOpen={onOpenSession} onViewPhoto={onViewPhoto} />
        ) : (
          <SessionCard session={item} onOpen={onOpenSession} />
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  content: { padding: spacing.md },
  footer: { paddingTop: spacing.sm },
  separator: { height: spacing.sm },
});

export default SessionList;
