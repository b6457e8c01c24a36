import { getNameKey, isScopedToLocation, NameKind } from '../domain/names';
import { getDefaultSessionName } from '../domain/sessions';
import { getStartTime } from '../domain/zonedTime';
import { addKeys } from './keys';
import { SESSION_TIME_COLUMNS } from './sessions';

// In the SQL below, a NameKind is the name of a column.
const TABLES_BY_KIND = {
  [NameKind.LOCATION]: ['sessions'],
  [NameKind.SWIM]: ['sessions', 'casts', 'bites', 'bite_drafts'],
  [NameKind.SPOT]: ['rods', 'casts', 'bites', 'bite_drafts'],
  [NameKind.SPECIES]: ['bites', 'bite_drafts'],
  [NameKind.BAIT]: ['rods', 'casts', 'bites', 'bite_drafts'],
  [NameKind.HOOK]: ['rods', 'casts', 'bites', 'bite_drafts'],
};

// These store a key beside each name.
const KEYED_TABLES = ['casts', 'bites'];

/** Returns SQL that selects `session_id`, `text` and `bite_count` for the names in `table`. */
const buildUsageQuery = (kind, table) => {
  if (kind === NameKind.LOCATION) {
    return `SELECT id, location, (SELECT count(*) FROM bites WHERE session_id = sessions.id)
            FROM sessions`;
  }
  switch (table) {
    case 'sessions':
      return `SELECT id, ${kind}, 0 FROM sessions`;
    case 'casts':
      // Through its rod, a cast's names come from casts_by_rod, which is half the size of the table.
      return `SELECT DISTINCT rods.session_id, casts.${kind}, 0
              FROM rods CROSS JOIN casts ON casts.rod_id = rods.id`;
    case 'bites':
      return `SELECT session_id, ${kind}, 1 FROM bites`;
    default:
      return `SELECT DISTINCT session_id, ${kind}, 0 FROM ${table}`;
  }
};

/**
 * Returns `{ text, locationKey, location, sessionRowids, biteCount }` for each distinct text of
 * `kind`, least recently used first. The location is empty unless `kind` is scoped to one.
 */
export const listSpellings = async (database, kind) => {
  const usageQueries = TABLES_BY_KIND[kind].map((table) => buildUsageQuery(kind, table));
  const locationColumns = isScopedToLocation(kind)
    ? 'location_key AS locationKey, location'
    : "'' AS locationKey, '' AS location";
  // With max(), SQLite takes the location from the row that holds the maximum.
  const rows = await database.getAllAsync(
    `WITH usages (session_id, text, bite_count) AS (${usageQueries.join(' UNION ALL ')})
     SELECT text, ${locationColumns}, sum(bite_count) AS biteCount, max(start_at) AS lastStartAt,
       json_group_array(DISTINCT sessions.rowid) AS sessionRowids
     FROM usages CROSS JOIN sessions ON sessions.id = usages.session_id
     WHERE text <> '' GROUP BY locationKey, text ORDER BY lastStartAt`,
  );
  return rows.map((row) => ({ ...row, sessionRowids: JSON.parse(row.sessionRowids) }));
};

/** Renames the location of its sessions, and those of their names that are default ones. */
const renameLocation = async (database, locationKey, location) => {
  const sessions = await database.getAllAsync(
    `SELECT id, name, has_custom_name AS hasCustomName, ${SESSION_TIME_COLUMNS}
     FROM sessions WHERE location_key = ?`,
    [locationKey],
  );
  const rows = sessions.map((session) =>
    addKeys('sessions', {
      id: session.id,
      location,
      has_custom_name: session.hasCustomName,
      name: session.hasCustomName
        ? session.name
        : getDefaultSessionName(location, getStartTime(session)),
    }),
  );
  const assignments = ['location', 'location_key', 'name', 'name_key', 'name_sort_key'].map(
    (column) => `${column} = value ->> '${column}'`,
  );
  await database.runAsync(
    `UPDATE sessions SET ${assignments.join(', ')}
     FROM json_each(?) WHERE sessions.id = value ->> 'id'`,
    [JSON.stringify(rows)],
  );
};

/** Replaces each spelling of the name of `entry` in `table`. */
const renameInTable = async (database, table, { kind, key, locationKey }, newName) => {
  const sessionIdColumn = table === 'sessions' ? 'id' : 'session_id';
  const scope = isScopedToLocation(kind)
    ? `${sessionIdColumn} IN (SELECT id FROM sessions WHERE location_key = ?)`
    : 'TRUE';
  const scopeParameters = isScopedToLocation(kind) ? [locationKey] : [];

  if (KEYED_TABLES.includes(table)) {
    await database.runAsync(
      `UPDATE ${table} SET ${kind} = ?, ${kind}_key = ? WHERE ${kind}_key = ? AND ${scope}`,
      [newName, getNameKey(kind, newName), key, ...scopeParameters],
    );
    return;
  }
  const rows = await database.getAllAsync(`SELECT DISTINCT ${kind} AS text FROM ${table}`);
  const spellings = rows.map(({ text }) => text).filter((text) => getNameKey(kind, text) === key);
  await database.runAsync(
    `UPDATE ${table} SET ${kind} = ? WHERE ${kind} IN (SELECT value FROM json_each(?)) AND ${scope}`,
    [newName, JSON.stringify(spellings), ...scopeParameters],
  );
};

/** Gives `newName` to every row that has the name of `entry`. Call it inside a transaction. */
export const updateName = async (database, entry, newName) => {
  if (entry.kind === NameKind.LOCATION) {
    await renameLocation(database, entry.key, newName);
    return;
  }
  for (const table of TABLES_BY_KIND[entry.kind]) {
    await renameInTable(database, table, entry, newName);
  }
};
