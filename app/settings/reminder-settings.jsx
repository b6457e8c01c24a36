import { plural, t } from '@lingui/core/macro';
import ListCard from '../../components/common/ListCard';
import SwitchItem from '../../components/common/SwitchItem';
import ActionItem from '../../components/settings/ActionItem';
import { ReminderPermission, TEST_REMINDER_DELAY_SECONDS } from '../../domain/reminders';
import { runCommand } from '../../feedback/runCommand';
import { showToast } from '../../feedback/showToast';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useSettingsCommands } from '../../hooks/useSettingsCommands';

/** The reminder card of the Settings screen. */
const ReminderSettings = () => {
  const { reminderService } = useServices();
  const { savePreference, openSystemSettings } = useSettingsCommands();
  const repeatsReminders = useAppStore((state) => state.preferences.repeatsReminders);

  const sendTestReminder = async () => {
    const permission = await reminderService.sendTestReminder();
    if (permission === ReminderPermission.GRANTED) {
      const delaySeconds = TEST_REMINDER_DELAY_SECONDS;
      showToast({
        variant: 'success',
        title: t`Test reminder on its way`,
        message: plural(delaySeconds, {
          one: 'Lock your phone. It arrives in # second.',
          other: 'Lock your phone. It arrives in # seconds.',
        }),
      });
      return;
    }
    const isMuted = permission === ReminderPermission.MUTED;
    showToast({
      variant: 'error',
      icon: isMuted ? 'volume-mute' : 'notifications-off',
      title: isMuted ? t`Reminders are muted` : t`Reminders are off`,
      action: { label: t`Open settings`, onPress: openSystemSettings },
    });
  };

  return (
    <ListCard>
      <SwitchItem
        icon="repeat-outline"
        label={t`Repeat until I recast`}
        description={t`Again after 2, 5, 10, 20 and 30 minutes`}
        value={repeatsReminders}
        onChange={(value) => savePreference('repeatsReminders', value)}
      />
      <ActionItem
        icon="notifications-outline"
        title={t`Send a test reminder`}
        description={t`Lock your phone and check that you hear it`}
        onPress={() => runCommand(sendTestReminder, t`Could not set a reminder`)}
      />
    </ListCard>
  );
};

export default ReminderSettings;
