import { getSpeciesKey } from '../domain/species';
import { getSortKey, getTextKey } from '../domain/text';
import { getPhoneOffset } from '../domain/zonedTime';
import { forEachRowBatch, insertRows } from './batches';
import { VERSION_2_INDEXES, VERSION_2_TABLES } from './version2Schema';

const upgradeSession = (row) => ({
  ...row,
  name_key: getTextKey(row.name),
  name_sort_key: getSortKey(row.has_custom_name ? row.name : row.location),
  start_offset_min: getPhoneOffset(row.start_at),
  end_offset_min: row.end_at === null ? null : getPhoneOffset(row.end_at),
});

const upgradeDraft = (row) => ({ ...row, utc_offset_min: getPhoneOffset(row.caught_at) });

const upgradeBite = (row) => ({
  ...upgradeDraft(row),
  species_key: getSpeciesKey(row.species),
  comment_key: getTextKey(row.comment),
});

/** For each table of version 1, the function that adds the columns without a default to a row. */
const ROW_UPGRADES = {
  sessions: upgradeSession,
  rods: (row) => row,
  bites: upgradeBite,
  bite_drafts: upgradeDraft,
};

/** Rebuilds every table, because SQLite cannot remove NOT NULL from a column. */
export const migrateToVersion2 = async (database) => {
  for (const table of Object.keys(ROW_UPGRADES)) {
    await database.execAsync(`ALTER TABLE ${table} RENAME TO old_${table}`);
  }
  await database.execAsync(VERSION_2_TABLES);
  for (const [table, upgradeRow] of Object.entries(ROW_UPGRADES)) {
    await forEachRowBatch(database, `old_${table}`, (rows) =>
      insertRows(database, table, rows.map(upgradeRow)),
    );
    await database.execAsync(`DROP TABLE old_${table}`);
  }
  await database.execAsync(
    `UPDATE bite_drafts SET has_paused_rod = 1
     WHERE rod_id IN (SELECT id FROM rods WHERE timer_state = 'paused')`,
  );
  await database.execAsync(VERSION_2_INDEXES);
};
