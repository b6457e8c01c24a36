import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { backupDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { getErrorMessage } from '../domain/errors';
import { getUnusedFileName } from '../domain/fileNames';
import { deleteFile } from './deleteFile';
import { runDiskWrite } from './diskSpace';

// The codes of Android and of iOS.
const PICKER_CANCELLED_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

// Android derives the code of this error from a class name, which minification can change.
const NAME_IN_USE_MESSAGE = 'Destination already exists';

const getWorkspaceRoot = () => new Directory(Paths.cache, 'workspaces');

/**
 * Deletes what a failed copy of `file` left in `directory`. On Android the copy has an opaque uri
 * that only `move` reveals, so the emptied `file` is moved over the copy and then deleted.
 */
const deletePartialCopy = async (file, directory) => {
  file.write('');
  await file.move(directory, { overwrite: true });
  file.delete();
};

/** Copies `file` into `directory`. Returns false, and copies nothing, when its name is in use. */
const copyUnlessNameIsUsed = async (file, directory) => {
  try {
    await file.copy(directory);
    return true;
  } catch (error) {
    if (getErrorMessage(error).includes(NAME_IN_USE_MESSAGE)) {
      return false;
    }
    throw error;
  }
};

/** Copies `file` into `directory` under a name that is unused there, and returns that name. */
const copyToDirectory = async (file, directory, preferredFileName, usedFileNames) => {
  const fileName = getUnusedFileName(preferredFileName, usedFileNames);
  // A copy into a picked directory takes the name of its source.
  await file.move(new File(file.parentDirectory, fileName));
  try {
    if (await runDiskWrite(() => copyUnlessNameIsUsed(file, directory))) {
      return fileName;
    }
  } catch (error) {
    await deletePartialCopy(file, directory).catch(() => {
      // The directory is no longer writable. The first error is the one that states the cause.
    });
    throw error;
  }
  // Android lists some directories by opaque id, so `usedFileNames` can be incomplete.
  return copyToDirectory(file, directory, preferredFileName, [...usedFileNames, fileName]);
};

/** Creates a temporary directory. Each `fileName` below names a file in it. */
const createWorkspace = async (workspaceId) => {
  const workspaceDirectory = new Directory(getWorkspaceRoot(), workspaceId);
  await runDiskWrite(() => workspaceDirectory.create({ intermediates: true }));
  const databaseHandles = [];

  const getFile = (fileName) => new File(workspaceDirectory, fileName);

  const closeDatabases = () =>
    Promise.all(databaseHandles.splice(0).map((database) => database.closeAsync()));

  return {
    /** Opens or creates a SQLite file. It stays open until `saveFile` or `deleteFiles`. */
    async openDatabase(fileName) {
      const database = await runDiskWrite(() =>
        openDatabaseAsync(fileName, {}, workspaceDirectory.uri),
      );
      databaseHandles.push(database);
      return database;
    },

    /** Appends `text` as UTF-8, and creates the file when it is missing. */
    appendText: (fileName, text) =>
      runDiskWrite(() => getFile(fileName).write(text, { append: true })),

    readBytes: (fileName) => getFile(fileName).bytes(),

    /** Stores the result of `pickFile` as `fileName`, and returns its size in bytes. */
    async importFile(pickedFile, fileName) {
      const file = getFile(fileName);
      // The iOS picker returns a temporary copy that the app owns; Android's returns the original.
      // `File.copy` takes the size 0 of a streamed original for its end. `copyAsync` reads it all.
      await runDiskWrite(() =>
        Platform.OS === 'ios'
          ? pickedFile.move(file)
          : copyAsync({ from: pickedFile.uri, to: file.uri }),
      );
      return file.size;
    },

    /**
     * Copies a file into the result of `pickDirectory` and returns its name there. It replaces no
     * file, and leaves no partial one.
     */
    async saveFile(fileName, directory, preferredFileName) {
      await closeDatabases();
      const usedFileNames = directory.list().map((entry) => entry.name);
      return copyToDirectory(getFile(fileName), directory, preferredFileName, usedFileNames);
    },

    async deleteFiles() {
      try {
        await closeDatabases();
      } finally {
        workspaceDirectory.delete();
      }
    },
  };
};

/** The system's file pickers, and temporary files for backup, restore and export. */
export const backupFiles = {
  /** Returns the directory that the user picks, or null on cancel. */
  async pickDirectory() {
    try {
      return await Directory.pickDirectoryAsync();
    } catch (error) {
      if (PICKER_CANCELLED_CODES.includes(error?.code)) {
        return null;
      }
      throw error;
    }
  },

  /** Returns the file that the user picks, or null on cancel. */
  async pickFile() {
    // Storage providers disagree on the MIME type of a SQLite file.
    const { canceled, result } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    return canceled ? null : result;
  },

  /**
   * Returns `{ fileName, byteCount }` for the result of `pickFile`. `fileName` is null when Android
   * gives an opaque id instead, and `byteCount` is 0 when the provider streams the file.
   */
  getFileInfo: ({ name, size }) => ({
    fileName: /[^:]+\.\w+$/.exec(name)?.[0] ?? null,
    byteCount: size,
  }),

  getAvailableBytes: async () => Paths.availableDiskSpace,

  /** Replaces the content of `destDatabase` with the pages of `sourceDatabase`. */
  copyDatabase: (sourceDatabase, destDatabase) =>
    runDiskWrite(() => backupDatabaseAsync({ sourceDatabase, destDatabase })),

  createWorkspace,

  async deleteWorkspaces() {
    deleteFile(getWorkspaceRoot());
  },
};
