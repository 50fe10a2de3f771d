-- Up Migration
ALTER TABLE teams
  -- Incremented under the row's lock, so versions become visible in ascending order.
  ADD COLUMN sync_version bigint NOT NULL DEFAULT 0,
  -- Part of every cursor. A new value makes all phones of the team download everything again.
  ADD COLUMN sync_epoch uuid NOT NULL DEFAULT gen_random_uuid();

-- The latest change of each entity. A row outlives its entity, so that clients learn of the deletion.
CREATE TABLE sync_changes (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  entity_type text NOT NULL,
  entity_id uuid NOT NULL,
  version bigint NOT NULL,
  -- The users who see the entity even as drivers, and all who ever did.
  viewer_ids uuid[] NOT NULL,
  recipient_ids uuid[] NOT NULL,
  PRIMARY KEY (team_id, entity_type, entity_id)
);
CREATE INDEX ON sync_changes (team_id, version);

CREATE TABLE mutation_results (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  id uuid NOT NULL,
  -- Null for an applied mutation.
  error jsonb,
  PRIMARY KEY (team_id, id)
);

-- Down Migration
DROP TABLE mutation_results, sync_changes;
ALTER TABLE teams DROP COLUMN sync_version, DROP COLUMN sync_epoch;
