import { readLog } from '../helpers/backups';
import { parseTime } from '../helpers/factories';
import {
  installFakeClock,
  launchWithActiveSession,
  launchWithCompletedSession,
  launchWithSessions,
} from '../helpers/launchServices';
import { buildCsv, importCsv, previewCsv, readBites } from '../helpers/spreadsheets';

const buildFile = (rows) => buildCsv(['Date,Time,Lake,Weight,Session,Rod,Species,Lost', ...rows]);

beforeEach(installFakeClock);

describe('rows outside the stored sessions', () => {
  it.each([
    [1, 'lie on consecutive days', '2019-04-04,,lock cut,9kg'],
    [2, 'have a day between them', '2019-04-05,,Lock Cut,9kg'],
    [2, 'differ in location', '2019-04-03,,Mill Weir,9kg'],
    [2, 'differ in session name', '2019-04-03,,Lock Cut,9kg,Evening'],
  ])('form %d sessions when they %s', async (sessionCount, _, row) => {
    const app = await launchWithSessions([]);

    await importCsv(app, buildFile([row, '2019-04-03,,Lock Cut,9kg']));

    expect((await readLog(app)).sessions).toHaveLength(sessionCount);
  });

  it('form a session of unknown length that was added afterwards', async () => {
    const app = await launchWithSessions([]);

    await importCsv(app, buildFile(['2019-04-03,,Lock Cut,9kg']));

    expect((await readLog(app)).sessions).toMatchObject([
      { name: 'Lock Cut 3 Apr 2019', has_known_length: 0, is_added_afterwards: 1 },
    ]);
  });

  it('take the offset that the phone had at their time', async () => {
    const app = await launchWithSessions([]);

    await importCsv(app, buildFile(['2019-01-03,,Lock Cut,9kg', '2019-07-03,,Lock Cut,9kg']));

    expect(await readBites(app)).toMatchObject([{ utcOffsetMin: 60 }, { utcOffsetMin: 120 }]);
  });
});

describe('a row near a stored session from 9 October 16:20 to 10 October 04:20', () => {
  it.each([
    ['Autumn weekender', '2026-10-09,16:20,willow mere,9kg'],
    ['Autumn weekender', '2026-10-10,,Willow Mere,9kg'],
    ['Willow Mere 9 Oct 2026', '2026-10-09,16:19,Willow Mere,9kg'],
    ['Lock Cut 9 Oct 2026', '2026-10-09,20:00,Lock Cut,9kg'],
  ])('goes to %j when it is %j', async (sessionName, row) => {
    const app = await launchWithCompletedSession();

    await importCsv(app, buildFile([row]));

    expect(await readBites(app)).toMatchObject([{ sessionName }]);
  });

  it('takes the offset of the session that it joins', async () => {
    const app = await launchWithCompletedSession({ startOffsetMin: 60, endOffsetMin: 60 });

    await importCsv(app, buildFile(['2026-10-09,20:00,Willow Mere,9kg']));

    expect(await readBites(app)).toMatchObject([{ time: '2026-10-09 20:00', utcOffsetMin: 60 }]);
  });

  it('adds a rod that the completed session lacks', async () => {
    const app = await launchWithCompletedSession();

    await importCsv(app, buildFile(['2026-10-09,20:00,Willow Mere,9kg,,3']));

    expect((await readLog(app)).rods).toMatchObject([{ number: 1 }, { number: 3 }]);
  });

  it('is rejected when the active session lacks its rod', async () => {
    const app = await launchWithActiveSession();

    const plan = await previewCsv(app, buildFile(['2026-10-09,20:00,Willow Mere,9kg,,3']));

    expect(plan.rejections).toMatchObject([{ rowNumber: 2, problem: 'rodNotSetUp' }]);
  });
});

describe('rows beside a stored 12.40 kg common carp of 9 October 21:48', () => {
  const EQUAL_ROW = '2026-10-09,21:48,Willow Mere,12.4kg';

  const launchWithBite = () =>
    launchWithCompletedSession({ bites: [{ caughtAt: parseTime('2026-10-09 21:48:37') }] });

  it.each([
    [1, EQUAL_ROW],
    [1, '2026-10-09,,Willow Mere,12.4kg'],
    [1, '2026-10-09,21:48,WILLOW MERE,27lb 5oz,,,Schuppenkarpfen'],
    [0, '2026-10-09,21:49,Willow Mere,12.4kg'],
    [0, '2026-10-09,21:48,Lock Cut,12.4kg'],
    [0, '2026-10-09,21:48,Willow Mere,27lb 6oz'],
    [0, '2026-10-09,21:48,Willow Mere,12.4kg,,,Tench'],
    [0, '2026-10-09,21:48,Willow Mere,12.4kg,,,,yes'],
  ])('hold %d duplicates when the row is %j', async (duplicateCount, row) => {
    const { summary } = await previewCsv(await launchWithBite(), buildFile([row]));

    expect(summary.duplicateCount).toBe(duplicateCount);
  });

  it('add one fish when two of them equal it', async () => {
    const { summary } = await previewCsv(await launchWithBite(), buildFile([EQUAL_ROW, EQUAL_ROW]));

    expect(summary).toMatchObject({ biteCount: 1, duplicateCount: 1 });
  });
});
