import { describeQuestion } from '../../domain/csv/questionMessages';
import { EMPTY_ANSWERS, listQuestions } from '../../domain/csv/questions';
import { buildTable, parseCsv, parseRows } from '../helpers/parseCsv';

const buildColumn = (header, cells) => buildTable(cells.map((cell) => ({ [header]: cell })));

describe('listQuestions', () => {
  it.each([
    ['dateOrder', 'Date', ['03/04/2019', '11/05/2019']],
    ['dateOrder', 'Date', ['13/04/2019', '04/13/2019']],
    ['weightUnit', 'Weight', ['17lb', '12.4']],
    ['poundNotation', 'Weight', ['22.04 lb', '17.12 lb']],
    ['distanceUnit', 'Distance', ['85']],
    ['location', 'Lake', ['Lock Cut', '']],
  ])('asks for the %s when %s holds %j', async (name, header, cells) => {
    const table = await buildColumn(header, cells);

    expect(listQuestions(table, EMPTY_ANSWERS)).toMatchObject([{ name }]);
  });

  it.each([
    ['Date', ['03/04/2019', '13/04/2019']],
    ['Date', ['04/04/2019']],
    ['Date', ['03.04.2019']],
    ['Date', ['19.04.03']],
    ['Date', ['03/04/19', '25/04/19']],
    ['Date', ['04/13/19', '05/06/19']],
    ['Weight', ['22.04 lb', '17.25 lb']],
    ['Weight', ['22.0 lb']],
  ])('asks nothing when %s holds %j', async (header, cells) => {
    const table = await buildColumn(header, cells);

    expect(listQuestions(table, EMPTY_ANSWERS)).toEqual([]);
  });

  it('asks for the pound notation when the header names ounces and one fraction exceeds 15', async () => {
    const table = await parseCsv(
      'Date,Lake,lb/oz\n2019-04-03,Lock Cut,19.18\n2019-04-03,Lock Cut,22.04',
    );

    expect(listQuestions(table, EMPTY_ANSWERS)).toEqual([{ name: 'poundNotation', cell: '22.04' }]);
  });

  it('adds the pound notation when the answered unit is pounds', async () => {
    const table = await buildColumn('Weight', ['22.04']);

    const questions = listQuestions(table, { ...EMPTY_ANSWERS, weightUnit: 'lb' });

    expect(questions).toMatchObject([{ name: 'weightUnit' }, { name: 'poundNotation' }]);
  });
});

describe('the question about the date order', () => {
  it.each([
    [['19-04-03'], ['19 Apr 2003', '3 Apr 2019']],
    [['19-04-03 05:56'], ['19 Apr 2003', '3 Apr 2019']],
    [
      ['19-04-03', '19-04-31'],
      ['19 Apr 2003', '3 Apr 2019'],
    ],
    [['03-04-19'], ['3 Apr 2019', '4 Mar 2019', '19 Apr 2003']],
    [['03/04/19'], ['3 April', 'March 4']],
    [['99-04-03'], ['Day first', 'Year first']],
    [
      ['13/04/2019', '04/13/2019'],
      ['Day first', 'Month first'],
    ],
  ])('offers for %j the answers %j', async (cells, expectedLabels) => {
    const [question] = listQuestions(await buildColumn('Date', cells), EMPTY_ANSWERS);

    const { options } = describeQuestion(question);

    expect(options.map(({ label }) => label)).toEqual(expectedLabels);
  });
});

describe('reading a column', () => {
  it('puts the year first when that is the answer', async () => {
    const table = await buildColumn('Date', ['19-04-03']);

    const { bites } = await parseRows(table, { dateOrder: 'yearFirst' });

    expect(bites[0].localMs).toBe(Date.parse('2019-04-03T12:00Z'));
  });

  it('puts the month first when a later date fits only that order', async () => {
    const table = await buildColumn('Date', ['03/04/2019', '04/13/2019']);

    const { bites } = await parseRows(table);

    expect(bites[0].localMs).toBe(Date.parse('2019-03-04T12:00Z'));
  });

  it('rejects a date that fits only the order that was not chosen', async () => {
    const table = await buildColumn('Date', ['13/04/2019', '04/13/2019']);

    const { rejections } = await parseRows(table, { dateOrder: 'dayFirst' });

    expect(rejections).toMatchObject([{ rowNumber: 3, problem: 'otherDateOrder' }]);
  });

  it.each([
    ['decimal', ['22.04'], 9997],
    ['ounces', ['22.04'], 10_092],
    ['ounces', ['22.1', '17.4'], 10_007],
    ['ounces', ['22.1', '17.04'], 10_263],
  ])('in %s notation reads the first of %j as %d grams', async (poundNotation, cells, grams) => {
    const table = await buildColumn('Weight', cells);

    const { bites } = await parseRows(table, { weightUnit: 'lb', poundNotation });

    expect(bites[0].weightGrams).toBe(grams);
  });
});
