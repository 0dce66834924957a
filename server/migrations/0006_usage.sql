-- One row for each capture, research run or plan generation that a user started.
CREATE TABLE usage_runs (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    action text NOT NULL CHECK (action IN ('capture', 'research', 'plan')),
    -- The id of the capture, research run or plan.
    record_id text,
    -- The first day of the quota month.
    month date NOT NULL,
    status text NOT NULL CHECK (status IN ('reserved', 'counted', 'released')),
    -- When a reservation that was never settled stops occupying its slot; NULL for never.
    expires_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX usage_runs_month_idx ON usage_runs (user_id, month);
CREATE INDEX usage_runs_uncounted_idx ON usage_runs (user_id, created_at) WHERE status <> 'counted';
