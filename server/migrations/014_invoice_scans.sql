-- Up Migration
CREATE TABLE invoice_scans (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  jpeg bytea NOT NULL,
  fields jsonb NOT NULL,
  confidence double precision NOT NULL CHECK (confidence BETWEEN 0 AND 1),
  -- No foreign key: it is compared with an order's createdBy, which outlives the account.
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (team_id, id)
);

-- A scan is confirmed when an order refers to it.
CREATE INDEX orders_source_scan_index ON orders (team_id, (record ->> 'sourceScanId'))
  WHERE record ->> 'sourceScanId' IS NOT NULL;

-- Down Migration
DROP INDEX orders_source_scan_index;
DROP TABLE invoice_scans;
