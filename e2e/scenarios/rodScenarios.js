export const scenarios = [
  {
    name: 'rod-controls',
    search: 'fixture=active',
    async visitStates(app, inspectState) {
      await app.tapControl('Edit rod 3');
      await app.typeText('Bait', 'Pineapple and butyric pop-up 15 mm');
      await app.typeText('Hook', 'Micro-barbed chod size 5');
      await app.closeOverlay('Save');
      await app.tapControl('Resume rod 3');
      await app.tapControl('Recast rod 2');
      await inspectState('undo');
      await app.tapControl('Later for rod 1');
      await inspectState('later-for-one-rod');
      await app.closeOverlay('+15 min');
      await app.tapControl('Log bite on rod 4');
      await app.typeText('Weight', '38.65');
      await app.closeOverlay('Save');
      await inspectState('personal-best-offer');
      await app.tapControl('Not now for rod 4');
      await app.tapControl('Remind me later');
      await inspectState('later-for-all-rods');
      await app.closeOverlay('Set');
      await inspectState('left-out');
      await app.page.clock.fastForward('59:00:00');
      await app.tapControl('End session');
      await inspectState('forgotten-session');
      await app.tapControl('Another time');
      await app.getLabel('Date and time').fill('2026-10-09T23:00');
      await app.tapControl('Done');
      await inspectState('forgotten-session-error');
      await app.closeOverlay('Keep fishing');
      await app.tapControl('Remind me later');
      await app.closeOverlay('Reel in');
      await app.tapControl('Remind me later');
      await inspectState('later-without-rods');
    },
  },
];
