-- The last state that a store confirmed. The primary key binds a purchase to one account.
CREATE TABLE subscriptions (
    store text NOT NULL CHECK (store IN ('app_store', 'play_store')),
    purchase_id text NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    product_id text NOT NULL,
    is_sandbox boolean NOT NULL,
    is_active boolean NOT NULL,
    expires_at timestamptz,
    -- NULL once the subscription can no longer become active.
    next_verification_at timestamptz,
    PRIMARY KEY (store, purchase_id)
);

CREATE INDEX ON subscriptions (user_id);
CREATE INDEX ON subscriptions (next_verification_at);
