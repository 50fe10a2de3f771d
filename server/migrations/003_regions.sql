-- Up Migration
CREATE TABLE regions (
  version integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  source_name text NOT NULL,
  graph_id text NOT NULL,
  road_points jsonb NOT NULL,
  is_active boolean NOT NULL DEFAULT false,
  imported_at timestamptz NOT NULL DEFAULT now()
);

CREATE UNIQUE INDEX regions_active_index ON regions (is_active) WHERE is_active;

-- Down Migration
DROP TABLE regions;
