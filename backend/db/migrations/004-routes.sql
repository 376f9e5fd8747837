CREATE TYPE route_status AS ENUM ('active', 'paused');

-- A deleted route keeps its row: requests, chats and completions still say where it went.
CREATE TABLE routes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  driver_id uuid REFERENCES users ON DELETE SET NULL,
  client_id uuid,
  origin_label text NOT NULL,
  origin_lat double precision NOT NULL,
  origin_lng double precision NOT NULL,
  pickup_radius_km double precision NOT NULL,
  dest_label text NOT NULL,
  dest_lat double precision NOT NULL,
  dest_lng double precision NOT NULL,
  days smallint[] NOT NULL,
  -- HH:mm on Stockton's wall clock.
  depart_time text NOT NULL,
  return_time text,
  seats smallint NOT NULL,
  price_cents integer NOT NULL,
  notes text NOT NULL,
  status route_status NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  UNIQUE (driver_id, client_id),
  CHECK (driver_id IS NOT NULL OR deleted_at IS NOT NULL)
);
