import { useState } from 'react';
import { PhotoSource } from '../domain/photos';
import { runCommand } from '../feedback/runCommand';
import { usePhotoPicker } from './usePhotoPicker';
import { useServices } from './useServices';

/**
 * Picks the photo of the bite form. Android can kill the app while the camera is open, so when
 * `canStoreDraft` is set the input is stored as a draft first, and `hasCameraDraft` becomes true.
 */
export const useBitePhoto = ({ form, bite, canStoreDraft }) => {
  const { biteService } = useServices();
  const { pickPhoto, isPicking } = usePhotoPicker();
  const [hasCameraDraft, setHasCameraDraft] = useState(false);

  const storeCameraDraft = async () => {
    // The draft keeps its stored photo, which the form still references.
    const values = { ...form.getValues(), photoFileName: bite.photoFileName, pickedPhotoUri: null };
    await biteService.saveDraft(form.definition.buildPartialDraft(values));
    setHasCameraDraft(true);
  };

  const attachPhoto = async (source) => {
    const needsDraft = canStoreDraft && source === PhotoSource.CAMERA;
    if (needsDraft && !(await runCommand(storeCameraDraft))) {
      return;
    }
    await runCommand(async () => {
      const pickedPhotoUri = await pickPhoto(source);
      if (pickedPhotoUri !== null) {
        form.changeValues({ pickedPhotoUri });
      }
    }, 'Could not add the photo');
  };

  return { attachPhoto, isPicking, hasCameraDraft };
};
