import { t } from '@lingui/core/macro';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import CarpEmblem from '../../components/artwork/CarpEmblem';
import AppButton from '../../components/common/AppButton';
import MessageBlock from '../../components/common/MessageBlock';
import TransferDialog from '../../components/settings/TransferDialog';
import { spacing } from '../../config/theme';
import { describeDamagedLog, describeSavedFiles } from '../../domain/recovery';
import { useRestoreFlow } from '../../hooks/useRestoreFlow';
import { useTheme } from '../../hooks/useTheme';
import { useTransferDialog } from '../../hooks/useTransferDialog';

/**
 * Replaces the whole app while the log is damaged.
 * @param {object} recoveryService
 * @param {number} photoCount
 * @param {function} onRecovered - Called when a restored or empty log is ready to open.
 */
const DamagedLogScreen = ({ recoveryService, photoCount, onRecovered }) => {
  const { colorScheme, colors } = useTheme();
  const isDark = colorScheme === 'dark';
  // The light background is too close to the tonal and the neutral button.
  const backgroundColor = isDark ? colors.background : colors.surface;
  const { top, bottom } = useSafeAreaInsets();
  const transfer = useTransferDialog();
  const startRestore = useRestoreFlow({
    transfer,
    restoreService: recoveryService,
    onDone: onRecovered,
  });

  const handleSavePhotos = async () => {
    const texts = {
      icon: 'images-outline',
      progressTitle: t`Saving your photos…`,
      failureTitle: t`Could not save your photos`,
      cancellationTitle: t`Saving cancelled`,
    };
    const result = await transfer.runTransfer(texts, recoveryService.saveAllPhotos);
    if (result) {
      transfer.showSuccess(t`Photos saved`, describeSavedFiles(result));
    }
  };

  const startNewLog = async () => {
    transfer.closeDialog();
    const texts = { failureTitle: t`Could not start a new log` };
    if ((await transfer.runTransfer(texts, recoveryService.setLogAside)) !== null) {
      onRecovered();
    }
  };

  const confirmNewLog = () =>
    transfer.showConfirmation({
      icon: 'archive-outline',
      title: t`Start a new log?`,
      message: t`The damaged log and its photos are set aside. In Settings you can save them, or restore a backup later.`,
      confirmTitle: t`Start new log`,
      onConfirm: startNewLog,
      onCancel: transfer.closeDialog,
    });

  return (
    <View style={[styles.screen, { backgroundColor, paddingTop: top, paddingBottom: bottom }]}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.explanation}>
          <CarpEmblem />
          <MessageBlock title={t`Your log is damaged`} message={describeDamagedLog(photoCount)} />
        </View>
        <AppButton icon="folder-open-outline" title={t`Restore a backup`} onPress={startRestore} />
        {photoCount > 0 && (
          <AppButton
            variant="tonal"
            icon="images-outline"
            title={t`Save my photos`}
            onPress={handleSavePhotos}
          />
        )}
        <AppButton variant="neutral" title={t`Start a new log`} onPress={confirmNewLog} />
      </ScrollView>
      {transfer.dialog && <TransferDialog {...transfer.dialog} />}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.lg },
  explanation: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.sm,
  },
});

export default DamagedLogScreen;
