import { launchImageLibraryAsync } from 'expo-image-picker';
import { resizePhoto } from '../../adapters/resizePhoto';
import { parseCaptureTime, PhotoSource } from '../../domain/photos';

const MAX_EXIF_BYTES = 65_536;
const EXIF_TIME_PATTERN = /\d{4}:\d\d:\d\d \d\d:\d\d:\d\d/g;

/**
 * A browser's picker reports no EXIF tags, so this takes the last timestamp in the file's header.
 * A parameter such as ?captureTime=2026-10-09T21:48 replaces it.
 */
const readCaptureTime = async (file) => {
  const parameter = new URLSearchParams(window.location.search).get('captureTime');
  if (parameter) {
    return { localMs: Date.parse(`${parameter}Z`), utcOffsetMin: null };
  }
  const header = await file.slice(0, MAX_EXIF_BYTES).text();
  return parseCaptureTime({ DateTimeOriginal: header.match(EXIF_TIME_PATTERN)?.at(-1) });
};

/** Opens the file chooser for both photo sources. Object URLs take the role of cache files. */
export const browserPhotoPicker = {
  async pickPhoto(source) {
    const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    if (canceled) {
      return null;
    }
    const [{ uri, file }] = assets;
    return {
      uri,
      captureTime: source === PhotoSource.LIBRARY ? await readCaptureTime(file) : null,
    };
  },

  takePendingPhoto: async () => null,

  resizePhoto,

  async discardPhoto(uri) {
    URL.revokeObjectURL(uri);
  },
};
