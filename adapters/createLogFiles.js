import { Directory, File, Paths } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { deleteFile } from './deleteFile';
import { runDiskWrite } from './diskSpace';
import { getPhotoDirectory } from './photoStorage';

const getSetAsideDirectory = () => new Directory(Paths.document, 'set-aside');

const listFilesRecursively = (directory) =>
  directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFilesRecursively(entry) : entry));

/** A move within the app's storage is a rename: it is atomic and copies no data. */
const moveAside = (source, destination) =>
  runDiskWrite(() => {
    getSetAsideDirectory().create({ idempotent: true });
    return source.move(destination);
  });

/** Returns the file operations of a recovery, for the result of `createDatabaseOpener`. */
export const createLogFiles = (databaseOpener) => ({
  /** Closes the database and moves it aside as `fileName`. An empty file stays in place. */
  async setDatabaseAside(fileName) {
    await databaseOpener.closeDatabase();
    const file = new File(`file://${encodeURI(defaultDatabaseDirectory)}`, databaseOpener.fileName);
    if (file.exists && file.size > 0) {
      await moveAside(file, new File(getSetAsideDirectory(), fileName));
    }
  },

  async setPhotosAside(directoryName) {
    const photoDirectory = getPhotoDirectory();
    if (photoDirectory.exists) {
      await moveAside(photoDirectory, new Directory(getSetAsideDirectory(), directoryName));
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
