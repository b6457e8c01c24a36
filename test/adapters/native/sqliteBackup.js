// Adds the calls that only `backupFiles` makes to the mock of the native module of expo-sqlite.
import './sqlite';

const { ExpoSQLite } = globalThis.expo.modules;

ExpoSQLite.backupDatabaseAsync = jest.fn();
ExpoSQLite.NativeDatabase.prototype.closeAsync = jest.fn();
