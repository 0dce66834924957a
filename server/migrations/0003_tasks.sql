-- Synced records arrive in any order, so no collection has a foreign key to another.
CREATE TABLE tasks (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id text NOT NULL,
    version bigint NOT NULL,
    capture_id text,
    title text NOT NULL,
    notes text,
    due_date date,
    due_time time,
    priority text NOT NULL CHECK (priority IN ('none', 'low', 'medium', 'high')),
    reminder text NOT NULL CHECK (reminder IN ('none', 'notification', 'alarm')),
    duration_min integer,
    status text NOT NULL CHECK (status IN ('open', 'done')),
    completed_at timestamptz,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted boolean NOT NULL,
    PRIMARY KEY (user_id, id),
    UNIQUE (user_id, version)
);

CREATE INDEX tasks_capture_id_idx ON tasks (user_id, capture_id) WHERE capture_id IS NOT NULL;
CREATE INDEX tasks_deleted_idx ON tasks (updated_at) WHERE deleted;
