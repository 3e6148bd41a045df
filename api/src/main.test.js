import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { callerOf } from '../../dev/caller.js';
import { codeIn } from '../../dev/mailbox.js';
import { outcomeOf } from '../../test/support/answers.js';
import { slowChangeOf } from '../../test/support/database.js';
import { runEntry, startProductionServer } from '../../test/support/productionServer.js';
import { signInAt } from '../../test/support/signIn.js';
import { startSmtpServer } from '../../test/support/smtpServer.js';
import { scratchSpace } from '../../test/support/station.js';
import { stationForFile } from '../../test/support/stationForFile.js';

const station = stationForFile();
const running = [];
let empty, smtp;

beforeEach(async () => void ([empty, smtp] = await Promise.all([scratchSpace(), startSmtpServer()])));
afterEach(async () => {
  await Promise.all(running.splice(0).map((server) => server.kill()));
  await Promise.all([empty.discard(), smtp.close()]);
});

async function start(space) {
  const server = await startProductionServer({ ...space, smtpUrl: smtp.url });
  running.push(server);
  return { ...server, as: ({ token }) => callerOf(server.apiUrl, token) };
}

const createAdmin = ({ databaseUrl }, ...args) =>
  runEntry('createAdmin.js', { DATABASE_URL: databaseUrl }, args).ended;

test('a wrong setting stops the start with a line that names it', async () => {
  await expect(start({ ...empty, appSecret: 'short' })).rejects.toThrow(/:\nAPP_SECRET must be [^\n]*\n$/);
  await empty.discard();
  await expect(start(empty)).rejects.toThrow(/:\nDATABASE_URL cannot be used: [^\n]*\n$/);
});

test('two copies that start together on an empty database both come up', async () => {
  for (const { apiUrl } of await Promise.all([start(empty), start(empty)]))
    expect((await signInAt(apiUrl).open()).status).toBe(200);
});

test('the first admin signs in by real mail, and the log is JSON with no secret in it', async () => {
  expect((await createAdmin(empty, 'Manager@Sample.test', 'Sample', 'Manager')).code).toBe(0);
  const server = await start(empty);
  const visit = signInAt(server.apiUrl, { redirect_uri: `${server.url}/signed-in` });
  await visit.open();
  await visit.answer({ email: 'manager@sample.test' });
  const code = codeIn(smtp.lastTo('manager@sample.test'));
  const { grant, location } = await visit.answer({ code });
  await (await fetch(location)).text();
  const session = (await visit.trade(grant)).body;
  expect(await server.as(session).get('/me')).toMatchObject({ name: 'Sample Manager', role: 'admin' });

  const { output } = await server.stop();
  const paths = output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line).req?.path);
  expect(paths).toContain('/signed-in');
  for (const secret of [
    code,
    grant,
    session.token,
    visit.codeVerifier,
    visit.oauth.code_challenge,
    server.env.APP_SECRET,
  ])
    expect(output).not.toContain(secret);
});

test('create-admin restores a locked-out account, and explains itself when misused', async () => {
  const { email, id } = station.otherCha.user;
  await station.admin.patch(`/users/${id}`, { active: false });
  expect(await createAdmin(station, email)).toMatchObject({
    code: 1,
    output: expect.stringContaining('NAME: '),
  });
  await createAdmin(station, email, 'Sample Rescuer');
  const { items } = await station.admin.get('/users');
  expect(items.find((user) => user.email === email)).toMatchObject({
    id,
    role: 'admin',
    active: true,
    chaFirmId: null,
  });
  expect((await station.admin.get('/audit-events')).items[0]).toMatchObject({ entityId: id, userId: null });
  // A session from before the lock-out must not come back as an admin's.
  expect(await outcomeOf(station.otherCha.tries.get('/me'))).toBe('401 NO_SESSION');
});

test('test mails and invitations report the mail server’s answer, or that it is away', async () => {
  const admin = (await start(station)).as(station.admin);
  expect((await admin.post('/station/test-mail')).answer).toMatch(/^250 /);
  await smtp.close();
  const invited = { email: 'new@sample.test', name: 'Sample Newcomer', role: 'operator' };
  expect((await admin.tries.post('/station/test-mail')).body.message).toContain('ECONNREFUSED');
  expect(await outcomeOf(admin.tries.post('/users/invite', invited))).toBe('503 MAIL_AWAY');
  expect(await outcomeOf(station.admin.tries.post('/users/invite', invited))).toBe('201');
});

test('SIGTERM lets a request under way finish, then ends cleanly', async () => {
  const [server, box] = [await start(station), await station.boxAt('IN_YARD')];
  const colleague = await slowChangeOf(station.db, box, { consignee: 'Slow' });
  const shift = server
    .as(station.operator)
    .post(`/containers/${box.id}/movements`, { type: 'YARD_SHIFT', location: 'B-1' });
  await colleague.someoneWaits();
  const stopped = server.stop();
  await vi.waitUntil(() => server.output().includes('SIGTERM'), { timeout: 10_000 });
  await colleague.commit();
  expect([(await shift).location, (await stopped).code, (await station.read(box)).yardSlot]).toEqual([
    'B-1',
    0,
    'B-1',
  ]);
});
