-- Up Migration
CREATE TABLE routes (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  id uuid NOT NULL,
  -- A RouteRecord of domain/route.ts. is_live and order_ids are derived from it for the indexes.
  record jsonb NOT NULL,
  is_live boolean NOT NULL,
  order_ids uuid[] NOT NULL,
  -- The hash of everything that the plan depends on.
  plan_input_hash bytea,
  -- Null while the plan matches plan_input_hash; otherwise when the periodic job calculates it.
  plan_due_at timestamptz,
  PRIMARY KEY (team_id, id)
);
CREATE INDEX ON routes (team_id) WHERE is_live;
CREATE INDEX ON routes USING gin (order_ids);
CREATE INDEX ON routes (plan_due_at) WHERE plan_due_at IS NOT NULL;

CREATE TABLE route_plans (
  team_id uuid NOT NULL,
  route_id uuid NOT NULL,
  plan json NOT NULL,
  -- From this time a closed route's plan is reduced to an outline. Null once that has happened.
  compact_at timestamptz,
  PRIMARY KEY (team_id, route_id),
  FOREIGN KEY (team_id, route_id) REFERENCES routes ON DELETE CASCADE
);
CREATE INDEX ON route_plans (compact_at) WHERE compact_at IS NOT NULL;

-- Append-only. The stops in routes.record hold the progress that results from these events.
CREATE TABLE stop_events (
  team_id uuid NOT NULL,
  id uuid NOT NULL,
  route_id uuid NOT NULL,
  stop_id uuid NOT NULL,
  event jsonb NOT NULL,
  occurred_at timestamptz NOT NULL,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  PRIMARY KEY (team_id, id),
  FOREIGN KEY (team_id, route_id) REFERENCES routes ON DELETE CASCADE
);
CREATE INDEX ON stop_events (team_id, route_id);
CREATE INDEX ON stop_events (user_id);

-- Down Migration
DROP TABLE stop_events, route_plans, routes;
