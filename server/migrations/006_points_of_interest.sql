-- Up Migration
CREATE TABLE points_of_interest (
  region_version integer NOT NULL REFERENCES regions ON DELETE CASCADE,
  osm_type text NOT NULL CHECK (osm_type IN ('node', 'way', 'relation')),
  osm_id bigint NOT NULL,
  kind text NOT NULL CHECK (kind IN ('fuel', 'charging', 'truck_parking')),
  name text,
  brand text,
  tags jsonb NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  PRIMARY KEY (region_version, osm_type, osm_id)
);

CREATE INDEX points_of_interest_location_index ON points_of_interest USING gist (point(lon, lat));

-- Down Migration
DROP TABLE points_of_interest;
