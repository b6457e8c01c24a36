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
import TransferDialog from '../settings/TransferDialog';

/** Suggests a backup in one dismissible line while several sessions are in none. */
const BackupHint = () => {
  const { backupService } = useServices();
  const lastBackupAt = useAppStore((state) => state.preferences.lastBackupAt);
  const backupHintDismissedAt = useAppStore((state) => state.preferences.backupHintDismissedAt);
  const { data: hint } = useLogQuery(['backupHint', lastBackupAt, backupHintDismissedAt], () =>
    backupService.getBackupHint({ lastBackupAt, backupHintDismissedAt }),
  );
  const transfer = useTransferDialog();
  const startBackup = useBackupFlow(transfer);
  const sessionCount = hint?.sessionCount;

  // The dialog outlasts the line, which disappears as soon as the backup is saved.
  return (
    <>
      {hint && (
        <View style={styles.line}>
          <AppText variant="detail" color="textMuted" style={styles.text}>
            {plural(sessionCount, {
              one: '# session isn’t backed up',
              other: '# sessions aren’t backed up',
            })}
          </AppText>
          <View style={styles.buttons}>
            <AppButton title={t`Back up`} variant="text" size="regular" onPress={startBackup} />
            <IconButton
              icon="close"
              label={t`Dismiss backup hint`}
              size={20}
              onPress={backupService.dismissBackupHint}
            />
          </View>
        </View>
      )}
      {transfer.dialog && <TransferDialog {...transfer.dialog} />}
    </>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginVertical: -spacing.md,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  buttons: { flexDirection: 'row', flexShrink: 1 },
});

export default BackupHint;
