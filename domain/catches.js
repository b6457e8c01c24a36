import { plural, t } from '@lingui/core/macro';
import { formatDistance } from './distance';
import { ALL_TIME } from './periods';
import { SPECIES_DIMENSION } from './statsGroups';
import { getTextKey, joinDetails } from './text';
import { getElapsedMinutes } from './time';
import { formatCalendarDate, formatClockTime, formatMinutes } from './timeFormats';
import { formatWeight } from './weight';
import { getCatchTime } from './zonedTime';

// About four screens, and whole rows in a grid of one to four columns.
export const CATCH_PAGE_SIZE = 24;

export const CatchOrder = Object.freeze({ HEAVIEST: 'heaviest', NEWEST: 'newest' });

/** A lost fish has no photo, so these exclude each other. */
export const CatchFilter = Object.freeze({
  LANDED: 'landed',
  WITH_PHOTO: 'withPhoto',
  LOST: 'lost',
  ALL_BITES: 'allBites',
});

/** What the catch viewer moves through. */
export const CatchListType = Object.freeze({
  SEARCH: 'search',
  BITE_LOG: 'biteLog',
  PHOTO_STRIP: 'photoStrip',
  SINGLE: 'single',
});

/** `year`, `location` and `group` are a scope of Stats. A null `filter` selects no chip. */
export const DEFAULT_CATCH_SEARCH = Object.freeze({
  year: ALL_TIME,
  location: null,
  group: null,
  text: '',
  filter: null,
  order: CatchOrder.HEAVIEST,
});

/** Returns the CatchFilter that applies. A "What worked" group counts lost fish too. */
export const resolveCatchFilter = ({ filter, group }) => {
  const includesLostFish = group && group.dimension !== SPECIES_DIMENSION;
  return filter ?? (includesLostFish ? CatchFilter.ALL_BITES : CatchFilter.LANDED);
};

/** Returns the distinct words of `text` as text keys. */
export const splitSearchWords = (text) => [...new Set(getTextKey(text).split(' ').filter(Boolean))];

export const hasStatsScope = ({ year, location, group }) =>
  year !== ALL_TIME || Boolean(location) || Boolean(group);

/** Returns whether `search` can exclude a landed fish. */
export const isSearchNarrowed = (search) =>
  hasStatsScope(search) || search.filter !== null || search.text.trim() !== '';

/** Formats as "57 fish", or as "68 bites" when `search` lists landed and lost fish together. */
export const formatMatchCount = (matchCount, search) =>
  resolveCatchFilter(search) === CatchFilter.ALL_BITES
    ? plural(matchCount, { one: '# bite', other: '# bites' })
    : plural(matchCount, { one: '# fish', other: '# fish' });

/** Formats as "12.40 kg" or "lost", for an accessible name. */
export const formatOutcome = (bite, weightUnit) =>
  bite.lost
    ? t({ message: 'lost', context: 'outcome of a bite' })
    : formatWeight(bite.weightGrams, weightUnit);

const formatTimeAfterCast = ({ castAt, caughtAt }) => {
  const duration = formatMinutes(getElapsedMinutes(castAt, caughtAt));
  return t`${duration} after the cast`;
};

/** Returns the lines that say when, where and on what `bite` came, without unknown values. */
export const formatCatchLines = (bite, { clockFormat, distanceUnit }) =>
  [
    joinDetails([
      formatCalendarDate(getCatchTime(bite)),
      bite.hasTime && formatClockTime(getCatchTime(bite), clockFormat),
      bite.castAt !== null && formatTimeAfterCast(bite),
    ]),
    joinDetails([bite.location, bite.swim, bite.spot]),
    joinDetails([bite.bait, bite.hook, formatDistance(bite.distanceCm, distanceUnit)]),
  ].filter(Boolean);
