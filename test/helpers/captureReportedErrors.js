afterEach(() => console.error.mockRestore?.());

/** Keeps `reportError` out of the output of the current test, and returns the spy on its calls. */
export const captureReportedErrors = () =>
  jest.spyOn(console, 'error').mockImplementation(() => {});
