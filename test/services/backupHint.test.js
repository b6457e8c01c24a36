import { backUpSessions, restoreBackupBytes } from '../helpers/backups';
import { parseTime } from '../helpers/factories';
import { installFakeClock, launchWithSessions } from '../helpers/launchServices';

const JULY = parseTime('2026-07-01 12:00');
const SPRING = { startAt: parseTime('2026-04-01 08:00'), createdAt: parseTime('2026-04-01 08:00') };
const AUTUMN = { startAt: parseTime('2026-10-01 08:00'), createdAt: parseTime('2026-10-01 08:00') };

const getHint = async (sessions, preferences) => {
  const { backupService, store } = await launchWithSessions(sessions);
  return backupService.getBackupHint({ ...store.getState().preferences, ...preferences });
};

beforeEach(installFakeClock);

describe('getBackupHint', () => {
  it('counts the sessions when five have ended since the last backup', async () => {
    const sessions = [SPRING, ...Array(5).fill(AUTUMN)];

    expect(await getHint(sessions, { lastBackupAt: JULY })).toEqual({ sessionCount: 5 });
  });

  it('returns null when four have ended since the last backup', async () => {
    const sessions = [SPRING, ...Array(4).fill(AUTUMN)];

    expect(await getHint(sessions, { lastBackupAt: JULY })).toBeNull();
  });

  it('returns null when the fifth session is still active', async () => {
    const sessions = [...Array(4).fill(AUTUMN), { status: 'active', endAt: null }];

    expect(await getHint(sessions)).toBeNull();
  });

  it('counts past sessions that were added after the last backup', async () => {
    const sessions = Array(5).fill({ ...SPRING, createdAt: AUTUMN.createdAt });

    expect(await getHint(sessions, { lastBackupAt: JULY })).toEqual({ sessionCount: 5 });
  });

  it('returns null when four have ended since it was dismissed', async () => {
    const sessions = [...Array(5).fill(SPRING), ...Array(4).fill(AUTUMN)];

    expect(await getHint(sessions, { backupHintDismissedAt: JULY })).toBeNull();
  });

  it('counts all sessions without a backup when five have ended since it was dismissed', async () => {
    const sessions = [...Array(5).fill(SPRING), ...Array(5).fill(AUTUMN)];

    expect(await getHint(sessions, { backupHintDismissedAt: JULY })).toEqual({ sessionCount: 10 });
  });

  it('returns null when a wrong clock has dated five sessions in the future', async () => {
    const sessions = Array(5).fill({ startAt: parseTime('2027-10-01 08:00') });

    expect(await getHint(sessions, { lastBackupAt: JULY })).toBeNull();
  });
});

describe('getBackupHint after a restore of five sessions', () => {
  const restoreAndGetHint = async (storedSessions) => {
    const app = await launchWithSessions(storedSessions);
    await restoreBackupBytes(app, await backUpSessions(Array(5).fill(SPRING)));
    return app.backupService.getBackupHint(app.store.getState().preferences);
  };

  it('returns null on a new phone', async () => {
    expect(await restoreAndGetHint([])).toBeNull();
  });

  it('still counts the sessions that were on the phone without a backup', async () => {
    expect(await restoreAndGetHint(Array(6).fill(AUTUMN))).toEqual({ sessionCount: 6 });
  });
});
