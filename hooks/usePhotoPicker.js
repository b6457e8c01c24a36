import { useEffect, useRef, useState } from 'react';
import { PhotoSource } from '../domain/photos';
import { useServices } from './useServices';

/**
 * Returns `pickPhoto(source)`, which resolves as `photoService.pickPhoto`, and `isPicking`. Picked
 * files stay in the cache until the caller unmounts, so that a failed save can be retried.
 */
export const usePhotoPicker = (biteId) => {
  const { cameraService, photoService } = useServices();
  const pickedUrisRef = useRef([]);
  const isMountedRef = useRef(false);
  const [isPicking, setIsPicking] = useState(false);

  useEffect(() => {
    const pickedUris = pickedUrisRef.current;
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      photoService.discardPickedPhotos(pickedUris);
    };
  }, [photoService]);

  const pickPhoto = async (source) => {
    setIsPicking(true);
    const pick =
      source === PhotoSource.CAMERA
        ? cameraService.takePhoto(biteId)
        : photoService.pickPhoto(source);
    const photo = await pick.finally(() => setIsPicking(false));
    if (photo === null) {
      return null;
    }
    // The form can close while the photo is being resized.
    if (!isMountedRef.current) {
      await photoService.discardPickedPhotos([photo.uri]);
      return null;
    }
    pickedUrisRef.current.push(photo.uri);
    return photo;
  };

  return { pickPhoto, isPicking };
};
