/** Returns an in-memory `photoPicker`, `photoStorage` and `photoLibrary` that share one cache. */
export const createFakePhotos = () => {
  const cachedBytesByUri = new Map();
  const storedBytesByFileName = new Map();
  const libraryUris = [];
  let pickCount = 0;
  let captureTime = null;

  const photoPicker = {
    async pickPhoto(source) {
      pickCount += 1;
      const uri = `file:///cache/originals/${source}-${pickCount}.jpg`;
      cachedBytesByUri.set(uri, Uint8Array.of(0xff, 0xd8, 0xff, pickCount));
      return { uri, captureTime: source === 'library' ? captureTime : null };
    },
    takePendingPhoto: async () => null,
    async resizePhoto(originalUri) {
      const uri = originalUri.replace('originals/', '');
      cachedBytesByUri.set(uri, cachedBytesByUri.get(originalUri));
      return uri;
    },
    async discardPhoto(uri) {
      cachedBytesByUri.delete(uri);
    },

    // The members below are test controls, not part of the interface.
    listCachedUris: () => [...cachedBytesByUri.keys()],
    /** Sets the `{ localMs, utcOffsetMin }` of the library photos that the user picks. */
    setCaptureTime(nextCaptureTime) {
      captureTime = nextCaptureTime;
    },
  };

  const photoLibrary = {
    async addPhoto(uri) {
      libraryUris.push(uri);
    },

    // A test control, not part of the interface.
    listAddedUris: () => libraryUris,
  };

  const photoStorage = {
    async copyPhoto(sourceUri, fileName) {
      if (!cachedBytesByUri.has(sourceUri)) {
        throw new Error(`Cannot copy photo: sourceUri ${sourceUri} does not exist`);
      }
      storedBytesByFileName.set(fileName, cachedBytesByUri.get(sourceUri));
    },
    async writePhoto(fileName, bytes) {
      storedBytesByFileName.set(fileName, bytes);
    },
    async deletePhoto(fileName) {
      storedBytesByFileName.delete(fileName);
    },
    readPhoto: async (fileName) => storedBytesByFileName.get(fileName) ?? null,
    getPhotoSize: async (fileName) => storedBytesByFileName.get(fileName)?.length ?? null,
    listPhotos: async () => [...storedBytesByFileName.keys()],
    getPhotoUri: (fileName) => `file:///documents/photos/${fileName}`,
  };

  return { photoLibrary, photoPicker, photoStorage };
};
