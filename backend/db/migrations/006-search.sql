-- A band is 5.1 km high, just over the match radius, so a match lies in the same or an adjacent one.
CREATE FUNCTION get_latitude_band(lat double precision) RETURNS integer IMMUTABLE PARALLEL SAFE
  RETURN floor(lat / 0.046);

-- One row for each active route, refreshed in the transaction that changes the route.
CREATE TABLE search_entries (
  route_id uuid PRIMARY KEY REFERENCES routes,
  driver_id uuid NOT NULL,
  is_pro boolean NOT NULL,
  origin_lat double precision NOT NULL,
  origin_lng double precision NOT NULL,
  dest_lat double precision NOT NULL,
  dest_lng double precision NOT NULL,
  -- Minutes after midnight.
  depart_minute smallint NOT NULL,
  -- Bit N is set when weekday N has a free seat.
  free_day_mask smallint NOT NULL,
  -- The route as the API shows it, without its driver. Rendering it costs more than finding it.
  card json NOT NULL,
  origin_band integer GENERATED ALWAYS AS (get_latitude_band(origin_lat)) STORED,
  dest_band integer GENERATED ALWAYS AS (get_latitude_band(dest_lat)) STORED
);
CREATE INDEX search_entries_covering ON search_entries
  (is_pro, origin_band, dest_band, depart_minute, dest_lng, origin_lng, origin_lat, dest_lat)
  INCLUDE (free_day_mask, driver_id, route_id);

-- Index-only scans need a current visibility map, so vacuum this table early.
ALTER TABLE search_entries SET
  (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);

-- Daily totals only: no user or location is stored.
CREATE TABLE search_counts (
  date date PRIMARY KEY,
  searches integer NOT NULL,
  empty integer NOT NULL
);

CREATE FUNCTION count_seats_left(route routes) RETURNS TABLE (day smallint, seats_left integer)
LANGUAGE sql STABLE AS $$
  SELECT weekday, route.seats - (
    SELECT count(*)::integer FROM seat_requests AS request
    WHERE request.route_id = route.id AND request.status = 'accepted' AND weekday = ANY (request.days)
  )
  FROM unnest(route.days) AS weekday
$$;
