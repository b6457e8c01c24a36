import { SQLiteDatabase } from 'expo-sqlite';

/**
 * In a browser, expo-sqlite replaces the error of a failed statement with "Error finalizing
 * statement". A phone reports SQLite's message, from which the app recognizes corruption.
 */
export const preserveStatementErrors = (database) => {
  database.prepareAsync = async (sql) => {
    const statement = await SQLiteDatabase.prototype.prepareAsync.call(database, sql);
    const finalizeStatement = statement.finalizeAsync.bind(statement);
    statement.finalizeAsync = () =>
      finalizeStatement().catch(() => {
        // Finalizing fails only after the statement has thrown its own error.
      });
    return statement;
  };
  return database;
};
