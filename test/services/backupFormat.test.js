import {
  computePhotoChecksum,
  extendTableChecksum,
  startTableChecksum,
} from '../../domain/backup/checksums';
import { createBackupBytes, readLog, restoreBackupBytes } from '../helpers/backups';
import { parseTime } from '../helpers/factories';
import { installFakeClock, launchWithSessions } from '../helpers/launchServices';

beforeEach(installFakeClock);

const repeatEmoji = (count) => '🐟'.repeat(count);

describe('a backup and its restore', () => {
  it.each([
    [
      'casts with their setup',
      { casts: [{ bait: 'Maïs', spot: 'Gravel bar', swim: 'The Point', isSetupChange: true }] },
    ],
    [
      'the offsets of another zone',
      {
        startOffsetMin: -300,
        endOffsetMin: -360,
        casts: [{ utcOffsetMin: -300 }],
        bites: [{ utcOffsetMin: -300 }],
      },
    ],
    [
      'swims, spots and notes',
      {
        swim: 'The Point',
        notes: 'Fog\nNew moon',
        rods: [{ spot: 'Snag' }],
        bites: [{ spot: 'Snag', swim: '14' }],
      },
    ],
    [
      'a bite without a time of day, stored at the noon before its session',
      { bites: [{ hasTime: false, caughtAt: parseTime('2026-10-09 12:00') }] },
    ],
    [
      'a session of unknown length, with a bite after its stored end',
      {
        hasKnownLength: false,
        isAddedAfterwards: true,
        startAt: parseTime('2026-10-09 12:00'),
        endAt: parseTime('2026-10-09 12:00'),
        bites: [{ caughtAt: parseTime('2026-10-09 23:30') }],
      },
    ],
    [
      'an unknown distance and interval',
      { rods: [{ distanceCm: null, intervalMin: null }], bites: [{ distanceCm: null }] },
    ],
    [
      'the longest texts',
      {
        name: repeatEmoji(100),
        location: repeatEmoji(80),
        swim: repeatEmoji(80),
        notes: repeatEmoji(2000),
      },
    ],
  ])('carry %s', async (_, session) => {
    const sourceApp = await launchWithSessions([session]);
    const app = await launchWithSessions([]);

    await restoreBackupBytes(app, await createBackupBytes(sourceApp));

    expect(await readLog(app)).toEqual(await readLog(sourceApp));
  });
});

// The expected values are those of Python's zlib.crc32, as signed integers.
describe('the checksums that saved backups depend on', () => {
  it('covers the JSON of the version, table, columns and each row', () => {
    const checksum = startTableChecksum(2, 'bites', ['species', 'weight_grams']);

    expect(
      extendTableChecksum(checksum, [
        ['Brème 🐟', 2400],
        ['Tench', null],
      ]),
    ).toBe(1273098563);
  });

  it('covers the bite id and the bytes of a photo', () => {
    expect(computePhotoChecksum('bite-1', Uint8Array.of(0xff, 0xd8))).toBe(1149147555);
  });
});
