import { describe, expect, it } from 'vitest';
import { delivery, inbound, labelOf, recordedOnce, shift, tally } from '../../../test/support/entries.js';
import {
  answering,
  answeringHtml,
  goodSignal,
  losingReplies,
  noSignal,
  onlyFor,
  serverFault,
  wifiPortal,
} from '../../../test/support/networks.js';
import { offlinePhoneOf, phoneOf } from '../../../test/support/phone.js';
import { stationForFile } from '../../../test/support/stationForFile.js';
import { countEveryonesEntries } from './queue.js';

const station = stationForFile();

const statesOf = (phone) => phone.queue().map(({ state }) => state);
const expireSessions = () =>
  station.db.deleteFrom('sessions').where('userId', '=', station.spare.user.id).execute();

/** An operator whose sessions a test may end. */
async function spareOperator() {
  const invitation = { email: 'spare@sample.test', name: 'Sample Relief', role: 'operator' };
  return (station.spare ??= { user: await station.admin.post('/users/invite', invitation) });
}

describe('every entry is recorded once, in order, under its author', () => {
  it('when each reply is lost after the server committed', async () => {
    const box = await station.boxAt('CLEARED', { loadType: 'LCL' });
    await station.invoice(box);
    const [phone, counted] = [await offlinePhoneOf(station), tally({ photos: 1 })];
    for (const entry of [shift({ photos: 2 }), counted, delivery(counted.body.lines[0], 4)])
      await phone.save(box, entry);

    const heard = new Set();
    phone.network = (call, pass) => (heard.size < heard.add(call).size ? losingReplies(call, pass) : pass());
    for (let round = 0; round < 8; round++) await phone.sync();

    expect(await recordedOnce(station, phone)).toBe(3);
    expect(phone.visit(box).cargoLines[0].deliveredPackages).toBe(4);
    expect(phone.photos.size).toBe(0);
  });

  it('when the session expires with work waiting, and the same user signs in again', async () => {
    const box = await station.add();
    const phone = await offlinePhoneOf(station, await spareOperator());
    for (const entry of inbound({ photos: 1 })) await phone.save(box, entry);
    await expireSessions();
    phone.network = goodSignal;
    await phone.sync();

    expect(phone.state().session).toMatchObject({ user: null, notice: expect.stringMatching(/has ended/) });
    expect(await phone.run(countEveryonesEntries())).toBe(3);
    await phone.signIn(station.spare);
    expect(await recordedOnce(station, phone)).toBe(3);
  });

  it('when the session ends between the entries of one tap', async () => {
    const box = await station.add();
    const phone = await phoneOf(station, await spareOperator());
    await expireSessions();
    for (const entry of inbound()) expect(await phone.save(box, entry)).toBeNull();

    await phone.signIn(station.spare);
    expect(await recordedOnce(station, phone)).toBe(3);
  });

  it.each([
    ['no signal', noSignal, /No connection/],
    ['a Wi-Fi portal', wifiPortal, /Wi-Fi may need a sign-in/],
    ['a portal that answers in JSON', () => Response.json({ ok: true }), /Wi-Fi may need a sign-in/],
    ['a portal that answers 403', answeringHtml(403), /Wi-Fi may need a sign-in/],
    ['a proxy with no server behind it', answeringHtml(502), /server is not answering/],
    ['a database that is away', answering(503, 'DATABASE_AWAY'), /DATABASE_AWAY/],
  ])('when sending meets %s 50 times running', async (_name, network, problem) => {
    const box = await station.add();
    const phone = Object.assign(await phoneOf(station), { network });
    for (const entry of inbound({ photos: 1 })) expect(await phone.save(box, entry)).toBeNull();
    for (let round = 0; round < 50; round++) await phone.sync();

    expect(statesOf(phone)).toEqual(['waiting', 'waiting', 'waiting']);
    expect(phone.state().link.problem).toMatch(problem);
    expect(await recordedOnce(station, phone)).toBe(3);
    expect(phone.state().link.problem).toBeNull();
  });

  it.each(['/movements ', '/uploads ', '/photos '])('when the app is killed during POST %s', async (path) => {
    const box = await station.boxAt('IN_YARD');
    const phone = await offlinePhoneOf(station);
    for (const photos of [3, 1]) await phone.save(box, shift({ photos }));
    phone.network = onlyFor(path, (_call, pass) => pass().finally(phone.kill));
    await phone.sync();
    await phone.restart();

    expect(phone.queue()).toHaveLength(2);
    expect(await recordedOnce(station, phone)).toBe(2);
  });

  it('when one is rejected: its container waits, others go, and all go once it is fixed', async () => {
    const [box, other] = [await station.boxAt('DESTUFFED'), await station.boxAt('IN_YARD')];
    await station.invoice(box);
    const [phone, [line]] = [await offlinePhoneOf(station), box.cargoLines];
    await phone.save(box, delivery(line, 6));
    await phone.save(box, shift({ photos: 1 }));
    await phone.save(other, shift());
    await station.deliver(box, { cargoLineId: line.id, packages: 5 });
    phone.network = goodSignal;
    await phone.sync();
    await phone.restart();

    expect(phone.queue()).toMatchObject([
      { state: 'failed', body: { packages: 6 }, refusal: { message: 'This line has only 5 packages left.' } },
      { state: 'waiting', containerId: box.id },
    ]);
    const [failed] = phone.queue();
    await expect(phone.save(box, delivery(line, 7), failed)).rejects.toThrow(/only 5/);
    await phone.save(box, delivery(line, 5), failed);
    expect(await recordedOnce(station, phone)).toBe(3);
  });

  it('when another user signs in on the same phone, and then the first returns', async () => {
    const [box, other] = [await station.boxAt('IN_YARD'), await station.boxAt('IN_YARD')];
    const phone = await offlinePhoneOf(station);
    await phone.save(box, shift({ photos: 1 }));
    await phone.signOut();
    phone.network = goodSignal;
    await phone.signIn(station.admin);
    await phone.sync();

    expect(phone.queue()).toEqual([]);
    expect(phone.visit(box).yardSlot).toBe(box.yardSlot);
    await phone.save(other, shift({ photos: 1 }));
    await phone.sync();
    await phone.signOut();
    await phone.signIn(station.operator);
    expect(await recordedOnce(station, phone)).toBe(2);
  });

  it('when entries are saved in the same instant, from two tabs', async () => {
    const box = await station.boxAt('IN_YARD');
    const phone = await offlinePhoneOf(station);
    const tabs = [phone, await phone.openTab()];
    await Promise.all([...tabs, ...tabs].map((tab) => tab.save(box, shift({ photos: 1 }))));
    phone.network = goodSignal;
    await Promise.all(tabs.map((tab) => tab.sync()));

    expect(await recordedOnce(station, phone)).toBe(4);
  });

  it.each([
    ['a lost request', noSignal],
    ['429', answering(429, 'TOO_MANY')],
    ['500', serverFault],
  ])('when the first meets %s while later ones wait', async (_name, fault) => {
    const boxes = [await station.boxAt('IN_YARD'), await station.boxAt('IN_YARD')];
    const phone = await offlinePhoneOf(station);
    for (const box of [...boxes, ...boxes]) await phone.save(box, shift({ photos: 1 }));
    await phone.sync();
    phone.network = onlyFor('POST', fault, 1);
    await phone.sync();

    expect(statesOf(phone)).toEqual(Array(4).fill('waiting'));
    expect(await recordedOnce(station, phone)).toBe(4);
  });

  it.each([
    ['500', serverFault, /SERVER_FAULT/],
    ['a proxy’s 413', answeringHtml(413), /too large/],
  ])('when one keeps getting %s, which holds back only its container', async (_name, fault, problem) => {
    const [box, other] = [await station.boxAt('IN_YARD'), await station.boxAt('IN_YARD')];
    const [phone, unlucky] = [await offlinePhoneOf(station), shift()];
    await phone.save(box, unlucky);
    for (const each of [box, other]) await phone.save(each, shift());
    phone.network = onlyFor(labelOf(unlucky.body), fault);
    for (let round = 0; round < 5; round++) await phone.sync();

    expect(phone.queue()).toMatchObject([
      { containerId: box.id, state: 'waiting', problem: expect.stringMatching(problem) },
      { containerId: box.id, state: 'waiting' },
    ]);
    expect(await recordedOnce(station, phone)).toBe(3);
  });

  it('when its author loses access and is given it back', async () => {
    const box = await station.boxAt('IN_YARD');
    const phone = await offlinePhoneOf(station, await spareOperator());
    const setActive = (active) => station.admin.patch(`/users/${phone.user.id}`, { active });
    await phone.save(box, shift());
    await setActive(false);
    phone.network = goodSignal;
    await phone.sync();
    await setActive(true);

    expect(phone.state().session.user).toBeNull();
    await phone.signIn(station.spare);
    expect(await recordedOnce(station, phone)).toBe(1);
  });
});
