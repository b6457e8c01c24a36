import { screen } from '@testing-library/react-native';
import { parseTime } from '../helpers/factories';
import {
  getControl,
  listTexts,
  queryControl,
  tapControl,
  tapControls,
} from '../helpers/interactions';
import {
  moveClock,
  renderWithActiveSession,
  renderWithSessions,
  setAppState,
} from '../helpers/renderApp';

const repeatBite = (count, bite) => Array(count).fill(bite);

const WEEKEND = {
  location: 'Lock Cut',
  startAt: parseTime('2026-06-19 12:00'),
  endAt: parseTime('2026-06-21 12:00'),
  rods: [{}, {}, {}],
  casts: [
    { bait: 'Maize', spot: 'Gravel bar' },
    { bait: 'Bread', rodNumber: 2 },
    { bait: 'Worm', rodNumber: 3, endAt: parseTime('2026-06-19 16:00') },
  ],
  bites: [
    ...repeatBite(5, { bait: 'Maize', spot: 'Gravel bar', weightGrams: 9000 }),
    { bait: 'Maize', spot: 'Gravel bar', lost: true },
    ...repeatBite(2, { bait: 'Worm', rodNumber: 3 }),
  ],
};

const openStats = async (sessions) => {
  await renderWithSessions(sessions);
  await tapControl('Stats');
};

describe('the rows of What worked', () => {
  it('mark the first bait when it has a clear lead', async () => {
    await openStats([WEEKEND]);

    expect(
      getControl('Maize · Clear lead · 1 bite in 8 h · 6 bites in 48 rod-hours · best 9.00 kg'),
    ).toBeOnTheScreen();
  });

  it('list a bait under "Too early to tell" when it has under 24 rod-hours', async () => {
    await openStats([WEEKEND]);

    expect(listTexts(/^(Maize|Bread|Worm|Too early to tell)$/).slice(0, 4)).toEqual([
      'Maize',
      'Bread',
      'Too early to tell',
      'Worm',
    ]);
  });

  it('are headed "Most bites" when none has a rate', async () => {
    await openStats([{ bites: [{}] }]);

    expect(screen.getByRole('heading', { name: 'Most bites' })).toBeOnTheScreen();
  });

  it('are no buttons when they have no bite', async () => {
    await openStats([WEEKEND]);

    expect(queryControl(/^Bread/)).toBeNull();
  });

  it.each([
    ['Bait', /^Maize/, '7 bites'],
    ['Distance', /^No distance noted/, '1 bite'],
    ['Spot', /^Gravel bar · Lock Cut/, '6 bites'],
    ['Location', /^Lock Cut/, '8 bites'],
  ])('open all their bites when they are grouped by %s', async (dimension, row, expectedCount) => {
    const otherBite = { bait: 'Maize', spot: 'Gravel bar', distanceCm: null };
    await openStats([WEEKEND, { location: 'Mill Weir', bites: [otherBite] }]);

    await tapControls([dimension, row]);

    expect(screen.getByText(expectedCount)).toBeOnTheScreen();
  });
});

describe('What worked with 500 baits', () => {
  beforeEach(() =>
    openStats([{ bites: Array.from({ length: 500 }, (_, index) => ({ bait: `Bait ${index}` })) }]),
  );

  it('lists the top five when Stats opens', () => {
    expect(listTexts(/^Bait \d+$/)).toHaveLength(5);
  });

  it('mounts one screen of rows when all are shown', async () => {
    await tapControl('Show all 500');

    expect(listTexts(/^Bait \d+$/)).toHaveLength(12);
  });
});

describe('What worked during a session', () => {
  beforeEach(async () => {
    await renderWithActiveSession({
      startAt: parseTime('2026-10-10 04:00'),
      casts: [{}],
      bites: [{}],
    });
    await tapControl('Stats');
  });

  it('counts the open cast until now when Stats is shown again', async () => {
    await tapControl('Session');
    moveClock({ minutes: 60 });

    await tapControl('Stats');

    expect(screen.getByText(/^1 bite in 3 rod-hours/)).toBeOnTheScreen();
  });

  it('counts the open cast until now when the app returns to the foreground', async () => {
    await setAppState('background');
    moveClock({ minutes: 60 });

    await setAppState('active');

    expect(screen.getByText(/^1 bite in 3 rod-hours/)).toBeOnTheScreen();
  });
});
