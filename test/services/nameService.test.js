import { addKeys } from '../../database/keys';
import { EMPTY_FILTERS } from '../../domain/history';
import { parseTime } from '../helpers/factories';
import { failTableWrites } from '../helpers/failTableWrites';
import {
  installFakeClock,
  launchWithActiveSession,
  launchWithRunningRod,
  launchWithSessions,
} from '../helpers/launchServices';

const MAY = parseTime('2026-05-01 08:00');
const JUNE = parseTime('2026-06-01 08:00');

/** Renames the first entry of `kind` that is displayed as `name`. */
const renameName = async ({ nameService }, kind, name, newName) => {
  const entries = await nameService.listNames(kind);
  await nameService.renameEntry(
    entries.find((entry) => entry.name === name),
    newName,
  );
};

const readRows = ({ database }, table) =>
  database.getAllAsync(`SELECT * FROM ${table} ORDER BY rowid`);

/** Launches an active session with "Étang" as every name, spelled differently in each table. */
const launchWithOneName = () => {
  const buildNames = (text) => ({ swim: text, spot: text, species: text, bait: text, hook: text });
  return launchWithActiveSession({
    location: 'Étang',
    swim: 'Étang',
    rods: [buildNames('étang')],
    casts: [buildNames('ETANG')],
    bites: [buildNames('Etang')],
    drafts: [buildNames('etang')],
  });
};

beforeEach(installFakeClock);

describe('listNames', () => {
  it.each(['location', 'swim', 'spot', 'species', 'bait', 'hook'])(
    'counts a session and its bite once when they have several spellings of a %s',
    async (kind) => {
      const { nameService } = await launchWithOneName();

      expect(await nameService.listNames(kind)).toMatchObject([{ sessionCount: 1, biteCount: 1 }]);
    },
  );

  it('adds up the sessions under the latest spelling', async () => {
    const { nameService } = await launchWithSessions([
      { location: 'Willow Mere', startAt: JUNE, bites: [{}] },
      { location: 'willow mere', startAt: MAY, bites: [{}, {}] },
    ]);

    expect(await nameService.listNames('location')).toMatchObject([
      { name: 'Willow Mere', sessionCount: 2, biteCount: 3 },
    ]);
  });

  it('sorts without regard to case or accents, and numbers by value', async () => {
    const { nameService } = await launchWithSessions(
      ['Lake 10', 'Mill Pond', 'lake 2', 'Étang'].map((location) => ({ location })),
    );

    const entries = await nameService.listNames('location');

    expect(entries.map(({ name }) => name)).toEqual(['Étang', 'lake 2', 'Lake 10', 'Mill Pond']);
  });

  it('includes a name that only a cast has, and no empty one', async () => {
    const { nameService } = await launchWithSessions([
      { rods: [{ bait: '' }], casts: [{ bait: 'Maize' }] },
    ]);

    expect(await nameService.listNames('bait')).toMatchObject([{ name: 'Maize', biteCount: 0 }]);
  });

  it('lists a swim once for each location', async () => {
    const { nameService } = await launchWithSessions([
      { location: 'Oak Pit', swim: 'Peg 1' },
      { location: 'Birch Pool', swim: 'Peg 1' },
    ]);

    expect(await nameService.listNames('swim')).toMatchObject([
      { name: 'Peg 1', location: 'Birch Pool' },
      { name: 'Peg 1', location: 'Oak Pit' },
    ]);
  });

  it('lists a built-in species once, in the active language', async () => {
    const { nameService } = await launchWithSessions([
      { bites: [{ species: 'Spiegelkarpfen' }, { species: 'Carpe miroir' }] },
    ]);

    expect(await nameService.listNames('species')).toMatchObject([
      { name: 'Mirror carp', biteCount: 2 },
    ]);
  });
});

describe('renameEntry', () => {
  it.each([
    ['swim', ['sessions', 'casts', 'bites', 'bite_drafts']],
    ['spot', ['rods', 'casts', 'bites', 'bite_drafts']],
    ['species', ['bites', 'bite_drafts']],
    ['bait', ['rods', 'casts', 'bites', 'bite_drafts']],
    ['hook', ['rods', 'casts', 'bites', 'bite_drafts']],
  ])('replaces every spelling of a %s in %j', async (kind, tables) => {
    const app = await launchWithOneName();
    const [entry] = await app.nameService.listNames(kind);

    await app.nameService.renameEntry(entry, 'Łowisko');

    for (const table of tables) {
      expect(await readRows(app, table)).toMatchObject([{ [kind]: 'Łowisko' }]);
    }
  });

  it.each([
    ['location', 'sessions'],
    ['swim', 'casts'],
    ['bait', 'bites'],
    ['species', 'bites'],
  ])('recomputes the keys of a %s in %s', async (kind, table) => {
    const app = await launchWithOneName();
    const [entry] = await app.nameService.listNames(kind);

    await app.nameService.renameEntry(entry, 'Karp pełnołuski');

    const [row] = await readRows(app, table);
    expect(row).toEqual(addKeys(table, row));
  });

  it('merges the entry into one that has the new name', async () => {
    const app = await launchWithSessions([
      { bites: [{ species: 'Mirror' }, { species: 'Spiegelkarpfen' }, { species: 'Tench' }] },
    ]);

    await renameName(app, 'species', 'Mirror', 'Mirror carp');

    expect(await app.nameService.listNames('species')).toMatchObject([
      { name: 'Mirror carp', biteCount: 2 },
      { name: 'Tench', biteCount: 1 },
    ]);
  });

  it.each(['swim', 'spot'])('keeps an equal %s at another location', async (kind) => {
    const names = { swim: 'Point', spot: 'Point' };
    const records = { swim: 'Point', rods: [names], casts: [names], bites: [names] };
    const app = await launchWithSessions([
      { location: 'Birch Pool', ...records },
      { location: 'Oak Pit', ...records },
    ]);

    await renameName(app, kind, 'Point', 'Island');

    expect(await app.nameService.listNames(kind)).toMatchObject([
      { name: 'Island', location: 'Birch Pool' },
      { name: 'Point', location: 'Oak Pit' },
    ]);
  });

  it('changes default session names and keeps typed ones', async () => {
    const app = await launchWithSessions([
      { location: 'Oak Pt', name: 'Oak Pt 1 May 2026', hasCustomName: false, startAt: MAY },
      { location: 'Oak Pt', name: 'Oak Pt social', hasCustomName: true },
    ]);

    await renameName(app, 'location', 'Oak Pt', 'Oak Pit');

    expect(await readRows(app, 'sessions')).toMatchObject([
      { location: 'Oak Pit', name: 'Oak Pit 1 May 2026' },
      { location: 'Oak Pit', name: 'Oak Pt social' },
    ]);
  });

  it('makes the saved History filter follow a location', async () => {
    const app = await launchWithSessions([{ location: 'Oak Pt' }]);
    const filters = { ...EMPTY_FILTERS, locationKeys: ['oak pt'] };
    await app.preferenceService.setPreference('lastFilters', filters);

    await renameName(app, 'location', 'Oak Pt', 'Oak Pit');

    expect(app.store.getState().preferences.lastFilters.locationKeys).toEqual(['oak pit']);
  });

  it('changes the bait in a pending reminder', async () => {
    const app = await launchWithRunningRod({ rods: [{ bait: 'Tigr nuts' }] });

    await renameName(app, 'bait', 'Tigr nuts', 'Tiger nuts');

    expect(app.adapters.reminders.listPending()[0].body).toContain('Tiger nuts');
  });

  it('changes nothing when a write fails partway', async () => {
    const app = await launchWithSessions([
      { rods: [{ bait: 'Tigr nuts' }], bites: [{ bait: 'Tigr nuts' }] },
    ]);
    await failTableWrites(app.database, 'UPDATE', 'bites');

    await expect(renameName(app, 'bait', 'Tigr nuts', 'Tiger nuts')).rejects.toThrow();

    expect(await app.nameService.listNames('bait')).toMatchObject([{ name: 'Tigr nuts' }]);
  });
});
