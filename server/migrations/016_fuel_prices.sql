-- A price refers to an OpenStreetMap element, not to a region version, so it survives a region import.
CREATE TABLE fuel_prices (
  osm_type text NOT NULL,
  osm_id bigint NOT NULL,
  fuel_type text NOT NULL CHECK (fuel_type IN ('diesel', 'petrol', 'electric', 'lng')),
  -- A hash of the feed's URL, or 'price_list'.
  source_id text NOT NULL,
  price double precision NOT NULL CHECK (price > 0),
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (osm_type, osm_id, fuel_type, source_id)
);
