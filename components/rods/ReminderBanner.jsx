import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { ReminderStatus } from '../../domain/reminders';
import { useTheme } from '../../hooks/useTheme';
import AppButton from '../common/AppButton';
import AppIcon from '../common/AppIcon';
import AppText from '../common/AppText';
import Row from '../common/Row';
import SplitRow from '../common/SplitRow';

/**
 * Says that reminders will not arrive, and offers the remedy.
 * @param {string} status - ReminderStatus.DENIED or ReminderStatus.FAILED.
 * @param {function} onOpenSettings
 * @param {function} onRetry
 */
const ReminderBanner = ({ status, onOpenSettings, onRetry }) => {
  const { colors } = useTheme();
  const isDenied = status === ReminderStatus.DENIED;

  return (
    <Row gap="md" style={[styles.banner, { backgroundColor: colors.dangerMuted }]}>
      <AppIcon name="notifications-off-outline" size={22} color="dangerText" />
      <SplitRow
        trailing={
          <AppButton
            variant="danger"
            size="compact"
            title={isDenied ? 'Open settings' : 'Try again'}
            onPress={isDenied ? onOpenSettings : onRetry}
          />
        }
      >
        <View accessible role="alert" style={styles.texts}>
          <AppText variant="label">
            {isDenied ? 'Reminders are off' : 'Could not set a reminder'}
          </AppText>
          <AppText variant="caption">Timers still run in the app.</AppText>
        </View>
      </SplitRow>
    </Row>
  );
};

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  texts: { paddingVertical: spacing.xs },
});

export default ReminderBanner;
