// The records in the files of release 1.0.0, as the current version must read them.

const buildId = (suffix) => `00000000-0000-4000-8000-0000000000${suffix}`;

const NEW_SESSION_FIELDS = { swim: '', notes: '', hasKnownLength: true, isAddedAfterwards: false };
const NEW_BITE_FIELDS = { hasTime: true, spot: '', swim: '' };
const IDLE_TIMER = { timerState: 'idle', endsAt: null, remainingMs: null, durationMs: null };

const KUKURYDZA = { bait: 'Kukurydza', hook: 'Wide gape 6', distanceCm: 8500, spot: '' };
const MAIS = { bait: 'Maïs', hook: '', distanceCm: 4572, spot: '' };
const TIGER_NUTS = { bait: 'Tiger nuts', hook: 'Curve 4', distanceCm: 6000, spot: '' };
const KRILL = { bait: 'Krill', hook: 'Chod 6', distanceCm: 11_000, spot: '' };

/** Both bites read 02:30, in the hour that repeats when DST ends. */
export const DST_END_LOG = {
  session: {
    ...NEW_SESSION_FIELDS,
    id: buildId('01'),
    name: 'Zażółć 2 noce',
    hasCustomName: true,
    location: 'Łowisko Gosławice',
    startAt: Date.parse('2025-10-25T18:00+02:00'),
    startOffsetMin: 120,
    endAt: Date.parse('2025-10-26T10:00+01:00'),
    endOffsetMin: 60,
    status: 'completed',
    createdAt: Date.parse('2025-10-25T18:00+02:00'),
  },
  rods: [{ ...KUKURYDZA, ...IDLE_TIMER, id: buildId('02'), number: 1, intervalMin: 45 }],
  bites: [
    {
      ...KUKURYDZA,
      ...NEW_BITE_FIELDS,
      id: buildId('03'),
      rodId: buildId('02'),
      caughtAt: Date.parse('2025-10-26T02:30+02:00'),
      utcOffsetMin: 120,
      species: 'Karp pełnołuski',
      weightGrams: 12_400,
      lost: false,
      comment: 'Przy trzcinach, "życiówka" 🐟\nDruga linia',
    },
    {
      ...KUKURYDZA,
      ...NEW_BITE_FIELDS,
      id: buildId('05'),
      rodId: buildId('02'),
      caughtAt: Date.parse('2025-10-26T02:30+01:00'),
      utcOffsetMin: 60,
      species: 'Common carp',
      weightGrams: null,
      lost: true,
      photoFileName: null,
      comment: '',
    },
  ],
};

export const DST_START_LOG = {
  session: {
    ...NEW_SESSION_FIELDS,
    id: buildId('06'),
    name: 'Étang du Moulin 28 Mar 2026',
    hasCustomName: false,
    location: 'Étang du Moulin',
    startAt: Date.parse('2026-03-28T20:00+01:00'),
    startOffsetMin: 60,
    endAt: Date.parse('2026-03-29T09:00+02:00'),
    endOffsetMin: 120,
    status: 'completed',
    createdAt: Date.parse('2026-03-28T20:00+01:00'),
  },
  rods: [{ ...MAIS, ...IDLE_TIMER, id: buildId('07'), number: 1, intervalMin: 120 }],
  bites: [
    {
      ...MAIS,
      ...NEW_BITE_FIELDS,
      id: buildId('08'),
      rodId: buildId('07'),
      caughtAt: Date.parse('2026-03-29T03:15+02:00'),
      utcOffsetMin: 120,
      species: 'Common carp',
      weightGrams: 9979,
      lost: false,
      photoFileName: null,
      comment: '',
    },
  ],
};

/** Omits the end of the session and the timers, which differ between an update and a restore. */
export const RUNNING_LOG = {
  session: {
    ...NEW_SESSION_FIELDS,
    id: buildId('09'),
    name: 'Autumn weekender',
    hasCustomName: true,
    location: 'Willow Mere',
    startAt: Date.parse('2026-10-09T16:20+02:00'),
    startOffsetMin: 120,
    createdAt: Date.parse('2026-10-09T16:20+02:00'),
  },
  rods: [
    { ...TIGER_NUTS, id: buildId('10'), number: 1, intervalMin: 60 },
    { ...KRILL, id: buildId('11'), number: 2, intervalMin: 90 },
  ],
  bites: [
    {
      ...TIGER_NUTS,
      ...NEW_BITE_FIELDS,
      id: buildId('12'),
      rodId: buildId('10'),
      caughtAt: Date.parse('2026-10-09T21:48+02:00'),
      utcOffsetMin: 120,
      species: 'Mirror carp',
      weightGrams: 18_650,
      lost: false,
      comment: '',
    },
  ],
};

export const DRAFT = {
  ...KRILL,
  ...NEW_BITE_FIELDS,
  id: buildId('14'),
  rodId: buildId('11'),
  caughtAt: Date.parse('2026-10-10T05:50+02:00'),
  utcOffsetMin: 120,
  species: 'Common carp',
  weightGrams: null,
  lost: false,
  comment: 'In the sling',
};
