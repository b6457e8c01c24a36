import { HEAVIEST_FIRST } from './bites';
import { createPlaceholders } from './statements';

// What History's detailed view adds to a page of sessions. Each row has its `sessionId`.

export const listRodsOfSessions = (database, sessionIds) =>
  database.getAllAsync(
    `SELECT session_id AS sessionId, number, bait, distance_cm AS distanceCm FROM rods
     WHERE session_id IN (${createPlaceholders(sessionIds)}) ORDER BY session_id, number`,
    sessionIds,
  );

export const listPhotosOfSessions = (database, sessionIds) =>
  database.getAllAsync(
    `SELECT session_id AS sessionId, id AS biteId, photo_file_name AS fileName, species FROM bites
     WHERE session_id IN (${createPlaceholders(sessionIds)}) AND photo_file_name IS NOT NULL
     ORDER BY caught_at, id`,
    sessionIds,
  );

/** Returns the heaviest landed fish of each session that has one. A tie goes to the earliest. */
export const listBiggestFishOfSessions = (database, sessionIds) =>
  database.getAllAsync(
    `SELECT session_id AS sessionId, species, weight_grams AS weightGrams
     FROM sessions JOIN bites ON bites.rowid = (
       SELECT rowid FROM bites WHERE session_id = sessions.id AND lost = 0
       ORDER BY ${HEAVIEST_FIRST} LIMIT 1
     )
     WHERE sessions.id IN (${createPlaceholders(sessionIds)})`,
    sessionIds,
  );
