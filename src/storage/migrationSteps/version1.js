export const VERSION_1_SCHEMA = `
  CREATE TABLE saved_tags (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    search_name TEXT NOT NULL,
    uid TEXT,
    tag_type TEXT NOT NULL,
    capacity_bytes INTEGER NOT NULL,
    used_bytes INTEGER NOT NULL,
    writable INTEGER NOT NULL,
    locked INTEGER NOT NULL,
    password_scope TEXT,
    fingerprint TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );
  CREATE INDEX saved_tags_by_fingerprint ON saved_tags (fingerprint, updated_at);
  CREATE INDEX saved_tags_by_uid ON saved_tags (uid, updated_at);
  CREATE INDEX saved_tags_by_date ON saved_tags (updated_at, sequence, search_name);

  CREATE TABLE saved_tag_count (tag_count INTEGER NOT NULL);
  INSERT INTO saved_tag_count VALUES (0);
  CREATE TRIGGER increment_saved_tag_count AFTER INSERT ON saved_tags
    BEGIN UPDATE saved_tag_count SET tag_count = tag_count + 1; END;
  CREATE TRIGGER decrement_saved_tag_count AFTER DELETE ON saved_tags
    BEGIN UPDATE saved_tag_count SET tag_count = tag_count - 1; END;

  CREATE TABLE tag_records (
    id TEXT NOT NULL PRIMARY KEY,
    saved_tag_id TEXT REFERENCES saved_tags (id) ON DELETE CASCADE,
    order_index INTEGER NOT NULL,
    is_selected INTEGER NOT NULL DEFAULT 1,
    kind TEXT NOT NULL,
    data TEXT NOT NULL,
    raw_tnf INTEGER NOT NULL,
    raw_type TEXT NOT NULL,
    raw_id TEXT NOT NULL,
    raw_payload TEXT NOT NULL
  );
  CREATE INDEX tag_records_by_tag ON tag_records (saved_tag_id, order_index);

  CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    active INTEGER NOT NULL,
    product_id TEXT,
    expires_at TEXT,
    checked_at TEXT NOT NULL
  );

  CREATE TABLE operation_log (
    id INTEGER PRIMARY KEY,
    op TEXT NOT NULL,
    result TEXT NOT NULL,
    at TEXT NOT NULL
  );

  CREATE TABLE batch (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    plan TEXT NOT NULL
  );
  CREATE TABLE batch_tags (
    uid TEXT NOT NULL PRIMARY KEY,
    value_index INTEGER NOT NULL UNIQUE,
    is_finished INTEGER NOT NULL DEFAULT 0
  );
`;
