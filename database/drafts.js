import { BITE_COLUMNS, buildBiteRow, parseBiteRow } from './biteRows';
import { insertRow } from './statements';

/**
 * Returns the unfinished bites of a session in chronological order. `hasPausedRod` tells whether
 * the timer of the draft's rod was paused for it.
 */
export const listDrafts = async (database, sessionId) => {
  const rows = await database.getAllAsync(
    `SELECT ${BITE_COLUMNS}, has_paused_rod AS hasPausedRod
     FROM bite_drafts WHERE session_id = ? ORDER BY caught_at, rowid`,
    [sessionId],
  );
  return rows.map((row) => ({ ...parseBiteRow(row), hasPausedRod: row.hasPausedRod === 1 }));
};

export const insertDraft = (database, draft) =>
  insertRow(database, 'bite_drafts', {
    ...buildBiteRow(draft),
    has_paused_rod: draft.hasPausedRod ? 1 : 0,
  });

/** Clears `hasPausedRod` on the drafts of a rod. */
export const clearDraftPauses = (database, rodId) =>
  database.runAsync('UPDATE bite_drafts SET has_paused_rod = 0 WHERE rod_id = ?', [rodId]);

export const deleteDraft = (database, draftId) =>
  database.runAsync('DELETE FROM bite_drafts WHERE id = ?', [draftId]);

export const deleteSessionDrafts = (database, sessionId) =>
  database.runAsync('DELETE FROM bite_drafts WHERE session_id = ?', [sessionId]);
