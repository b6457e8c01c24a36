import { randomUUID } from 'node:crypto';
import { IDLE_TIMER } from '../../domain/timer';
import { getPhoneOffset, getPhoneTime } from '../../domain/zonedTime';

/** Parses a local time such as "2026-10-09 16:20" in the test time zone, Europe/Warsaw. */
export const parseTime = (text) => new Date(text.replace(' ', 'T')).getTime();

/** Parses `text` as `parseTime` does, and returns a zoned time in the test time zone. */
export const parseZonedTime = (text) => getPhoneTime(parseTime(text));

/** The time at which the fake clock starts in tests. */
export const NOW = parseTime('2026-10-10 06:00');

const SETUP = { bait: 'Tiger nuts', hook: 'Wide gape 6', distanceCm: 8500, spot: '' };

export const buildSession = ({
  startAt = parseTime('2026-10-09 16:20'),
  endAt = parseTime('2026-10-10 05:00'),
  ...overrides
} = {}) => ({
  id: randomUUID(),
  name: 'Autumn weekender',
  hasCustomName: true,
  location: 'Willow Mere',
  swim: '',
  notes: '',
  startAt,
  startOffsetMin: getPhoneOffset(startAt),
  endAt,
  endOffsetMin: endAt === null ? null : getPhoneOffset(endAt),
  hasKnownLength: true,
  isAddedAfterwards: false,
  status: 'completed',
  createdAt: parseTime('2026-10-09 16:20'),
  ...overrides,
});

export const buildRod = (overrides) => ({
  id: randomUUID(),
  sessionId: 'session-1',
  number: 1,
  ...SETUP,
  intervalMin: 45,
  ...IDLE_TIMER,
  ...overrides,
});

export const buildCast = ({ startAt = parseTime('2026-10-09 16:20'), ...overrides } = {}) => ({
  id: randomUUID(),
  sessionId: 'session-1',
  rodId: 'rod-1',
  startAt,
  endAt: null,
  utcOffsetMin: getPhoneOffset(startAt),
  isSetupChange: false,
  ...SETUP,
  swim: '',
  ...overrides,
});

export const buildBite = ({ caughtAt = parseTime('2026-10-09 21:48'), ...overrides } = {}) => ({
  id: randomUUID(),
  sessionId: 'session-1',
  rodId: 'rod-1',
  caughtAt,
  utcOffsetMin: getPhoneOffset(caughtAt),
  hasTime: true,
  species: 'Common carp',
  weightGrams: 12_400,
  lost: false,
  photoFileName: null,
  comment: '',
  ...SETUP,
  swim: '',
  ...overrides,
});
