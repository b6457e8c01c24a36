import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import CarpEmblem from '../artwork/CarpEmblem';
import AppButton from '../common/AppButton';
import MessageBlock from '../common/MessageBlock';

/**
 * Fills a screen that has no content, and says what to do next.
 * @param {string} title
 * @param {string} message
 * @param {object} [action] - `AppButton` props.
 * @param {boolean} [isError] - Marks the illustration with an alert icon.
 */
const EmptyState = ({ title, message, action, isError = false }) => {
  const isNarrow = useIsNarrowWindow();
  const isEmblemHidden = useHasLargeText() && Boolean(action);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isNarrow && styles.compact]}
    >
      {!isEmblemHidden && <CarpEmblem hasAlert={isError} />}
      <MessageBlock title={title} message={message} />
      {action && <AppButton style={styles.action} {...action} />}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  compact: { gap: spacing.lg, paddingVertical: spacing.md },
  action: { minWidth: 200 },
});

export default EmptyState;
