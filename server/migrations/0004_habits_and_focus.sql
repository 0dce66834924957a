CREATE TABLE habits (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id text NOT NULL,
    version bigint NOT NULL,
    title text NOT NULL,
    frequency text NOT NULL CHECK (frequency IN ('daily', 'weekly', 'monthly')),
    weekdays integer[],
    month_day integer,
    time time,
    reminder text NOT NULL CHECK (reminder IN ('none', 'notification', 'alarm')),
    start_date date NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted boolean NOT NULL,
    PRIMARY KEY (user_id, id),
    UNIQUE (user_id, version)
);

CREATE INDEX habits_deleted_idx ON habits (updated_at) WHERE deleted;

CREATE TABLE habit_checks (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id text NOT NULL,
    version bigint NOT NULL,
    habit_id text NOT NULL,
    date date NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted boolean NOT NULL,
    PRIMARY KEY (user_id, id),
    UNIQUE (user_id, version)
);

CREATE TABLE focus_sessions (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id text NOT NULL,
    version bigint NOT NULL,
    task_id text NOT NULL,
    started_at timestamptz NOT NULL,
    ended_at timestamptz,
    paused_at timestamptz,
    paused_sec integer NOT NULL,
    elapsed_min integer,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted boolean NOT NULL,
    PRIMARY KEY (user_id, id),
    UNIQUE (user_id, version)
);

CREATE INDEX focus_sessions_deleted_idx ON focus_sessions (updated_at) WHERE deleted;
