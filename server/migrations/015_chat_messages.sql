-- Up Migration
CREATE TABLE chat_messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Shared by a question and its answer.
  exchange_id uuid NOT NULL,
  role text NOT NULL CHECK (role IN ('user', 'assistant')),
  text text NOT NULL,
  created_at timestamptz NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  UNIQUE (user_id, exchange_id, role)
);

-- Down Migration
DROP TABLE chat_messages;
