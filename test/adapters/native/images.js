// Registers mocks of the native picker, manipulator and library. Import it before the adapter.

Object.assign(globalThis.expo.modules, {
  ExponentImagePicker: {
    requestCameraPermissionsAsync: jest.fn(),
    launchCameraAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
    getPendingResultAsync: jest.fn(),
  },
  ExpoImageManipulator: { manipulate: jest.fn() },
  ExpoMediaLibraryNext: {
    Asset: class {
      static create = jest.fn();

      // jest-expo replaces a class that has no method with a mock function.
      delete() {}
    },
    Album: class {},
    Query: class {},
    requestPermissionsAsync: jest.fn(),
  },
});
