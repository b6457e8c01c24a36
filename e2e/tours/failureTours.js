/** Returns a tour that taps `controlNames` in order and inspects the one state that results. */
const createTour = (name, search, controlNames) => ({
  name: `failure-${name}`,
  search,
  async visitStates(app, inspectState) {
    for (const controlName of controlNames) {
      await app.tapControl(controlName);
    }
    await inspectState('result');
  },
});

export const failureTours = [
  createTour('reminders-denied', 'fixture=active&reminders=denied', []),
  createTour('reminders-failing', 'fixture=active&reminders=failing', []),
  createTour('test-reminder', 'reminders=denied', ['Settings', 'Send a test reminder']),
  createTour('storage-full', 'fixture=active&failure=storage-full', ['Edit rod 1', 'Save']),
  createTour('backup-storage-full', 'failure=storage-full', ['Settings', 'Back up']),
  createTour('backup-progress', 'fixture=active&failure=stalled-backup', ['Settings', 'Back up']),
  createTour('camera', 'fixture=active&failure=photo-permission', ['Log bite on rod 1', 'Camera']),
  createTour('history-loading', 'failure=stalled-query', ['History']),
  createTour('stats-loading', 'failure=stalled-query', ['Stats']),
  createTour('history-query', 'failure=query', ['History']),
  createTour('stats-query', 'failure=query', ['Stats']),
  createTour('session-form-query', 'fixture=active&failure=query', ['Edit session']),
  createTour('detail-query', 'fixture=seasons&failure=query', [/ bites$/]),
  createTour('database', 'failure=database', []),
  // React logs the error that a boundary catches.
  { ...createTour('render', 'fixture=active&failure=render', []), allowsConsoleErrors: true },
];
