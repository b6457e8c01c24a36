import Papa from 'papaparse';
import { parseTime } from '../helpers/factories';
import {
  installFakeClock,
  launchWithActiveSession,
  launchWithCompletedSession,
  launchWithSessions,
} from '../helpers/launchServices';
import { EXPORT_OPTIONS, exportText } from '../helpers/spreadsheets';

beforeEach(installFakeClock);

const exportRecords = async (app, options) =>
  Papa.parse(await exportText(app, options), { header: true, skipEmptyLines: true }).data;

describe('exportBites', () => {
  it('returns the dated file name and the bite count', async () => {
    const { exportService } = await launchWithCompletedSession({ bites: [{}, {}] });

    expect(await exportService.exportBites(EXPORT_OPTIONS, jest.fn())).toEqual({
      fileName: 'rodwatch-bites-2026-10-10.csv',
      biteCount: 2,
    });
  });

  it('returns null when the picker is cancelled', async () => {
    const { exportService, adapters } = await launchWithCompletedSession();
    adapters.backupFiles.cancelNextPick();

    expect(await exportService.exportBites(EXPORT_OPTIONS, jest.fn())).toBeNull();
  });

  it('writes a byte order mark and the header when there are no bites', async () => {
    const app = await launchWithSessions([]);

    expect(await exportText(app)).toBe(
      '\ufeffSession,Location,Date,Time,Rod,Bait,Hook,Distance (m),Species,Weight (kg),Lost,Comment,Swim,Spot,UTC offset\r\n',
    );
  });

  it('writes a bite with its local date and time', async () => {
    const app = await launchWithCompletedSession({
      bites: [
        { caughtAt: Date.parse('2026-10-09T22:30Z'), comment: 'Margin', swim: '4', spot: 'Bar' },
      ],
    });

    const lines = (await exportText(app)).split('\r\n');

    expect(lines[1]).toBe(
      '"Autumn weekender","Willow Mere",2026-10-10,00:30,1,"Tiger nuts","Wide gape 6",85,"Common carp",12.40,No,"Margin","4","Bar",UTC+02:00',
    );
  });

  it('writes semicolons and a decimal comma when the style is semicolon', async () => {
    const app = await launchWithCompletedSession({ bites: [{}] });

    expect(await exportText(app, { style: 'semicolon' })).toContain(
      ';85;"Common carp";"12,40";No;',
    );
  });

  it.each([
    ['comment', 'ok;=1+1;x', ',"ok;=1+1;x",'],
    ['bait', 'Boilie; corn', ',"Boilie; corn",'],
  ])('quotes the %s %j', async (name, text, expectedCell) => {
    const app = await launchWithCompletedSession({ bites: [{ [name]: text }] });

    expect(await exportText(app)).toContain(expectedCell);
  });

  it('writes the time at the lake when the phone is in another zone', async () => {
    const app = await launchWithCompletedSession({
      bites: [{ caughtAt: Date.parse('2026-10-09T22:30Z'), utcOffsetMin: -210 }],
    });

    expect(await exportRecords(app)).toMatchObject([
      { Date: '2026-10-09', Time: '19:00', 'UTC offset': 'UTC-03:30' },
    ]);
  });

  it.each([
    ['Time', { hasTime: false }],
    ['Distance (m)', { distanceCm: null }],
  ])('leaves %s blank when it is unknown', async (title, bite) => {
    const app = await launchWithCompletedSession({ bites: [bite] });

    expect(await exportRecords(app)).toMatchObject([{ [title]: '' }]);
  });

  it('writes only the bites whose local date is in the range', async () => {
    const times = ['2026-04-30 23:59', '2026-05-01 00:00', '2026-05-31 23:59', '2026-06-01 00:00'];
    const app = await launchWithSessions(
      times.map((time) => ({ startAt: parseTime(time), bites: [{}] })),
    );

    const records = await exportRecords(app, { fromDate: '2026-05-01', toDate: '2026-05-31' });

    expect(records).toMatchObject([{ Date: '2026-05-01' }, { Date: '2026-05-31' }]);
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
