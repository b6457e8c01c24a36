import { DATABASE_METHODS } from './databaseMethods';

/** Rejects each later call to the database of `adapters` whose SQL contains `sqlFragment`. */
export const failStatements = async (adapters, sqlFragment) => {
  const database = await adapters.openDatabase();
  for (const methodName of DATABASE_METHODS) {
    const method = database[methodName];
    database[methodName] = (sql, parameters) =>
      sql.includes(sqlFragment)
        ? Promise.reject(new Error('disk I/O error'))
        : method(sql, parameters);
  }
};
