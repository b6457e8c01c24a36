import { screen } from '@testing-library/react-native';
import FakeDateTimePicker from '../fakes/FakeDateTimePicker';
import { NOW, parseTime } from '../helpers/factories';
import { getControl, pickTime, tapControl, tapControls } from '../helpers/interactions';
import { getServices, renderWithActiveSession, renderWithSessions } from '../helpers/renderApp';

describe('a session fished in Tokyo and read in Warsaw', () => {
  beforeEach(async () => {
    await renderWithSessions([
      {
        name: 'Japan trip',
        location: 'Tama',
        startAt: parseTime('2026-08-01 00:05+09:00'),
        startOffsetMin: 540,
        endAt: parseTime('2026-08-01 06:05+09:00'),
        endOffsetMin: 540,
        bites: [
          {
            id: 'bite-1',
            species: 'Tench',
            caughtAt: parseTime('2026-08-01 00:20+09:00'),
            utcOffsetMin: 540,
          },
        ],
      },
    ]);
    await tapControl('Japan trip');
  });

  it('shows the clock at the lake when the detail opens', () => {
    expect(screen.getByText('Tama · 1 Aug 2026 · 6 h')).toBeOnTheScreen();
    expect(screen.getByText('06:05')).toBeOnTheScreen();
    expect(screen.getByText('Sat 1 Aug')).toBeOnTheScreen();
    expect(screen.getByText('00:20 · Rod 1 · Tiger nuts')).toBeOnTheScreen();
  });

  it.each([
    ['2026-08-01 00:20', ['Tench', 'Time']],
    ['2026-08-01 00:05', ['Edit session', 'Start time']],
  ])('sets the picker to %s when %j are tapped', async (expectedTime, controlNames) => {
    await tapControls(controlNames);

    expect(screen.UNSAFE_getByType(FakeDateTimePicker).props.value).toBe(parseTime(expectedTime));
  });

  it('stores the clock at the lake when the time of the bite is picked', async () => {
    await tapControl('Tench');

    await pickTime('Time', '2026-08-01 03:00');
    await tapControl('Save');

    expect(await getServices().biteService.getBite('bite-1')).toMatchObject({
      caughtAt: parseTime('2026-08-01 03:00+09:00'),
      utcOffsetMin: 540,
    });
  });
});

describe('a wrong phone clock', () => {
  const logLostFishAt = async (timeText) => {
    jest.setSystemTime(parseTime(timeText));
    await tapControls(['Log bite on rod 1', 'Fish lost', 'Save']);
    jest.setSystemTime(NOW);
  };

  beforeEach(() => renderWithActiveSession({ startAt: parseTime('2026-10-09 16:20') }));

  it('does not block a bite when it is before the start of the session', async () => {
    await logLostFishAt('2026-10-09 09:00');

    expect(getControl('Common carp, lost, 09:00, rod 1')).toBeOnTheScreen();
  });

  it('lets the bite and then the end be corrected when it was a year ahead', async () => {
    await logLostFishAt('2027-10-10 05:20');
    await tapControls(['End session', 'End session', 'Common carp, lost, 05:20, rod 1']);

    await pickTime('Date', '2026-10-10 05:20');
    await tapControls(['Save', 'Edit session']);
    await pickTime('End date', '2026-10-10 05:20');
    await tapControl('Save');

    expect(screen.getByText('Willow Mere · 9–10 Oct 2026 · 13 h')).toBeOnTheScreen();
  });
});

describe('a session on the wrong day', () => {
  beforeEach(async () => {
    await renderWithSessions([
      {
        name: 'May trip',
        startAt: parseTime('2026-05-02 08:00'),
        bites: [{ caughtAt: parseTime('2026-05-02 12:00') }],
      },
    ]);
    await tapControls(['May trip', 'Edit session']);
    await pickTime('Start date', '2026-05-01 08:00');
  });

  it.each([
    ['1 May 2026 · 12 h', 'Fri 1 May', 'Move session'],
    ['1–2 May 2026 · 36 h', 'Sat 2 May', 'Save without moving'],
  ])(
    'is on %s with its bite on %s when "%s" is chosen',
    async (expectedPeriod, expectedDay, controlName) => {
      await tapControls(['Save', controlName]);

      expect(screen.getByText(`Willow Mere · ${expectedPeriod}`)).toBeOnTheScreen();
      expect(screen.getByText(expectedDay)).toBeOnTheScreen();
    },
  );

  it('names the excluded bite when the move is declined', async () => {
    await pickTime('End date', '2026-05-01 20:00');

    await tapControls(['Save', 'Keep editing']);

    expect(screen.getByText('End can’t be before the bite on 2 May 12:00')).toBeOnTheScreen();
  });
});
