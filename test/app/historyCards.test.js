import { screen } from '@testing-library/react-native';
import { parseTime } from '../helpers/factories';
import { getControl, listTexts, tapControls } from '../helpers/interactions';
import { renderWithSessions } from '../helpers/renderApp';

describe('a row of the list view', () => {
  it('shows the biggest weight when History is sorted by it', async () => {
    await renderWithSessions([
      { bites: [{ weightGrams: 5000 }, { weightGrams: 6000 }] },
      { bites: [{ weightGrams: 9000 }] },
      { bites: [] },
    ]);

    await tapControls(['History', 'Newest first', 'Heaviest fish']);

    expect(listTexts(/^Biggest /)).toEqual(['Biggest 9.00 kg', 'Biggest 6.00 kg']);
  });
});

describe('a card of the detailed view', () => {
  const openDetailedView = async (sessions) => {
    await renderWithSessions(sessions);
    await tapControls(['History', 'Detailed']);
  };

  it('lists both baits when a rod changed its bait', async () => {
    const changedAt = parseTime('2026-10-09 20:00');

    await openDetailedView([
      {
        casts: [
          { bait: 'Maize', endAt: changedAt },
          { bait: 'Worm', startAt: changedAt },
        ],
      },
    ]);

    expect(listTexts(/^(Maize|Worm)$/)).toEqual(['Maize', 'Worm']);
  });

  it('marks the biggest fish only when it is the personal best', async () => {
    await openDetailedView([
      { bites: [{ weightGrams: 9000 }] },
      { bites: [{ weightGrams: 5000 }] },
    ]);

    expect(screen.getByLabelText('Biggest fish: Common carp, 9.00 kg')).toContainElement(
      screen.getByText('PB'),
    );
  });

  it('marks a photo when its fish is the personal best of a smaller species', async () => {
    await openDetailedView([
      { bites: [{}, { species: 'Tench', weightGrams: 3000, photoFileName: 'a.jpg' }] },
    ]);

    expect(getControl('View photo of Tench')).toHaveTextContent(/PB/);
  });

  it('shows no distance when the rod has none', async () => {
    await openDetailedView([{ rods: [{ bait: '', distanceCm: null, intervalMin: null }] }]);

    expect(getControl('No bait noted')).toHaveTextContent('Rod 1No bait noted');
  });
});
