import { Directory, File, Paths } from 'expo-file-system';
import { deleteFile } from './deleteFile';
import { runDiskWrite } from './diskSpace';

export const getPhotoDirectory = () => new Directory(Paths.document, 'photos');

const getPhotoFile = (fileName) => new File(getPhotoDirectory(), fileName);

/** Calls `write` with the file for `fileName`. A failed write leaves no partial file. */
const createPhotoFile = async (fileName, write) => {
  const file = getPhotoFile(fileName);
  try {
    await runDiskWrite(() => {
      getPhotoDirectory().create({ idempotent: true });
      return write(file);
    });
  } catch (error) {
    deleteFile(file);
    throw error;
  }
};

/** Stores photos in the app's private document directory. A `fileName` is written only once. */
export const photoStorage = {
  copyPhoto: (sourceUri, fileName) =>
    createPhotoFile(fileName, (file) => new File(sourceUri).copy(file)),

  writePhoto: (fileName, bytes) =>
    createPhotoFile(fileName, (file) => {
      file.write(bytes);
      // Android ignores a short write, which occurs when the disk fills up.
      if (file.size !== bytes.length) {
        throw new Error(`Cannot write ${fileName}: size is ${file.size}, expected ${bytes.length}`);
      }
    }),

  async deletePhoto(fileName) {
    deleteFile(getPhotoFile(fileName));
  },

  /** Returns the content as a Uint8Array, or null when the file is missing. */
  async readPhoto(fileName) {
    const file = getPhotoFile(fileName);
    return file.exists ? file.bytes() : null;
  },

  /** Returns the size in bytes, or null when the file is missing. */
  async getPhotoSize(fileName) {
    const file = getPhotoFile(fileName);
    return file.exists ? file.size : null;
  },

  async listPhotos() {
    const directory = getPhotoDirectory();
    return directory.exists ? directory.list().map((file) => file.name) : [];
  },

  getPhotoUri: (fileName) => getPhotoFile(fileName).uri,
};
