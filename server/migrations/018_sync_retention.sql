-- Up Migration
-- The highest version that has been deleted from sync_changes.
ALTER TABLE teams ADD COLUMN sync_pruned_version bigint NOT NULL DEFAULT 0;

ALTER TABLE sync_changes
  ADD COLUMN changed_at timestamptz NOT NULL DEFAULT now(),
  ADD COLUMN is_archived boolean NOT NULL DEFAULT false;

ALTER TABLE mutation_results
  ADD COLUMN received_at timestamptz NOT NULL DEFAULT now(),
  -- Identifies the queue of one user on one phone. A result without it is never pruned.
  ADD COLUMN sender_hash bytea;

CREATE TABLE archived_routes (
  team_id uuid NOT NULL,
  route_id uuid NOT NULL,
  -- One for each order of the route.
  search_texts text[] NOT NULL,
  PRIMARY KEY (team_id, route_id),
  FOREIGN KEY (team_id, route_id) REFERENCES routes ON DELETE CASCADE
);

-- Down Migration
DROP TABLE archived_routes;
ALTER TABLE mutation_results DROP COLUMN received_at, DROP COLUMN sender_hash;
ALTER TABLE sync_changes DROP COLUMN changed_at, DROP COLUMN is_archived;
ALTER TABLE teams DROP COLUMN sync_pruned_version;
