import { formatSpecies, getSpeciesKey } from './species';
import { getSortKey, getTextKey } from './text';

/** The kinds of text that can be renamed. Each value is also the name of its column. */
export const NameKind = Object.freeze({
  LOCATION: 'location',
  SWIM: 'swim',
  SPOT: 'spot',
  SPECIES: 'species',
  BAIT: 'bait',
  HOOK: 'hook',
});

/** Returns whether equal names of `kind` at two locations are different things. */
export const isScopedToLocation = (kind) => kind === NameKind.SWIM || kind === NameKind.SPOT;

/** Returns a key that is equal for all spellings of one name. */
export const getNameKey = (kind, text) =>
  kind === NameKind.SPECIES ? getSpeciesKey(text) : getTextKey(text);

/** Returns `text` as it is displayed. */
export const formatName = (kind, text) => (kind === NameKind.SPECIES ? formatSpecies(text) : text);

/** Sorts `entries` by location, then by name. */
const sortEntries = (entries) =>
  entries
    .map((entry) => ({
      entry,
      sortKey: `${getSortKey(entry.location)}\n${getSortKey(entry.name)}`,
    }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ entry }) => entry);

/**
 * Combines `spellings`, from `listSpellings`, into one sorted entry for each name:
 * `{ id, kind, key, name, locationKey, location, sessionCount, biteCount }`. An entry has the latest
 * spelling of its name and location. The location is empty unless `kind` is scoped to one.
 */
export const buildNameEntries = (kind, spellings) => {
  const locationsByKey = new Map(spellings.map((row) => [row.locationKey, row.location]));
  const spellingsById = new Map();
  for (const spelling of spellings) {
    const id = `${spelling.locationKey}\n${getNameKey(kind, spelling.text)}`;
    spellingsById.set(id, [...(spellingsById.get(id) ?? []), spelling]);
  }
  const entries = [...spellingsById].map(([id, rows]) => {
    const { text, locationKey } = rows.at(-1);
    return {
      id,
      kind,
      key: getNameKey(kind, text),
      name: formatName(kind, text),
      locationKey,
      location: locationsByKey.get(locationKey),
      sessionCount: new Set(rows.flatMap((row) => row.sessionRowids)).size,
      biteCount: rows.reduce((sum, row) => sum + row.biteCount, 0),
    };
  });
  return sortEntries(entries);
};

/** Returns the `entries` that `entry` can merge into, most used first. */
export const listMergeCandidates = (entries, entry) =>
  entries
    .filter(({ id, locationKey }) => locationKey === entry.locationKey && id !== entry.id)
    .sort((first, second) => second.sessionCount - first.sessionCount);

/** Returns the one of `entries` that `text` is a spelling of, or undefined. */
export const findEntryByText = (entries, text) =>
  entries.find(({ kind, key }) => key === getNameKey(kind, text));
