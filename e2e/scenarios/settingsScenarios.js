export const scenarios = [
  {
    name: 'settings',
    search: 'fixture=active',
    async visitStates(app, inspectState) {
      await app.tapControl('Settings');
      await inspectState('top');
      await app.tapControl('Send a test reminder');
      await inspectState('test-reminder');
    },
  },
];
