-- A cache, so it skips the write-ahead log. PostgreSQL empties it after a crash or a failover.
CREATE UNLOGGED TABLE availability (
  course_id text NOT NULL REFERENCES integrations (course_id) ON DELETE CASCADE,
  date date NOT NULL,
  -- TeeTime[] as JSON text, which is sent to clients without being parsed.
  tee_times_json text,
  fetched_at timestamptz NOT NULL DEFAULT '-infinity',
  expires_at timestamptz NOT NULL DEFAULT '-infinity',
  failure_kind text,
  failure_expires_at timestamptz NOT NULL DEFAULT '-infinity',
  lease_id uuid,
  lease_expires_at timestamptz NOT NULL DEFAULT '-infinity',
  PRIMARY KEY (course_id, date)
);
