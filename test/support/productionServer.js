import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { freePort } from '../../dev/ports.js';

const START_WITHIN_MS = 50_000;

const pathOf = (relative) => fileURLToPath(new URL(relative, import.meta.url));

/**
 * Runs a production entry (`main.js` or `createAdmin.js`) with these settings and no others: it starts in this
 * folder, away from any `.env`. `ended` resolves to `{ code, signal, output }`.
 */
export function runEntry(entry, env, args = []) {
  const libpq = Object.entries(process.env).filter(([name]) => /^(PG[A-Z]+|USER|HOME)$/.test(name));
  const child = spawn(process.execPath, [pathOf(`../../api/src/${entry}`), ...args], {
    cwd: pathOf('.'),
    env: { ...Object.fromEntries(libpq), ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (output += text));

  const leaveNoOrphan = () => child.kill('SIGKILL');
  process.once('exit', leaveNoOrphan);
  const ended = once(child, 'close').then(([code, signal]) => {
    process.off('exit', leaveNoOrphan);
    return { code, signal, output };
  });
  return { child, ended, output: () => output };
}

/**
 * What `npm start` runs, once it answers on /health. Pass a `scratchSpace()`, or a station to run a second copy of it.
 * Copies, and restarts on the same `port`, share sessions only when they share `appSecret`.
 */
export async function startProductionServer({ databaseUrl, uploadDir, settings, ...given }) {
  const port = given.port ?? (await freePort());
  const url = `http://127.0.0.1:${port}`;
  const apiUrl = `${url}/api/v1`;
  const appSecret = given.appSecret ?? settings?.appSecret ?? randomBytes(32).toString('hex');
  const env = {
    DATABASE_URL: databaseUrl,
    UPLOAD_DIR: uploadDir,
    PUBLIC_URL: url,
    PORT: String(port),
    // With no mail server given, mail goes to a port where nothing listens.
    SMTP_URL: given.smtpUrl ?? `smtp://127.0.0.1:${await freePort()}`,
    MAIL_FROM: 'Tallyshed <tallyshed@sample.test>',
    APP_SECRET: appSecret,
    ...given.env,
  };
  const { child, ended, output } = runEntry('main.js', env);
  const endWith = (signal) => () => {
    child.kill(signal);
    return ended;
  };
  const [stop, kill] = ['SIGTERM', 'SIGKILL'].map(endWith);

  const isHealthy = async () => (await fetch(`${apiUrl}/health`).catch(() => null))?.ok;
  const deadline = Date.now() + START_WITHIN_MS;
  // Its own log says that it listens, so nothing else that took the port is ever asked.
  while (!output().includes('Server listening') || !(await isHealthy())) {
    if (child.exitCode !== null || Date.now() > deadline)
      throw new Error(`The server did not start:\n${(await kill()).output}`);
    await pause(50);
  }
  return {
    url,
    apiUrl,
    port,
    env,
    settings: { publicUrl: url, appSecret },
    pid: child.pid,
    output,
    stop,
    kill,
  };
}
