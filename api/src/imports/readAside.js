import { Piscina } from 'piscina';
import { Refusal } from '../http/errors.js';
import { tooMuchWork } from './unreadable.js';

// Shorter than the time for which the database lets a transaction wait.
const SECONDS_TO_READ = 50;

const readers = new Piscina({
  filename: new URL('worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 60_000,
  resourceLimits: { maxOldGenerationSizeMb: 1536 },
});

/** Reads a file on another thread, so that a large or hostile one can neither stall the gate nor end the server. */
export async function readAside(task) {
  const { list, refusal } = await readers
    .run(task, { signal: AbortSignal.timeout(SECONDS_TO_READ * 1000) })
    .catch((error) => {
      throw error.name === 'AbortError' || error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? tooMuchWork() : error;
    });
  if (list) return list;
  const { status, code, message, ...more } = refusal;
  throw new Refusal(status, code, message, more);
}
