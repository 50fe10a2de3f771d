-- Up Migration
CREATE TABLE vehicles (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  type text NOT NULL,
  height_m double precision NOT NULL,
  width_m double precision NOT NULL,
  length_m double precision NOT NULL,
  gross_weight_t double precision NOT NULL,
  axle_load_t double precision NOT NULL,
  axle_count integer NOT NULL,
  emission_class text NOT NULL,
  co2_class integer NOT NULL,
  payload_kg integer NOT NULL,
  fuel_type text NOT NULL,
  fuel_l_per_100 double precision NOT NULL,
  hazmat_capable boolean NOT NULL,
  PRIMARY KEY (team_id, id)
);

CREATE TABLE default_vehicles (
  team_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  vehicle_id uuid NOT NULL,
  PRIMARY KEY (team_id, user_id),
  FOREIGN KEY (team_id, vehicle_id) REFERENCES vehicles ON DELETE CASCADE
);

-- Down Migration
DROP TABLE default_vehicles, vehicles;
