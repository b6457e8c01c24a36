import { t } from '@lingui/core/macro';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import CatchDetails from '../components/catches/CatchDetails';
import CatchGallery from '../components/catches/CatchGallery';
import ViewerToolbar from '../components/catches/ViewerToolbar';
import ThemeProvider from '../components/common/ThemeProvider';
import Screen from '../components/layout/Screen';
import EmptyState from '../components/states/EmptyState';
import QueryPlaceholder from '../components/states/QueryPlaceholder';
import { spacing } from '../config/theme';
import { Appearance } from '../domain/appearance';
import { CatchListType } from '../domain/catches';
import { useCatchIndex } from '../hooks/useCatchIndex';
import { useCatchPages } from '../hooks/useCatchPages';
import { usePersonalBestIds } from '../hooks/usePersonalBestIds';
import CatchActions from './catch-actions';

// The next page loads when fewer loaded catches than this follow the displayed one.
const PRELOAD_CATCH_COUNT = 5;

const CatchViewer = ({ query, initialBiteId, onClose }) => {
  const { data, hasNextPage, nextPageError, requestNextPage, retry } = query;
  const { items: catches, matchCount } = data;
  const [index, setIndex] = useCatchIndex(catches, initialBiteId);
  const personalBestIds = usePersonalBestIds();
  const bite = catches[index];
  const followingCount = catches.length - 1 - index;
  const needsNextPage = hasNextPage && followingCount < PRELOAD_CATCH_COUNT;

  useEffect(() => {
    if (needsNextPage) {
      requestNextPage();
    }
  }, [needsNextPage, requestNextPage]);

  return (
    <>
      <ViewerToolbar
        index={index}
        matchCount={matchCount}
        onChangeIndex={setIndex}
        onClose={onClose}
      />
      <CatchGallery
        catches={catches}
        matchCount={matchCount}
        index={index}
        onChangeIndex={setIndex}
      />
      {bite ? (
        <>
          <CatchDetails
            key={bite.id}
            bite={bite}
            isPersonalBest={personalBestIds.includes(bite.id)}
          />
          <CatchActions bite={bite} />
        </>
      ) : (
        <View style={styles.nextPage}>
          <QueryPlaceholder
            variant="section"
            query={{ error: nextPageError, retry }}
            errorTitle={t`Could not load more catches`}
            loadingLabel={t`Loading this catch`}
          />
        </View>
      )}
    </>
  );
};

const ViewerPlaceholder = ({ query, onClose }) => (
  <>
    <ViewerToolbar onClose={onClose} />
    {query.data ? (
      <EmptyState
        title={t`Nothing left to show`}
        message={t`This catch has been changed or deleted.`}
        action={{ title: t`Go back`, onPress: onClose }}
      />
    ) : (
      <QueryPlaceholder
        query={query}
        errorTitle={t`Could not load this catch`}
        loadingLabel={t`Loading this catch`}
      />
    )}
  </>
);

/**
 * The catch with the route parameter `biteId`, full screen and always dark. With the parameter
 * `list`, as for `catchService.listCatches`, the user can move through that list.
 */
const CatchViewerScreen = ({ navigation, route }) => {
  const { biteId, list } = route.params;
  const { top, bottom } = useSafeAreaInsets();
  const query = useCatchPages(list ?? { type: CatchListType.SINGLE, biteId });

  return (
    <ThemeProvider appearance={Appearance.DARK}>
      <Screen background="photoBackground">
        <View style={[styles.content, { paddingTop: top, paddingBottom: bottom }]}>
          {query.data?.items.length > 0 ? (
            <CatchViewer query={query} initialBiteId={biteId} onClose={navigation.goBack} />
          ) : (
            <ViewerPlaceholder query={query} onClose={navigation.goBack} />
          )}
        </View>
      </Screen>
    </ThemeProvider>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1 },
  nextPage: { padding: spacing.lg },
});

export default CatchViewerScreen;
