import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { spacing } from '../../config/theme';
import Photo from '../bites/Photo';
import MessageBlock from '../common/MessageBlock';

const PLACEHOLDER_ASPECT_RATIO = 4 / 3;

/**
 * Displays a whole photo, or a placeholder, as large as fits.
 * @param {?string} fileName
 * @param {{width: number, height: number}} maxSize
 */
const GalleryPhoto = ({ fileName, maxSize }) => {
  const [aspectRatio, setAspectRatio] = useState(fileName ? null : PLACEHOLDER_ASPECT_RATIO);
  const [isMissing, setIsMissing] = useState(false);
  // The gallery limits panning to the bounds of this view, so they must be those of the image.
  const size = aspectRatio === null ? maxSize : fitContainer(aspectRatio, maxSize);

  if (isMissing) {
    return (
      <View style={[styles.message, { width: maxSize.width }]}>
        <MessageBlock title={t`Photo missing`} message={t`Its file is no longer on this phone.`} />
      </View>
    );
  }
  return (
    <Photo
      fileName={fileName}
      silhouetteInset="26%"
      contentFit="contain"
      // A copy at the size of the view would be blurred when it is magnified.
      allowDownscaling={false}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      onMissing={() => setIsMissing(true)}
      style={[styles.photo, size]}
    />
  );
};

const styles = StyleSheet.create({
  photo: { borderRadius: 0 },
  message: { padding: spacing.xl },
});

export default GalleryPhoto;
