import { captureReportedErrors } from '../helpers/captureReportedErrors';
import {
  advanceMinutes,
  installFakeClock,
  launchWithActiveSession,
  launchWithRunningRod,
} from '../helpers/launchServices';

beforeEach(installFakeClock);

describe('enterForeground', () => {
  it('reports no denial when no timer has been started', async () => {
    const { lifecycleService, store } = await launchWithActiveSession();

    await lifecycleService.enterForeground();

    expect(store.getState().reminderStatus).toBe('ok');
  });

  it('clears the denial when permission was granted in the system settings', async () => {
    const { lifecycleService, store, adapters } = await launchWithRunningRod({
      permission: 'denied',
    });
    adapters.reminders.setPermission('granted');

    await lifecycleService.enterForeground();

    expect(store.getState().reminderStatus).toBe('ok');
  });

  it('schedules running rods when permission was granted in the system settings', async () => {
    const { lifecycleService, adapters } = await launchWithRunningRod({ permission: 'denied' });
    adapters.reminders.setPermission('granted');

    await lifecycleService.enterForeground();

    expect(adapters.reminders.listPending()).toMatchObject([{ rodId: 'rod-1' }]);
  });

  it('reports the denial when permission was revoked in the system settings', async () => {
    const { lifecycleService, store, adapters } = await launchWithRunningRod();
    adapters.reminders.setPermission('denied');

    await lifecycleService.enterForeground();

    expect(store.getState().reminderStatus).toBe('denied');
  });

  it.each(['schedule', 'cancel'])('makes no %s call when the rod is due', async (methodName) => {
    const { lifecycleService, adapters } = await launchWithRunningRod();
    advanceMinutes(45);
    const methodSpy = jest.spyOn(adapters.reminders, methodName);

    await lifecycleService.enterForeground();

    expect(methodSpy).not.toHaveBeenCalled();
  });

  it.each([
    ['a deleted rod', (app) => app.rodService.removeRod('rod-1')],
    ['an ended session', (app) => app.sessionEndService.endSession()],
  ])('removes the reminder of %s when its cancellation had failed', async (_, runCommand) => {
    const app = await launchWithRunningRod();
    const { reminders } = app.adapters;
    jest.spyOn(reminders, 'cancel').mockRejectedValue(new Error('Service busy'));
    jest.spyOn(reminders, 'cancelAll').mockRejectedValue(new Error('Service busy'));
    captureReportedErrors();
    await runCommand(app);
    jest.restoreAllMocks();

    await app.lifecycleService.enterForeground();

    expect(reminders.listPending()).toEqual([]);
  });

  it('updates the clock format when the system setting has changed', async () => {
    const { lifecycleService, store, adapters } = await launchWithActiveSession();
    jest.spyOn(adapters.system, 'getClockFormat').mockReturnValue('12h');

    await lifecycleService.enterForeground();

    expect(store.getState().clockFormat).toBe('12h');
  });
});
