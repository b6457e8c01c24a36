import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import appConfig from '../../app.json';
import AppText from '../../components/common/AppText';
import ListCard from '../../components/common/ListCard';
import BackHeader from '../../components/layout/BackHeader';
import Screen from '../../components/layout/Screen';
import ActionItem from '../../components/settings/ActionItem';
import PreferencesCard from '../../components/settings/PreferencesCard';
import { spacing } from '../../config/theme';
import { TEST_REMINDER_DELAY_SECONDS } from '../../domain/reminders';
import { runCommand } from '../../feedback/runCommand';
import { showToast } from '../../feedback/showToast';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useSettingsCommands } from '../../hooks/useSettingsCommands';
import BackupActions from './backup-actions';
import SpreadsheetActions from './spreadsheet-actions';

/** The Settings screen. */
const SettingsScreen = ({ navigation }) => {
  const { bottom } = useSafeAreaInsets();
  const { reminderService } = useServices();
  const { savePreference, openSystemSettings } = useSettingsCommands();
  const preferences = useAppStore((state) => state.preferences);

  const sendTestReminder = async () => {
    if (await reminderService.sendTestReminder()) {
      showToast({
        variant: 'success',
        title: 'Test reminder on its way',
        message: `Lock your phone. It arrives in ${TEST_REMINDER_DELAY_SECONDS} seconds.`,
      });
    } else {
      showToast({
        variant: 'error',
        icon: 'notifications-off',
        title: 'Reminders are off',
        action: { label: 'Open settings', onPress: openSystemSettings },
      });
    }
  };

  return (
    <Screen>
      <BackHeader title="Settings" onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.md }]}>
        <PreferencesCard preferences={preferences} onChange={savePreference} />
        <ListCard>
          <ActionItem
            icon="notifications-outline"
            title="Send a test reminder"
            description="Lock your phone and check that you hear it"
            onPress={() => runCommand(sendTestReminder, 'Could not set a reminder')}
          />
        </ListCard>
        <BackupActions lastBackupAt={preferences.lastBackupAt} />
        <SpreadsheetActions />
        <AppText variant="detail" color="textMuted" style={styles.version}>
          {`Rodwatch ${appConfig.expo.version}\nNo account, no ads, no tracking.`}
        </AppText>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.md },
  version: { marginTop: spacing.xs, textAlign: 'center' },
});

export default SettingsScreen;
