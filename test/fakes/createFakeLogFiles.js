/** Returns an in-memory `logFiles` adapter for a sql.js `database` and a fake `photoStorage`. */
export const createFakeLogFiles = (database, photoStorage) => {
  const setAsideBytesByName = new Map();
  const copiedPaths = [];

  return {
    async setDatabaseAside(fileName) {
      const bytes = await database.serializeAsync();
      if (bytes.length > 0) {
        setAsideBytesByName.set(fileName, bytes);
      }
      database.setFileBytes(new Uint8Array(0));
    },
    async setPhotosAside() {
      for (const fileName of await photoStorage.listPhotos()) {
        setAsideBytesByName.set(fileName, await photoStorage.readPhoto(fileName));
        await photoStorage.deletePhoto(fileName);
      }
    },
    listSetAsideFiles: async () =>
      [...setAsideBytesByName.keys()].map((name) => ({ name, uri: `file:///set-aside/${name}` })),
    async deleteSetAsideFiles() {
      setAsideBytesByName.clear();
    },
    createDirectory: async (_pickedDirectory, directoryName) => directoryName,
    async copyFile({ name }, outputDirectory) {
      copiedPaths.push(`${outputDirectory}/${name}`);
    },

    // The members below are test controls, not part of the interface.
    readSetAsideFile: (name) => setAsideBytesByName.get(name),
    listSetAsideNames: () => [...setAsideBytesByName.keys()],
    listCopiedPaths: () => copiedPaths,
  };
};
