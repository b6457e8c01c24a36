import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { backupDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { getErrorMessage, reportError } from '../domain/errors';
import { getUnusedFileName } from '../domain/fileNames';
import { deleteFile } from './deleteFile';
import { runDiskWrite } from './diskSpace';

// The codes of Android and of iOS.
const PICKER_CANCELLED_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

// Android derives the code of this error from a class name, which minification can change.
const NAME_IN_USE_MESSAGE = 'Destination already exists';

/** On a nearly full disk, `runDiskWrite` has wrapped the error. */
const isNameInUseError = (error) =>
  getErrorMessage(error?.cause ?? error).includes(NAME_IN_USE_MESSAGE);

const getWorkspaceRoot = () => new Directory(Paths.cache, 'workspaces');

// On Android a file in a picked directory has an opaque uri. `move` points `file` at it; `copy`
// does not reveal it.

/** Deletes what a failed move of `file` left in `directory`, by moving the emptied `file` over it. */
const deletePartialFile = async (file, directory) => {
  file.write('');
  await file.move(directory, { overwrite: true });
  file.delete();
};

/** Moves `file` into `directory` under a name that is unused there, and returns that name. */
const moveToDirectory = async (file, directory, preferredFileName, usedFileNames) => {
  const fileName = getUnusedFileName(preferredFileName, usedFileNames);
  // A move into a picked directory cannot also rename the file.
  await file.move(new File(file.parentDirectory, fileName));
  try {
    await runDiskWrite(() => file.move(directory));
    return fileName;
  } catch (error) {
    // Android lists some directories by opaque id, so `usedFileNames` can be incomplete.
    if (isNameInUseError(error)) {
      return moveToDirectory(file, directory, preferredFileName, [...usedFileNames, fileName]);
    }
    await deletePartialFile(file, directory).catch(reportError);
    throw error;
  }
};

/** Reads `file` back. Deletes it and throws when its content differs or cannot be read. */
const verifySavedFile = (file, expectedMd5) => {
  const { md5, uri } = file;
  if (md5 !== expectedMd5) {
    deleteFile(file);
    throw new Error(`Cannot save ${uri}: md5 is ${md5}, expected ${expectedMd5}`);
  }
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
     * Moves a file into the result of `pickDirectory`, verifies it there and returns its name. It
     * replaces no file, and leaves no partial one.
     */
    async saveFile(fileName, directory, preferredFileName) {
      await closeDatabases();
      const usedFileNames = directory.list().map((entry) => entry.name);
      const file = getFile(fileName);
      const expectedMd5 = file.md5;
      const savedName = await moveToDirectory(file, directory, preferredFileName, usedFileNames);
      verifySavedFile(file, expectedMd5);
      return savedName;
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
