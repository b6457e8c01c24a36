import { Directory, File, Paths } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { deleteFile } from './deleteFile';
import { runDiskWrite } from './diskSpace';
import { getPhotoDirectory } from './photoStorage';

const getSetAsideDirectory = () => new Directory(Paths.document, 'set-aside');

const ensureDirectory = async (directory) => {
  await runDiskWrite(() => directory.create({ idempotent: true, intermediates: true }));
  return directory;
};

const listFilesRecursively = (directory) =>
  directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFilesRecursively(entry) : entry));

/**
 * Returns the file operations of a recovery, for the result of `createDatabaseOpener`. A move within
 * the app's storage is a rename: it is atomic and copies no data.
 */
export const createLogFiles = (databaseOpener) => ({
  /** Closes the database and moves it aside as `fileName`. An empty file stays in place. */
  async setDatabaseAside(fileName) {
    await databaseOpener.closeDatabase();
    const file = new File(`file://${encodeURI(defaultDatabaseDirectory)}`, databaseOpener.fileName);
    if (file.exists && file.size > 0) {
      await file.move(new File(await ensureDirectory(getSetAsideDirectory()), fileName));
    }
  },

  async setPhotosAside(directoryName) {
    const photoDirectory = getPhotoDirectory();
    if (photoDirectory.exists) {
      const parentDirectory = new Directory(getSetAsideDirectory(), directoryName);
      await photoDirectory.move(await ensureDirectory(parentDirectory));
    }
  },

  /** Returns `{ name, uri }` for each set-aside database and photo. */
  async listSetAsideFiles() {
    const directory = getSetAsideDirectory();
    const files = directory.exists ? listFilesRecursively(directory) : [];
    return files.map(({ name, uri }) => ({ name, uri }));
  },

  async deleteSetAsideFiles() {
    deleteFile(getSetAsideDirectory());
  },

  /** Returns a new directory inside the result of `backupFiles.pickDirectory`. */
  createDirectory: (pickedDirectory, directoryName) =>
    runDiskWrite(() => pickedDirectory.createDirectory(directoryName)),

  /** Copies a file into the result of `createDirectory`. */
  copyFile: ({ uri }, outputDirectory) => runDiskWrite(() => new File(uri).copy(outputDirectory)),
});
