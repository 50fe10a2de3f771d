-- Up Migration
-- The original tags that verification, speed limits, hazards and tolls read. A way without any has no row.
CREATE TABLE region_ways (
  region_version integer NOT NULL REFERENCES regions ON DELETE CASCADE,
  way_id bigint NOT NULL,
  tags jsonb NOT NULL,
  -- The tags of the restricted node that this way leads to; empty for an ordinary way.
  node_tags jsonb NOT NULL,
  PRIMARY KEY (region_version, way_id)
);

-- Down Migration
DROP TABLE region_ways;
