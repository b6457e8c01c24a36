import { EMPTY_ANSWERS, listQuestions } from '../../domain/csv/questions';
import { buildTable, parseRows } from '../helpers/parseCsv';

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
    ['Weight', ['22.04 lb', '17.25 lb']],
    ['Weight', ['22.0 lb']],
  ])('asks nothing when %s holds %j', async (header, cells) => {
    const table = await buildColumn(header, cells);

    expect(listQuestions(table, EMPTY_ANSWERS)).toEqual([]);
  });

  it('adds the pound notation when the answered unit is pounds', async () => {
    const table = await buildColumn('Weight', ['22.04']);

    const questions = listQuestions(table, { ...EMPTY_ANSWERS, weightUnit: 'lb' });

    expect(questions).toMatchObject([{ name: 'weightUnit' }, { name: 'poundNotation' }]);
  });
});

describe('reading a column', () => {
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
