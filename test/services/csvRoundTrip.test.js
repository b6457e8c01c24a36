import * as fc from 'fast-check';
import { formatDistance } from '../../domain/distance';
import { collapseWhitespace } from '../../domain/text';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../domain/time';
import { formatWeight } from '../../domain/weight';
import { convertLocalMs, getCalendarDate, getNoonLocalMs } from '../../domain/zonedTime';
import { installFakeClock, launchWithSessions } from '../helpers/launchServices';
import { exportText, importCsv, readBites } from '../helpers/spreadsheets';

const FIRST_SEED = 20261010;
const RUN_COUNT = 4;
const FIRST_START_AT = Date.parse('2025-10-20T00:00Z');
const SESSION_MINUTES = 3 * 24 * 60;

const TEXT_PARTS = [
  '=',
  '-',
  '+',
  '@',
  "'",
  '"',
  ',',
  ';',
  '\t',
  '\n',
  ' ',
  '1',
  'Ł',
  'é',
  '🐟',
  'x',
];

const textArbitrary = fc
  .string({ unit: fc.constantFrom(...TEXT_PARTS), maxLength: 8 })
  .map((text) => text.trim());
const lineArbitrary = textArbitrary.map(collapseWhitespace);
const nameArbitrary = lineArbitrary.filter((text) => text !== '');

const biteArbitrary = fc.record({
  minuteIndex: fc.nat(SESSION_MINUTES),
  hasTime: fc.boolean(),
  rodNumber: fc.integer({ min: 1, max: 4 }),
  species: nameArbitrary,
  outcome: fc.oneof(
    fc.record({ lost: fc.boolean(), weightGrams: fc.integer({ min: 10, max: 60_000 }) }),
    fc.constant({ lost: true, weightGrams: null }),
  ),
  comment: textArbitrary,
  bait: lineArbitrary,
  hook: lineArbitrary,
  distanceCm: fc.option(fc.integer({ min: 100, max: 30_000 })),
  spot: lineArbitrary,
  swim: lineArbitrary,
});

const buildSeededSession = ({ dayIndex, utcOffsetMin, bites, ...names }) => {
  const startAt = FIRST_START_AT + dayIndex * MS_PER_DAY;
  const buildSeededBite = ({ minuteIndex, outcome, ...bite }) => {
    const time = startAt + minuteIndex * MS_PER_MINUTE;
    const noonLocalMs = getNoonLocalMs(getCalendarDate({ time, utcOffsetMin }));
    const caughtAt = bite.hasTime ? time : convertLocalMs(noonLocalMs, utcOffsetMin).time;
    return { ...bite, ...outcome, caughtAt, utcOffsetMin };
  };
  return {
    ...names,
    startAt,
    startOffsetMin: utcOffsetMin,
    endAt: startAt + SESSION_MINUTES * MS_PER_MINUTE,
    endOffsetMin: utcOffsetMin,
    rods: [{}, {}, {}, {}],
    bites: bites.map(buildSeededBite),
  };
};

const sessionArbitrary = fc.record({
  name: nameArbitrary,
  location: fc.oneof(fc.constant('Willow Mere'), nameArbitrary),
  dayIndex: fc.nat(10),
  utcOffsetMin: fc.constantFrom(-600, -210, 0, 60, 120, 345, 780),
  bites: fc.array(biteArbitrary, { minLength: 1, maxLength: 8 }),
});

const logArbitrary = fc.array(sessionArbitrary.map(buildSeededSession), {
  minLength: 1,
  maxLength: 4,
});

const FORMATS = ['kg', 'lb'].flatMap((weightUnit) =>
  ['m', 'yd', 'wraps'].flatMap((distanceUnit) =>
    ['comma', 'semicolon'].map((style) => [weightUnit, distanceUnit, style]),
  ),
);

beforeEach(installFakeClock);

describe.each(FORMATS.map((format, index) => [...format, FIRST_SEED + index]))(
  'an export in %s and %s, in the %s style',
  (weightUnit, distanceUnit, style, seed) => {
    const exportLog = async (app) => {
      await app.preferenceService.setPreference('weightUnit', weightUnit);
      await app.preferenceService.setPreference('distanceUnit', distanceUnit);
      return Buffer.from(await exportText(app, { style }));
    };

    // The file holds weights and distances as they are displayed.
    const readDisplayedBites = async (app) => {
      const bites = await readBites(app);
      const displayedBites = bites.map(({ weightGrams, distanceCm, ...bite }) => ({
        ...bite,
        weight: weightGrams && formatWeight(weightGrams, weightUnit),
        distance: formatDistance(distanceCm, distanceUnit),
      }));
      return displayedBites.map((bite) => JSON.stringify(bite)).sort();
    };

    it('gives the same bites when it is imported into an empty log', () =>
      fc.assert(
        fc.asyncProperty(logArbitrary, async (sessions) => {
          const source = await launchWithSessions(sessions);
          const destination = await launchWithSessions([]);

          await importCsv(destination, await exportLog(source));

          expect(await readDisplayedBites(destination)).toEqual(await readDisplayedBites(source));
        }),
        { seed, numRuns: RUN_COUNT },
      ));

    it('adds nothing when it is imported into the original log', () =>
      fc.assert(
        fc.asyncProperty(logArbitrary, async (sessions) => {
          const app = await launchWithSessions(sessions);

          const { plan } = await importCsv(app, await exportLog(app));

          expect(plan).toMatchObject({ summary: { biteCount: 0 }, rejections: [] });
        }),
        { seed, numRuns: RUN_COUNT },
      ));
  },
);
