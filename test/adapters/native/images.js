// Registers mocks of the native picker and manipulator modules. Import it before the adapter.

Object.assign(globalThis.expo.modules, {
  ExponentImagePicker: {
    requestCameraPermissionsAsync: jest.fn(),
    launchCameraAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
  },
  ExpoImageManipulator: { manipulate: jest.fn() },
});
