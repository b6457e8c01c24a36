import { randomUUID } from 'node:crypto';
import { IDLE_TIMER } from '../../domain/timer';

/** Parses a local time such as "2026-10-09 16:20" in the test time zone, Europe/Warsaw. */
export const parseTime = (text) => new Date(text.replace(' ', 'T')).getTime();

/** The time at which the fake clock starts in tests. */
export const NOW = parseTime('2026-10-10 06:00');

export const buildSession = (overrides) => ({
  id: randomUUID(),
  name: 'Autumn weekender',
  hasCustomName: true,
  location: 'Willow Mere',
  startAt: parseTime('2026-10-09 16:20'),
  endAt: parseTime('2026-10-10 05:00'),
  status: 'completed',
  createdAt: parseTime('2026-10-09 16:20'),
  ...overrides,
});

export const buildRod = (overrides) => ({
  id: randomUUID(),
  sessionId: 'session-1',
  number: 1,
  bait: 'Tiger nuts',
  hook: 'Wide gape 6',
  distanceCm: 8500,
  intervalMin: 45,
  ...IDLE_TIMER,
  ...overrides,
});

export const buildBite = (overrides) => ({
  id: randomUUID(),
  sessionId: 'session-1',
  rodId: 'rod-1',
  caughtAt: parseTime('2026-10-09 21:48'),
  species: 'Common carp',
  weightGrams: 12_400,
  lost: false,
  photoFileName: null,
  comment: '',
  bait: 'Tiger nuts',
  hook: 'Wide gape 6',
  distanceCm: 8500,
  ...overrides,
});
