-- Up Migration
-- Everything that is found by name. A long street has one row for each postcode and section.
CREATE TABLE places (
  region_version integer NOT NULL REFERENCES regions ON DELETE CASCADE,
  id integer NOT NULL,
  kind text NOT NULL CHECK (kind IN ('street', 'company', 'settlement', 'postcode')),
  -- The displayed name, then its alternatives.
  names text[] NOT NULL,
  street text NOT NULL,
  house_number text NOT NULL,
  postcode text NOT NULL,
  city text NOT NULL,
  country_code text NOT NULL,
  -- Keys of the place's own postcode and city, and of a company's street.
  area_keys text[] NOT NULL,
  -- Keys of the surrounding settlements and districts.
  nearby_keys text[] NOT NULL,
  importance real NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  PRIMARY KEY (id, region_version)
);

CREATE INDEX places_settlement_location_index ON places USING gist (point(lon, lat)) WHERE kind = 'settlement';

-- The normalised forms of each name.
CREATE TABLE place_keys (
  region_version integer NOT NULL REFERENCES regions ON DELETE CASCADE,
  place_id integer NOT NULL,
  key text COLLATE "C" NOT NULL,
  cell_index bigint NOT NULL
);

CREATE INDEX place_keys_key_index ON place_keys (key);
CREATE INDEX place_keys_cell_key_index ON place_keys (cell_index, key);

-- The buildings of a street, and points on its roadway, which have no house number.
CREATE TABLE street_points (
  region_version integer NOT NULL REFERENCES regions ON DELETE CASCADE,
  place_id integer NOT NULL,
  house_number text NOT NULL,
  -- "12a-14" has a row for each key: "12a" with the value 12, and "14" with the value 14.
  house_key text NOT NULL,
  house_value integer,
  cell_index bigint NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL
);

CREATE INDEX street_points_place_index ON street_points (place_id);
CREATE INDEX street_points_cell_index ON street_points (cell_index);

-- Down Migration
DROP TABLE street_points, place_keys, places;
