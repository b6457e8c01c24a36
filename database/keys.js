import { getSpeciesKey } from '../domain/species';
import { getSortKey, getTextKey } from '../domain/text';

const buildSetupKeys = (row) => ({
  bait_key: getTextKey(row.bait),
  hook_key: getTextKey(row.hook),
  spot_key: getTextKey(row.spot),
  swim_key: getTextKey(row.swim),
});

const KEY_BUILDERS = {
  sessions: (row) => ({
    name_key: getTextKey(row.name),
    // The default names of one location tie, so their start times order them.
    name_sort_key: getSortKey(row.has_custom_name ? row.name : row.location),
    location_key: getTextKey(row.location),
  }),
  rods: () => ({}),
  casts: buildSetupKeys,
  bites: (row) => ({
    ...buildSetupKeys(row),
    species_key: getSpeciesKey(row.species),
    comment_key: getTextKey(row.comment),
  }),
};

/** Returns `row`, a row of `table`, with every stored `*_key` column computed from its text. */
export const addKeys = (table, row) => ({ ...row, ...KEY_BUILDERS[table](row) });
