-- Up Migration
CREATE TABLE teams (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  invite_code text NOT NULL UNIQUE CHECK (length(invite_code) = 8),
  trial_ends_at timestamptz NOT NULL,
  is_subscribed boolean NOT NULL DEFAULT false,
  fuel_prices jsonb NOT NULL
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  display_name text NOT NULL,
  locale text NOT NULL,
  -- Null until the user creates or joins a team.
  team_id uuid REFERENCES teams ON DELETE SET NULL,
  role text NOT NULL CHECK (role IN ('owner', 'dispatcher', 'driver')),
  created_at timestamptz NOT NULL
);
CREATE INDEX ON users (team_id);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE rate_limits (
  key_hash bytea PRIMARY KEY,
  attempt_count integer NOT NULL,
  resets_at timestamptz NOT NULL
);

-- Down Migration
DROP TABLE rate_limits, sessions, users, teams;
