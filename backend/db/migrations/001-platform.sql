CREATE TYPE language AS ENUM ('en', 'es');
CREATE TYPE role AS ENUM ('rider', 'driver');

-- Unlogged: written on every call, and losing the counts in a crash costs nothing.
CREATE UNLOGGED TABLE rate_windows (
  key text PRIMARY KEY,
  calls integer NOT NULL,
  ends_at timestamptz NOT NULL
);
