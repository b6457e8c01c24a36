import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppButton from '../components/common/AppButton';
import { spacing } from '../config/theme';
import { PhotoPermissionError } from '../domain/errors';
import { runCommand } from '../feedback/runCommand';
import { showToast } from '../feedback/showToast';
import { useAppStore } from '../hooks/useAppStore';
import { useFormQuery } from '../hooks/useLogQuery';
import { useServices } from '../hooks/useServices';
import { openSessionTab } from './navigation';

const SavePhotoButton = ({ fileName }) => {
  const { photoService } = useServices();
  const { data: hasFile } = useFormQuery(['hasPhotoFile', fileName], () =>
    photoService.hasPhotoFile(fileName),
  );
  const [isSaving, setIsSaving] = useState(false);
  const [isSaved, setIsSaved] = useState(false);

  const savePhoto = async () => {
    try {
      await photoService.saveToLibrary(fileName);
      setIsSaved(true);
      showToast({ variant: 'success', title: t`Saved to your photos` });
    } catch (error) {
      if (!(error instanceof PhotoPermissionError)) {
        throw error;
      }
      showToast({
        variant: 'error',
        title: t`Photo access is off`,
        message: t`Allow Rodwatch to add photos in your phone’s settings.`,
      });
    }
  };

  const handleSavePhoto = async () => {
    setIsSaving(true);
    await runCommand(savePhoto, t`Could not save the photo`);
    setIsSaving(false);
  };

  if (hasFile === false) {
    return null;
  }
  return (
    <AppButton
      variant="neutral"
      size="regular"
      icon={isSaved ? 'checkmark' : 'download-outline'}
      title={isSaved ? t`Photo saved` : t`Save photo`}
      isBusy={isSaving}
      disabled={isSaving || isSaved}
      onPress={handleSavePhoto}
      style={styles.button}
    />
  );
};

/**
 * The buttons of the catch viewer.
 * @param {object} bite
 */
const CatchActions = ({ bite: { sessionId, photoFileName } }) => {
  const navigation = useNavigation();
  const isSessionActive = useAppStore((state) => state.activeSession?.id === sessionId);

  // `pop` returns to the session when the viewer was opened from it.
  const openSession = () =>
    isSessionActive
      ? openSessionTab(navigation)
      : navigation.navigate('SessionDetail', { sessionId }, { pop: true });

  return (
    <View style={styles.row}>
      {photoFileName && <SavePhotoButton key={photoFileName} fileName={photoFileName} />}
      <AppButton
        size="regular"
        icon="albums-outline"
        title={t`Open session`}
        onPress={openSession}
        style={styles.button}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
  button: { flexGrow: 1, minWidth: '45%' },
});

export default CatchActions;
