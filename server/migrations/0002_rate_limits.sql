CREATE TABLE rate_limits (
    subject_hash bytea NOT NULL,
    name text NOT NULL,
    scope_hash bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (subject_hash, name, scope_hash)
);
