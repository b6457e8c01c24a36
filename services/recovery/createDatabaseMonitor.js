const SQL_METHODS = ['execAsync', 'runAsync', 'getAllAsync', 'getFirstAsync'];

/**
 * Wraps `connection` as the `database` that the services use, so that every failed statement
 * reaches one listener, whichever service ran it and whether or not that service catches it.
 */
export const createDatabaseMonitor = (connection) => {
  let errorListener = null;
  let exclusiveTask = null;

  const runStatement = async (methodName, parameters) => {
    if (exclusiveTask !== null) {
      await Promise.allSettled([exclusiveTask]);
    }
    try {
      return await connection[methodName](...parameters);
    } catch (error) {
      errorListener?.(error);
      throw error;
    }
  };

  // It inherits the native handle, which SQLite's backup API needs.
  const database = Object.create(connection);
  for (const methodName of SQL_METHODS) {
    database[methodName] = (...parameters) => runStatement(methodName, parameters);
  }

  return {
    database,

    setErrorListener(listener) {
      errorListener = listener;
    },

    /** Returns the result of `task(connection)`. New statements on `database` wait until then. */
    async runExclusively(task) {
      exclusiveTask = task(connection);
      try {
        return await exclusiveTask;
      } finally {
        exclusiveTask = null;
      }
    },
  };
};
