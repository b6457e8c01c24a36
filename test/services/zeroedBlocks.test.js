import { FIXTURES } from '../../dev/fixtures/fixtures';
import { writeSessions } from '../../dev/fixtures/writeSessions';
import { DamagedLogError } from '../../domain/errors';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { captureReportedErrors } from '../helpers/captureReportedErrors';
import { readDatabaseBytes, writeDatabaseBytes } from '../helpers/damageDatabase';
import { NOW } from '../helpers/factories';
import { flushPromises, launchServices } from '../helpers/launchServices';

const BLOCK_SIZE = 4096;
// The first byte of an interior and of a leaf page of an index.
const INDEX_PAGE_TYPES = [0x02, 0x0a];
const TABLES = ['sessions', 'rods', 'casts', 'bites', 'bite_drafts'];

const readContent = async (database) =>
  JSON.stringify([
    await database.getAllAsync('PRAGMA integrity_check'),
    await Promise.all(TABLES.map((table) => database.getAllAsync(`SELECT rowid, * FROM ${table}`))),
  ]);

/** Launches and verifies the log, as a backup does. Returns "intact", "changed" or "damaged". */
const getOutcome = async (adapters, expectedContent) => {
  try {
    const { integrityService, database } = await launchServices(adapters);
    await integrityService.verifyLog();
    return (await readContent(database)) === expectedContent ? 'intact' : 'changed';
  } catch (error) {
    if (error instanceof DamagedLogError) {
      return 'damaged';
    }
    throw error;
  } finally {
    await flushPromises();
  }
};

/** Returns `{ offset, isInIndex, outcome, lostPhotoCount }` for each block of a sample log. */
const zeroEachBlock = async (pageSize) => {
  const adapters = await createFakeAdapters();
  const records = FIXTURES.active.generateRecords(NOW).slice(-20);
  await writeSessions(adapters, records, () => Uint8Array.of(1));
  const database = await adapters.openDatabase();
  await database.execAsync(`PRAGMA page_size = ${pageSize}; VACUUM`);
  await launchServices(adapters);

  const countPhotos = async () => (await adapters.photoStorage.listPhotos()).length;
  const photoCount = await countPhotos();
  const content = await readContent(database);
  const bytes = await readDatabaseBytes(adapters);
  const results = [];
  for (let offset = 0; offset < bytes.length; offset += BLOCK_SIZE) {
    await writeDatabaseBytes(adapters, bytes.slice().fill(0, offset, offset + BLOCK_SIZE));
    results.push({
      offset,
      isInIndex: INDEX_PAGE_TYPES.includes(bytes[offset - (offset % pageSize)]),
      outcome: await getOutcome(adapters, content),
      lostPhotoCount: photoCount - (await countPhotos()),
    });
  }
  return results;
};

// Version 1.0.0 created pages of 4 KB.
describe.each([4096, 16_384])('zeroing each 4 KB block of a log with %i-byte pages', (pageSize) => {
  let results;

  beforeAll(async () => {
    captureReportedErrors();
    results = await zeroEachBlock(pageSize);
  });

  it('either keeps every row or reports the log as damaged', () => {
    expect(new Set(results.map(({ outcome }) => outcome))).toEqual(new Set(['intact', 'damaged']));
  });

  it('keeps every row when the block is in an index', () => {
    const indexResults = results.filter(({ isInIndex }) => isInIndex);

    expect(new Set(indexResults.map(({ outcome }) => outcome))).toEqual(new Set(['intact']));
  });

  it('deletes no photo', () => {
    expect(results.filter(({ lostPhotoCount }) => lostPhotoCount > 0)).toEqual([]);
  });
});
