import { DATABASE_METHODS } from './databaseMethods';

/** Returns an array that receives the SQL of each later call to the database of `adapters`. */
export const recordStatements = async (adapters) => {
  const database = await adapters.openDatabase();
  const statements = [];
  for (const methodName of DATABASE_METHODS) {
    const method = database[methodName];
    database[methodName] = (sql, parameters) => {
      statements.push(sql);
      return method(sql, parameters);
    };
  }
  return statements;
};
