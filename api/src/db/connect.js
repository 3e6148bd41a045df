import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

const { builtins } = pg.types;

/** Rows carry what the API sends: dates as written, instants in ISO 8601, decimals as strings. */
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.DATE, (date) => date);
types.setTypeParser(builtins.TIMESTAMPTZ, (instant) => new Date(instant).toISOString());
types.setTypeParser(builtins.INT8, Number);

// pg's own query_timeout would hand the connection back to the pool still busy, its transaction open.
const hangingUpAfter = (patienceMs) =>
  class extends pg.Client {
    query(...statement) {
      const timer = setTimeout(() => this.end(), patienceMs);
      return super.query(...statement).finally(() => clearTimeout(timer));
    }
  };

/** With `patienceMs`, a database that falls silent fails a statement after that long. */
export function connect(databaseUrl, { patienceMs } = {}) {
  const pool = new pg.Pool({
    Client: patienceMs && hangingUpAfter(patienceMs),
    connectionString: databaseUrl,
    application_name: 'tallyshed',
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
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

const PASSING_CODE =
  /^(08...|53...|57P0.|40001|40P01|25006|25P03|3D000|55000|ECONN\w+|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E\w+UNREACH)$/;
const LOST_CONNECTION = /^(Connection terminated|timeout exceeded when trying|Client .* is not queryable)/;

export const isDatabaseAway = (error) =>
  error.syscall === 'connect' || PASSING_CODE.test(error.code) || LOST_CONNECTION.test(error.message);
