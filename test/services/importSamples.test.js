import { EMPTY_ANSWERS, listQuestions } from '../../domain/csv/questions';
import { formatWeight } from '../../domain/weight';
import { installFakeClock, launchWithSessions } from '../helpers/launchServices';
import { importCsv, openCsv, readBites, readSample } from '../helpers/spreadsheets';

const DAY_FIRST_KILOGRAMS = { dateOrder: 'dayFirst', weightUnit: 'kg' };

let app;

beforeEach(async () => {
  installFakeClock();
  app = await launchWithSessions([]);
});

const sumWeights = (bites) => bites.reduce((total, bite) => total + bite.weightGrams, 0);

describe.each([
  {
    fileName: 'notebook.csv',
    summary: { biteCount: 5, sessionCount: 4 },
    weightUnit: 'lb',
    totalWeight: '93 lb 7 oz',
    rejections: [
      { rowNumber: 8, problem: 'invalidWeight', cell: '9lb and 11lb 2oz' },
      { rowNumber: 10, problem: 'invalidDate', cell: 'Season total' },
    ],
    firstBite: { time: '2021-06-09', location: 'Cedar Pond', swim: '4', species: 'Mirror' },
  },
  {
    fileName: 'german.csv',
    summary: { biteCount: 3, sessionCount: 2 },
    weightUnit: 'kg',
    totalWeight: '33.45 kg',
    firstBite: { time: '2025-04-03 05:40', location: 'Mühlenteich', comment: 'Schilfkante; Regen' },
  },
  {
    fileName: 'anglers-log.csv',
    summary: { biteCount: 2, sessionCount: 1 },
    weightUnit: 'lb',
    totalWeight: '31 lb 8 oz',
    rejections: [{ rowNumber: 4, problem: 'noWeight' }],
    firstBite: { time: '2025-09-13 19:05', location: 'Cedar Pond', swim: 'Dam Wall' },
  },
  {
    fileName: 'ambiguous.csv',
    questions: [{ name: 'dateOrder' }, { name: 'weightUnit' }],
    answers: DAY_FIRST_KILOGRAMS,
    summary: { biteCount: 2, sessionCount: 2 },
    weightUnit: 'kg',
    totalWeight: '20.60 kg',
    firstBite: { time: '2019-04-03' },
  },
  {
    fileName: 'rodwatch-1.0.0.csv',
    summary: { biteCount: 3, sessionCount: 2 },
    weightUnit: 'kg',
    totalWeight: '19.45 kg',
    firstBite: {
      time: '2026-05-01 23:30',
      sessionName: 'May Day',
      location: 'Étang du Moulin',
      rodNumber: 2,
      bait: 'Boilie; corn',
      hook: 'Wide gape 6',
      distanceCm: 8500,
      comment: '-2 at dawn, "cold"\nby the reeds',
    },
  },
])('importing $fileName', ({ fileName, questions = [], answers, rejections = [], ...expected }) => {
  const importSample = () => importCsv(app, readSample(fileName), answers);

  it(`asks ${questions.length} questions`, async () => {
    const { table } = await openCsv(app, readSample(fileName));

    expect(listQuestions(table, EMPTY_ANSWERS)).toMatchObject(questions);
  });

  it('accounts for every row', async () => {
    const { plan } = await importSample();

    expect(plan).toMatchObject({ summary: expected.summary, rejections });
  });

  it(`stores ${expected.totalWeight}`, async () => {
    await importSample();

    const grams = sumWeights(await readBites(app));
    expect(formatWeight(grams, expected.weightUnit)).toBe(expected.totalWeight);
  });

  it('stores the details of the first bite', async () => {
    await importSample();

    const [firstBite] = await readBites(app);
    expect(firstBite).toMatchObject(expected.firstBite);
  });

  it('adds nothing when it is repeated', async () => {
    await importSample();

    const { plan } = await importSample();

    expect(plan.summary.biteCount).toBe(0);
  });
});
