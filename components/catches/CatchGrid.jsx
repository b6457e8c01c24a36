import { t } from '@lingui/core/macro';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../config/theme';
import { usePersonalBestIds } from '../../hooks/usePersonalBestIds';
import { useSearchPreload } from '../../hooks/useSearchPreload';
import AppButton from '../common/AppButton';
import MessageBlock from '../common/MessageBlock';
import PagedList from '../common/PagedList';
import CatchCard from './CatchCard';

const MIN_COLUMN_WIDTH = 160;

// It has no illustration, so that it stays above the keyboard.
const NoMatchesMessage = ({ onShowAll }) => (
  <View style={styles.noMatches}>
    <MessageBlock title={t`No matches`} message={t`Try fewer words, or remove a filter.`} />
    <AppButton variant="tonal" size="regular" title={t`Show all catches`} onPress={onShowAll} />
  </View>
);

/**
 * Displays the results of Catches as a virtualized grid.
 * @param {object} query - From `useCatchPages`, with data.
 * @param {function} onOpenCatch - Receives the id of the bite.
 * @param {function} onShowAll - Clears the search and every chip.
 */
const CatchGrid = ({ query, onOpenCatch, onShowAll }) => {
  const personalBestIds = usePersonalBestIds();
  useSearchPreload(query.data.list.search.order);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { left, right, bottom } = useSafeAreaInsets();
  const width = windowWidth - left - right;
  const columnCount = Math.max(1, Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)));
  const cardWidth = (width - 2 * spacing.md + spacing.sm) / columnCount - spacing.sm;

  return (
    <PagedList
      // FlatList throws when numColumns changes while it is mounted.
      key={columnCount}
      query={query}
      request={query.data.list}
      aria-label={t`Catches`}
      nextPageTitle={t`Show more catches`}
      nextPageErrorTitle={t`Could not load more catches`}
      numColumns={columnCount}
      columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
      initialNumToRender={4}
      windowSize={3}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={<NoMatchesMessage onShowAll={onShowAll} />}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.md }]}
      renderItem={({ item }) => (
        <CatchCard
          bite={item}
          isPersonalBest={personalBestIds.includes(item.id)}
          width={cardWidth}
          onOpen={onOpenCatch}
        />
      )}
    />
  );
};

const styles = StyleSheet.create({
  content: { padding: spacing.md },
  row: { gap: spacing.sm },
  noMatches: { alignItems: 'center', gap: spacing.lg, padding: spacing.xl },
});

export default CatchGrid;
