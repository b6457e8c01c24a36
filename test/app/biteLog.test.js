import { screen } from '@testing-library/react-native';
import BiteItem from '../../components/bites/BiteItem';
import { parseTime } from '../helpers/factories';
import { getControl, pickTime, tapControl, typeText } from '../helpers/interactions';
import { renderWithActiveSession, renderWithSessions } from '../helpers/renderApp';

describe('a row of the bite log', () => {
  it('has a badge only when the fish is the personal best', async () => {
    await renderWithActiveSession({ bites: [{ weightGrams: 3000 }, { weightGrams: 9000 }] });

    expect(getControl(/^Common carp, 9.00 kg/)).toContainElement(screen.getByText('PB'));
  });

  it('has no time when the time of day is unknown', async () => {
    await renderWithSessions([{ bites: [{ hasTime: false }] }]);

    await tapControl('Autumn weekender');

    expect(getControl('Common carp, 12.40 kg, rod 1')).not.toHaveTextContent(/\d:\d\d/);
  });

  it('translates a built-in species when it was stored in another language', async () => {
    await renderWithActiveSession({ bites: [{ species: 'Schleie' }] });

    expect(screen.getByText('Tench')).toBeOnTheScreen();
  });

  it.each([
    ['later', '2026-10-09 22:00'],
    ['earlier', '2026-10-09 18:00'],
  ])('does not render again when a bite is saved with a time that is %s', async (_, timeText) => {
    // A component whose parent renders it again receives a new props object.
    const getTenchProps = () =>
      screen.UNSAFE_getAllByType(BiteItem).find(({ props }) => props.bite.id === 'tench').props;
    await renderWithActiveSession({
      bites: [{ id: 'tench', species: 'Tench', caughtAt: parseTime('2026-10-09 20:00') }],
    });
    const initialProps = getTenchProps();
    await tapControl('Log bite on rod 1');
    await typeText('Weight', '9');
    await pickTime('Time', timeText);

    await tapControl('Save');

    expect(screen.UNSAFE_getAllByType(BiteItem)).toHaveLength(2);
    expect(getTenchProps()).toBe(initialProps);
  });
});
