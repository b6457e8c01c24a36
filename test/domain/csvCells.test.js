import { buildTable, parseCsv, parseRows } from '../helpers/parseCsv';

const parseRow = async (cells) => parseRows(await buildTable([cells]));

describe('a date cell', () => {
  it.each([
    '2019-04-03',
    '2019/4/3',
    '20190403',
    '3.4.19',
    '03. 04. 2019',
    '03.04.2019 r.',
    '03 Apr 19',
    '03-APR-2019',
    'Apr 3, 2019',
    'Apr-03-19',
    'Wednesday, April 3rd, 2019',
    '3. April 2019',
    'mer. 3 avr. 2019',
    '3 kwietnia 2019',
    '3 IV 2019',
    '2019-04-03 00:00:00',
  ])('is 3 April without a time when it is %j', async (cell) => {
    const { bites } = await parseRow({ Date: cell });

    expect(bites).toMatchObject([{ localMs: Date.parse('2019-04-03T12:00Z'), hasTime: false }]);
  });

  it.each([
    '2019-08-03T17:56:00',
    '03.08.2019, 17:56',
    'Aug 3, 2019 at 5:56\u202fPM',
    '3 AOÛT 2019 à 17h56',
  ])('is 3 August at 17:56 when it is %j', async (cell) => {
    const { bites } = await parseRow({ Date: cell });

    expect(bites).toMatchObject([{ localMs: Date.parse('2019-08-03T17:56Z'), hasTime: true }]);
  });
});

describe('a timestamp in UTC', () => {
  it('is read on the clock of the phone', async () => {
    const { bites } = await parseRow({ Date: '2019-07-03T22:30:00.000Z' });

    expect(bites).toMatchObject([{ localMs: Date.parse('2019-07-04T00:30Z'), utcOffsetMin: 120 }]);
  });

  it('is read at the offset of the UTC offset column', async () => {
    const { bites } = await parseRow({ Date: '2019-07-03T22:30Z', 'UTC offset': '-04:00' });

    expect(bites).toMatchObject([{ localMs: Date.parse('2019-07-03T18:30Z'), utcOffsetMin: -240 }]);
  });

  it('gives only the date when the row has a Time cell', async () => {
    const { bites } = await parseRow({ Date: '2019-07-03T00:00:00Z', Time: '05:56' });

    expect(bites).toMatchObject([{ localMs: Date.parse('2019-07-03T05:56Z'), utcOffsetMin: null }]);
  });
});

describe('a time cell', () => {
  it.each([
    ['05:56', '05:56'],
    ['5:56:00', '05:56'],
    ['5:56 PM', '17:56'],
    ['5:56\u202fp.m.', '17:56'],
    ['12:20 AM', '00:20'],
    ['12pm', '12:00'],
    ['17.56 Uhr', '17:56'],
    ['00:00', '00:00'],
  ])('reads %j as %s', async (cell, expectedTime) => {
    const { bites } = await parseRow({ Time: cell });

    expect(bites).toMatchObject([
      { localMs: Date.parse(`2019-04-03T${expectedTime}Z`), hasTime: true },
    ]);
  });
});

describe('a weight cell', () => {
  it.each([
    ['12.4 kg', 12_400],
    ['12,4KG', 12_400],
    ['12kg400', 12_400],
    ['850 g', 850],
    ['12,400 g', 12_400],
    ['12\u00a0400 g', 12_400],
    ['22lb 4oz', 10_092],
    ['22 lbs 4 oz', 10_092],
    ['22.25 lb', 10_092],
    ['17lb', 7711],
    ['12 oz', 340],
  ])('reads %j as %d grams', async (cell, weightGrams) => {
    const { bites } = await parseRow({ Weight: cell });

    expect(bites).toMatchObject([{ weightGrams }]);
  });

  it.each([
    ['Weight (kg)', '17lb', 7711],
    ['Waga [g]', '850', 850],
    ['Weight (oz)', '12', 340],
    ['lb;oz', '22;4', 10_092],
    ['Weight;Ounces', '17;', 7711],
  ])('reads %j with the cells %j as %d grams', async (headers, cells, weightGrams) => {
    const table = await parseCsv(`Date;Lake;${headers}\n2019-04-03;Lock Cut;${cells}`);

    expect(await parseRows(table)).toMatchObject({ bites: [{ weightGrams }] });
  });
});

describe('an accepted row', () => {
  it.each([
    [{ Lost: 'X' }, { lost: true }],
    [
      { Lost: 'Tak', Weight: '?' },
      { lost: true, weightGrams: null },
    ],
    [{ Lost: 'nein' }, { lost: false }],
    [{ Lost: '0' }, { lost: false }],
    [{ Distance: '90 yds' }, { distanceCm: 8230 }],
    [{ 'Distance (wraps)': '16,25' }, { distanceCm: 5944 }],
    [
      { Species: 'Sum', Lake: 'Somme' },
      { species: 'Sum', location: 'Somme' },
    ],
    [{ Rod: 'Rod 3' }, { rodNumber: 3 }],
    [{ 'UTC offset': '-03:30' }, { utcOffsetMin: -210 }],
    [{ Date: '2019-04-03T05:56:00+01:00' }, { utcOffsetMin: 60 }],
    [
      { Lake: '', 'Fishing Spot': 'Dam (Mere (North))' },
      { swim: 'Dam', location: 'Mere (North)' },
    ],
    [{ Lake: 'E\u0301tang   Bleu' }, { location: 'Étang Bleu' }],
    [{}, { species: 'Common carp', rodNumber: 1, bait: '', hook: '', distanceCm: null }],
  ])('reads %j as %j', async (cells, expectedFields) => {
    const { bites } = await parseRow(cells);

    expect(bites).toMatchObject([expectedFields]);
  });
});

describe('a rejected row', () => {
  it.each([
    ['noDate', { Date: '' }],
    ['invalidDate', { Date: '31.02.2019' }],
    ['invalidDate', { Date: 'Apr 13-14' }],
    ['total', { Species: 'Day total' }],
    ['total', { Lake: 'Summe:' }],
    ['serialDate', { Date: '43558' }],
    ['futureDate', { Date: '2026-10-11' }],
    ['futureDate', { Date: '2026-10-10', Time: '06:01' }],
    ['invalidTime', { Time: '25:00' }],
    ['invalidTime', { Time: '0.25' }],
    ['invalidOffset', { 'UTC offset': '120' }],
    ['noWeight', { Weight: '' }],
    ['invalidWeight', { Weight: '22lb 16oz' }],
    ['invalidWeight', { Weight: '30 Pfund' }],
    ['weightOutOfRange', { Weight: '61 kg' }],
    ['invalidQuantity', { Quantity: '2' }],
    ['invalidLost', { Lost: 'maybe' }],
    ['invalidDistance', { Distance: '400 m' }],
    ['invalidRod', { Rod: '5' }],
    ['textTooLong', { Bait: 'x'.repeat(81) }],
  ])('has the problem %s when its cells are %j', async (problem, cells) => {
    expect(await parseRow(cells)).toMatchObject({
      bites: [],
      rejections: [{ rowNumber: 2, problem }],
    });
  });

  it.each([
    ['splitWeight', '12,4,'],
    ['extraCell', '12.4,Slow take, close in'],
  ])('has the problem %s when unquoted commas split %j', async (problem, cells) => {
    const table = await parseCsv(`Date,Lake,Weight (kg),Notes\n2019-04-03,Lock Cut,${cells}`);

    expect(await parseRows(table)).toMatchObject({ rejections: [{ problem }] });
  });
});
