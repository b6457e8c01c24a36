import { BITE_COLUMNS, buildBiteRow, parseBiteRow } from './biteRows';
import { insertRow } from './statements';

/** Returns the unfinished bites of a session in chronological order. */
export const listDrafts = async (database, sessionId) => {
  const rows = await database.getAllAsync(
    `SELECT ${BITE_COLUMNS} FROM bite_drafts WHERE session_id = ? ORDER BY caught_at, rowid`,
    [sessionId],
  );
  return rows.map(parseBiteRow);
};

export const insertDraft = (database, draft) =>
  insertRow(database, 'bite_drafts', buildBiteRow(draft));

export const deleteDraft = (database, draftId) =>
  database.runAsync('DELETE FROM bite_drafts WHERE id = ?', [draftId]);

export const deleteSessionDrafts = (database, sessionId) =>
  database.runAsync('DELETE FROM bite_drafts WHERE session_id = ?', [sessionId]);
