// Registers a mock of the native haptics module. Import it before the app.

globalThis.expo.modules.ExpoHaptics = { impactAsync: jest.fn(), notificationAsync: jest.fn() };
