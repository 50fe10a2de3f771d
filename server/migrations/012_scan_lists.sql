-- Up Migration
CREATE TABLE scan_lists (
  team_id uuid NOT NULL,
  id uuid NOT NULL,
  route_id uuid NOT NULL,
  stop_id uuid NOT NULL,
  -- A list of BarcodeScan of domain/checklist.ts.
  scans jsonb NOT NULL,
  PRIMARY KEY (team_id, id),
  UNIQUE (team_id, route_id, stop_id),
  FOREIGN KEY (team_id, route_id) REFERENCES routes ON DELETE CASCADE
);

-- Down Migration
DROP TABLE scan_lists;
