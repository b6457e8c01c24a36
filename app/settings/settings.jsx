import { t } from '@lingui/core/macro';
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
import { runCommand } from '../../feedback/runCommand';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useSettingsCommands } from '../../hooks/useSettingsCommands';
import SetAsideActions from '../recovery/set-aside-actions';
import BackupActions from './backup-actions';
import PhotoSettings from './photo-settings';
import ReminderSettings from './reminder-settings';
import SpreadsheetActions from './spreadsheet-actions';

/** The Settings screen. */
const SettingsScreen = ({ navigation }) => {
  const { bottom } = useSafeAreaInsets();
  const { languageService } = useServices();
  const { savePreference } = useSettingsCommands();
  const preferences = useAppStore((state) => state.preferences);

  return (
    <Screen>
      <BackHeader title={t`Settings`} onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.md }]}>
        <PreferencesCard
          preferences={preferences}
          onChange={savePreference}
          onChangeLanguage={(language) =>
            runCommand(() => languageService.chooseLanguage(language))
          }
        />
        <ReminderSettings />
        <PhotoSettings />
        <ListCard>
          <ActionItem
            icon="pricetags-outline"
            title={t`Names`}
            description={t`Rename or merge locations, baits and more`}
            onPress={() => navigation.navigate('Names')}
          />
        </ListCard>
        <BackupActions lastBackupAt={preferences.lastBackupAt} />
        <SetAsideActions />
        <SpreadsheetActions />
        <AppText variant="detail" color="textMuted" style={styles.version}>
          {`${appConfig.expo.name} ${appConfig.expo.version}\n`}
          {t`No account, no ads, no tracking.`}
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
