import { parseTime } from '../helpers/factories';
import {
  advanceMinutes,
  flushPromises,
  installFakeClock,
  launchServices,
  launchWithActiveSession,
} from '../helpers/launchServices';

const launchWithIdleRod = () =>
  launchWithActiveSession({ rods: [{ id: 'rod-1', intervalMin: 45 }] });

/** Starts rod-1 and leaves the permission prompt unanswered. */
const launchWithOpenPrompt = async () => {
  const app = await launchWithIdleRod();
  jest
    .spyOn(app.adapters.reminders, 'requestPermission')
    .mockReturnValueOnce(new Promise(() => {}));
  app.timerService.startRod('rod-1');
  await flushPromises();
  return app;
};

const launchWithRunningRod = async (permission) => {
  const app = await launchWithIdleRod();
  app.adapters.reminders.setPermission(permission);
  await app.timerService.startRod('rod-1');
  return app;
};

beforeEach(installFakeClock);

describe('requestPermissionOnce', () => {
  it('shows no prompt when no timer has been started', async () => {
    const { adapters } = await launchWithIdleRod();

    expect(adapters.reminders.getPromptCount()).toBe(0);
  });

  it('makes no second request when a rod starts while the prompt is open', async () => {
    const { timerService, adapters } = await launchWithOpenPrompt();

    await timerService.startRod('rod-1');

    expect(adapters.reminders.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('runs the timer and reports no denial when the prompt is open', async () => {
    const { store } = await launchWithOpenPrompt();

    expect(store.getState()).toMatchObject({
      rods: [{ timerState: 'running' }],
      reminderStatus: 'ok',
    });
  });

  it('prompts at the next start when the app was killed before the answer', async () => {
    const { adapters } = await launchWithOpenPrompt();
    const { timerService } = await launchServices(adapters);

    await timerService.startRod('rod-1');

    expect(adapters.reminders.getPromptCount()).toBe(1);
  });

  it('runs the timer and reports the denial when permission is denied', async () => {
    const { store } = await launchWithRunningRod('denied');

    expect(store.getState()).toMatchObject({
      rods: [{ timerState: 'running', notificationId: null }],
      reminderStatus: 'denied',
    });
  });
});

describe('syncReminders', () => {
  it('stores the notification id when scheduling succeeds', async () => {
    const { store } = await launchWithRunningRod('granted');

    expect(store.getState().rods[0].notificationId).toBe('rod-rod-1');
  });

  it('runs the timer and reports the failure when scheduling throws', async () => {
    const { timerService, store, adapters } = await launchWithIdleRod();
    jest.spyOn(adapters.reminders, 'schedule').mockRejectedValue(new Error('Alarm limit reached'));

    await timerService.startRod('rod-1');

    expect(store.getState()).toMatchObject({
      rods: [{ timerState: 'running', notificationId: null }],
      reminderStatus: 'failed',
    });
  });
});

describe('enterForeground', () => {
  it('reports no denial when no timer has been started', async () => {
    const { lifecycleService, store } = await launchWithIdleRod();

    await lifecycleService.enterForeground();

    expect(store.getState().reminderStatus).toBe('ok');
  });

  it('clears the denial when permission was granted in the system settings', async () => {
    const { lifecycleService, store, adapters } = await launchWithRunningRod('denied');
    adapters.reminders.setPermission('granted');

    await lifecycleService.enterForeground();

    expect(store.getState().reminderStatus).toBe('ok');
  });

  it('schedules running rods when permission was granted in the system settings', async () => {
    const { lifecycleService, adapters } = await launchWithRunningRod('denied');
    adapters.reminders.setPermission('granted');

    await lifecycleService.enterForeground();

    expect(adapters.reminders.listPending()).toMatchObject([{ rodId: 'rod-1' }]);
  });

  it('reports the denial when permission was revoked in the system settings', async () => {
    const { lifecycleService, store, adapters } = await launchWithRunningRod('granted');
    adapters.reminders.setPermission('denied');

    await lifecycleService.enterForeground();

    expect(store.getState().reminderStatus).toBe('denied');
  });

  it.each(['schedule', 'cancel'])('makes no %s call when the rod is due', async (methodName) => {
    const { lifecycleService, adapters } = await launchWithRunningRod('granted');
    advanceMinutes(45);
    const methodSpy = jest.spyOn(adapters.reminders, methodName);

    await lifecycleService.enterForeground();

    expect(methodSpy).not.toHaveBeenCalled();
  });

  it.each([
    ['cancel', 'a deleted rod', (app) => app.rodService.removeRod('rod-1')],
    ['cancelAll', 'an ended session', (app) => app.sessionService.endSession()],
  ])('removes the reminder when %s failed for %s', async (methodName, _, runCommand) => {
    const app = await launchWithRunningRod('granted');
    jest.spyOn(app.adapters.reminders, methodName).mockRejectedValueOnce(new Error('Service busy'));
    await runCommand(app);

    await app.lifecycleService.enterForeground();

    expect(app.adapters.reminders.listPending()).toEqual([]);
  });

  it('updates the clock format when the system setting has changed', async () => {
    const { lifecycleService, store, adapters } = await launchWithIdleRod();
    jest.spyOn(adapters.system, 'getClockFormat').mockReturnValue('12h');

    await lifecycleService.enterForeground();

    expect(store.getState().clockFormat).toBe('12h');
  });
});

describe('restoreReminders', () => {
  it('schedules a running rod again when a force-stop dropped its reminder', async () => {
    const { adapters } = await launchWithRunningRod('granted');
    await adapters.reminders.cancelAll();

    await launchServices(adapters);

    expect(adapters.reminders.listPending()).toMatchObject([
      { fireAt: parseTime('2026-10-10 06:45') },
    ]);
  });

  it('cancels a reminder when its rod does not exist', async () => {
    const { adapters } = await launchWithIdleRod();
    await adapters.reminders.schedule('deleted', parseTime('2026-10-10 07:00'), 'Recast rod 2', '');

    await launchServices(adapters);

    expect(adapters.reminders.listPending()).toEqual([]);
  });

  it('reports the denial when a rod is running without permission', async () => {
    const { adapters } = await launchWithRunningRod('denied');

    const { store } = await launchServices(adapters);

    expect(store.getState().reminderStatus).toBe('denied');
  });
});

describe('sendTestReminder', () => {
  it('schedules a reminder 10 seconds ahead when permission is granted', async () => {
    const { reminderService, adapters } = await launchWithIdleRod();

    await reminderService.sendTestReminder();

    expect(adapters.reminders.listPending()).toMatchObject([
      { rodId: null, title: 'Test reminder', fireAt: parseTime('2026-10-10 06:00:10') },
    ]);
  });

  it.each([
    [true, 'granted'],
    [false, 'denied'],
  ])('returns %s when permission is %s', async (expected, permission) => {
    const { reminderService, adapters } = await launchWithIdleRod();
    adapters.reminders.setPermission(permission);

    expect(await reminderService.sendTestReminder()).toBe(expected);
  });
});
