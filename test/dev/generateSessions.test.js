import { generateSessions } from '../../dev/fixtures/generateSessions';
import { findCoveringCast } from '../../domain/casts';
import { parseTime } from '../helpers/factories';

const generateRecords = (overrides) =>
  generateSessions({
    seed: 1,
    now: parseTime('2027-01-09 12:00'),
    yearCount: 3,
    sessionCount: 70,
    biteCount: 240,
    ...overrides,
  });

const getStartYear = ({ session }) => new Date(session.startAt).getFullYear();

const hasPhotos = ({ bites }) => bites.some((bite) => bite.photoFileName !== null);

describe('generateSessions', () => {
  it('returns equal records when the seed is equal', () => {
    expect(generateRecords({ seed: 7 })).toEqual(generateRecords({ seed: 7 }));
  });

  it('returns different records when the seed differs', () => {
    expect(generateRecords({ seed: 7 })).not.toEqual(generateRecords({ seed: 8 }));
  });

  it.each(['2027-01-01 00:00', '2027-01-09 12:00', '2027-12-31 23:59'])(
    'returns exactly sessionCount sessions when now is %s',
    (time) => {
      expect(generateRecords({ now: parseTime(time), sessionCount: 33 })).toHaveLength(33);
    },
  );

  it('returns exactly biteCount bites', () => {
    const records = generateRecords({ biteCount: 501 });

    expect(records.flatMap((record) => record.bites)).toHaveLength(501);
  });

  it('gives a session a greater id when it is later, as the app does', () => {
    const sessionIds = generateRecords().map(({ session }) => session.id);

    expect([...sessionIds].sort()).toEqual(sessionIds);
  });

  it('uses exactly locationCount locations', () => {
    const records = generateRecords({ locationCount: 40 });

    expect(new Set(records.map(({ session }) => session.location)).size).toBe(40);
  });

  it('spans yearCount calendar years, the current one included', () => {
    const records = generateRecords({ yearCount: 3 });

    expect([...new Set(records.map(getStartYear))]).toEqual([2025, 2026, 2027]);
  });

  it('gives the current year four sessions with photos when it is two days old', () => {
    const records = generateRecords({ now: parseTime('2027-01-03 00:00') });

    const currentYearRecords = records.filter((record) => getStartYear(record) === 2027);

    expect(currentYearRecords.filter(hasPhotos)).toHaveLength(4);
  });

  it('starts each session after the previous one has ended', () => {
    const sessions = generateRecords({ sessionCount: 1500 }).map((record) => record.session);

    const overlappingSessions = sessions
      .slice(1)
      .filter((session, previousIndex) => session.startAt < sessions[previousIndex].endAt);

    expect(overlappingSessions).toEqual([]);
  });

  it('gives each covered bite the bait of its cast', () => {
    const listMismatchedBites = ({ casts, bites }) =>
      bites.filter((bite) => (findCoveringCast(casts, bite) ?? bite).bait !== bite.bait);

    expect(generateRecords().flatMap(listMismatchedBites)).toEqual([]);
  });

  it('adds no photo before the latest photoSessionCount sessions', () => {
    const records = generateRecords({ photoSessionCount: 5 });

    expect(records.slice(0, -5).filter(hasPhotos)).toEqual([]);
  });
});
