const scrollToHeading = (app, title) =>
  app.getText(title).evaluate((heading) => {
    heading.style.scrollMarginTop = '28px';
    heading.scrollIntoView();
  });

const waitForFigures = (app) =>
  app.page.getByRole('progressbar').first().waitFor({ state: 'detached' });

/** Taps the controls with these `names`, and waits for the figures after each. */
const tapAndLoad = async (app, names) => {
  for (const name of names) {
    await app.tapControl(name);
    await waitForFigures(app);
  }
};

export const scenarios = [
  {
    name: 'stats',
    search: 'fixture=seasons',
    async visitStates(app, inspectState) {
      await tapAndLoad(app, ['Stats']);
      await inspectState('top');
      await app.tapControl('All locations');
      await inspectState('locations');
      await app.closeOverlay('Willow Mere');
      await tapAndLoad(app, ['All time']);
      await scrollToHeading(app, 'What worked');
      await inspectState('what-worked');
      await scrollToHeading(app, 'When to recast');
      await inspectState('when-to-recast');
      await app.page.getByRole('img', { name: /May: / }).click();
      await scrollToHeading(app, 'Bites by month');
      await inspectState('charts');
      await tapAndLoad(app, [/^Show all/]);
      await inspectState('all-baits');
    },
  },
  ...['extremes', 'extremes-imperial'].map((fixtureName) => ({
    name: `stats-${fixtureName}`,
    search: `fixture=${fixtureName}`,
    async visitStates(app, inspectState) {
      await tapAndLoad(app, ['Stats']);
      await inspectState('top');
      await scrollToHeading(app, 'Best by species');
      await inspectState('species');
      await tapAndLoad(app, ['Distance']);
      await scrollToHeading(app, 'What worked');
      await inspectState('distances');
    },
  })),
  {
    name: 'stats-rare',
    search: 'fixture=extremes',
    async visitStates(app, inspectState) {
      await tapAndLoad(app, ['Stats', 'Show all 13 species']);
      await inspectState('all-species');
      await tapAndLoad(app, ['Back', 'Spot', /^Show all \d+$/]);
      await inspectState('all-spots');
      await tapAndLoad(app, ['Back', '2024']);
      await scrollToHeading(app, 'Biggest fish of 2024');
      await inspectState('biggest-fish-without-photo');
      await scrollToHeading(app, 'What worked');
      await inspectState('most-bites');
      await scrollToHeading(app, 'Bites by hour');
      await inspectState('unknown-time');
      await tapAndLoad(app, ['2023']);
      await scrollToHeading(app, 'Total bites');
      await inspectState('only-lost-fish');
      await tapAndLoad(app, ['2026']);
      await app.tapControl('All locations');
      await inspectState('many-locations');
      await app.closeOverlay('Lock Cut');
      await inspectState('only-blanks');
      await app.tapControl('Lock Cut');
      await app.closeOverlay(/^Étang du Vieux Moulin/);
      await tapAndLoad(app, ['2025']);
      await inspectState('no-sessions-at-location');
    },
  },
];
