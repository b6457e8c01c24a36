import { screen } from '@testing-library/react-native';
import { parseTime } from '../helpers/factories';
import { getControl, pickTime, tapControl, tapControls } from '../helpers/interactions';
import { getServices, renderWithActiveSession } from '../helpers/renderApp';

const readEndTime = async () => {
  const { session } = await getServices().sessionService.getSessionLog('forgotten');
  return session.endAt;
};

describe('ending a session whose last bite was three days ago', () => {
  beforeEach(async () => {
    await renderWithActiveSession({
      id: 'forgotten',
      startAt: parseTime('2026-10-06 16:00'),
      bites: [{ caughtAt: parseTime('2026-10-07 09:40') }],
    });
    await tapControl('End session');
  });

  it('waits for a choice when the dialog opens', () => {
    expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(3);
    expect(getControl('End session')).toBeDisabled();
  });

  it.each([
    ['2026-10-07 09:40', 'Wed 7 Oct 09:40'],
    ['2026-10-10 06:00', 'Now'],
  ])('stores %s when "%s" is chosen', async (expectedEnd, optionName) => {
    await tapControls([optionName, 'End session']);

    expect(await readEndTime()).toBe(parseTime(expectedEnd));
  });

  it('stores the picked time when "Another time" is chosen', async () => {
    await pickTime('Another time', '2026-10-07 12:00');

    await tapControl('End session');

    expect(await readEndTime()).toBe(parseTime('2026-10-07 12:00'));
  });

  it('refuses the picked time when it precedes the last bite', async () => {
    await pickTime('Another time', '2026-10-07 08:00');

    expect(screen.getByText('End can’t be before the bite on 7 Oct 09:40')).toBeOnTheScreen();
    expect(getControl('End session')).toBeDisabled();
  });
});
