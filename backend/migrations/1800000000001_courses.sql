CREATE EXTENSION IF NOT EXISTS cube;
CREATE EXTENSION IF NOT EXISTS earthdistance;

CREATE TABLE courses (
  id text PRIMARY KEY,
  name text NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  address text NOT NULL DEFAULT '',
  municipality text NOT NULL DEFAULT '',
  province text NOT NULL DEFAULT '',
  country_code text NOT NULL,
  timezone text NOT NULL,
  phone text,
  website text,
  email text,
  holes smallint CHECK (holes IN (9, 18, 27, 36)),
  par smallint,
  type text CHECK (type IN ('eighteen', 'nine', 'par3', 'executive', 'pitchPutt')),
  access text NOT NULL DEFAULT 'unknown' CHECK (access IN ('public', 'private', 'unknown')),
  facilities text[] NOT NULL DEFAULT '{}',
  booking_methods jsonb NOT NULL DEFAULT '[]'
);

CREATE INDEX courses_position_index ON courses USING gist (ll_to_earth(lat, lng));

CREATE TABLE sources (
  name text PRIMARY KEY,
  -- Null for the operator's own data.
  attribution text,
  license text,
  url text
);

-- The cleaned rows of each source. A course is the merge of its records.
CREATE TABLE course_records (
  source text NOT NULL REFERENCES sources (name) ON DELETE CASCADE,
  key text NOT NULL,
  course_id text NOT NULL REFERENCES courses (id) ON DELETE CASCADE,
  -- Null for a course of the dev seed: no import merges anything into it.
  fields jsonb,
  PRIMARY KEY (source, key)
);

CREATE INDEX course_records_course_index ON course_records (course_id);

-- The result of each course's last merge. A column of courses that differs was edited by hand.
CREATE TABLE course_merge_results (
  course_id text PRIMARY KEY REFERENCES courses (id) ON DELETE CASCADE,
  fields jsonb NOT NULL
);
