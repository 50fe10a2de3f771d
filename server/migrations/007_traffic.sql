CREATE TABLE traffic_feeds (
  -- A hash of the URL, which can contain credentials.
  id text PRIMARY KEY,
  is_available boolean NOT NULL,
  succeeded_at timestamptz NOT NULL,
  -- Changes with the feed's events, so that API processes reload them.
  version uuid NOT NULL DEFAULT gen_random_uuid()
);

CREATE TABLE traffic_events (
  feed_id text NOT NULL REFERENCES traffic_feeds ON DELETE CASCADE,
  -- A hash of the record and of the region version that it was matched to.
  fingerprint text NOT NULL,
  impact jsonb NOT NULL,
  -- Empty when no road matches. The row prevents another attempt at every poll.
  sections jsonb NOT NULL,
  PRIMARY KEY (feed_id, fingerprint)
);
