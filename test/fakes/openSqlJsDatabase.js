import initSqlJs from 'sql.js';
import { isCorruptionError } from '../../database/integrity';

/**
 * Opens a real in-memory SQLite database behind the part of expo-sqlite's API that the app uses.
 * @param {Uint8Array} [fileBytes] - Content of an existing database file.
 */
export const openSqlJsDatabase = async (fileBytes) => {
  const { Database } = await initSqlJs();
  let connection = new Database(fileBytes);
  let initialBytes = fileBytes;

  const readFileBytes = () => {
    try {
      const [{ page_count: pageCount }] = selectRows('PRAGMA page_count');
      // An export would write a first page to an empty file.
      return pageCount === 0 ? new Uint8Array(0) : connection.export();
    } catch (error) {
      // sql.js cannot export a file whose schema SQLite cannot read, nor can it have changed one.
      if (isCorruptionError(error)) {
        return initialBytes.slice();
      }
      throw error;
    }
  };

  const selectRows = (sql, parameters) => {
    const statement = connection.prepare(sql, parameters);
    try {
      const rows = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      return rows;
    } finally {
      statement.free();
    }
  };

  return {
    async execAsync(sql) {
      connection.exec(sql);
    },
    async runAsync(sql, parameters = []) {
      connection.run(sql, parameters);
      return { changes: connection.getRowsModified() };
    },
    getAllAsync: async (sql, parameters) => selectRows(sql, parameters),
    getFirstAsync: async (sql, parameters) => selectRows(sql, parameters)[0] ?? null,
    serializeAsync: async () => readFileBytes(),
    closeAsync: async () => connection.close(),

    /** A test control that replaces the content of the file. It keeps the foreign key setting. */
    setFileBytes(bytes) {
      const [{ foreign_keys: foreignKeys }] = selectRows('PRAGMA foreign_keys');
      connection.close();
      initialBytes = bytes;
      connection = new Database(bytes.slice());
      connection.exec(`PRAGMA foreign_keys = ${foreignKeys}`);
    },
  };
};
