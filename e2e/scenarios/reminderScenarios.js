export const scenarios = [
  {
    name: 'reminder-problems',
    search: 'fixture=active&reminders=muted',
    allowsConsoleErrors: true,
    async visitStates(app, inspectState) {
      await app.getText('Reminders are muted').waitFor();
      await inspectState('muted');
      await app.tapControl('Settings');
      await app.tapControl('Repeat until I recast');
      await app.tapControl('Send a test reminder');
      await inspectState('muted-test');
      await app.launchApp('fixture=empty&reminders=stalled');
      await app.getText('Could not update reminders').waitFor();
      await inspectState('timeout-without-session');
    },
  },
];
