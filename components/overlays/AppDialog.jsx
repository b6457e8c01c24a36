import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, shadows, spacing } from '../../config/theme';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useTheme } from '../../hooks/useTheme';
import AppButton from '../common/AppButton';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import MessageBlock from '../common/MessageBlock';

/**
 * Displays a modal dialog while it is mounted. Its children go between the message and the buttons.
 * @param {string} title
 * @param {string} [message]
 * @param {string} [icon] - An Ionicons name. In a narrow window, children replace the icon.
 * @param {string} [variant] - The `IconTile` variant.
 * @param {object[]} actions - `AppButton` props, top to bottom.
 * @param {function} onDismiss - Called by Android's Back button.
 */
const AppDialog = ({ title, message, icon, variant, actions, onDismiss, children }) => {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const isCompact = useIsNarrowWindow() && Boolean(children);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={{ backgroundColor: colors.backdrop }}
        contentContainerStyle={[styles.backdrop, { paddingTop: top, paddingBottom: bottom }]}
      >
        <Card style={[styles.dialog, isCompact && styles.compactDialog]}>
          {icon && !isCompact && <IconTile icon={icon} variant={variant} />}
          <MessageBlock title={title} message={message} />
          {children}
          {actions.length > 0 && (
            <View style={styles.actions}>
              {actions.map((action) => (
                <AppButton key={action.title} {...action} />
              ))}
            </View>
          )}
        </Card>
      </ScrollView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  dialog: {
    width: '100%',
    maxWidth: 348,
    gap: spacing.lg,
    marginVertical: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    boxShadow: shadows.raised,
  },
  compactDialog: { padding: spacing.lg },
  actions: { gap: spacing.sm },
});

export default AppDialog;
