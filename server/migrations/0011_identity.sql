CREATE TABLE platform_identities (
    provider text NOT NULL CHECK (provider IN ('apple', 'google')),
    subject text NOT NULL,
    user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
    -- Kept only to revoke it when the account is deleted.
    apple_refresh_token text,
    PRIMARY KEY (provider, subject)
);
