import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { environment, runCommand, SettingsError } from '../api/src/settings.js';
import { createDatabase, databaseExists, databaseUrlOf, dropDatabase, onServer } from './databases.js';
import { startLocalServer } from './localServer.js';
import { codeIn, createMailbox, serveMailbox } from './mailbox.js';
import { freePort } from './ports.js';
import { SAMPLE_USERS } from './sample/setup.js';
import { loadSampleStation } from './sample/station.js';

const DATABASE = 'tallyshed_dev';
const inRepository = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));
const uploadDir = inRepository('.dev-data/uploads');

/** The database gets its name only when the sample is whole, so an interrupted first start leaves nothing behind. */
async function createSampleDatabase() {
  console.log('Loading the sample station…');
  const loading = `${DATABASE}_loading`;
  await dropDatabase(loading);
  const server = await startLocalServer({ databaseUrl: await createDatabase(loading), uploadDir });
  await loadSampleStation(server);
  await server.close();
  await onServer(`alter database ${loading} rename to ${DATABASE}`);
}

/** Kept between starts, so that a restart signs nobody out. */
function appSecret() {
  const file = inRepository('.dev-data/secret');
  mkdirSync(uploadDir, { recursive: true });
  if (!existsSync(file)) writeFileSync(file, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFileSync(file, 'utf8');
}

function lanAddress() {
  const found = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!found) throw new SettingsError('--lan needs this computer to be on a network.');
  return found.address;
}

function startMetro({ lan, port, phoneApiUrl, browserApiUrl }) {
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  const quiet = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
  return spawn(
    process.execPath,
    ['--dns-result-order=ipv4first', expo, 'start', '--port', port, lan ? '--lan' : '--localhost'],
    {
      cwd: inRepository('mobile'),
      stdio: ['ignore', 'inherit', 'inherit'],
      env: { ...quiet, ...process.env, API_URL: phoneApiUrl, EXPO_PUBLIC_API_URL: browserApiUrl },
    },
  );
}

await runCommand(async () => {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const address = lan ? lanAddress() : '127.0.0.1';
  if (!(await databaseExists(DATABASE))) await createSampleDatabase();

  const [port, appPort, mailPort] = await Promise.all(
    [Number(environment().PORT || 4000), 8081, 8025].map((wanted) => freePort(wanted)),
  );
  const [appUrl, expoGoUrl] = [`http://localhost:${appPort}`, `exp://${address}:${appPort}`];
  const mailer = createMailbox((mail) =>
    console.log(`\nMail to ${mail.to}: ${mail.subject}\n${codeIn(mail) ?? mail.text}\n`),
  );
  const inbox = await serveMailbox(mailer, mailPort);
  const server = await startLocalServer({
    databaseUrl: databaseUrlOf(DATABASE),
    uploadDir,
    mailer,
    port,
    host: lan ? '0.0.0.0' : address,
    settings: { publicUrl: `http://${address}:${port}`, appSecret: appSecret() },
    otherApps: [`${appUrl}/signed-in`, `http://127.0.0.1:${appPort}/signed-in`, `${expoGoUrl}/--/signed-in`],
    // Invitations link to the server, and here the app is Metro's to serve.
    prepare: (app) => app.get('/', { schema: { hide: true } }, (_request, reply) => reply.redirect(appUrl)),
  });
  const metro = startMetro({
    lan,
    port: appPort,
    phoneApiUrl: server.apiUrl,
    browserApiUrl: `http://localhost:${port}/api/v1`,
  });

  console.log(`
Tallyshed is running with sample data. Ctrl-C stops it.

  App       ${appUrl}
  Expo Go   ${lan ? expoGoUrl : 'npm run dev -- --lan'}
  Mailbox   http://127.0.0.1:${mailPort}
  API       ${server.apiUrl}

Sign in as one of these. The code appears here and in the mailbox.

${Object.values(SAMPLE_USERS)
  .map(({ email, name }) => `  ${email.padEnd(24)}${name}`)
  .join('\n')}
`);

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => metro.kill());
  process.on('exit', () => metro.kill());
  metro.on('exit', async (code) => {
    inbox.close();
    await server.close();
    process.exit(code ?? 0);
  });
});
