import { parseTime } from '../helpers/factories';
import {
  advanceMinutes,
  installFakeClock,
  launchServices,
  launchWithRunningRod,
} from '../helpers/launchServices';

const DEADLINE = parseTime('2026-10-10 06:45');

const launchWithRepeats = async () => {
  const app = await launchWithRunningRod({
    rods: [{ id: 'rod-1', intervalMin: 45 }, { id: 'rod-2' }],
  });
  await app.preferenceService.setPreference('repeatsReminders', true);
  return app;
};

/** Returns an app whose rod-1 has been due for 6 minutes. */
const launchWithDueRod = async () => {
  const app = await launchWithRepeats();
  advanceMinutes(51);
  return app;
};

/** Returns the minutes of the pending repeats for DEADLINE. */
const listRepeatMinutes = ({ adapters }) =>
  adapters.reminders
    .listPending()
    .filter(({ fireAt, repeatMin }) => fireAt === DEADLINE && repeatMin !== undefined)
    .map(({ repeatMin }) => repeatMin);

beforeEach(installFakeClock);

describe('the repeatsReminders preference', () => {
  it('is off by default', async () => {
    expect(listRepeatMinutes(await launchWithRunningRod())).toEqual([]);
  });

  it('gives a running rod five repeats with its deadline when turned on', async () => {
    expect(listRepeatMinutes(await launchWithRepeats())).toEqual([2, 5, 10, 20, 30]);
  });

  it('gives a due rod the repeats that are still ahead when turned on', async () => {
    const app = await launchWithRunningRod();
    advanceMinutes(51);

    await app.preferenceService.setPreference('repeatsReminders', true);

    expect(listRepeatMinutes(app)).toEqual([10, 20, 30]);
  });

  it('leaves only the first reminder when turned off', async () => {
    const { preferenceService, adapters } = await launchWithRepeats();

    await preferenceService.setPreference('repeatsReminders', false);

    expect(adapters.reminders.listPending()).toMatchObject([{ repeatMin: undefined }]);
  });
});

describe('the repeats of a due rod', () => {
  it.each([
    ['it is recast', (app) => app.timerService.startRod('rod-1')],
    ['it is edited', (app) => app.rodService.editRod('rod-1', { bait: 'Maize' })],
    ['it is deleted', (app) => app.rodService.removeRod('rod-1')],
  ])('are cancelled and dismissed when %s', async (_, runCommand) => {
    const app = await launchWithDueRod();

    await runCommand(app);

    expect(listRepeatMinutes(app)).toEqual([]);
    expect(app.adapters.reminders.listDelivered()).toEqual([]);
  });

  const UNRELATED_EVENTS = [
    ['a launch', (app) => launchServices(app.adapters)],
    ['a return to the foreground', (app) => app.lifecycleService.enterForeground()],
    ['the start of another rod', (app) => app.timerService.startRod('rod-2')],
  ];

  it.each(UNRELATED_EVENTS)('remain after %s', async (_, runEvent) => {
    const app = await launchWithDueRod();

    await runEvent(app);

    expect(listRepeatMinutes(app)).toEqual([10, 20, 30]);
  });

  it.each(UNRELATED_EVENTS)('stay cancelled after %s', async (_, runEvent) => {
    const app = await launchWithDueRod();
    await app.rodService.editRod('rod-1', { bait: 'Maize' });

    await runEvent(app);

    expect(listRepeatMinutes(app)).toEqual([]);
  });
});
