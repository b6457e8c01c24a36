import { getSpeciesKey } from '../../domain/species';
import { getTextKey } from '../../domain/text';
import { getPhoneTime } from '../../domain/zonedTime';
import { forEachBatch } from '../batches';

/** Returns the rows of `table` that meet `condition`, each as the JSON object `expression`. */
const listObjects = async (database, { table, expression, condition }, parseObject) => {
  const objects = [];
  await forEachBatch(database, { table, columns: [expression], condition }, (batchJson) => {
    objects.push(...JSON.parse(batchJson).map(([object]) => parseObject(object)));
  });
  return objects;
};

const getOriginalLocationKey = ({ originalLocation, locationKey }) =>
  originalLocation === null ? locationKey : getTextKey(originalLocation);

const getOriginalSpeciesKey = ({ originalSpecies, speciesKey }) =>
  originalSpecies === null ? speciesKey : getSpeciesKey(originalSpecies);

const listSessions = (database, { startMs, endMs }, now) =>
  listObjects(
    database,
    {
      table: 'sessions',
      expression: `json_object(
        'id', id, 'nameKey', name_key, 'locationKey', location_key,
        'originalLocation', original_location, 'hasKnownLength', has_known_length,
        'start', json_object('time', start_at, 'utcOffsetMin', start_offset_min),
        'end', json_object('time', end_at, 'utcOffsetMin', end_offset_min),
        'rodIds', json((
          SELECT json_group_object(CAST(number AS TEXT), id) FROM rods WHERE session_id = sessions.id
        ))
      )`,
      condition: `local_start_at < ${endMs} AND (end_at IS NULL OR local_end_at >= ${startMs})`,
    },
    (session) => {
      const isActive = session.end.time === null;
      const end = isActive ? getPhoneTime(now) : session.end;
      return {
        ...session,
        isActive,
        end,
        hasKnownLength: session.hasKnownLength === 1,
        originalLocationKey: getOriginalLocationKey(session),
      };
    },
  );

const listBites = (database, { startMs, endMs }) =>
  listObjects(
    database,
    {
      table: 'bites',
      expression: `json_object(
        'locationKey', (SELECT location_key FROM sessions WHERE id = session_id),
        'originalLocation', (SELECT original_location FROM sessions WHERE id = session_id),
        'localMs', local_caught_at, 'hasTime', has_time, 'speciesKey', species_key,
        'originalSpecies', original_species, 'lost', lost, 'weightGrams', weight_grams
      )`,
      // The unary plus keeps the scan in rowid order; an index would sort again for each batch.
      condition: `+local_caught_at BETWEEN ${startMs} AND ${endMs - 1}`,
    },
    (bite) => ({
      ...bite,
      hasTime: bite.hasTime === 1,
      lost: bite.lost === 1,
      originalLocationKey: getOriginalLocationKey(bite),
      originalSpeciesKey: getOriginalSpeciesKey(bite),
    }),
  );

/**
 * Returns the `sessions` and `bites` that an import compares its rows with. An `original*Key` is
 * that of the name before its first rename.
 * @param {{startMs: number, endMs: number}} range - A half-open range of clock readings.
 */
export const readStoredLog = async (database, range, now) => ({
  sessions: await listSessions(database, range, now),
  bites: await listBites(database, range),
});
