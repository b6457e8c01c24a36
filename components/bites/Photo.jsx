import { t } from '@lingui/core/macro';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../config/theme';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { useTheme } from '../../hooks/useTheme';
import CarpSilhouette from '../artwork/CarpSilhouette';

/**
 * Displays a photo, or a placeholder when there is none or its file is missing. Other props go to
 * `Image`.
 * @param {?string} fileName - A stored photo.
 * @param {?string} [pickedUri] - A photo that is not stored yet. It takes precedence.
 * @param {string} [silhouetteInset] - The placeholder's side margin, as a percentage.
 * @param {function} [onMissing] - Called when the file cannot be loaded.
 * @param {object} style - Must give the photo a size.
 */
const Photo = ({
  fileName,
  pickedUri,
  silhouetteInset = '14%',
  onMissing,
  style,
  ...imageProps
}) => {
  const { colors } = useTheme();
  const storedUri = usePhotoUri(fileName);
  const [missingUri, setMissingUri] = useState();
  const uri = pickedUri ?? storedUri;

  const handleLoadError = () => {
    setMissingUri(uri);
    onMissing?.();
  };

  if (uri === null || uri === missingUri) {
    return (
      <View
        role="img"
        aria-label={uri === null ? t`No photo` : t`Photo missing`}
        style={[styles.frame, { backgroundColor: colors.primaryMuted }, style]}
      >
        <View style={[StyleSheet.absoluteFill, { left: silhouetteInset, right: silhouetteInset }]}>
          <CarpSilhouette color="primarySoft" />
        </View>
      </View>
    );
  }
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={t`Catch photo`}
      // A disk cache would keep a copy of a deleted photo.
      cachePolicy="memory"
      onError={handleLoadError}
      style={[styles.frame, style]}
      {...imageProps}
    />
  );
};

const styles = StyleSheet.create({
  frame: { borderRadius: radii.control },
});

export default Photo;
