import { expect, onTestFinished, test } from 'vitest';
import { callerFor } from '../../../dev/caller.js';
import { outcomeOf } from '../../../test/support/answers.js';
import { openStation } from '../../../test/support/station.js';
import { stationForFile } from '../../../test/support/stationForFile.js';

const station = stationForFile();
const invite = (name, fields, { admin } = station) =>
  admin.tries.post('/users/invite', { email: `${name}@sample.test`, name, role: 'operator', ...fields });
const newcomer = async (name, fields, at = station) => callerFor(at, (await invite(name, fields, at)).body);
const change = ({ user }, edits, admin = station.admin) =>
  outcomeOf(admin.tries.patch(`/users/${user.id}`, edits));

test('an invitation is mailed, can be sent again, and takes an address once in any letter case', async () => {
  const { body } = await invite('Gate');
  await station.admin.post(`/users/${body.id}/invite`);
  const mail = { to: 'gate@sample.test', text: expect.stringContaining(station.url) };
  expect([body.lastSignedInAt, station.mailer.messages.slice(-2)]).toMatchObject([null, [mail, mail]]);
  expect(await outcomeOf(invite('GATE'))).toBe('409 DUPLICATE email');
});

test('each change to an account bites on its next request', async () => {
  const [person, box] = [await newcomer('changing'), await station.add()];
  for (const [edits, saved, seen] of [
    [{ role: 'cha' }, '400 BAD_INPUT chaFirmId', '200'],
    [{ role: 'cha', chaFirmId: station.firms[1].id }, '200', '404 NOT_FOUND'],
    [{ role: 'admin', version: 1 }, '409 STALE_VERSION', '404 NOT_FOUND'],
    [{ chaFirmId: station.firms[0].id }, '200', '200'],
    [{ role: 'accounts', active: false }, '200', '403 ACCESS_NOT_GRANTED'],
  ])
    expect([await change(person, edits), await outcomeOf(person.tries.get(`/containers/${box.id}`))]).toEqual(
      [saved, seen],
    );
});

test('a lost phone’s session can be ended', async () => {
  const phone = await newcomer('unlucky');
  await station.admin.post(`/users/${phone.user.id}/end-sessions`);
  expect(await outcomeOf(phone.tries.get('/me'))).toBe('401 NO_SESSION');
});

test('a deactivated firm’s users are shut out, and it gets no new users or boxes', async () => {
  const firm = { name: 'Closing Agents (sample)', licenceNo: 'SAMPLE/9' };
  const { id: chaFirmId } = await station.admin.post('/cha-firms', firm);
  expect(await outcomeOf(station.admin.tries.post('/cha-firms', firm))).toBe('409 DUPLICATE licenceNo');
  const agent = await newcomer('agent', { role: 'cha', chaFirmId });
  await station.admin.patch(`/cha-firms/${chaFirmId}`, { active: false });
  expect(await outcomeOf(agent.tries.get('/me'))).toBe('403 ACCESS_NOT_GRANTED');
  expect(await outcomeOf(invite('late', { role: 'cha', chaFirmId }))).toBe('400 BAD_INPUT chaFirmId');
  await expect(station.add({ chaFirmId })).rejects.toThrow('This firm is deactivated.');
});

test('the last active admin stays, even when two step down at once', async () => {
  const own = await openStation();
  onTestFinished(own.close);
  const stepDown = (admin, edits) => change(admin, edits, admin);
  for (const edits of [{ active: false }, { role: 'operator' }])
    expect(await stepDown(own.admin, edits)).toBe('422 LAST_ADMIN');
  const admins = [own.admin, await newcomer('deputy', { role: 'admin' }, own)];
  expect((await Promise.all(admins.map((admin) => stepDown(admin, { active: false })))).sort()).toEqual([
    '200',
    '422 LAST_ADMIN',
  ]);
});
