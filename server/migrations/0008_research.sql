CREATE TABLE research_runs (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id text NOT NULL,
    task_id text NOT NULL,
    usage_run_id bigint NOT NULL,
    -- NULL while the run is in progress.
    findings jsonb,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, id),
    FOREIGN KEY (user_id, task_id) REFERENCES tasks ON DELETE CASCADE
);

CREATE INDEX research_runs_task_id_idx ON research_runs (user_id, task_id);
