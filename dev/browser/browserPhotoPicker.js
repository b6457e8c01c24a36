import { launchImageLibraryAsync } from 'expo-image-picker';
import { resizePhoto } from '../../adapters/resizePhoto';

/** Opens the file chooser for both photo sources. Object URLs take the role of cache files. */
export const browserPhotoPicker = {
  async pickPhoto() {
    const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    return canceled ? null : resizePhoto(assets[0].uri);
  },

  async discardPhoto(uri) {
    URL.revokeObjectURL(uri);
  },
};
