import initSqlJs from 'sql.js';

/**
 * Opens a real in-memory SQLite database behind the part of expo-sqlite's API that the app uses.
 * @param {Uint8Array} [fileBytes] - Content of an existing database file.
 */
export const openSqlJsDatabase = async (fileBytes) => {
  const { Database } = await initSqlJs();
  const connection = new Database(fileBytes);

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
    serializeAsync: async () => connection.export(),
    closeAsync: async () => connection.close(),
  };
};
