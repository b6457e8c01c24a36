import { ActivityIndicator, StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';
import EmptyState from './EmptyState';

/**
 * Stands in for content whose query has no data: a spinner, or the error with a retry button.
 * @param {object} query - The result of `useDatabaseQuery`.
 * @param {string} subject - Completes "Could not load", such as "your history".
 */
const QueryPlaceholder = ({ query, subject }) => {
  const { colors } = useTheme();

  if (query.error) {
    return (
      <EmptyState
        isError
        title={`Could not load ${subject}`}
        message="Nothing in your log has changed."
        action={{ title: 'Try again', onPress: query.retry }}
      />
    );
  }
  return (
    <ActivityIndicator
      size="large"
      color={colors.primary}
      aria-label={`Loading ${subject}`}
      style={styles.spinner}
    />
  );
};

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: spacing.xl },
});

export default QueryPlaceholder;
