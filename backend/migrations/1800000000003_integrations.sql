CREATE TABLE integrations (
  course_id text PRIMARY KEY REFERENCES courses (id) ON DELETE CASCADE,
  adapter text NOT NULL,
  config jsonb NOT NULL,
  currency text NOT NULL,
  booking_window_days smallint CHECK (booking_window_days >= 0),
  last_success_at timestamptz,
  last_error_at timestamptz,
  last_error text
);
