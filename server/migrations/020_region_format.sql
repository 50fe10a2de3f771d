-- Up Migration
-- 0 marks a region whose format was not recorded.
ALTER TABLE regions ADD COLUMN graph_format_version integer NOT NULL DEFAULT 0;

-- Down Migration
ALTER TABLE regions DROP COLUMN graph_format_version;
