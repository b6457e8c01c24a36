import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { ReminderStatus } from '../../domain/reminders';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useSettingsCommands } from '../../hooks/useSettingsCommands';
import { useTheme } from '../../hooks/useTheme';
import AppButton from '../common/AppButton';
import AppIcon from '../common/AppIcon';
import AppText from '../common/AppText';
import Row from '../common/Row';
import SplitRow from '../common/SplitRow';

/** Returns the `{ icon, title, message }` for `status`, or null when there is nothing to say. */
const getBannerContent = ({ status, hasSession }) => {
  const icon = 'notifications-off-outline';
  if (status === ReminderStatus.FAILED && !hasSession) {
    return { icon, title: t`Could not update reminders`, message: t`An old one may still arrive.` };
  }
  if (status === ReminderStatus.OK || !hasSession) {
    return null;
  }
  if (status === ReminderStatus.MUTED) {
    return {
      icon: 'volume-mute-outline',
      title: t`Reminders are muted`,
      message: t`They arrive with no sound.`,
    };
  }
  const title =
    status === ReminderStatus.DENIED ? t`Reminders are off` : t`Could not set a reminder`;
  return { icon, title, message: t`Timers still run in the app.` };
};

/** While reminders are off, muted or failing, says so and offers the remedy. */
const ReminderBanner = () => {
  const { colors } = useTheme();
  const { reminderService } = useServices();
  const { openSystemSettings } = useSettingsCommands();
  const status = useAppStore((state) => state.reminderStatus);
  const hasSession = useAppStore((state) => state.activeSession !== null);
  const content = getBannerContent({ status, hasSession });
  if (content === null) {
    return null;
  }
  const hasFailed = status === ReminderStatus.FAILED;

  return (
    <Row gap="md" style={[styles.banner, { backgroundColor: colors.dangerMuted }]}>
      <AppIcon name={content.icon} size={22} color="dangerText" />
      <SplitRow
        trailing={
          <AppButton
            variant="danger"
            size="compact"
            title={hasFailed ? t`Try again` : t`Open settings`}
            onPress={hasFailed ? reminderService.refreshReminders : openSystemSettings}
          />
        }
      >
        <View accessible role="alert" style={styles.texts}>
          <AppText variant="label">{content.title}</AppText>
          <AppText variant="caption">{content.message}</AppText>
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
