import AppPressable from '../common/AppPressable';
import Photo from './Photo';

/**
 * Displays a stored photo that opens full screen.
 * @param {string} fileName
 * @param {string} species - Part of the accessible name.
 * @param {function} onPress
 * @param {object} photoStyle - Must give the photo a size.
 */
const PhotoButton = ({ fileName, species, onPress, photoStyle }) => (
  <AppPressable aria-label={`View photo of ${species}`} onPress={onPress}>
    <Photo fileName={fileName} style={photoStyle} />
  </AppPressable>
);

export default PhotoButton;
