-- Up Migration
-- Append-only.
CREATE TABLE pods (
  team_id uuid NOT NULL,
  id uuid NOT NULL,
  route_id uuid NOT NULL,
  captured_by uuid REFERENCES users ON DELETE SET NULL,
  -- The server's time, which does not depend on the phone's clock.
  received_at timestamptz NOT NULL,
  -- A Pod of domain/pod.ts, without capturedBy and pendingPhotoIds.
  record jsonb NOT NULL,
  PRIMARY KEY (team_id, id),
  FOREIGN KEY (team_id, route_id) REFERENCES routes ON DELETE CASCADE
);
CREATE INDEX ON pods (team_id, route_id);
CREATE INDEX ON pods (captured_by);

-- Append-only.
CREATE TABLE pod_photos (
  team_id uuid NOT NULL,
  pod_id uuid NOT NULL,
  id uuid NOT NULL,
  jpeg bytea NOT NULL,
  PRIMARY KEY (team_id, pod_id, id),
  FOREIGN KEY (team_id, pod_id) REFERENCES pods ON DELETE CASCADE
);

-- Down Migration
DROP TABLE pod_photos, pods;
