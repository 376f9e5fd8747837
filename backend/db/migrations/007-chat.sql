CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  route_id uuid NOT NULL REFERENCES routes,
  driver_id uuid REFERENCES users ON DELETE SET NULL,
  rider_id uuid REFERENCES users ON DELETE SET NULL,
  last_seq integer NOT NULL DEFAULT 0,
  last_message_at timestamptz NOT NULL,
  unread_driver integer NOT NULL DEFAULT 0,
  unread_rider integer NOT NULL DEFAULT 0,
  driver_read_seq integer NOT NULL DEFAULT 0,
  rider_read_seq integer NOT NULL DEFAULT 0,
  UNIQUE (route_id, rider_id)
);
CREATE INDEX ON conversations (driver_id);
CREATE INDEX ON conversations (rider_id);

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  -- Numbered within the conversation: a global serial would skip rows that commit late.
  seq integer NOT NULL,
  sender_id uuid REFERENCES users ON DELETE SET NULL,
  client_id uuid NOT NULL,
  body text NOT NULL,
  quick_reply text,
  sent_at timestamptz NOT NULL,
  UNIQUE (conversation_id, seq),
  UNIQUE (sender_id, client_id)
);
