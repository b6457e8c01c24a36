import { captureReportedErrors } from '../helpers/captureReportedErrors';
import { parseTime } from '../helpers/factories';
import {
  flushPromises,
  installFakeClock,
  launchWithActiveSession,
  launchWithRunningRod,
} from '../helpers/launchServices';
import { suspendCalls } from '../helpers/suspendCalls';

const TIMEOUT_MS = 3000;

/** Recasts rod-1 at 06:00 while calls of `methodName` do not return, and waits for the timeout. */
const recastUntilTimeout = async (methodName) => {
  const app = await launchWithRunningRod();
  const { reminders } = app.adapters;
  const originalMethod = reminders[methodName];
  const resumeCalls = suspendCalls(reminders, methodName);
  const recast = app.timerService.startRod('rod-1');
  await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
  await recast;
  return {
    ...app,
    reminders,
    /** Lets new calls succeed, while the earlier ones stay pending. */
    restoreMethod: () => Object.assign(reminders, { [methodName]: originalMethod }),
    async completeLateCalls() {
      resumeCalls();
      await flushPromises();
    },
  };
};

beforeEach(() => {
  installFakeClock();
  captureReportedErrors();
});

describe.each(['cancel', 'getPermission', 'schedule'])(
  'a %s call that never returns',
  (methodName) => {
    it('leaves the timer running and reports the failure', async () => {
      const { store } = await recastUntilTimeout(methodName);

      expect(store.getState()).toMatchObject({
        rods: [{ timerState: 'running', notificationId: null }],
        reminderStatus: 'failed',
      });
    });

    it('does not delay the next command', async () => {
      const { timerService } = await recastUntilTimeout(methodName);
      const handleCompletion = jest.fn();

      timerService.startRod('rod-1').then(handleCompletion);
      await flushPromises();

      expect(handleCompletion).toHaveBeenCalledTimes(1);
    });

    it('lets the next command schedule its reminder when the system responds again', async () => {
      const { timerService, store, reminders, restoreMethod } =
        await recastUntilTimeout(methodName);
      restoreMethod();

      await timerService.startRod('rod-1');
      await flushPromises();

      expect(reminders.listPending()).toMatchObject([{ fireAt: parseTime('2026-10-10 06:45:03') }]);
      expect(store.getState().reminderStatus).toBe('ok');
    });
  },
);

describe.each(['cancel', 'getPermission', 'schedule'])(
  'a %s call that completes late',
  (methodName) => {
    it('clears the failure when nothing has changed', async () => {
      const { store, completeLateCalls } = await recastUntilTimeout(methodName);

      await completeLateCalls();

      expect(store.getState()).toMatchObject({
        rods: [{ notificationId: 'rod-rod-1' }],
        reminderStatus: 'ok',
      });
    });

    it.each([
      ['pauseRod', []],
      ['startRod', [{ fireAt: parseTime('2026-10-10 06:45:03') }]],
    ])('does not undo a later %s', async (commandName, expectedReminders) => {
      const app = await recastUntilTimeout(methodName);
      app.restoreMethod();
      await app.timerService[commandName]('rod-1');
      await flushPromises();

      await app.completeLateCalls();

      expect(app.reminders.listPending()).toMatchObject(expectedReminders);
    });
  },
);

describe('a system whose every call outlasts the timeout', () => {
  it('ends with the current reminder and no further calls', async () => {
    const { timerService, store, adapters } = await launchWithRunningRod();
    const { schedule } = adapters.reminders;
    jest.spyOn(adapters.reminders, 'schedule').mockImplementation(async (...parameters) => {
      await new Promise((resolve) => setTimeout(resolve, 10_000));
      return schedule(...parameters);
    });

    timerService.startRod('rod-1');
    timerService.startRod('rod-1');
    await jest.advanceTimersByTimeAsync(120_000);

    expect(adapters.reminders.schedule).toHaveBeenCalledTimes(3);
    expect(store.getState().reminderStatus).toBe('ok');
  });
});

describe('the permission prompt', () => {
  it('does not time out', async () => {
    const { timerService, store, adapters, rods } = await launchWithActiveSession();
    suspendCalls(adapters.reminders, 'requestPermission');

    timerService.startRod(rods[0].id);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(store.getState().reminderStatus).toBe('ok');
  });
});

describe('sendTestReminder', () => {
  it('rejects when scheduling never returns', async () => {
    const { reminderService, adapters } = await launchWithActiveSession();
    suspendCalls(adapters.reminders, 'schedule');

    const result = reminderService.sendTestReminder();
    await flushPromises();
    jest.advanceTimersByTime(TIMEOUT_MS);

    await expect(result).rejects.toThrow('did not return');
  });
});
