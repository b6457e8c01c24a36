import { getUnusedFileName } from '../../domain/fileNames';
import { openSqlJsDatabase } from './openSqlJsDatabase';

/**
 * Returns an in-memory `backupFiles` adapter with real SQLite files. By default the user picks the
 * one directory, and the file that was saved last.
 */
export const createFakeBackupFiles = () => {
  const savedBytesByFileName = new Map();
  const workspaceIds = new Set();
  let pickedBytes = null;
  let isNextPickCancelled = false;
  let availableBytes = Number.MAX_SAFE_INTEGER;

  const listSavedFiles = () => [...savedBytesByFileName.keys()];

  const resolvePick = async (selection) => {
    const result = isNextPickCancelled ? null : selection;
    isNextPickCancelled = false;
    return result;
  };

  const createWorkspace = async (workspaceId) => {
    const chunksByFileName = new Map();
    const databasesByFileName = new Map();
    workspaceIds.add(workspaceId);

    const getChunks = (fileName) => chunksByFileName.get(fileName) ?? [];

    const readFile = (fileName) =>
      databasesByFileName.get(fileName)?.serializeAsync() ?? Buffer.concat(getChunks(fileName));

    return {
      async openDatabase(fileName) {
        const database = await openSqlJsDatabase(await readFile(fileName));
        databasesByFileName.set(fileName, database);
        return database;
      },
      async appendText(fileName, text) {
        chunksByFileName.set(fileName, [...getChunks(fileName), Buffer.from(text)]);
      },
      readBytes: async (fileName) => readFile(fileName),
      async importFile(pickedFile, fileName) {
        chunksByFileName.set(fileName, [pickedFile]);
        return pickedFile.length;
      },
      async saveFile(fileName, _directory, preferredFileName) {
        const savedFileName = getUnusedFileName(preferredFileName, listSavedFiles());
        savedBytesByFileName.set(savedFileName, await readFile(fileName));
        return savedFileName;
      },
      async deleteFiles() {
        for (const database of databasesByFileName.values()) {
          await database.closeAsync();
        }
        workspaceIds.delete(workspaceId);
      },
    };
  };

  return {
    pickDirectory: () => resolvePick('file:///picked/'),
    pickFile: () => resolvePick(pickedBytes ?? [...savedBytesByFileName.values()].at(-1) ?? null),
    getFileInfo: (pickedFile) => ({ fileName: 'catches.csv', byteCount: pickedFile.length }),
    getAvailableBytes: async () => availableBytes,
    // sql.js lacks SQLite's backup API, but its connections share one in-memory file system.
    async copyDatabase(sourceDatabase, destDatabase) {
      const { page_count: pageCount } = await destDatabase.getFirstAsync('PRAGMA page_count');
      // VACUUM INTO needs an empty destination.
      if (pageCount > 0) {
        destDatabase.setFileBytes(await sourceDatabase.serializeAsync());
        return;
      }
      const { file } = await destDatabase.getFirstAsync('PRAGMA database_list');
      await sourceDatabase.runAsync('VACUUM INTO ?', [file]);
    },
    createWorkspace,
    async deleteWorkspaces() {
      workspaceIds.clear();
    },

    // The members below are test controls, not part of the interface.
    /** Simulates Cancel in the next file or directory picker. */
    cancelNextPick() {
      isNextPickCancelled = true;
    },
    /** Sets the content, a Uint8Array, of the file that the user picks. */
    setPickedFile(bytes) {
      pickedBytes = bytes;
    },
    setAvailableBytes(byteCount) {
      availableBytes = byteCount;
    },
    listSavedFiles,
    readSavedFile: (fileName) => savedBytesByFileName.get(fileName),
    readSavedText: (fileName) => Buffer.from(savedBytesByFileName.get(fileName)).toString(),
    countWorkspaces: () => workspaceIds.size,
  };
};
