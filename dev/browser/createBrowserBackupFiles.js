import { backupDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { downloadFile } from './downloadFile';
import { preserveStatementErrors } from './preserveStatementErrors';

const downloadBlob = (blob, fileName) => {
  const uri = URL.createObjectURL(blob);
  downloadFile(uri, fileName);
  URL.revokeObjectURL(uri);
};

const pickFile = () =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });

/** Blobs and in-memory databases take the role of temporary files. */
const createWorkspace = async () => {
  const blobsByFileName = new Map();
  const databasesByFileName = new Map();

  const readBlob = async (fileName) => {
    const database = databasesByFileName.get(fileName);
    return database ? new Blob([await database.serializeAsync()]) : blobsByFileName.get(fileName);
  };

  return {
    async openDatabase(fileName) {
      const blob = blobsByFileName.get(fileName);
      const database = blob
        ? await deserializeDatabaseAsync(new Uint8Array(await blob.arrayBuffer()))
        : await openDatabaseAsync(':memory:', { useNewConnection: true });
      preserveStatementErrors(database);
      databasesByFileName.set(fileName, database);
      return database;
    },
    async appendText(fileName, text) {
      blobsByFileName.set(fileName, new Blob([blobsByFileName.get(fileName) ?? '', text]));
    },
    readBytes: async (fileName) => new Uint8Array(await (await readBlob(fileName)).arrayBuffer()),
    async importFile(pickedFile, fileName) {
      blobsByFileName.set(fileName, pickedFile);
      return pickedFile.size;
    },
    async saveFile(fileName, _directory, preferredFileName) {
      downloadBlob(await readBlob(fileName), preferredFileName);
      return preferredFileName;
    },
    deleteFiles: () =>
      Promise.all([...databasesByFileName.values()].map((database) => database.closeAsync())),
  };
};

/** Returns a `backupFiles` adapter that saves by download and picks with a file input. */
export const createBrowserBackupFiles = () => ({
  pickDirectory: async () => 'downloads',
  pickFile,
  getFileInfo: ({ name, size }) => ({ fileName: name, byteCount: size }),
  async getAvailableBytes() {
    const { quota, usage } = await navigator.storage.estimate();
    return quota - usage;
  },
  copyDatabase: (sourceDatabase, destDatabase) =>
    backupDatabaseAsync({ sourceDatabase, destDatabase }),
  createWorkspace,
  async deleteWorkspaces() {
    // Workspaces are in memory, so none outlives the page.
  },
});
