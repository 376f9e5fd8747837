CREATE TYPE request_status AS ENUM ('pending', 'accepted', 'declined', 'cancelled', 'removed');

CREATE TABLE seat_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  route_id uuid NOT NULL REFERENCES routes,
  rider_id uuid REFERENCES users ON DELETE SET NULL,
  client_id uuid,
  days smallint[] NOT NULL,
  note text NOT NULL,
  status request_status NOT NULL DEFAULT 'pending',
  decline_reason text,
  pickup_place text NOT NULL DEFAULT '',
  pickup_time text,
  -- The route's columns when the parties first blocked each other. Shown while the block lasts.
  route_snapshot jsonb,
  created_at timestamptz NOT NULL,
  -- When the status last changed: for an accepted request, when it was accepted.
  decided_at timestamptz,
  UNIQUE (rider_id, client_id)
);
CREATE INDEX ON seat_requests (route_id, rider_id, created_at);
CREATE UNIQUE INDEX one_open_request ON seat_requests (route_id, rider_id)
  WHERE status IN ('pending', 'accepted');
