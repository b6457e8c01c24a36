import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';
import CatchChips from '../components/catches/CatchChips';
import CatchGrid from '../components/catches/CatchGrid';
import AppText from '../components/common/AppText';
import SearchField from '../components/forms/SearchField';
import BackHeader from '../components/layout/BackHeader';
import Screen from '../components/layout/Screen';
import EmptyState from '../components/states/EmptyState';
import QueryPlaceholder from '../components/states/QueryPlaceholder';
import {
  CatchListType,
  DEFAULT_CATCH_SEARCH,
  formatMatchCount,
  isSearchNarrowed,
} from '../domain/catches';
import { useCatchPages } from '../hooks/useCatchPages';
import { useDisplayFormats } from '../hooks/useDisplayFormats';

const CatchResults = ({ query, onShowAll }) => {
  const navigation = useNavigation();
  const { list, items, matchCount } = query.data;

  const openCatch = (biteId) => {
    Keyboard.dismiss();
    // The viewer runs its own query, whose first page must reach the catch.
    navigation.navigate('CatchViewer', { biteId, list: { ...list, firstPageSize: items.length } });
  };

  if (matchCount === 0 && !isSearchNarrowed(list.search)) {
    return (
      <EmptyState
        title={t`No catches yet`}
        message={t`Log a fish in a session, and you’ll find it here.`}
      />
    );
  }
  return <CatchGrid query={query} onOpenCatch={openCatch} onShowAll={onShowAll} />;
};

/**
 * Searches every fish. The optional route parameters `year`, `location` and `group` are a scope of
 * Stats. Without them the user came to search, so the keyboard opens.
 */
const CatchesScreen = ({ navigation, route }) => {
  const { distanceUnit } = useDisplayFormats();
  const [search, setSearch] = useState({ ...DEFAULT_CATCH_SEARCH, ...route.params });
  const query = useCatchPages({ type: CatchListType.SEARCH, search: { ...search, distanceUnit } });

  const changeSearch = (changes) => setSearch((current) => ({ ...current, ...changes }));
  const showAllCatches = () => setSearch(({ order }) => ({ ...DEFAULT_CATCH_SEARCH, order }));

  const matchCountText = query.data && (
    <AppText variant="bodySmall" color="textMuted" aria-live="polite" testID="match-count">
      {formatMatchCount(query.data.matchCount, query.data.list.search)}
    </AppText>
  );

  return (
    <Screen>
      <BackHeader title={t`Catches`} trailing={matchCountText} onBack={navigation.goBack}>
        <SearchField
          label={t`Search catches`}
          placeholder={t`Species, bait, lake or comment`}
          autoFocus={route.params === undefined}
          value={search.text}
          onChangeText={(text) => changeSearch({ text })}
        />
        <CatchChips search={search} onChange={changeSearch} />
      </BackHeader>
      <KeyboardAvoidingView behavior="padding" testID="catch-results" style={styles.results}>
        {query.data ? (
          <CatchResults query={query} onShowAll={showAllCatches} />
        ) : (
          <QueryPlaceholder
            query={query}
            errorTitle={t`Could not load your catches`}
            loadingLabel={t`Loading your catches`}
          />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  results: { flex: 1 },
});

export default CatchesScreen;
