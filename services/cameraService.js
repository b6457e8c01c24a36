import { reportError } from '../domain/errors';
import { PendingPhotoStatus, PhotoSource } from '../domain/photos';

/**
 * Takes photos so that they survive Android closing the app while the camera is open. The
 * preference `cameraBiteId` names the bite for as long as its photo is outstanding.
 */
export const createCameraService = ({
  store,
  photoPicker,
  photoService,
  preferenceService,
  biteService,
}) => {
  // A failed write must not keep the angler from photographing the fish.
  const setCameraBiteId = (biteId) =>
    preferenceService.setPreference('cameraBiteId', biteId).catch(reportError);

  /** Returns a PendingPhotoStatus. Only the form's Save replaces the photo of a saved bite. */
  const attachPhoto = async (biteId, pickedPhotoUri) => {
    const draft = store.getState().drafts.find(({ id }) => id === biteId);
    if (draft) {
      await biteService.saveDraft({ ...draft, pickedPhotoUri });
      return PendingPhotoStatus.ATTACHED;
    }
    const bite = await biteService.getBite(biteId);
    if (bite !== null && !bite.lost && bite.photoFileName === null) {
      await biteService.saveBite({ ...bite, pickedPhotoUri });
      return PendingPhotoStatus.ATTACHED;
    }
    return PendingPhotoStatus.FAILED;
  };

  const attachPendingPhoto = async (biteId) => {
    const original = await photoPicker.takePendingPhoto();
    if (original === null) {
      return PendingPhotoStatus.NONE;
    }
    const { uri } = await photoService.importOriginal(original, PhotoSource.CAMERA);
    return attachPhoto(biteId, uri).finally(() => photoService.discardPickedPhotos([uri]));
  };

  return {
    /** Opens the camera for the bite `biteId`. Resolves as `photoService.pickPhoto`. */
    async takePhoto(biteId) {
      await setCameraBiteId(biteId);
      return photoService.pickPhoto(PhotoSource.CAMERA).finally(() => setCameraBiteId(null));
    },

    /** At launch, attaches an outstanding photo and sets `pendingPhotoStatus`. Never rejects. */
    async recoverPendingPhoto() {
      const { cameraBiteId } = store.getState().preferences;
      if (cameraBiteId === null) {
        return;
      }
      try {
        store.setState({ pendingPhotoStatus: await attachPendingPhoto(cameraBiteId) });
      } catch (error) {
        reportError(error);
        store.setState({ pendingPhotoStatus: PendingPhotoStatus.FAILED });
      }
      await setCameraBiteId(null);
    },
  };
};
