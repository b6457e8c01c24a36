import { DamagedLogError } from '../../domain/errors';
import { captureReportedErrors } from '../helpers/captureReportedErrors';
import { readDatabaseBytes, writeDatabaseBytes } from '../helpers/damageDatabase';
import { flushPromises, launchServices, launchWithSessions } from '../helpers/launchServices';

const BLOCK_SIZE = 4096;
const PAGE_SIZE = 16_384;
// The first byte of an interior and of a leaf page of an index.
const INDEX_PAGE_TYPES = [0x02, 0x0a];
const TABLES = ['sessions', 'rods', 'casts', 'bites', 'bite_drafts'];

// With long texts, few rows give tables and indexes several pages and an interior one above them.
const buildLongSession = (_, index) => ({
  notes: 'x'.repeat(2000),
  casts: [{}],
  bites: [{ photoFileName: `${index}.jpg` }, ...Array(2).fill({ comment: '🐟'.repeat(280) })],
});
const SESSIONS = [
  ...Array.from({ length: 8 }, buildLongSession),
  { status: 'active', endAt: null, casts: [{}], drafts: [{}] },
];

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

const listUsedBlockOffsets = (bytes) =>
  Array.from({ length: bytes.length / BLOCK_SIZE }, (_, index) => index * BLOCK_SIZE).filter(
    (offset) => bytes.subarray(offset, offset + BLOCK_SIZE).some((byte) => byte !== 0),
  );

/** Returns `{ offset, isInIndex, outcome, lostPhotoCount }` for each block that holds data. */
const zeroEachBlock = async () => {
  const { adapters, database } = await launchWithSessions(SESSIONS);
  const countPhotos = async () => (await adapters.photoStorage.listPhotos()).length;
  const photoCount = await countPhotos();
  const content = await readContent(database);
  const bytes = await readDatabaseBytes(adapters);
  const results = [];
  for (const offset of listUsedBlockOffsets(bytes)) {
    await writeDatabaseBytes(adapters, bytes.slice().fill(0, offset, offset + BLOCK_SIZE));
    results.push({
      offset,
      isInIndex: INDEX_PAGE_TYPES.includes(bytes[offset - (offset % PAGE_SIZE)]),
      outcome: await getOutcome(adapters, content),
      lostPhotoCount: photoCount - (await countPhotos()),
    });
  }
  return results;
};

describe('zeroing each 4 KB block of a log', () => {
  let results;

  beforeAll(async () => {
    captureReportedErrors();
    results = await zeroEachBlock();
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
