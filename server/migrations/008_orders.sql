-- Up Migration
CREATE TABLE orders (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  id uuid NOT NULL,
  -- An Order of domain/order.ts. The rules read and write it as a whole.
  record jsonb NOT NULL,
  -- A deleted order is kept, because a driver without signal may still deliver it.
  is_deleted boolean NOT NULL,
  PRIMARY KEY (team_id, id)
);

-- Down Migration
DROP TABLE orders;
