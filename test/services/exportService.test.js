import Papa from 'papaparse';
import { parseTime } from '../helpers/factories';
import {
  installFakeClock,
  launchWithActiveSession,
  launchWithCompletedSession,
  launchWithSessions,
} from '../helpers/launchServices';

beforeEach(installFakeClock);

const exportText = async ({ exportService, adapters }) => {
  const { fileName } = await exportService.exportBites(jest.fn());
  return adapters.backupFiles.readSavedText(fileName);
};

const exportRecords = async (app) =>
  Papa.parse(await exportText(app), { header: true, skipEmptyLines: true }).data;

describe('exportBites', () => {
  it('returns the dated file name and the bite count', async () => {
    const { exportService } = await launchWithCompletedSession({ bites: [{}, {}] });

    expect(await exportService.exportBites(jest.fn())).toEqual({
      fileName: 'rodwatch-bites-2026-10-10.csv',
      biteCount: 2,
    });
  });

  it('returns null when the picker is cancelled', async () => {
    const { exportService, adapters } = await launchWithCompletedSession();
    adapters.backupFiles.cancelNextPick();

    expect(await exportService.exportBites(jest.fn())).toBeNull();
  });

  it('writes a byte order mark and the header when there are no bites', async () => {
    const app = await launchWithSessions([]);

    expect(await exportText(app)).toBe(
      '\ufeffSession,Location,Date,Time,Rod,Bait,Hook,Distance (m),Species,Weight (kg),Lost,Comment\r\n',
    );
  });

  it('writes a bite with its local date and time', async () => {
    const app = await launchWithCompletedSession({
      bites: [{ caughtAt: Date.parse('2026-10-09T22:30Z'), comment: 'Margin' }],
    });

    const lines = (await exportText(app)).split('\r\n');

    expect(lines[1]).toBe(
      'Autumn weekender,Willow Mere,2026-10-10,00:30,1,Tiger nuts,Wide gape 6,85,Common carp,12.40,No,Margin',
    );
  });

  it('writes the bait of the bite, not the current bait of its rod', async () => {
    const app = await launchWithCompletedSession({
      rods: [{ bait: 'Maize' }],
      bites: [{ bait: 'Pop-up' }],
    });

    expect(await exportRecords(app)).toMatchObject([{ Bait: 'Pop-up' }]);
  });

  it('leaves the weight blank for a lost fish without one', async () => {
    const app = await launchWithCompletedSession({ bites: [{ lost: true, weightGrams: null }] });

    expect(await exportRecords(app)).toMatchObject([{ 'Weight (kg)': '', Lost: 'Yes' }]);
  });

  it.each([
    ['weightUnit', 'lb', { 'Weight (lb)': '27', 'Weight (oz)': '5' }],
    ['distanceUnit', 'yd', { 'Distance (yd)': '93' }],
    ['distanceUnit', 'wraps', { 'Distance (wraps)': '23.25' }],
  ])('converts the values when %s is %s', async (name, unit, expectedFields) => {
    const app = await launchWithCompletedSession({
      bites: [{ weightGrams: 12_400, distanceCm: 8500 }],
    });
    await app.preferenceService.setPreference(name, unit);

    expect(await exportRecords(app)).toMatchObject([expectedFields]);
  });

  it('orders the bites by time', async () => {
    const app = await launchWithSessions([
      { startAt: parseTime('2026-05-01 10:00'), bites: [{}] },
      { startAt: parseTime('2025-05-01 10:00'), bites: [{}] },
    ]);

    expect(await exportRecords(app)).toMatchObject([
      { Date: '2025-05-01' },
      { Date: '2026-05-01' },
    ]);
  });

  it('writes every bite when they span several batches', async () => {
    const app = await launchWithCompletedSession({ bites: Array(2001).fill({}) });

    expect(await exportRecords(app)).toHaveLength(2001);
  });

  it('writes the bites of the active session without its drafts', async () => {
    const app = await launchWithActiveSession({ bites: [{ comment: 'Saved' }] });
    await app.biteService.saveDraft(app.biteService.buildUnsavedBite(app.session, app.rods[0]));

    expect(await exportRecords(app)).toMatchObject([{ Comment: 'Saved' }]);
  });

  it.each(['left, by the reeds', 'the "Big One"', 'first\nsecond', 'Łowisko Étang 🐟'])(
    'preserves the comment %j',
    async (comment) => {
      const app = await launchWithCompletedSession({ bites: [{ comment }] });

      expect(await exportRecords(app)).toMatchObject([{ Comment: comment }]);
    },
  );

  it.each([
    ['=1+1', "'=1+1"],
    ['+5 degrees', "'+5 degrees"],
    ['-2 at dawn', "'-2 at dawn"],
    ['@dam', "'@dam"],
    ['=1+1\nsecond', "'=1+1\nsecond"],
  ])('prefixes %j with an apostrophe', async (comment, expectedText) => {
    const app = await launchWithCompletedSession({ bites: [{ comment }] });

    expect(await exportRecords(app)).toMatchObject([{ Comment: expectedText }]);
  });
});
