-- Orders alerts and route changes against each other, so an alert ignores earlier changes.
CREATE SEQUENCE alert_sequence;

CREATE TABLE alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id uuid,
  sequence_number bigint NOT NULL DEFAULT nextval('alert_sequence'),
  origin_label text,
  origin_lat double precision NOT NULL,
  origin_lng double precision NOT NULL,
  dest_label text,
  dest_lat double precision NOT NULL,
  dest_lng double precision NOT NULL,
  day_mask smallint NOT NULL,
  earliest_minute smallint NOT NULL,
  latest_minute smallint NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (user_id, client_id)
);

-- An alert fires once for a route.
CREATE TABLE alert_matches (
  alert_id uuid NOT NULL REFERENCES alerts ON DELETE CASCADE,
  route_id uuid NOT NULL REFERENCES routes,
  PRIMARY KEY (alert_id, route_id)
);

-- Changed routes that a sweep has yet to compare with the alerts. Writers only append, so posting
-- a route costs the same however many alerts exist.
CREATE TABLE alert_checks (
  sequence_number bigint PRIMARY KEY DEFAULT nextval('alert_sequence'),
  route_id uuid NOT NULL,
  -- The search_entries row before the change; null when the route was new or paused.
  previous_entry jsonb
);

CREATE FUNCTION queue_alert_check() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  previous jsonb := to_jsonb(OLD) - 'card';
BEGIN
  IF previous IS DISTINCT FROM to_jsonb(NEW) - 'card' THEN
    INSERT INTO alert_checks (route_id, previous_entry) VALUES (NEW.route_id, previous);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER queue_alert_check AFTER INSERT OR UPDATE ON search_entries
  FOR EACH ROW WHEN (NEW.free_day_mask <> 0) EXECUTE FUNCTION queue_alert_check();
