import { HEAVIEST_FIRST } from './bites';
import { createPlaceholders } from './statements';

// What History's detailed view adds to a page of sessions. Each row has its `sessionId`.

/**
 * Returns `{ number, bait, distanceCm }` for each bait in a rod's casts and bites, in the order and
 * at the distance of its first use. A rod without casts ends with its own bait, which may repeat one.
 */
export const listBaitsOfSessions = (database, sessionIds) =>
  database.getAllAsync(
    `WITH page_rods AS (SELECT * FROM rods WHERE session_id IN (${createPlaceholders(sessionIds)})),
     uses AS (
       SELECT rod_id, bait_key, bait, distance_cm, start_at AS used_at FROM casts
       WHERE rod_id IN (SELECT id FROM page_rods)
       UNION ALL
       SELECT rod_id, bait_key, bait, distance_cm, caught_at FROM bites
       WHERE rod_id IN (SELECT id FROM page_rods)
     ),
     baits AS (
       SELECT rod_id, bait, distance_cm, min(used_at) AS first_used_at FROM uses
       GROUP BY rod_id, bait_key
       UNION ALL
       SELECT id, bait, distance_cm, NULL FROM page_rods
       WHERE NOT EXISTS (SELECT 1 FROM casts WHERE rod_id = page_rods.id)
     )
     SELECT session_id AS sessionId, number, baits.bait, baits.distance_cm AS distanceCm
     FROM baits JOIN rods ON rods.id = rod_id
     ORDER BY session_id, number, first_used_at NULLS LAST`,
    sessionIds,
  );

export const listPhotosOfSessions = (database, sessionIds) =>
  database.getAllAsync(
    `SELECT session_id AS sessionId, id AS biteId, photo_file_name AS fileName, species FROM bites
     WHERE session_id IN (${createPlaceholders(sessionIds)}) AND photo_file_name IS NOT NULL
     ORDER BY caught_at, rowid`,
    sessionIds,
  );

/** Returns the heaviest landed fish of each session that has one. A tie goes to the earliest. */
export const listBiggestFishOfSessions = (database, sessionIds) =>
  database.getAllAsync(
    `SELECT session_id AS sessionId, bites.id AS biteId, species, weight_grams AS weightGrams
     FROM sessions JOIN bites ON bites.rowid = (
       SELECT rowid FROM bites WHERE session_id = sessions.id AND lost = 0
       ORDER BY ${HEAVIEST_FIRST} LIMIT 1
     )
     WHERE sessions.id IN (${createPlaceholders(sessionIds)})`,
    sessionIds,
  );
