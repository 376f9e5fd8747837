CREATE TABLE ride_completions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  route_id uuid NOT NULL REFERENCES routes,
  rider_id uuid REFERENCES users ON DELETE SET NULL,
  driver_id uuid REFERENCES users ON DELETE SET NULL,
  client_id uuid,
  date date NOT NULL,
  points_awarded integer NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (route_id, date, rider_id)
);
CREATE INDEX ON ride_completions (driver_id, date, id);
CREATE INDEX ON ride_completions (rider_id, date, id);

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
