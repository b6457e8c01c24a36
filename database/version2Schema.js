// The schema that `migrateToVersion2` creates. A `local_*` column is the clock reading at the lake,
// as epoch milliseconds in UTC.

export const VERSION_2_TABLES = `
  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 100),
    name_key TEXT NOT NULL,
    name_sort_key TEXT NOT NULL,
    has_custom_name INTEGER NOT NULL CHECK (has_custom_name IN (0, 1)),
    location TEXT NOT NULL CHECK (length(location) BETWEEN 1 AND 80),
    location_key TEXT NOT NULL,
    swim TEXT NOT NULL DEFAULT '' CHECK (length(swim) <= 80),
    start_at INTEGER NOT NULL,
    start_offset_min INTEGER NOT NULL CHECK (abs(start_offset_min) < 1440),
    end_at INTEGER CHECK (end_at / 60000 >= start_at / 60000),
    end_offset_min INTEGER CHECK (abs(end_offset_min) < 1440),
    has_known_length INTEGER NOT NULL DEFAULT 1 CHECK (has_known_length IN (0, 1)),
    is_added_afterwards INTEGER NOT NULL DEFAULT 0 CHECK (is_added_afterwards IN (0, 1)),
    status TEXT NOT NULL CHECK (status IN ('active', 'completed')),
    created_at INTEGER NOT NULL,
    notes TEXT NOT NULL DEFAULT '' CHECK (length(notes) <= 2000),
    original_location TEXT CHECK (length(original_location) <= 80),
    local_start_at INTEGER AS (start_at + start_offset_min * 60000),
    local_end_at INTEGER AS (end_at + end_offset_min * 60000),
    CHECK ((status = 'active') = (end_at IS NULL)),
    CHECK ((end_offset_min IS NULL) = (end_at IS NULL)),
    CHECK (status = 'completed' OR has_known_length = 1)
  ) STRICT;

  CREATE TABLE rods (
    id TEXT PRIMARY KEY,
    session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    number INTEGER NOT NULL CHECK (number BETWEEN 1 AND 4),
    bait TEXT NOT NULL CHECK (length(bait) <= 80),
    hook TEXT NOT NULL CHECK (length(hook) <= 80),
    distance_cm INTEGER CHECK (distance_cm BETWEEN 100 AND 30000),
    spot TEXT NOT NULL DEFAULT '' CHECK (length(spot) <= 80),
    interval_min INTEGER CHECK (interval_min BETWEEN 1 AND 600),
    timer_state TEXT NOT NULL CHECK (timer_state IN ('idle', 'running', 'paused')),
    ends_at INTEGER CHECK ((ends_at IS NOT NULL) = (timer_state = 'running')),
    remaining_ms INTEGER CHECK ((remaining_ms IS NOT NULL) = (timer_state = 'paused')),
    duration_ms INTEGER CHECK ((duration_ms IS NULL) = (timer_state = 'idle')),
    notification_id TEXT,
    CHECK (timer_state = 'idle' OR (distance_cm IS NOT NULL AND interval_min IS NOT NULL)),
    UNIQUE (session_id, number),
    UNIQUE (id, session_id)
  ) STRICT;

  CREATE TABLE casts (
    id TEXT PRIMARY KEY,
    session_id TEXT NOT NULL,
    rod_id TEXT NOT NULL,
    start_at INTEGER NOT NULL,
    end_at INTEGER CHECK (end_at >= start_at),
    utc_offset_min INTEGER NOT NULL CHECK (abs(utc_offset_min) < 1440),
    is_setup_change INTEGER NOT NULL CHECK (is_setup_change IN (0, 1)),
    bait TEXT NOT NULL CHECK (length(bait) <= 80),
    bait_key TEXT NOT NULL,
    hook TEXT NOT NULL CHECK (length(hook) <= 80),
    hook_key TEXT NOT NULL,
    distance_cm INTEGER CHECK (distance_cm BETWEEN 100 AND 30000),
    spot TEXT NOT NULL CHECK (length(spot) <= 80),
    spot_key TEXT NOT NULL,
    swim TEXT NOT NULL CHECK (length(swim) <= 80),
    swim_key TEXT NOT NULL,
    FOREIGN KEY (rod_id, session_id) REFERENCES rods (id, session_id) ON DELETE CASCADE
  ) STRICT;

  CREATE TABLE bites (
    id TEXT PRIMARY KEY,
    session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    rod_id TEXT NOT NULL,
    caught_at INTEGER NOT NULL,
    utc_offset_min INTEGER NOT NULL CHECK (abs(utc_offset_min) < 1440),
    has_time INTEGER NOT NULL DEFAULT 1 CHECK (has_time IN (0, 1)),
    species TEXT NOT NULL CHECK (length(species) BETWEEN 1 AND 80),
    species_key TEXT NOT NULL,
    weight_grams INTEGER CHECK (weight_grams BETWEEN 10 AND 60000),
    lost INTEGER NOT NULL CHECK (lost IN (0, 1)),
    photo_file_name TEXT,
    bait TEXT NOT NULL CHECK (length(bait) <= 80),
    bait_key TEXT NOT NULL,
    hook TEXT NOT NULL CHECK (length(hook) <= 80),
    hook_key TEXT NOT NULL,
    distance_cm INTEGER CHECK (distance_cm BETWEEN 100 AND 30000),
    spot TEXT NOT NULL DEFAULT '' CHECK (length(spot) <= 80),
    spot_key TEXT NOT NULL DEFAULT '',
    swim TEXT NOT NULL DEFAULT '' CHECK (length(swim) <= 80),
    swim_key TEXT NOT NULL DEFAULT '',
    comment TEXT NOT NULL CHECK (length(comment) <= 280),
    comment_key TEXT NOT NULL,
    original_species TEXT CHECK (length(original_species) <= 80),
    local_caught_at INTEGER AS (caught_at + utc_offset_min * 60000),
    search_key TEXT AS (
      concat_ws(' ', species_key, bait_key, hook_key, spot_key, swim_key, comment_key)
    ),
    CHECK (lost = 1 OR weight_grams IS NOT NULL),
    CHECK (lost = 0 OR photo_file_name IS NULL),
    FOREIGN KEY (rod_id, session_id) REFERENCES rods (id, session_id)
  ) STRICT;

  CREATE TABLE bite_drafts (
    id TEXT PRIMARY KEY,
    session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    rod_id TEXT NOT NULL,
    caught_at INTEGER NOT NULL,
    utc_offset_min INTEGER NOT NULL,
    has_time INTEGER NOT NULL DEFAULT 1 CHECK (has_time IN (0, 1)),
    species TEXT NOT NULL,
    weight_grams INTEGER,
    lost INTEGER NOT NULL CHECK (lost IN (0, 1)),
    photo_file_name TEXT,
    bait TEXT NOT NULL,
    hook TEXT NOT NULL,
    distance_cm INTEGER,
    spot TEXT NOT NULL DEFAULT '',
    swim TEXT NOT NULL DEFAULT '',
    comment TEXT NOT NULL,
    has_paused_rod INTEGER NOT NULL DEFAULT 0 CHECK (has_paused_rod IN (0, 1)),
    FOREIGN KEY (rod_id, session_id) REFERENCES rods (id, session_id)
  ) STRICT;

  -- An original_* column is null until the first rename. An import finds its duplicates by it.
  CREATE TRIGGER store_original_location AFTER UPDATE OF location ON sessions
  WHEN old.original_location IS NULL AND new.location_key <> old.location_key
  BEGIN
    UPDATE sessions SET original_location = old.location WHERE rowid = old.rowid;
  END;

  CREATE TRIGGER store_original_species AFTER UPDATE OF species ON bites
  WHEN old.original_species IS NULL AND new.species_key <> old.species_key
  BEGIN
    UPDATE bites SET original_species = old.species WHERE rowid = old.rowid;
  END;
`;

export const VERSION_2_INDEXES = `
  CREATE UNIQUE INDEX sessions_single_active ON sessions (status) WHERE status = 'active';
  CREATE INDEX sessions_by_start ON sessions (start_at, id);
  CREATE INDEX sessions_by_name ON sessions (name_sort_key, start_at, id)
    WHERE status = 'completed';
  CREATE INDEX sessions_by_location ON sessions (location_key, start_at);
  -- Covers History's count, and makes a sort by a total read bites_by_session sequentially.
  CREATE INDEX sessions_completed ON sessions (id) WHERE status = 'completed';

  CREATE UNIQUE INDEX casts_single_open ON casts (rod_id) WHERE end_at IS NULL;
  -- Covers the queries of Stats, so that they never read the table, which is twice its size.
  CREATE INDEX casts_by_rod ON casts (
    rod_id, start_at, end_at, utc_offset_min, bait, hook, distance_cm, spot, swim
  );

  -- These two also have the leading columns of bites_by_weight. Without them, SQLite answers
  -- "lost = 0" from that index, which reads every landed fish.
  CREATE INDEX bites_by_session ON bites (session_id, lost, weight_grams DESC, caught_at);
  CREATE INDEX bites_by_species ON bites (lost, species_key, weight_grams);
  CREATE INDEX bites_by_rod ON bites (rod_id, has_time, caught_at);
  CREATE INDEX bites_by_local_time ON bites (local_caught_at, has_time, lost, weight_grams);
  CREATE INDEX bites_by_bait ON bites (bait_key, caught_at);
  CREATE INDEX bites_by_hook ON bites (hook_key, caught_at);
  CREATE INDEX bites_with_photo ON bites (session_id, weight_grams DESC, caught_at)
    WHERE photo_file_name IS NOT NULL;
  -- The two orders of Catches. A search reads only the index until a row matches.
  CREATE INDEX bites_by_time ON bites (caught_at, lost, session_id, search_key);
  CREATE INDEX bites_by_weight ON bites (lost, weight_grams DESC, caught_at, session_id, search_key);
`;
