-- Up Migration
-- What each phone has uploaded since its team's trial ended.
CREATE TABLE sync_backlogs (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  trial_ended_at timestamptz NOT NULL,
  device_id text NOT NULL,
  mutation_count integer NOT NULL DEFAULT 0,
  is_uploaded boolean NOT NULL DEFAULT false,
  PRIMARY KEY (user_id, team_id, trial_ended_at, device_id)
);

-- Down Migration
DROP TABLE sync_backlogs;
