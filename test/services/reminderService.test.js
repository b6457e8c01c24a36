import { captureReportedErrors } from '../helpers/captureReportedErrors';
import { parseTime } from '../helpers/factories';
import {
  advanceMinutes,
  flushPromises,
  installFakeClock,
  launchServices,
  launchWithActiveSession,
  launchWithRunningRod,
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
    const { store } = await launchWithRunningRod({ permission: 'denied' });

    expect(store.getState()).toMatchObject({
      rods: [{ timerState: 'running', notificationId: null }],
      reminderStatus: 'denied',
    });
  });
});

describe('syncRemindersInQueue', () => {
  beforeEach(() => {
    captureReportedErrors();
  });

  it('stores the notification id when scheduling succeeds', async () => {
    const { store } = await launchWithRunningRod();

    expect(store.getState().rods[0].notificationId).toBe('rod-rod-1');
  });

  it('schedules the reminder and reports the status when reminders are muted', async () => {
    const { store, adapters } = await launchWithRunningRod({ permission: 'muted' });

    expect(adapters.reminders.listPending()).toHaveLength(1);
    expect(store.getState().reminderStatus).toBe('muted');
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

  it.each([
    ['the rod is deleted', (app) => app.rodService.removeRod('rod-1')],
    ['the session ends', (app) => app.sessionEndService.endSession()],
  ])('clears a scheduling failure when %s', async (_, runCommand) => {
    const app = await launchWithIdleRod();
    jest.spyOn(app.adapters.reminders, 'schedule').mockRejectedValue(new Error('Service busy'));
    await app.timerService.startRod('rod-1');

    await runCommand(app);

    expect(app.store.getState().reminderStatus).toBe('ok');
  });

  it('reports a failure when the reminder of a deleted rod cannot be cancelled', async () => {
    const { rodService, store, adapters } = await launchWithRunningRod();
    jest.spyOn(adapters.reminders, 'cancel').mockRejectedValue(new Error('Service busy'));
    jest.spyOn(adapters.reminders, 'cancelAll').mockRejectedValue(new Error('Service busy'));

    await rodService.removeRod('rod-1');

    expect(store.getState().reminderStatus).toBe('failed');
  });
});

describe('a Recast', () => {
  const launchWithTwoRunningRods = async () => {
    const { timerService, adapters } = await launchWithRunningRod({
      rods: [{ id: 'rod-1' }, { id: 'rod-2' }],
    });
    await timerService.startRod('rod-2');
    advanceMinutes(5);
    return launchServices(adapters);
  };

  it('schedules only the reminder of its rod', async () => {
    const { timerService, adapters } = await launchWithTwoRunningRods();
    const schedule = jest.spyOn(adapters.reminders, 'schedule');

    await timerService.startRod('rod-1');

    expect(schedule.mock.calls.map(([rodId]) => rodId)).toEqual(['rod-1']);
  });

  it('needs no store update for its reminder', async () => {
    const { reminderService, store } = await launchWithTwoRunningRods();
    const listener = jest.fn();
    store.subscribe(listener);

    await reminderService.replaceRemindersInQueue(['rod-1']);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('refreshReminders', () => {
  it.each(['configureNotifications', 'schedule'])(
    'sends the texts of %s again',
    async (methodName) => {
      const { reminderService, adapters } = await launchWithRunningRod();
      const method = jest.spyOn(adapters.reminders, methodName);

      await reminderService.refreshReminders();

      expect(method).toHaveBeenCalledTimes(1);
    },
  );
});

describe('rebuildReminders', () => {
  it('schedules a running rod again when a force-stop dropped its reminder', async () => {
    const { adapters } = await launchWithRunningRod();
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
    const { adapters } = await launchWithRunningRod({ permission: 'denied' });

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

  it.each(['granted', 'muted', 'denied'])(
    'returns the permission when it is %s',
    async (permission) => {
      const { reminderService, adapters } = await launchWithIdleRod();
      adapters.reminders.setPermission(permission);

      expect(await reminderService.sendTestReminder()).toBe(permission);
    },
  );
});
