import { parseTime } from '../helpers/factories';
import { launchWithSessions } from '../helpers/launchServices';

const JULY = parseTime('2026-07-01 12:00');
const SPRING = { startAt: parseTime('2026-04-01 08:00'), createdAt: parseTime('2026-04-01 08:00') };
const AUTUMN = { startAt: parseTime('2026-10-01 08:00'), createdAt: parseTime('2026-10-01 08:00') };

const getHint = async (sessions, preferences) => {
  const { backupService } = await launchWithSessions(sessions);
  return backupService.getBackupHint({
    lastBackupAt: null,
    backupHintDismissedAt: null,
    ...preferences,
  });
};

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
});
