const HEADER_SIZE = 100;

export const readDatabaseBytes = async (adapters) =>
  (await adapters.openDatabase()).serializeAsync();

export const writeDatabaseBytes = async (adapters, bytes) =>
  (await adapters.openDatabase()).setFileBytes(bytes);

const zeroBytes = async (adapters, startOffset, byteCount) => {
  const bytes = await readDatabaseBytes(adapters);
  await writeDatabaseBytes(adapters, bytes.fill(0, startOffset, startOffset + byteCount));
};

/** SQLite treats a missing file in the same way. */
export const emptyDatabase = (adapters) => writeDatabaseBytes(adapters, new Uint8Array(0));

export const zeroHeader = (adapters) => zeroBytes(adapters, 0, HEADER_SIZE);

/** Zeroes the root page of the table or index called `name`. */
export const zeroRootPage = async (adapters, name) => {
  const database = await adapters.openDatabase();
  const { rootpage, page_size: pageSize } = await database.getFirstAsync(
    'SELECT rootpage, page_size FROM sqlite_schema, pragma_page_size WHERE name = ?',
    [name],
  );
  await zeroBytes(adapters, (rootpage - 1) * pageSize, pageSize);
};

/** Replaces each `text` in the file with a `replacement` of the same length. */
export const replaceStoredText = async (adapters, text, replacement) => {
  const content = Buffer.from(await readDatabaseBytes(adapters)).toString('latin1');
  const bytes = Buffer.from(content.replaceAll(text, replacement), 'latin1');
  await writeDatabaseBytes(adapters, new Uint8Array(bytes));
};
