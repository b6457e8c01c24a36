import { t } from '@lingui/core/macro';
import { formatSpecies } from '../../domain/species';
import AppPressable from '../common/AppPressable';
import Photo from './Photo';

/**
 * Displays a stored photo that opens full screen. Other props go to `AppPressable`.
 * @param {string} fileName
 * @param {string} species - As stored. Part of the accessible name.
 * @param {object} photoStyle - Must give the photo a size.
 */
const PhotoButton = ({ fileName, species, photoStyle, children, ...pressableProps }) => {
  const speciesName = formatSpecies(species);

  return (
    <AppPressable aria-label={t`View photo of ${speciesName}`} {...pressableProps}>
      <Photo fileName={fileName} style={photoStyle} />
      {children}
    </AppPressable>
  );
};

export default PhotoButton;
