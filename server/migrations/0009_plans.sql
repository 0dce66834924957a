CREATE TABLE plans (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id text NOT NULL,
    version bigint NOT NULL,
    date date NOT NULL,
    status text NOT NULL CHECK (status IN ('draft', 'accepted', 'discarded')),
    window_start time NOT NULL,
    window_end time NOT NULL,
    blocks jsonb NOT NULL,
    unscheduled_tasks jsonb NOT NULL,
    unscheduled_count integer NOT NULL,
    outcome text NOT NULL CHECK (outcome IN ('counted', 'empty', 'identical')),
    accepted_at timestamptz,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted boolean NOT NULL,
    PRIMARY KEY (user_id, id),
    UNIQUE (user_id, version),
    -- Discarding a plan is its soft deletion, which the 30-day purge completes.
    CHECK (deleted = (status = 'discarded'))
);

CREATE UNIQUE INDEX plans_accepted_date_key ON plans (user_id, date) WHERE status = 'accepted';
CREATE INDEX plans_draft_idx ON plans (date) WHERE status = 'draft';
CREATE INDEX plans_deleted_idx ON plans (updated_at) WHERE deleted;

-- The blocks as the user sees them: each has its task's current title, and is absent while its
-- task is deleted.
CREATE VIEW visible_blocks AS
SELECT plans.user_id,
       plans.id AS plan_id,
       plans.date,
       plans.status AS plan_status,
       block.id,
       block."taskId" AS task_id,
       coalesce(tasks.title, block.title) AS title,
       block.start AS start_at,
       block."end" AS end_at,
       greatest(plans.version, tasks.version) AS version,
       greatest(plans.updated_at, tasks.updated_at) AS updated_at
FROM plans
CROSS JOIN jsonb_to_recordset(plans.blocks)
    AS block (id text, "taskId" text, title text, start timestamptz, "end" timestamptz)
LEFT JOIN tasks ON tasks.user_id = plans.user_id AND tasks.id = block."taskId"
WHERE block."taskId" IS NULL OR NOT tasks.deleted;
