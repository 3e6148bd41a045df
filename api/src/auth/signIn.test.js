import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { callerOf } from '../../../dev/caller.js';
import { startLocalServer } from '../../../dev/localServer.js';
import { codeIn } from '../../../dev/mailbox.js';
import { atOnce, outcomeOf, statusCounts } from '../../../test/support/answers.js';
import { contentsOf } from '../../../test/support/database.js';
import { signIn, signInAt } from '../../../test/support/signIn.js';
import { stationForFile } from '../../../test/support/stationForFile.js';
import { after } from '../../../test/support/visits.js';

const EMAIL = 'operator@sample.test';
const station = stationForFile();
const lastMailTo = (address) => station.mailer.messages.findLast(({ to }) => to === address);
const wait = (span) => station.travelTo(after(span, station.clock()));

async function askForCode(email = EMAIL, request) {
  const visit = signInAt(station.apiUrl, request);
  const asked = await visit.answer({ email });
  return { ...visit, asked, code: codeIn(station.mailer.messages.at(-1)) };
}

// Each test starts with fresh hourly allowances.
beforeEach(() => wait({ hours: 2 }));

test('a mailed code and the PKCE verifier give a session, and each works once', async () => {
  const { answer, open, trade, code } = await askForCode(' Operator@Sample.TEST ');
  expect((await open()).page).toContain('name="code"');
  const { location, grant, headers } = await answer({ code: ` ${code.slice(0, 4)} ${code.slice(4)}` });
  expect([location, headers.get('set-cookie')]).toEqual([
    `tallyshed://signed-in?code=${grant}&state=state-1`,
    null,
  ]);
  expect((await answer({ code })).grant).toBeNull();

  const { token, user } = (await trade(grant)).body;
  expect(user).toMatchObject({ email: EMAIL, role: 'operator', chaFirmId: null });
  expect(await callerOf(station.apiUrl, token).get('/me')).toEqual(user);
  expect(await outcomeOf(trade(grant))).toBe('400 SIGN_IN_EXPIRED');
});

test.each([
  ['another verifier', { codeVerifier: 'x'.repeat(43) }, 0],
  ['another redirect', { redirectUri: 'tallyshed://elsewhere' }, 0],
  ['ten minutes gone', {}, 10],
])('a grant is refused with %s', async (_, fields, minutes) => {
  const { answer, trade, code } = await askForCode();
  const { grant } = await answer({ code });
  await wait({ minutes });
  expect(await outcomeOf(trade(grant, fields))).toBe('400 SIGN_IN_EXPIRED');
});

test.each([
  { redirect_uri: 'otherapp://signed-in' },
  { redirect_uri: 'tallyshed://signed-in/more' },
  { code_challenge_method: 'plain' },
  { code_challenge: '' },
  { client_id: 'other' },
])('the page refuses %j', async (request) => {
  const { open, asked } = await askForCode(EMAIL, request);
  expect([(await open()).status, asked.status]).toEqual([400, 400]);
});

test.each([
  [4, 9, true],
  [5, 0, false],
  [0, 10, false],
])('after %i wrong tries at once and %i minutes, the code works: %s', async (tries, minutes, works) => {
  const { answer, code } = await askForCode();
  await atOnce(tries, () => answer({ code: '1' }));
  await wait({ minutes });
  expect(Boolean((await answer({ code })).grant)).toBe(works);
});

test('a code opens only the sign-in, and the address, that it was sent for', async () => {
  const [first, second] = [await askForCode(), await askForCode()];
  await second.answer({ email: 'admin@sample.test' });
  for (const { answer } of [first, second]) expect((await answer({ code: second.code })).grant).toBeNull();
});

test('unknown and inactive addresses get the same page, and hear why only once the mailbox is proven', async () => {
  await station.admin.patch(`/users/${station.accounts.user.id}`, { active: false });
  const { oauth } = signInAt(station.apiUrl);
  const pageFor = async (name) =>
    (await askForCode(`${name}@sample.test`, oauth)).asked.page.replace(`<b>${name}`, '');
  for (const name of ['stranger', 'accounts']) {
    expect(await pageFor(name)).toBe(await pageFor('operator'));
    expect(await signIn(station.apiUrl, `${name}@sample.test`, lastMailTo)).toMatchObject({
      status: 403,
      body: { code: 'ACCESS_NOT_GRANTED', message: 'Access not granted, contact your station admin.' },
    });
  }
});

test('two server copies share the limits on codes and tries', async () => {
  const { databaseUrl, uploadDir, mailer, settings } = station;
  const copy = await startLocalServer({
    databaseUrl,
    uploadDir,
    mailer,
    settings: { appSecret: settings.appSecret },
  });
  onTestFinished(copy.close);
  const either = (index, request) => signInAt([station, copy][index % 2].apiUrl, request);

  const { oauth, answer, code } = await askForCode();
  await atOnce(5, (index) => either(index, oauth).answer({ code: '1' }));
  expect((await answer({ code })).grant).toBeNull();
  expect(statusCounts(await atOnce(14, (index) => either(index).answer({ email: EMAIL })))).toEqual({
    200: 9,
    429: 5,
  });
  await wait({ hours: 1 });
  expect((await askForCode()).asked.status).toBe(200);
});

test('mail to strangers is capped in all, unseen and at no cost to staff', async () => {
  const before = station.mailer.messages.length;
  const answers = await atOnce(40, (index) =>
    signInAt(station.apiUrl).answer({ email: `nobody${index}@sample.test` }),
  );
  expect([statusCounts(answers), station.mailer.messages.length - before]).toEqual([{ 200: 40 }, 30]);
  expect(await outcomeOf(signIn(station.apiUrl, EMAIL, lastMailTo))).toBe('200');
});

test('fifty people behind one IP address all sign in', async () => {
  const emails = Array.from({ length: 50 }, (_, index) => `hand${index}@sample.test`);
  for (const email of emails)
    await station.admin.post('/users/invite', { email, name: 'Sample Hand', role: 'operator' });
  expect(
    statusCounts(await atOnce(50, (index) => signIn(station.apiUrl, emails[index], lastMailTo))),
  ).toEqual({ 200: 50 });
});

test('with mail away the page says so, and trying again locks nobody out', async () => {
  const send = vi.spyOn(station.mailer, 'send').mockRejectedValue(new Error('535 Wrong password'));
  onTestFinished(() => send.mockRestore());
  for (let tries = 0; tries < 12; tries++) {
    const { status, page } = (await askForCode()).asked;
    expect([status, page.includes('could not be sent'), page.includes('Wrong password')]).toEqual([
      503,
      true,
      false,
    ]);
  }
  send.mockRestore();
  expect(await outcomeOf(signIn(station.apiUrl, EMAIL, lastMailTo))).toBe('200');
});

test('codes, grants and tokens are stored only as hashes', async () => {
  const stored = async () => JSON.stringify(await contentsOf(station.db));
  const { answer, trade, code } = await askForCode();
  expect(await stored()).not.toContain(code);
  const { grant } = await answer({ code });
  expect(await stored()).not.toContain(grant);
  const { token } = (await trade(grant)).body;
  expect(await stored()).not.toContain(token);
});

test('markup stays text on the page and in the mail', async () => {
  const markup = '"><marquee>';
  await station.admin.patch('/station', {
    name: markup,
    version: (await station.admin.get('/station')).version,
  });
  const { asked, answer } = await askForCode(EMAIL, { state: markup });
  await station.admin.post('/users/invite', { email: 'markup@sample.test', name: markup, role: 'operator' });
  const mails = [EMAIL, 'markup@sample.test'].map((address) => lastMailTo(address).html);
  for (const html of [asked.page, (await answer({ email: markup })).page, ...mails])
    expect([html.includes('marquee'), html.includes('<marquee')]).toEqual([true, false]);
});
