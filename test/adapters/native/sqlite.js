// Registers a mock of the native module of expo-sqlite. Import it before the adapter.

class NativeDatabase {
  async initAsync() {}
}

globalThis.expo.modules.ExpoSQLite = {
  NativeDatabase,
  defaultDatabaseDirectory: '/documents/SQLite',
  ensureDatabasePathExistsAsync: jest.fn(),
};

// In development, expo-sqlite connects each database to the dev server's inspector.
jest.mock('expo/devtools', () => ({
  getDevToolsPluginClientAsync: async () => ({ addMessageListener: jest.fn() }),
}));
