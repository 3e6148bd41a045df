import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { recordedOnce, shift } from '../../../test/support/entries.js';
import { checkpoint, delayedAt, goodSignal, noSignal } from '../../../test/support/networks.js';
import { offlinePhoneOf, phoneOf, restartOffline } from '../../../test/support/phone.js';
import { stationForFile } from '../../../test/support/stationForFile.js';
import { after } from '../../../test/support/visits.js';
import { setDraftPart } from './drafts.js';
import { restoreSession } from './session.js';

const station = stationForFile();

const visitsOn = (app) => app.state().workingSet.visits;

/** Starts a refresh that the server answers now, and gives the way to let that answer arrive. */
async function refreshOnItsWay(phone, app) {
  const slow = checkpoint();
  phone.network = delayedAt(slow);
  const round = app.sync();
  await slow.reached;
  phone.network = goodSignal;
  return () => Promise.all([slow.release(), round]);
}

async function newUser(role, chaFirmId) {
  const invitation = { email: `${randomUUID()}@sample.test`, name: 'Sample User', role, chaFirmId };
  const user = await station.admin.post('/users/invite', invitation);
  return { user, change: (fields) => station.admin.patch(`/users/${user.id}`, fields) };
}

describe('the saved cache', () => {
  it('opens the app with no network, as it last was', async () => {
    await station.boxAt('DESTUFFED');
    await station.manifest(await station.add({ loadType: 'LCL' }), 2);
    const phone = await phoneOf(station);
    const { workingSet, session, link } = phone.state();
    await restartOffline(phone);

    const withoutLinks = (value) =>
      JSON.parse(JSON.stringify(value), (key, each) =>
        /^(containerId|destuffId|voidedAt)$/.test(key) ? undefined : each,
      );
    expect(phone.state().workingSet).toEqual(withoutLinks(workingSet));
    expect(phone.state()).toMatchObject({ session, link });
  });

  it.each([/^multiSet/, /^setItem.*:head/])('misses no change after a crash at %s', async (crashAt) => {
    const box = await station.boxAt('CLEARED', { loadType: 'LCL' });
    const phone = await phoneOf(station);
    await station.destuff(box);
    phone.beforeDeviceCall = (call) => crashAt.test(call) && phone.kill();
    await phone.sync();
    await restartOffline(phone);
    expect(phone.visit(box).number).toBe(box.number);

    phone.network = goodSignal;
    await phone.sync();
    expect(phone.visit(box)).toMatchObject({ status: 'DESTUFFED', cargoLines: [{ packages: 10 }] });
  });

  it('misses no change when a tab crashes while writing over a newer tab’s rows', async () => {
    const box = await station.add();
    const phone = await phoneOf(station);
    const olderTab = await phone.openTab();
    const arrive = await refreshOnItsWay(phone, olderTab);
    await station.move(box, 'PORT_LOADING');
    await phone.sync();
    let rowsWritten = false;
    phone.beforeDeviceCall = (call) =>
      rowsWritten ? olderTab.kill() : (rowsWritten = call.startsWith('multiSet'));
    await arrive();
    await phone.restart();
    await phone.sync();

    expect([rowsWritten, phone.visit(box).status]).toEqual([true, 'LOADED']);
  });

  it('is rewritten only where it changed, though two tabs take turns', async () => {
    const box = await station.add();
    const phone = await phoneOf(station);
    const [tab, written] = [await phone.openTab(), []];
    phone.beforeDeviceCall = (call) =>
      /^(multiSet|setItem)/.test(call) && written.push(...(call.match(/(visits|lines):/g) ?? []));
    await station.move(box, 'PORT_LOADING');
    for (const app of [phone, tab, phone, tab]) await app.sync();

    expect(written).toEqual(['visits:', 'lines:']);
  });

  it('goes at sign-out, even from a tab in mid-refresh, while the queue and drafts stay', async () => {
    const box = await station.boxAt('IN_YARD');
    const phone = await phoneOf(station);
    const tab = await phone.openTab();
    const arrive = await refreshOnItsWay(phone, tab);
    phone.network = noSignal;
    await phone.save(box, shift());
    await phone.run(setDraftPart('count', 'a', 1));
    await phone.signOut();
    const kinds = () => phone.disk.keysWith('').map((key) => key.split(':')[1]);
    expect([visitsOn(phone), kinds()]).toEqual([[], ['queue', 'draft']]);

    await arrive();
    await tab.run(restoreSession());
    expect([visitsOn(tab), kinds()]).toEqual([[], ['queue', 'draft']]);
  });
});

describe('a refresh drops', () => {
  const [FIRM_A, FIRM_B] = [0, 1].map((index) => () => ({ chaFirmId: station.firms[index].id }));
  const reassign = (_person, { id, version }) =>
    station.admin.patch(`/containers/${id}`, { version, ...FIRM_B() });

  it.each([
    ['what an old role saw', 'operator', (person) => person.change({ role: 'cha', ...FIRM_B() })],
    ['what an old firm saw', 'cha', (person) => person.change(FIRM_B())],
    ['a box that went to another firm', 'cha', reassign],
  ])('%s', async (_name, role, change) => {
    const [box, person] = [
      await station.add(),
      await newUser(role, role === 'cha' ? FIRM_A().chaFirmId : null),
    ];
    const phone = await phoneOf(station, person);
    expect(phone.visit(box).id).toBe(box.id);
    await change(person, box);
    await phone.sync();
    expect(phone.visit(box)).toBeUndefined();

    await restartOffline(phone);
    expect(phone.state().workingSet.setup).toBeTruthy();
    expect([...phone.disk.rows.values()].join()).not.toContain(box.number);
  });

  it('a visit that closed before the station’s midnight, and keeps a delivered box that is still on site', async () => {
    // The sample station is in India, whose midnight is at 18:30 UTC.
    const evening = `${after({ days: 1 }, station.clock()).slice(0, 10)}T18:20:00.000Z`;
    await station.travelTo(evening);
    const [gone, empty] = [await station.boxAt('DELIVERED'), await station.boxAt('DESTUFFED')];
    await station.invoice(empty);
    await station.deliver(empty, { cargoLineId: empty.cargoLines[0].id, packages: 10 });
    const phone = await phoneOf(station);
    await phone.sync();
    expect(phone.visit(gone).status).toBe('DELIVERED');

    await station.travelTo(after({ minutes: 11 }, evening));
    await phone.sync();
    await restartOffline(phone);
    expect([phone.visit(gone), phone.visit(empty).status]).toEqual([undefined, 'DELIVERED']);
  });
});

it('never puts one tab’s promoted user beside the token of whoever signed in from another', async () => {
  const [box, person] = [await station.boxAt('IN_YARD'), await newUser('operator')];
  const phone = await offlinePhoneOf(station, person);
  await person.change({ role: 'admin' });
  const arrive = await refreshOnItsWay(phone, await phone.openTab());
  phone.network = noSignal;
  await phone.save(box, shift());
  await phone.signOut();
  await phone.signIn(station.operator);
  await arrive();
  await phone.restart();

  expect([phone.state().session.user.id, phone.queue()]).toEqual([station.operator.user.id, []]);
  await phone.signIn(person);
  expect(await recordedOnce(station, phone)).toBe(1);
});
