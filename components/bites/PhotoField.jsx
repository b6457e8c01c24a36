import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { PhotoSource } from '../../domain/photos';
import AppButton from '../common/AppButton';
import Row from '../common/Row';
import FieldFrame from '../forms/FieldFrame';
import Photo from './Photo';

/**
 * Displays the photo of the bite form. It is hidden while "Fish lost" is on.
 * @param {object} form - From `useValidatedForm`.
 * @param {boolean} isPicking - Disables the buttons.
 * @param {function} onPick - Receives a PhotoSource.
 */
const PhotoField = ({ form, isPicking, onPick }) => {
  const [lost, fileName, pickedUri] = useWatch({
    control: form.control,
    name: ['lost', 'photoFileName', 'pickedPhotoUri'],
  });
  const hasPhoto = fileName !== null || pickedUri !== null;

  if (lost) {
    return hasPhoto && <FieldFrame hint={t`Saving as a lost fish removes the photo.`} />;
  }

  const sourceButtonProps = {
    variant: 'tonal',
    size: 'compact',
    disabled: isPicking,
    style: styles.sourceButton,
  };
  return (
    <FieldFrame label={t`Photo`}>
      <Row>
        {hasPhoto && <Photo fileName={fileName} pickedUri={pickedUri} style={styles.preview} />}
        <Row variant="wrap" style={styles.buttons}>
          <AppButton
            title={t`Camera`}
            icon="camera-outline"
            onPress={() => onPick(PhotoSource.CAMERA)}
            {...sourceButtonProps}
          />
          <AppButton
            title={t`Library`}
            icon="image-outline"
            onPress={() => onPick(PhotoSource.LIBRARY)}
            {...sourceButtonProps}
          />
        </Row>
        {hasPhoto && (
          <AppButton
            aria-label={t`Remove photo`}
            icon="trash-outline"
            variant="neutral"
            size="compact"
            onPress={() => form.changeValues({ photoFileName: null, pickedPhotoUri: null })}
          />
        )}
      </Row>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  preview: { width: 88, height: 66 },
  buttons: { flex: 1, rowGap: spacing.sm },
  sourceButton: { flexGrow: 1 },
});

export default PhotoField;
