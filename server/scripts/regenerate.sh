#!/usr/bin/env bash
# Rewrites .sqlx/ and openapi.json. Run it after changing a query, a migration or a handler.
# It checks the queries against a temporary database on the server that DATABASE_URL names.
set -euo pipefail
cd "$(dirname "$0")/.."

admin_url=${DATABASE_URL:-postgres:///postgres}
database_name=voice_do_schema_$$
schema_url=$(sed -E "s#^([^/]+//[^/?]*)[^?]*#\1/$database_name#" <<<"$admin_url")
query_directory=$(mktemp -d)

psql -q "$admin_url" -c "CREATE DATABASE $database_name"
trap 'psql -q "$admin_url" -c "DROP DATABASE $database_name WITH (FORCE)"; rm -r "$query_directory"' EXIT
cat migrations/*.sql | psql -q -v ON_ERROR_STOP=1 "$schema_url"

# The macros record their queries only when the crate is recompiled.
touch src/lib.rs
DATABASE_URL=$schema_url SQLX_OFFLINE=false SQLX_OFFLINE_DIR=$query_directory UPDATE_OPENAPI=1 \
  cargo test --test api openapi_file_is_current

rm -rf .sqlx
mkdir .sqlx
cp "$query_directory"/*.json .sqlx/
