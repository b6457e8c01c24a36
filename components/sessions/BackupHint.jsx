import { plural, t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useAppStore } from '../../hooks/useAppStore';
import { useBackupFlow } from '../../hooks/useBackupFlow';
import { useLogQuery } from '../../hooks/useLogQuery';
import { useServices } from '../../hooks/useServices';
import { useTransferDialog } from '../../hooks/useTransferDialog';
import AppButton from '../common/AppButton';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import SplitRow from '../common/SplitRow';
import TransferDialog from '../settings/TransferDialog';

/** Suggests a backup in one dismissible line while several sessions are in none. */
const BackupHint = () => {
  const { backupService } = useServices();
  const lastBackupAt = useAppStore((state) => state.preferences.lastBackupAt);
  const backedUpUntil = useAppStore((state) => state.preferences.backedUpUntil);
  const backupHintDismissedAt = useAppStore((state) => state.preferences.backupHintDismissedAt);
  const preferences = { lastBackupAt, backedUpUntil, backupHintDismissedAt };
  const { data: hint } = useLogQuery(['backupHint', preferences], () =>
    backupService.getBackupHint(preferences),
  );
  const transfer = useTransferDialog();
  const startBackup = useBackupFlow(transfer);
  const sessionCount = hint?.sessionCount;

  const buttons = (
    <View style={styles.buttons}>
      <AppButton
        title={t`Back up`}
        variant="text"
        size="compact"
        style={styles.action}
        onPress={startBackup}
      />
      <IconButton
        icon="close"
        label={t`Dismiss backup hint`}
        size={20}
        onPress={backupService.dismissBackupHint}
      />
    </View>
  );

  // The dialog outlasts the line, which disappears as soon as the backup is saved.
  return (
    <>
      {hint && (
        <View style={styles.line}>
          <SplitRow trailing={buttons}>
            <AppText variant="detail" color="textMuted" style={styles.text}>
              {plural(sessionCount, {
                one: '# session isn’t backed up',
                other: '# sessions aren’t backed up',
              })}
            </AppText>
          </SplitRow>
        </View>
      )}
      {transfer.dialog && <TransferDialog {...transfer.dialog} />}
    </>
  );
};

const styles = StyleSheet.create({
  // The touch targets are taller than the text, and take most of the gap around the line.
  line: { marginVertical: -spacing.md },
  text: { paddingVertical: spacing.sm },
  buttons: { flexDirection: 'row', maxWidth: '100%' },
  action: { flexShrink: 1 },
});

export default BackupHint;
