import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { clientWith, isOutdatedPlan } from './client.js';
import { camelCaseColumns, types } from './values.js';

// Every query here is short, so starting workers or a compiler for one only slows it.
const SESSION = `set time zone 'UTC'; set max_parallel_workers_per_gather = 0; set jit = off`;

/** With `patienceMs`, a database that falls silent fails a statement after that long. */
export function connect(databaseUrl, { patienceMs } = {}) {
  const pool = new pg.Pool({
    Client: clientWith({ patienceMs }),
    connectionString: databaseUrl,
    application_name: 'tallyshed',
    onConnect: (client) => client.query(SESSION),
    types,
    max: 16,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    connectionTimeoutMillis: 5000,
    // A server copy that freezes must not keep a container locked.
    idle_in_transaction_session_timeout: 60_000,
  });
  // A lost connection also fails its query, which reports it. Unheard, these events would end the process.
  const leaveToTheQuery = () => {};
  pool.on('error', leaveToTheQuery).on('connect', (client) => client.on('error', leaveToTheQuery));

  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [camelCaseColumns],
  });
}

const PASSING_CODE =
  /^(08...|53...|57P0.|40001|40P01|25006|25P03|3D000|55000|ECONN\w+|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E\w+UNREACH)$/;
const LOST_CONNECTION = /^(Connection terminated|timeout exceeded when trying|Client .* is not queryable)/;

export const isDatabaseAway = (error) =>
  error.syscall === 'connect' ||
  PASSING_CODE.test(error.code) ||
  LOST_CONNECTION.test(error.message) ||
  isOutdatedPlan(error);
