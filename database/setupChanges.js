import { getCurrentSetup, getSetupKey } from '../domain/setup';
import { getTextKey } from '../domain/text';
import { openCast } from './castRecording';
import { SETUP_COLUMNS } from './setupRows';

const replaceDistance = async (database, rodId, { previousValue, value }) => {
  for (const table of ['casts', 'bites', 'bite_drafts']) {
    await database.runAsync(
      `UPDATE ${table} SET distance_cm = ? WHERE rod_id = ? AND distance_cm IS ?`,
      [value, rodId, previousValue],
    );
  }
};

// `field` is a text field of `getSetup`, which is also the name of its column. Drafts have no keys.
const replaceText = async (database, rodId, { field, previousValue, value }) => {
  for (const table of ['casts', 'bites']) {
    // The unary plus keeps SQLite on the rod's index; that of a key spans the whole log.
    await database.runAsync(
      `UPDATE ${table} SET ${field} = ?, ${field}_key = ? WHERE rod_id = ? AND +${field}_key = ?`,
      [value, getTextKey(value), rodId, getTextKey(previousValue)],
    );
  }
  await database.runAsync(`UPDATE bite_drafts SET ${field} = ? WHERE rod_id = ? AND ${field} = ?`, [
    value,
    rodId,
    previousValue,
  ]);
};

/**
 * Applies each of `changes`, from `listSetupChanges`, to the casts, bites and drafts of a rod that
 * have its previous value.
 */
export const replaceSetupValues = async (database, rodId, changes) => {
  for (const change of changes) {
    const replaceValue = change.field === 'distanceCm' ? replaceDistance : replaceText;
    await replaceValue(database, rodId, change);
  }
};

/**
 * Ends the open cast of `rod` and opens cast `id` with the rod's current setup. Does nothing when no
 * cast is open or when it already has that setup.
 */
export const splitOpenCast = async (database, { id, rod, session, now }) => {
  const castSetup = await database.getFirstAsync(
    `SELECT ${SETUP_COLUMNS} FROM casts WHERE rod_id = ? AND end_at IS NULL`,
    [rod.id],
  );
  if (castSetup !== null && getSetupKey(castSetup) !== getSetupKey(getCurrentSetup(rod, session))) {
    await openCast(database, { id, rod, session, now, isSetupChange: true });
  }
};
