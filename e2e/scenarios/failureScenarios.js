/** Each state appears, with its `text`, after a launch with `search` and the `taps` in order. */
const FAILURE_STATES = [
  {
    name: 'reminders-denied',
    search: 'fixture=active&reminders=denied',
    text: 'Reminders are off',
  },
  {
    name: 'reminders-failing',
    search: 'fixture=active&reminders=failing',
    text: 'Could not set a reminder',
  },
  {
    name: 'test-reminder',
    search: 'reminders=denied',
    taps: ['Settings', 'Send a test reminder'],
    text: 'Reminders are off',
  },
  {
    name: 'storage-full',
    search: 'fixture=active&failure=storage-full',
    taps: ['Edit rod 1', 'Save'],
    text: 'Could not save – storage full',
  },
  {
    name: 'backup-storage-full',
    search: 'failure=storage-full',
    taps: ['Settings', 'Back up'],
    text: 'Could not save – storage full',
  },
  {
    name: 'backup-progress',
    search: 'fixture=active&failure=stalled-transfer',
    taps: ['Settings', 'Back up'],
    text: 'Backing up…',
  },
  {
    name: 'camera',
    search: 'fixture=active&failure=photo-permission',
    taps: ['Log bite on rod 1', 'Camera'],
    text: 'Camera access is off',
  },
  {
    name: 'history-loading',
    search: 'failure=stalled-query',
    taps: ['History'],
    text: 'Loading your history',
  },
  {
    name: 'stats-loading',
    search: 'failure=stalled-query',
    taps: ['Stats'],
    text: 'Loading your stats',
  },
  {
    name: 'detail-loading',
    search: 'fixture=seasons&failure=stalled-query',
    taps: [/ bites$/],
    text: 'Loading this session',
  },
  {
    name: 'history-query',
    search: 'failure=query',
    taps: ['History'],
    text: 'Could not load your history',
  },
  {
    name: 'stats-query',
    search: 'failure=query',
    taps: ['Stats'],
    text: 'Could not load your stats',
  },
  {
    name: 'session-form-query',
    search: 'fixture=active&failure=query',
    taps: ['Edit session'],
    text: 'Could not load this session',
  },
  {
    name: 'detail-query',
    search: 'fixture=seasons&failure=query',
    taps: [/ bites$/],
    text: 'Could not load this session',
  },
  {
    name: 'write',
    search: 'fixture=active&failure=query',
    taps: ['Edit rod 1', 'Save'],
    text: 'Could not save',
  },
  {
    name: 'photo-query',
    search: 'fixture=active&failure=query',
    taps: [/^View photo/],
    text: 'Could not load this catch',
  },
  {
    name: 'previous-rods-query',
    search: 'failure=query',
    taps: ['New session'],
    text: 'Could not load your last rods',
  },
  {
    name: 'export',
    search: 'failure=query',
    taps: ['Settings', 'Export bites', 'Export'],
    text: 'Could not export',
  },
  {
    name: 'last-session-query',
    search: 'failure=section-query',
    text: 'Could not load your last session',
  },
  {
    name: 'bite-log-query',
    search: 'fixture=active&failure=section-query',
    text: 'Could not load the bite log',
  },
  {
    name: 'tactics-query',
    search: 'fixture=active&failure=section-query',
    taps: ['Stats'],
    text: 'Could not load what worked',
  },
  { name: 'database', search: 'failure=database', text: 'Could not open your log' },
  {
    name: 'render',
    search: 'fixture=active&failure=render',
    text: 'Something went wrong',
  },
];

const buildFailureScenario = ({ name, taps = [], text, ...scenario }) => ({
  ...scenario,
  name: `failure-${name}`,
  allowsConsoleErrors: true,
  async visitStates(app, inspectState) {
    for (const controlName of taps) {
      await app.tapControl(controlName);
    }
    await app.getText(text).or(app.getLabel(text)).first().scrollIntoViewIfNeeded();
    await inspectState('result');
  },
});

const nextPageScenario = {
  name: 'failure-next-page',
  allowsConsoleErrors: true,
  search: 'fixture=seasons&failure=next-page',
  async visitStates(app, inspectState) {
    await app.tapControl('History');
    await app.scrollToText('Try again');
    await app.scrollDown(200);
    await inspectState('result');
  },
};

export const scenarios = [...FAILURE_STATES.map(buildFailureScenario), nextPageScenario];
