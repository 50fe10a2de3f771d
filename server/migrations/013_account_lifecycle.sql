-- Up Migration
CREATE TABLE email_codes (
  email_hash bytea NOT NULL,
  code_hash bytea NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON email_codes (email_hash);

-- Lets a removed member upload the proof that their phone captured before removed_at.
CREATE TABLE former_members (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL,
  removed_at timestamptz NOT NULL,
  PRIMARY KEY (team_id, user_id)
);
CREATE INDEX ON former_members (user_id);

-- Down Migration
DROP TABLE former_members, email_codes;
