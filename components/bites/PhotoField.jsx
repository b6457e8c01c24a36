import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { PhotoSource } from '../../domain/photos';
import { useTheme } from '../../hooks/useTheme';
import AppButton from '../common/AppButton';
import AppText from '../common/AppText';
import Row from '../common/Row';
import FieldFrame from '../forms/FieldFrame';
import Photo from './Photo';

const LostFishNotice = ({ hasPhoto }) => {
  const { colors } = useTheme();

  return (
    <View style={[styles.notice, { borderColor: colors.border }]}>
      <AppText variant="detail" color="textMuted" style={styles.noticeText}>
        {hasPhoto
          ? t`Saving as a lost fish removes the photo.`
          : t`A lost fish still counts as a bite.`}
      </AppText>
    </View>
  );
};

/**
 * Displays the photo of the bite form. While "Fish lost" is on, a notice takes its exact space, so
 * that a scrolled sheet does not move.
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

  const sourceButtonProps = {
    variant: 'tonal',
    size: 'compact',
    disabled: isPicking || lost,
    style: styles.sourceButton,
  };
  return (
    <View>
      <View aria-hidden={lost} style={lost && styles.hidden}>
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
                disabled={lost}
                onPress={() => form.changeValues({ photoFileName: null, pickedPhotoUri: null })}
              />
            )}
          </Row>
        </FieldFrame>
      </View>
      {lost && <LostFishNotice hasPhoto={hasPhoto} />}
    </View>
  );
};

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
  notice: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  noticeText: { textAlign: 'center' },
  preview: { width: 88, height: 66 },
  buttons: { flex: 1, rowGap: spacing.sm },
  sourceButton: { flexGrow: 1 },
});

export default PhotoField;
