import * as fc from 'fast-check';
import { formatDistanceInput } from '../../domain/distance';
import { createBiteForm } from '../../domain/forms/biteForm';
import { formatWeightInput } from '../../domain/weight';
import { installFakeClock, launchWithCompletedSession } from '../helpers/launchServices';
import { getFormResult } from '../helpers/validateForm';

const RUN_OPTIONS = { seed: 20261010, numRuns: 100 };
const METRIC_FORMATS = { weightUnit: 'kg', distanceUnit: 'm', clockFormat: '24h' };

const kilogramInputs = fc
  .integer({ min: 1, max: 6000 })
  .map((hundredths) => ({ amount: (hundredths / 100).toFixed(2), ounces: '' }));
const poundInputs = fc
  .integer({ min: 1, max: 2116 })
  .map((ounces) => ({ amount: String(Math.floor(ounces / 16)), ounces: String(ounces % 16) }));

/** Opens the form of a bite with `storedFields`, applies `edits`, saves, and reads the row again. */
const saveThroughForm = async (
  { biteService, session, rods, bites },
  { storedFields, units, edits },
) => {
  const bite = { ...bites[0], ...storedFields };
  const form = createBiteForm({ bite, session, rods }, { ...METRIC_FORMATS, ...units });
  await biteService.saveBite(getFormResult(form, edits));
  return biteService.getBite(bite.id);
};

beforeEach(installFakeClock);

describe('a round trip through the form and SQLite', () => {
  it.each([
    ['kg', kilogramInputs],
    ['lb', poundInputs],
  ])(
    'returns any valid weight as it was entered when the unit is %s',
    async (weightUnit, inputs) => {
      const app = await launchWithCompletedSession({ bites: [{}] });
      const property = fc.asyncProperty(inputs, async (weight) => {
        const bite = await saveThroughForm(app, { units: { weightUnit }, edits: { weight } });

        expect(formatWeightInput(bite.weightGrams, weightUnit)).toEqual(weight);
      });

      await fc.assert(property, RUN_OPTIONS);
    },
  );

  it.each([
    ['m', fc.integer({ min: 1, max: 300 })],
    ['yd', fc.integer({ min: 2, max: 328 })],
    ['wraps', fc.integer({ min: 2, max: 328 }).map((quarters) => quarters / 4)],
  ])(
    'returns any valid distance as it was entered when the unit is %s',
    async (distanceUnit, amounts) => {
      const app = await launchWithCompletedSession({ bites: [{}] });
      const property = fc.asyncProperty(amounts.map(String), async (distance) => {
        const bite = await saveThroughForm(app, { units: { distanceUnit }, edits: { distance } });

        expect(formatDistanceInput(bite.distanceCm, distanceUnit)).toBe(distance);
      });

      await fc.assert(property, RUN_OPTIONS);
    },
  );

  it('keeps any stored weight and distance in any units when the fields are not edited', async () => {
    const app = await launchWithCompletedSession({ bites: [{}] });
    const property = fc.asyncProperty(
      fc.record({
        weightGrams: fc.integer({ min: 10, max: 60_000 }),
        distanceCm: fc.integer({ min: 100, max: 30_000 }),
      }),
      fc.record({
        weightUnit: fc.constantFrom('kg', 'lb'),
        distanceUnit: fc.constantFrom('m', 'yd', 'wraps'),
      }),
      async (storedFields, units) => {
        expect(await saveThroughForm(app, { storedFields, units })).toMatchObject(storedFields);
      },
    );

    await fc.assert(property, RUN_OPTIONS);
  });

  it.each(["'); DROP TABLE bites; --", '50% "off" _?1 $name \\', 'Żółć 🎣', '007'])(
    'returns the text unchanged when it is %s',
    async (text) => {
      const app = await launchWithCompletedSession({ bites: [{}] });
      const edits = { species: text, bait: text, hook: text, comment: text };

      expect(await saveThroughForm(app, { edits })).toMatchObject(edits);
    },
  );
});
