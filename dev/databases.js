import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { environment, SettingsError } from '../api/src/settings.js';

// Debian and Ubuntu trust a local user on the socket, but ask for a password over TCP.
const SOCKET = '/var/run/postgresql';
const localServer = () =>
  `postgres://${encodeURIComponent(userInfo().username)}@localhost/${existsSync(SOCKET) ? `?host=${SOCKET}` : ''}`;

/** Takes only the server and login from DATABASE_URL, so that sample accounts never reach real data. */
export const databaseUrlOf = (name) =>
  (environment().DATABASE_URL || localServer()).replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

const HOW_TO_FIX = `Start PostgreSQL and give yourself a login that may create databases:
  sudo -u postgres createuser --createdb "$USER"
Or set DATABASE_URL to another server.`;

export async function onServer(statement, values) {
  const url = databaseUrlOf('postgres');
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return (await client.query(statement, values)).rows;
  } catch (error) {
    const address = url.replace(/(\/\/[^:/]*):[^/]*@/, '$1:***@');
    throw new SettingsError(
      `Cannot use PostgreSQL at ${address}: ${error.message || error.code}\n${HOW_TO_FIX}`,
    );
  } finally {
    await client.end();
  }
}

export const databaseExists = async (name) =>
  (await onServer('select from pg_database where datname = $1', [name])).length > 0;

export const dropDatabase = (name) =>
  onServer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);

export async function createDatabase(name) {
  await onServer(`create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`);
  return databaseUrlOf(name);
}
