import './native/asyncStorage';
import './native/dateTimePicker';
import './native/images';
import './native/notifications';
import './native/sqlite';
import { deviceAdapters } from '../../adapters/deviceAdapters';

describe('deviceAdapters', () => {
  it('opens the database file that existing installs use', async () => {
    const database = await deviceAdapters.openDatabase();

    expect(database.databasePath).toBe('/documents/SQLite/rodwatch.db');
  });
});
