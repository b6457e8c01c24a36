import { matchFields } from '../../domain/csv/headers';
import { parseCsv } from '../helpers/parseCsv';

const CELLS = ['2019-04-03', 'Lock Cut', '12,4'];

describe('parseTable', () => {
  it.each([
    ['commas', 'Date,Lake,Weight\n2019-04-03,Lock Cut,"12,4"', 2],
    ['semicolons and a byte order mark', '\ufeffDate;Lake;Weight\r\n2019-04-03;Lock Cut;12,4', 2],
    ['tabs and carriage returns', 'Date\tLake\tWeight\r2019-04-03\tLock Cut\t12,4\r', 2],
    ['mixed line endings', 'Date;Lake;Weight\r\n\n2019-04-03;Lock Cut;12,4\n', 3],
    [
      'title rows',
      'Carp, tench, bream\nName;Jo\n;;\nDate;Lake;Weight\n2019-04-03;Lock Cut;12,4',
      5,
    ],
    ['a title on two lines', '"My\nfish"\nDate;Lake;Weight\n2019-04-03;Lock Cut;12,4', 3],
    ['padded cells', ' Date ; Lake ; Weight\n 2019-04-03 ; "Lock Cut" ; 12,4 ', 2],
    ['unknown headers', 'Capturas\nFecha;Lago;Peso\n2019-04-03;Lock Cut;12,4', 3],
    ['no header', '2019-04-03;Lock Cut;12,4', 1],
  ])('finds the row and its number in a file with %s', async (_, text, rowNumber) => {
    const { rows } = await parseCsv(text);

    expect(rows).toEqual([{ rowNumber, cells: CELLS }]);
  });

  it('keeps every row when quoted line breaks span several chunks', async () => {
    const row = `2019-04-03,"${'line ""one""\n'.repeat(100)}end"\n`;

    const { rows } = await parseCsv(`Date,Notes\n${row.repeat(300)}`);

    expect(rows).toHaveLength(300);
  });

  it.each([
    ['notUtf8Text', 'Windows-1252', Buffer.from('Datum;Gewässer', 'latin1')],
    ['notUtf8Text', 'UTF-16', Buffer.from('Date;Lake', 'utf16le')],
    ['notUtf8Text', 'a workbook', Buffer.from('504b0304140000000800', 'hex')],
    ['noRows', 'empty', ''],
    ['noRows', 'only a header', 'Date,Weight\n'],
    ['noTable', 'plain text', 'A good season'],
    ['tooManyColumns', '201 columns wide', `${'a,'.repeat(200)}a\n1,2`],
    ['tooManyRows', '200,001 rows long', `Date,Weight\n${'1\n'.repeat(200_001)}`],
  ])('rejects with %s when the file is %s', async (problem, _, content) => {
    await expect(parseCsv(content)).rejects.toMatchObject({ problem });
  });

  it('names the row of a quotation mark that would swallow later rows', async () => {
    const text = 'Date,Notes\n2019-04-03,ok\n2019-04-04,"Big One\n2019-04-05,ok';

    await expect(parseCsv(text)).rejects.toMatchObject({ problem: 'unclosedQuote', rowNumber: 3 });
  });
});

describe('matchFields', () => {
  it.each([
    [
      ['DATUM', 'Gewicht_kg', 'Gewaesser', 'Laenge_cm'],
      ['date', 'weight', 'location', null],
    ],
    [
      ['Poids (kg)', 'Espece', 'Plan d’eau'],
      ['weight', 'species', 'location'],
    ],
    [
      ['Łowisko', 'przyneta', 'catchDate'],
      ['location', 'bait', 'date'],
    ],
    [
      ['Water', 'Venue'],
      [null, 'location'],
    ],
    [
      ['Water (°C)', 'Time Zone'],
      [null, null],
    ],
    [
      ['Weight (kg)', 'Weight (lb)', 'Weight (oz)'],
      ['weight', null, null],
    ],
    [
      ['Notizen', 'notes'],
      ['comment', null],
    ],
  ])('matches %j to %j', (headers, expectedFields) => {
    expect(matchFields(headers)).toEqual(expectedFields);
  });
});
