-- The route's departure time when the request was accepted, which a later edit does not change.
ALTER TABLE seat_requests ADD COLUMN accepted_depart_time text;
