CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    auth_provider text NOT NULL CHECK (auth_provider IN ('email', 'platform')),
    email text,
    password_hash text,
    tier text NOT NULL DEFAULT 'free' CHECK (tier IN ('free', 'pro')),
    ai_consent_at timestamptz,
    work_start time NOT NULL DEFAULT '09:00',
    work_end time NOT NULL DEFAULT '17:00',
    timezone text NOT NULL,
    feed_token text NOT NULL UNIQUE,
    billing_account_id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
    -- The last version given to one of this user's synced records.
    sync_version bigint NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK (auth_provider = 'platform' OR (email IS NOT NULL AND password_hash IS NOT NULL))
);

-- Platform accounts are never merged by address, so only e-mail accounts are unique by it.
CREATE UNIQUE INDEX users_email_key ON users (email) WHERE auth_provider = 'email';

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);

CREATE INDEX sessions_user_id_idx ON sessions (user_id);
