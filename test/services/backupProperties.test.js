import { integer, sample, subarray } from 'fast-check';
import { InvalidBackupError } from '../../domain/backup/backupProblems';
import { backUpSessions, readLog, restoreBackupBytes } from '../helpers/backups';
import { launchWithSessions } from '../helpers/launchServices';

const SEED = 20_261_010;
const POSITION_COUNT = 500;

// Fixed ids make the file, and with it each sampled position, the same in every run.
const buildSession = (id) => ({
  id,
  swim: 'The Point',
  notes: 'Wiatr południowo-zachodni',
  rods: [{ id: `${id}-rod`, spot: 'Gravel bar' }],
  casts: [{ id: `${id}-cast` }],
  bites: [
    { id: `${id}-landed`, photoFileName: `${id}.jpg`.repeat(20), comment: 'Życiówka 🐟' },
    { id: `${id}-lost`, lost: true, weightGrams: null },
  ],
});

/** Returns the rows of `app` without photo file names, and each photo as "<bite id> <hex>". */
const readContent = async (app) => {
  const { sessions, rods, casts, bites } = await readLog(app);
  const photos = [];
  for (const bite of bites.filter((row) => row.photo_file_name !== null)) {
    const bytes = await app.adapters.photoStorage.readPhoto(bite.photo_file_name);
    photos.push(`${bite.id} ${Buffer.from(bytes).toString('hex')}`);
  }
  const bitesWithoutPhotos = bites.map((bite) => ({ ...bite, photo_file_name: null }));
  return { rows: { sessions, rods, casts, bites: bitesWithoutPhotos }, photos };
};

/** Returns what `bytes` restore into the emptied `app`, or null when the file is refused. */
const restoreContent = async (app, bytes) => {
  await app.database.execAsync('DELETE FROM sessions');
  try {
    const { damagedPhotoCount } = await restoreBackupBytes(app, bytes);
    return { ...(await readContent(app)), damagedPhotoCount };
  } catch (error) {
    if (error instanceof InvalidBackupError) {
      return null;
    }
    throw error;
  }
};

/** Returns `{ index, mask }` for distinct bytes. Zeros are mostly unused space, so it skips them. */
const sampleChanges = (bytes) => {
  const usedIndexes = [...bytes.keys()].filter((index) => bytes[index] !== 0);
  const length = { minLength: POSITION_COUNT, maxLength: POSITION_COUNT };
  const [indexes] = sample(subarray(usedIndexes, length), {
    seed: SEED,
    numRuns: 1,
    unbiased: true,
  });
  const masks = sample(integer({ min: 1, max: 255 }), {
    seed: SEED,
    numRuns: POSITION_COUNT,
  });
  return indexes.map((index, sampleIndex) => ({ index, mask: masks[sampleIndex] }));
};

describe('a backup with one changed byte', () => {
  it('never restores a changed value or photo', async () => {
    const bytes = await backUpSessions(['spring', 'summer', 'autumn'].map(buildSession));
    const app = await launchWithSessions([]);
    const original = await restoreContent(app, bytes);

    for (const { index, mask } of sampleChanges(bytes)) {
      const changedBytes = bytes.slice();
      changedBytes[index] ^= mask;

      const restored = await restoreContent(app, changedBytes);

      if (restored !== null) {
        expect(restored.rows).toEqual(original.rows);
        expect(original.photos).toEqual(expect.arrayContaining(restored.photos));
        expect(restored.photos.length + restored.damagedPhotoCount).toBe(3);
      }
    }
  });
});
