CREATE TABLE captures (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id text NOT NULL,
    status text NOT NULL CHECK (status IN ('queued', 'processing', 'done', 'failed')),
    error text,
    -- The typed note, or the transcript once it exists.
    text text,
    audio bytea,
    -- NULL for a typed note.
    duration_sec integer,
    captured_at timestamptz NOT NULL,
    timezone text NOT NULL,
    usage_run_id bigint NOT NULL,
    -- In spoken order.
    task_ids text[] NOT NULL DEFAULT '{}',
    lease_id uuid,
    lease_expires_at timestamptz,
    lease_count integer NOT NULL DEFAULT 0,
    -- A deleted capture that was done keeps its id, so a late upload cannot repeat its tasks.
    deleted boolean NOT NULL DEFAULT false,
    queued_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    PRIMARY KEY (user_id, id),
    CHECK ((status = 'failed') = (error IS NOT NULL)),
    CHECK ((status = 'processing') = (lease_id IS NOT NULL)),
    CHECK (audio IS NULL OR (text IS NULL AND status IN ('queued', 'processing')))
);

-- Audio is already compressed.
ALTER TABLE captures ALTER COLUMN audio SET STORAGE EXTERNAL;

CREATE INDEX captures_queue_idx ON captures (user_id, queued_at)
    WHERE status IN ('queued', 'processing');
