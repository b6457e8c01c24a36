import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { LibraryStatus, PhotoSource } from '../domain/photos';
import { runCommand } from '../feedback/runCommand';
import { showToast } from '../feedback/showToast';
import { usePhotoPicker } from './usePhotoPicker';
import { useServices } from './useServices';

const showLibraryProblem = (libraryStatus) => {
  const message = {
    [LibraryStatus.DENIED]: t`The photo stays with this bite. Allow access in your phone’s settings, or switch this off in Settings.`,
    [LibraryStatus.FAILED]: t`The photo stays with this bite.`,
  }[libraryStatus];
  if (message) {
    showToast({
      variant: 'info',
      icon: 'images',
      title: t`Not saved to your photo library`,
      message,
    });
  }
};

/**
 * Picks the photo of the bite form. Android can kill the app while the camera is open, so when
 * `canStoreDraft` is set the input is stored as a draft first, and `hasCameraDraft` becomes true.
 * `captureTime` is the result of `parseCaptureTime` for the picked photo, while the form holds it.
 */
export const useBitePhoto = ({ form, bite, canStoreDraft }) => {
  const { biteService } = useServices();
  const { pickPhoto, isPicking } = usePhotoPicker(bite.id);
  const [hasCameraDraft, setHasCameraDraft] = useState(false);
  const [lastPhoto, setLastPhoto] = useState(null);
  const pickedPhotoUri = useWatch({ control: form.control, name: 'pickedPhotoUri' });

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
    await runCommand(
      async () => {
        const photo = await pickPhoto(source);
        if (photo !== null) {
          form.changeValues({ pickedPhotoUri: photo.uri });
          setLastPhoto(photo);
          showLibraryProblem(photo.libraryStatus);
        }
      },
      t`Could not add the photo`,
    );
  };

  const captureTime = lastPhoto && lastPhoto.uri === pickedPhotoUri ? lastPhoto.captureTime : null;

  return { attachPhoto, isPicking, hasCameraDraft, captureTime };
};
