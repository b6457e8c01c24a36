import { createBackupBytes, readLog, restoreBackupBytes } from '../helpers/backups';
import {
  installFakeClock,
  launchWithCompletedSession,
  launchWithSessions,
} from '../helpers/launchServices';
import { buildCsv, exportText, importCsv, previewCsv, readBites } from '../helpers/spreadsheets';

const MIRROR_ROW = '2019-04-03,Lock Cut,Mirror,9kg';

const buildFile = (rows) => buildCsv(['Date,Lake,Species,Weight', ...rows]);

const launchWithImport = async (rows) => {
  const app = await launchWithSessions([]);
  await importCsv(app, buildFile(rows));
  return app;
};

const renameEntry = async ({ nameService }, kind, name, newName) => {
  const entries = await nameService.listNames(kind);
  await nameService.renameEntry(
    entries.find((entry) => entry.name === name),
    newName,
  );
};

const renameSpeciesAndLocation = async (app) => {
  await renameEntry(app, 'species', 'Mirror', 'Mirror carp');
  await renameEntry(app, 'location', 'Lock Cut', 'The Cut');
};

const countNewBites = async (app, bytes) => (await previewCsv(app, bytes)).summary.biteCount;

beforeEach(installFakeClock);

describe('a second import after a rename', () => {
  it.each([
    '2019-04-03,Lock Cut,Mirror,9kg',
    '2019-04-03,Lock Cut,Mirror carp,9kg',
    '2019-04-03,The Cut,Mirror,9kg',
    '2019-04-03,The Cut,Mirror carp,9kg',
  ])('adds nothing when the row is %j', async (row) => {
    const app = await launchWithImport([MIRROR_ROW]);
    await renameSpeciesAndLocation(app);

    expect(await countNewBites(app, buildFile([row]))).toBe(0);
  });

  it('adds nothing when a species was renamed twice', async () => {
    const app = await launchWithImport([MIRROR_ROW]);
    await renameEntry(app, 'species', 'Mirror', 'Miror carp');
    await renameEntry(app, 'species', 'Miror carp', 'Mirror carp');

    expect(await countNewBites(app, buildFile([MIRROR_ROW]))).toBe(0);
  });

  it('adds nothing when a merge has made two bites equal', async () => {
    const rows = ['2019-04-03,Lock Cut,Mirror carp,9kg', MIRROR_ROW];
    const app = await launchWithImport(rows);
    await renameEntry(app, 'species', 'Mirror', 'Mirror carp');

    expect(await countNewBites(app, buildFile(rows))).toBe(0);
  });

  it('adds nothing when the location was edited in its session', async () => {
    const app = await launchWithImport([MIRROR_ROW]);
    const { sessions } = await readLog(app);
    await app.sessionService.editSession(sessions[0].id, { location: 'The Cut' });

    expect(await countNewBites(app, buildFile([MIRROR_ROW]))).toBe(0);
  });

  it('adds an appended row to the renamed session', async () => {
    const app = await launchWithImport([MIRROR_ROW]);
    await renameSpeciesAndLocation(app);

    await importCsv(app, buildFile([MIRROR_ROW, '2019-04-03,Lock Cut,Tench,3kg']));

    expect(await readBites(app)).toMatchObject([
      { location: 'The Cut', species: 'Mirror carp' },
      { location: 'The Cut', species: 'Tench' },
    ]);
  });

  it('adds one fish when the row now occurs twice', async () => {
    const app = await launchWithImport([MIRROR_ROW]);
    await renameSpeciesAndLocation(app);

    expect(await countNewBites(app, buildFile([MIRROR_ROW, MIRROR_ROW]))).toBe(1);
  });

  it('adds nothing on a phone that has restored the backup', async () => {
    const sourceApp = await launchWithImport([MIRROR_ROW]);
    await renameSpeciesAndLocation(sourceApp);
    const app = await launchWithSessions([]);
    await restoreBackupBytes(app, await createBackupBytes(sourceApp));

    expect(await countNewBites(app, buildFile([MIRROR_ROW]))).toBe(0);
  });

  it('adds nothing when the bite was deleted and restored', async () => {
    const app = await launchWithImport([MIRROR_ROW]);
    await renameSpeciesAndLocation(app);
    const backupBytes = await createBackupBytes(app);
    const { bites } = await readLog(app);
    await app.biteService.removeBite(await app.biteService.getBite(bites[0].id));
    await restoreBackupBytes(app, backupBytes);

    expect(await countNewBites(app, buildFile([MIRROR_ROW]))).toBe(0);
  });
});

describe('a row on a day with a renamed session and one that still has its location', () => {
  it('joins the one that still has its location', async () => {
    const app = await launchWithSessions([
      { id: 'renamed', location: 'Lock Cut' },
      { location: 'Lock Cut' },
    ]);
    await app.sessionService.editSession('renamed', { location: 'Mill Weir' });

    await importCsv(app, buildFile(['2026-10-09,Lock Cut,Tench,3kg']));

    expect(await readBites(app)).toMatchObject([{ location: 'Lock Cut' }]);
  });
});

describe('an export from before a rename', () => {
  it('adds nothing to the log that it came from', async () => {
    const app = await launchWithCompletedSession({
      location: 'Lock Cut',
      bites: [{ species: 'Mirror' }],
    });
    const bytes = Buffer.from(await exportText(app));
    await renameSpeciesAndLocation(app);

    expect(await countNewBites(app, bytes)).toBe(0);
  });
});
