import { migrateToVersion2 } from './migrateToVersion2';

/** "RDWT" in ASCII. It marks a SQLite file as Rodwatch's. */
export const APPLICATION_ID = 0x52445754;

/**
 * The migration at index N upgrades `user_version` N to N + 1. A released migration never changes.
 * It is a SQL script, or a function of the database where it needs values that SQL cannot compute.
 * Columns that end in `_key` hold `getTextKey` or `getSortKey` values: SQLite folds only ASCII.
 */
export const MIGRATIONS = [
  `
  PRAGMA application_id = ${APPLICATION_ID};

  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 100),
    name_sort_key TEXT NOT NULL,
    has_custom_name INTEGER NOT NULL CHECK (has_custom_name IN (0, 1)),
    location TEXT NOT NULL CHECK (length(location) BETWEEN 1 AND 80),
    location_key TEXT NOT NULL,
    start_at INTEGER NOT NULL,
    end_at INTEGER CHECK (end_at / 60000 >= start_at / 60000),
    status TEXT NOT NULL CHECK (status IN ('active', 'completed')),
    created_at INTEGER NOT NULL,
    CHECK ((status = 'active') = (end_at IS NULL))
  ) STRICT;

  CREATE UNIQUE INDEX sessions_single_active ON sessions (status) WHERE status = 'active';
  CREATE INDEX sessions_by_start ON sessions (start_at, id);
  CREATE INDEX sessions_by_name ON sessions (name_sort_key, start_at, id)
    WHERE status = 'completed';
  CREATE INDEX sessions_by_location ON sessions (location_key, start_at);
  -- Covers History's count, and makes a sort by a total read bites_by_session sequentially.
  CREATE INDEX sessions_completed ON sessions (id) WHERE status = 'completed';

  CREATE TABLE rods (
    id TEXT PRIMARY KEY,
    session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    number INTEGER NOT NULL CHECK (number BETWEEN 1 AND 4),
    bait TEXT NOT NULL CHECK (length(bait) <= 80),
    hook TEXT NOT NULL CHECK (length(hook) <= 80),
    distance_cm INTEGER NOT NULL CHECK (distance_cm BETWEEN 100 AND 30000),
    interval_min INTEGER NOT NULL CHECK (interval_min BETWEEN 1 AND 600),
    timer_state TEXT NOT NULL CHECK (timer_state IN ('idle', 'running', 'paused')),
    ends_at INTEGER CHECK ((ends_at IS NOT NULL) = (timer_state = 'running')),
    remaining_ms INTEGER CHECK ((remaining_ms IS NOT NULL) = (timer_state = 'paused')),
    duration_ms INTEGER CHECK ((duration_ms IS NULL) = (timer_state = 'idle')),
    notification_id TEXT,
    UNIQUE (session_id, number),
    UNIQUE (id, session_id)
  ) STRICT;

  CREATE TABLE bites (
    id TEXT PRIMARY KEY,
    session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    rod_id TEXT NOT NULL,
    caught_at INTEGER NOT NULL,
    species TEXT NOT NULL CHECK (length(species) BETWEEN 1 AND 80),
    species_key TEXT NOT NULL,
    weight_grams INTEGER CHECK (weight_grams BETWEEN 10 AND 60000),
    lost INTEGER NOT NULL CHECK (lost IN (0, 1)),
    photo_file_name TEXT,
    comment TEXT NOT NULL CHECK (length(comment) <= 280),
    bait TEXT NOT NULL CHECK (length(bait) <= 80),
    bait_key TEXT NOT NULL,
    hook TEXT NOT NULL CHECK (length(hook) <= 80),
    hook_key TEXT NOT NULL,
    distance_cm INTEGER NOT NULL CHECK (distance_cm BETWEEN 100 AND 30000),
    CHECK (lost = 1 OR weight_grams IS NOT NULL),
    CHECK (lost = 0 OR photo_file_name IS NULL),
    FOREIGN KEY (rod_id, session_id) REFERENCES rods (id, session_id)
  ) STRICT;

  CREATE INDEX bites_by_session ON bites (session_id, lost, weight_grams);
  CREATE INDEX bites_by_time ON bites (caught_at, lost, weight_grams);
  CREATE INDEX bites_by_species ON bites (species_key, lost, weight_grams);
  CREATE INDEX bites_by_bait ON bites (bait_key, caught_at);
  CREATE INDEX bites_by_hook ON bites (hook_key, caught_at);
  CREATE INDEX bites_with_photo ON bites (session_id, weight_grams DESC, caught_at)
    WHERE photo_file_name IS NOT NULL;

  CREATE TABLE bite_drafts (
    id TEXT PRIMARY KEY,
    session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    rod_id TEXT NOT NULL,
    caught_at INTEGER NOT NULL,
    species TEXT NOT NULL,
    weight_grams INTEGER,
    lost INTEGER NOT NULL CHECK (lost IN (0, 1)),
    photo_file_name TEXT,
    comment TEXT NOT NULL,
    bait TEXT NOT NULL,
    hook TEXT NOT NULL,
    distance_cm INTEGER NOT NULL,
    FOREIGN KEY (rod_id, session_id) REFERENCES rods (id, session_id)
  ) STRICT;
  `,
  migrateToVersion2,
];
