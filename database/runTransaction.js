/**
 * Runs `task` in a transaction and returns its result. expo-sqlite's own helpers replace a
 * full-disk error with the error of their failed rollback; this one rethrows the first error.
 */
export const runTransaction = async (database, task) => {
  await database.execAsync('BEGIN');
  try {
    const result = await task();
    await database.execAsync('COMMIT');
    return result;
  } catch (error) {
    await database.execAsync('ROLLBACK').catch(() => {
      // After SQLITE_FULL or an I/O error, SQLite has already rolled the transaction back.
    });
    throw error;
  }
};
