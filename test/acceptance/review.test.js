import { screen } from '@testing-library/react-native';
import { parseTime } from '../helpers/factories';
import { tapControl } from '../helpers/interactions';
import { renderWithSessions } from '../helpers/renderApp';

const listSessionNames = () => screen.getAllByText(/ trip$/).map((text) => text.props.children);

describe('10. Filter and sort', () => {
  const filterByPhotos = async () => {
    await renderWithSessions([
      {
        name: 'May trip',
        startAt: parseTime('2026-05-01 08:00'),
        bites: [{ weightGrams: 12_000 }],
      },
      {
        name: 'June trip',
        startAt: parseTime('2026-06-01 08:00'),
        bites: [{ weightGrams: 18_000 }],
      },
      {
        name: 'July trip',
        startAt: parseTime('2026-07-01 08:00'),
        bites: [{ weightGrams: 10_000, photoFileName: 'carp.jpg' }, { weightGrams: 9000 }],
      },
    ]);
    await tapControl('History');
    await tapControl('Filters');
    await tapControl('Has photos');
    await tapControl('Show 1 session');
  };

  it('lists one session when the filter is "has photos"', async () => {
    await filterByPhotos();

    expect(listSessionNames()).toEqual(['July trip']);
  });

  it('orders every session by its biggest fish when the filter is cleared', async () => {
    await filterByPhotos();

    await tapControl('Filters · 1');
    await tapControl('Clear filters');
    await tapControl('Newest first');
    await tapControl('Heaviest fish');

    expect(listSessionNames()).toEqual(['June trip', 'May trip', 'July trip']);
  });
});

describe('11. Yearly stats', () => {
  const selectYear = async (year) => {
    await renderWithSessions([
      {
        location: 'Lock Cut',
        startAt: parseTime('2025-08-16 05:10'),
        bites: [{ weightGrams: 9800 }, { lost: true }],
      },
      {
        location: 'Willow Mere',
        startAt: parseTime('2026-06-20 21:48'),
        bites: [{ weightGrams: 18_650 }],
      },
    ]);
    await tapControl('Stats');
    await tapControl(year);
  };

  it.each([
    ['2025', 'Total bites: 2', 'Total weight: 9.80 kg'],
    ['2026', 'Total bites: 1', 'Total weight: 18.65 kg'],
  ])('shows the totals of %s when that year is selected', async (year, bites, weight) => {
    await selectYear(year);

    expect(screen.getByLabelText(bites)).toBeOnTheScreen();
    expect(screen.getByLabelText(weight)).toBeOnTheScreen();
  });

  it.each([
    ['2025', '16 Aug 2025 · 05:10 · Lock Cut'],
    ['2026', '20 Jun 2026 · 21:48 · Willow Mere'],
  ])('shows the biggest fish of %s when that year is selected', async (year, details) => {
    await selectYear(year);

    expect(screen.getByText(details)).toBeOnTheScreen();
  });
});

describe('12. Delete session', () => {
  const deleteSessionWithPhoto = async () => {
    const adapters = await renderWithSessions([
      { name: 'May trip', bites: [{ photoFileName: 'carp.jpg' }] },
    ]);
    await tapControl('Stats');
    await tapControl('History');
    await tapControl('May trip');
    await tapControl('Delete session');
    await tapControl('Delete');
    return adapters;
  };

  it('removes the session from History when the deletion is confirmed', async () => {
    await deleteSessionWithPhoto();

    expect(screen.getByText('No completed sessions yet.')).toBeOnTheScreen();
  });

  it('removes its bites from Stats when the deletion is confirmed', async () => {
    await deleteSessionWithPhoto();

    await tapControl('Stats');

    expect(screen.getByText('No bites logged in 2026.')).toBeOnTheScreen();
  });

  it('deletes its photo file when the deletion is confirmed', async () => {
    const { photoStorage } = await deleteSessionWithPhoto();

    expect(await photoStorage.listPhotos()).toEqual([]);
  });
});
