-- What remains of a deleted record after the purge, so that any cursor still sees the deletion.
CREATE TABLE purged_records (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    table_name text NOT NULL,
    id text NOT NULL,
    version bigint NOT NULL,
    PRIMARY KEY (user_id, table_name, id),
    UNIQUE (user_id, table_name, version)
);
