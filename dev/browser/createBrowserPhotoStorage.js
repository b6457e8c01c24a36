// An image with this uri fails to decode, as a missing file does on a phone, and makes no request.
const MISSING_PHOTO_URI = 'data:image/jpeg;base64,';

const getCacheKey = (fileName) => `/photos?${new URLSearchParams({ fileName })}`;

/**
 * Returns a photo storage that persists in the Cache API under `cacheName`. `getPhotoUri` is
 * synchronous, so every stored photo gets its object URL before the promise resolves.
 */
export const createBrowserPhotoStorage = async (cacheName) => {
  const cache = await window.caches.open(cacheName);
  const photosByFileName = new Map();

  const registerPhoto = (fileName, blob) => {
    photosByFileName.set(fileName, { blob, uri: URL.createObjectURL(blob) });
  };

  const loadPhoto = async (request) => {
    const response = await cache.match(request);
    registerPhoto(new URL(request.url).searchParams.get('fileName'), await response.blob());
  };

  const storePhoto = async (fileName, blob) => {
    await cache.put(getCacheKey(fileName), new Response(blob));
    registerPhoto(fileName, blob);
  };

  const requests = await cache.keys();
  await Promise.all(requests.map(loadPhoto));

  return {
    async copyPhoto(sourceUri, fileName) {
      const response = await fetch(sourceUri);
      await storePhoto(fileName, await response.blob());
    },
    writePhoto: (fileName, bytes) =>
      storePhoto(fileName, new Blob([bytes], { type: 'image/jpeg' })),
    async deletePhoto(fileName) {
      await cache.delete(getCacheKey(fileName));
      photosByFileName.delete(fileName);
    },
    async readPhoto(fileName) {
      const photo = photosByFileName.get(fileName);
      return photo ? new Uint8Array(await photo.blob.arrayBuffer()) : null;
    },
    getPhotoSize: async (fileName) => photosByFileName.get(fileName)?.blob.size ?? null,
    listPhotos: async () => [...photosByFileName.keys()],
    getPhotoUri: (fileName) => photosByFileName.get(fileName)?.uri ?? MISSING_PHOTO_URI,
  };
};
