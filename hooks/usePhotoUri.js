import { useServices } from './useServices';

/** Returns the URI of a stored photo, or null when `fileName` is null. */
export const usePhotoUri = (fileName) => {
  const { photoService } = useServices();
  return fileName === null ? null : photoService.getPhotoUri(fileName);
};
