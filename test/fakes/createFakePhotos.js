/** Returns an in-memory `photoPicker` and `photoStorage` that share one cache directory. */
export const createFakePhotos = () => {
  const cachedBytesByUri = new Map();
  const storedBytesByFileName = new Map();
  let pickCount = 0;

  const photoPicker = {
    async pickPhoto(source) {
      pickCount += 1;
      const uri = `file:///cache/${source}-${pickCount}.jpg`;
      cachedBytesByUri.set(uri, Uint8Array.of(0xff, 0xd8, 0xff, pickCount));
      return uri;
    },
    async discardPhoto(uri) {
      cachedBytesByUri.delete(uri);
    },

    // A test control, not part of the interface.
    listCachedUris: () => [...cachedBytesByUri.keys()],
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

  return { photoPicker, photoStorage };
};
