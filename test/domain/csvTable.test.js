import { matchFields } from '../../domain/csv/headers';
import { parseCsv, parseRows } from '../helpers/parseCsv';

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
    ['known names in the title', 'Venue:;;Date:\nDate;Lake;Weight\n2019-04-03;Lock Cut;12,4', 3],
    ['the separator line of Excel', 'sep=;\r\nDate;Lake;Weight\r\n2019-04-03;Lock Cut;12,4', 2],
    ['padded cells', ' Date ; Lake ; Weight\n 2019-04-03 ; "Lock Cut" ; 12,4 ', 2],
    ['unknown headers', 'Capturas\nFecha;Lago;Peso\n2019-04-03;Lock Cut;12,4', 3],
    ['no header', '2019-04-03;Lock Cut;12,4', 1],
  ])('finds the row and its number in a file with %s', async (_, text, rowNumber) => {
    const { rows } = await parseCsv(text);

    expect(rows).toEqual([{ rowNumber, cells: CELLS }]);
  });

  it('adds a row of units to the header above it', async () => {
    const { columns } = await parseCsv('Date,Weight,\n,lb,oz\n2019-04-03,22,4');

    expect(columns).toMatchObject([
      { header: 'Date', field: 'date' },
      { header: 'Weight lb', field: 'weight' },
      { header: 'oz', field: 'ounces' },
    ]);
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

describe('a row below a second header', () => {
  const parseTables = async (secondHeader) => {
    const lines = [
      'Date,Lake,Weight (kg),Length',
      '2019-04-03,Lock Cut,9,60',
      secondHeader,
      '2020-04-03,Lock Cut,22,55',
    ];
    return parseRows(await parseCsv(lines.join('\n')));
  };

  it('is accepted when that header repeats the first', async () => {
    const { bites } = await parseTables('DATE,LAKE,WEIGHT (KG),');

    expect(bites).toMatchObject([{ rowNumber: 2 }, { rowNumber: 4 }]);
  });

  it.each(['Date,Lake,Weight (lb),Length', 'Date,Lake,Length,Weight (kg)'])(
    'is rejected when that header is %j',
    async (secondHeader) => {
      const { rejections } = await parseTables(secondHeader);

      expect(rejections.at(-1)).toMatchObject({ rowNumber: 4, problem: 'otherTable' });
    },
  );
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
      ['Gewicht in kg', 'Distance en m', 'Time in'],
      ['weight', 'distance', null],
    ],
    [
      ['Timestamp', 'Date'],
      [null, 'date'],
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
