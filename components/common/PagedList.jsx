import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import QueryPlaceholder from '../states/QueryPlaceholder';
import AppButton from './AppButton';

const Separator = () => <View style={styles.separator} />;

/**
 * Displays the loaded pages of a query, and loads the next near the end. Other props go to
 * `FlatList`.
 * @param {object} query - From `usePagedLogQuery`, with data.
 * @param {object} request - What produced the items. A new one scrolls to the top.
 * @param {string} nextPageTitle - Such as "Show more sessions".
 * @param {string} nextPageErrorTitle - Such as "Could not load more sessions".
 */
const PagedList = ({ query, request, nextPageTitle, nextPageErrorTitle, ...listProps }) => {
  const { data, hasNextPage, nextPageError, requestNextPage, retry } = query;
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [request]);

  const footer = nextPageError ? (
    <QueryPlaceholder
      variant="section"
      errorTitle={nextPageErrorTitle}
      query={{ error: nextPageError, retry }}
    />
  ) : (
    <AppButton variant="text" size="regular" title={nextPageTitle} onPress={requestNextPage} />
  );

  return (
    <FlatList
      ref={listRef}
      role="group"
      data={data.items}
      onEndReached={hasNextPage ? requestNextPage : null}
      onEndReachedThreshold={1}
      ListFooterComponent={hasNextPage ? footer : null}
      ListFooterComponentStyle={styles.footer}
      ItemSeparatorComponent={Separator}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.sm },
  separator: { height: spacing.sm },
});

export default PagedList;
