import { t } from '@lingui/core/macro';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';
import NoticeCard from '../common/NoticeCard';
import NoticeItem from '../common/NoticeItem';
import EmptyState from './EmptyState';

/**
 * Stands in for content whose query has no data: a spinner, or the error with a retry button.
 * @param {object} query - The result of `useLogQuery`.
 * @param {string} errorTitle - Such as "Could not load your history".
 * @param {string} [loadingLabel] - The accessible name of the spinner.
 * @param {'screen'|'section'|'cardBody'} [variant] - What the content occupies.
 */
const QueryPlaceholder = ({ query, errorTitle, loadingLabel, variant = 'screen' }) => {
  const { colors } = useTheme();

  if (query.error) {
    const content = {
      title: errorTitle,
      message: t`Nothing in your log has changed.`,
      action: { title: t`Try again`, onPress: query.retry },
    };
    return {
      screen: <EmptyState isError {...content} />,
      section: <NoticeCard icon="alert" {...content} />,
      cardBody: <NoticeItem icon="alert" {...content} style={styles.cardBody} />,
    }[variant];
  }
  return (
    <ActivityIndicator
      size="large"
      color={colors.primary}
      aria-label={loadingLabel}
      style={styles.spinner}
    />
  );
};

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: spacing.xl },
  cardBody: { paddingVertical: spacing.sm },
});

export default QueryPlaceholder;
