import { LOG_TABLES } from '../../database/log';
import { MIGRATIONS } from '../../database/migrations';
import { backUpSessions, restoreBackupBytes } from '../helpers/backups';
import { launchWithSessions } from '../helpers/launchServices';
import { readVersion1Backup } from '../helpers/releaseFiles';

describe('after a later migration adds a table to the log', () => {
  let currentBackupBytes;

  beforeAll(async () => {
    currentBackupBytes = await backUpSessions([{ bites: [{ photoFileName: 'a.jpg' }] }]);
    MIGRATIONS.push('CREATE TABLE forecasts (id TEXT PRIMARY KEY, session_id TEXT) STRICT');
    LOG_TABLES.push('forecasts');
  });

  it('restores a backup of release 1.0.0', async () => {
    const result = await restoreBackupBytes(await launchWithSessions([]), readVersion1Backup());

    expect(result.additions).toEqual({ sessionCount: 3, biteCount: 4, photoCount: 2 });
  });

  it('restores a backup of the current version', async () => {
    const result = await restoreBackupBytes(await launchWithSessions([]), currentBackupBytes);

    expect(result.additions).toEqual({ sessionCount: 1, biteCount: 1, photoCount: 1 });
  });
});
