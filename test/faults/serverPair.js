import { onServer } from '../../dev/databases.js';
import { startProductionServer } from '../support/productionServer.js';

/** Two production servers on a station's throw-away database, and the harm that can be done to them. */
export async function startServerPair(station) {
  const copies = await Promise.all([0, 1].map(() => startProductionServer(station)));
  const [harm, outputs] = [{ kills: 0, cuts: 0 }, []];

  return {
    harm,
    /** Null while that copy is down, so that nothing is sent to a port that it no longer holds. */
    apiUrlOf: (index) => copies[index]?.apiUrl,
    async killAndRestart() {
      const index = harm.kills++ % 2;
      const [copy] = copies.splice(index, 1, null);
      outputs.push((await copy.kill()).output);
      copies[index] = await startProductionServer(station);
    },
    async cutConnections() {
      harm.cuts++;
      await onServer(
        `select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and application_name = 'tallyshed'`,
        [station.databaseName],
      );
    },
    /** Gives the log lines of every 500 that a copy answered. */
    async stop() {
      for (const copy of copies.splice(0)) outputs.push((await copy?.stop())?.output);
      return outputs.join('\n').match(/^.*"SERVER_FAULT".*$/gm) ?? [];
    },
  };
}
