import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { SetupError } from './settings.mjs';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const CONNECT_TIMEOUT_MS = 5000;
const SQL_STATES = {
  invalidAuthorization: '28000',
  invalidPassword: '28P01',
  insufficientPrivilege: '42501',
  unknownDatabase: '3D000',
};
const URL_ADVICE =
  'Or name another server or login in .env:\n' +
  '  DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/voice_do_dev';

/** Returns DATABASE_URL, by default voice_do_dev on the local server as the current user. */
export function getDatabaseUrl(settings) {
  if (settings.DATABASE_URL) {
    if (!URL.canParse(settings.DATABASE_URL)) {
      throw new SetupError('DATABASE_URL must have the form postgres://USER:PASSWORD@HOST/NAME.');
    }
    return settings.DATABASE_URL;
  }
  const port = settings.PGPORT ?? '5432';
  const url = new URL(`postgres://localhost:${port}/voice_do_dev`);
  url.username = settings.PGUSER ?? userInfo().username;
  // Linux packages accept a login without a password only on the Unix socket.
  const host =
    settings.PGHOST ??
    SOCKET_DIRECTORIES.find(directory => existsSync(`${directory}/.s.PGSQL.${port}`));
  if (host) {
    url.searchParams.set('host', host);
  }
  return url.href;
}

function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function describeFix(error, { user, host, port }) {
  if (error.code === SQL_STATES.insufficientPrivilege) {
    return (
      `PostgreSQL does not let ${user} create databases. Allow it with:\n` +
      `  sudo -u postgres psql -c 'ALTER ROLE "${user}" CREATEDB'`
    );
  }
  const isLoginRefused =
    [SQL_STATES.invalidAuthorization, SQL_STATES.invalidPassword].includes(error.code) ||
    error.message.startsWith('SASL');
  if (isLoginRefused) {
    return (
      `PostgreSQL refused the login of ${user} (${error.message}). Create that role with:\n` +
      `  sudo -u postgres createuser --createdb ${user}`
    );
  }
  return (
    `PostgreSQL is not reachable at ${host}:${port} (${error.message || error.code}). ` +
    'Start it with:\n' +
    '  sudo service postgresql start     (Linux)\n' +
    '  brew services start postgresql    (macOS)'
  );
}

async function runStatement(connectionString, statement) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  try {
    await client.connect();
    await client.query(statement);
  } catch (error) {
    throw new SetupError(`${describeFix(error, client)}\n${URL_ADVICE}`, { cause: error });
  } finally {
    await client.end();
  }
}

function runAdminStatement(databaseUrl, statement) {
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.cause?.code !== SQL_STATES.unknownDatabase) {
      throw error;
    }
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runAdminStatement(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  }
}

/** Creates an empty database on the server that getDatabaseUrl(settings) names. */
export async function createTemporaryDatabase(settings) {
  const name = `voice_do_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDatabaseUrl(settings), name);
  await runAdminStatement(url, `CREATE DATABASE ${name}`);
  return { url, drop: () => runAdminStatement(url, `DROP DATABASE ${name} WITH (FORCE)`) };
}
