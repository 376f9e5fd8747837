CREATE TABLE ride_completions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  route_id uuid NOT NULL REFERENCES routes,
  rider_id uuid REFERENCES users ON DELETE SET NULL,
  driver_id uuid REFERENCES users ON DELETE SET NULL,
  client_id uuid,
  date date NOT NULL,
  -- Copied from the route, so that a later edit does not rewrite where the ride went.
  origin_label text NOT NULL,
  dest_label text NOT NULL,
  points_awarded integer NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (route_id, date, rider_id)
);
CREATE INDEX ON ride_completions (driver_id, date, id);
CREATE INDEX ON ride_completions (rider_id, date, id);
CREATE INDEX ON ride_completions (driver_id, client_id) WHERE client_id IS NOT NULL;

-- A driver's skip is for the whole car, a rider's for themselves.
CREATE TABLE skips (
  route_id uuid NOT NULL REFERENCES routes,
  date date NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role role NOT NULL,
  -- A driver left riders with under 12 hours' notice.
  late boolean NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (route_id, date, user_id)
);
CREATE INDEX ON skips (user_id, date);

-- A rider confirmed a driver's skip on the ride itself. Opening the skip's notice counts as well.
CREATE TABLE skip_acknowledgements (
  route_id uuid NOT NULL,
  date date NOT NULL,
  driver_id uuid NOT NULL,
  rider_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (route_id, date, driver_id, rider_id),
  FOREIGN KEY (route_id, date, driver_id) REFERENCES skips ON DELETE CASCADE
);
CREATE INDEX ON skip_acknowledgements (rider_id);

-- The feed's token is derived from `seed` and the server's key, so this table gives away no address.
CREATE TABLE calendar_feeds (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  seed text NOT NULL,
  token_hash text NOT NULL UNIQUE
);

CREATE TABLE sent_reminders (
  date date NOT NULL,
  route_id uuid NOT NULL REFERENCES routes,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (date, route_id, user_id)
);
CREATE INDEX ON sent_reminders (user_id);

-- When to look at a route's reminders next. A spare row is harmless, so writers only ever append
-- and never wait for the sweep or for each other.
CREATE TABLE reminder_checks (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  route_id uuid NOT NULL REFERENCES routes,
  due_at timestamptz NOT NULL DEFAULT '-infinity'
);
CREATE INDEX ON reminder_checks (due_at, route_id);

-- Its argument names the column that holds the route's id.
CREATE FUNCTION check_reminders_now() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO reminder_checks (route_id) VALUES ((to_jsonb(NEW) ->> TG_ARGV[0])::uuid);
  RETURN NULL;
END $$;

-- Triggers, so that no way of changing a schedule can forget its reminders.
CREATE TRIGGER check_reminders AFTER UPDATE OF days, depart_time, status ON routes
  FOR EACH ROW WHEN (NEW.status = 'active') EXECUTE FUNCTION check_reminders_now('id');
CREATE TRIGGER check_reminders AFTER INSERT OR UPDATE OF days, pickup_time, status ON seat_requests
  FOR EACH ROW WHEN (NEW.status = 'accepted') EXECUTE FUNCTION check_reminders_now('route_id');

-- A request stays here for its first day. If it is still pending then, its driver is nudged.
CREATE TABLE fresh_requests (
  request_id uuid PRIMARY KEY REFERENCES seat_requests ON DELETE CASCADE,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON fresh_requests (created_at);

CREATE FUNCTION watch_request() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO fresh_requests VALUES (NEW.id, NEW.created_at);
  RETURN NULL;
END $$;

CREATE TRIGGER watch_request AFTER INSERT ON seat_requests
  FOR EACH ROW WHEN (NEW.status = 'pending') EXECUTE FUNCTION watch_request();

-- Kept after the route resumes, so that the rides it missed cannot be completed.
CREATE TABLE route_pauses (
  route_id uuid NOT NULL REFERENCES routes,
  paused_at timestamptz NOT NULL,
  resumed_at timestamptz
);
CREATE INDEX ON route_pauses (route_id, resumed_at);

CREATE FUNCTION record_route_pause() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.status = 'paused' THEN
    INSERT INTO route_pauses (route_id, paused_at) VALUES (NEW.id, NEW.updated_at);
  ELSE
    UPDATE route_pauses SET resumed_at = NEW.updated_at
    WHERE route_id = NEW.id AND resumed_at IS NULL;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER record_route_pause AFTER UPDATE OF status ON routes
  FOR EACH ROW WHEN (OLD.status <> NEW.status) EXECUTE FUNCTION record_route_pause();
