import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { MAX_PHOTO_SIDE_PX } from '../domain/photos';

const JPEG_QUALITY = 0.8;

/**
 * Writes the image at `sourceUri` to the cache as a JPEG of at most MAX_PHOTO_SIDE_PX on its long
 * side, and returns its uri. A smaller image is re-encoded too, to convert HEIC and drop GPS data.
 */
export const resizePhoto = async (sourceUri) => {
  const context = ImageManipulator.manipulate(sourceUri);
  let uprightImage = null;
  let resizedImage = null;
  try {
    // The size that the picker reports can precede the EXIF rotation; the rendered size does not.
    uprightImage = await context.renderAsync();
    const { width, height } = uprightImage;
    if (Math.max(width, height) > MAX_PHOTO_SIDE_PX) {
      context.resize(width > height ? { width: MAX_PHOTO_SIDE_PX } : { height: MAX_PHOTO_SIDE_PX });
      resizedImage = await context.renderAsync();
    }
    const outputImage = resizedImage ?? uprightImage;
    const { uri } = await outputImage.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return uri;
  } finally {
    resizedImage?.release();
    uprightImage?.release();
    context.release();
  }
};
