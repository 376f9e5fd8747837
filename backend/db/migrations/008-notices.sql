-- Ids and values only: the text is rendered on each read, in the recipient's language.
CREATE TABLE notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  role role NOT NULL,
  actor_id uuid REFERENCES users ON DELETE SET NULL,
  route_id uuid REFERENCES routes ON DELETE CASCADE,
  request_id uuid REFERENCES seat_requests ON DELETE SET NULL,
  -- The route's labels when the notice was stored. A blocked user must not see later ones.
  origin_label text,
  dest_label text,
  details jsonb NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL,
  seen_at timestamptz,
  -- When to fall back on e-mail or text; null once it has been seen, pushed or queued for mail.
  mail_at timestamptz
);
CREATE INDEX ON notices (user_id, created_at, id);
CREATE INDEX ON notices (user_id) WHERE seen_at IS NULL;
CREATE INDEX ON notices (actor_id);
CREATE INDEX ON notices (route_id, kind);
CREATE INDEX ON notices (request_id);
CREATE INDEX ON notices (created_at);
CREATE INDEX ON notices (mail_at) WHERE mail_at IS NOT NULL;

-- The schedule of each user's unread-message e-mail or SMS, the fallback for pushes.
CREATE TABLE unread_mails (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  due_at timestamptz,
  quiet_until timestamptz
);
CREATE INDEX ON unread_mails (due_at) WHERE due_at IS NOT NULL;

-- One row for each party of a conversation who has unread messages in it.
CREATE VIEW unread_threads AS
  SELECT * FROM (
    SELECT id, driver_id, rider_id, 'driver'::role, unread_driver, driver_read_seq FROM conversations
    UNION ALL
    SELECT id, rider_id, driver_id, 'rider'::role, unread_rider, rider_read_seq FROM conversations
  ) AS side (conversation_id, user_id, sender_id, role, unread, read_seq)
  WHERE unread > 0;
