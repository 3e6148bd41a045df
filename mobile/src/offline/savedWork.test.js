import { describe, expect, it } from 'vitest';
import { movement, recordedOnce, shift, tally } from '../../../test/support/entries.js';
import { answering, goodSignal, onlyFor } from '../../../test/support/networks.js';
import { failingAt, offlinePhoneOf, phoneOf } from '../../../test/support/phone.js';
import { stationForFile } from '../../../test/support/stationForFile.js';
import { dropDraft, movementDraftOf, rereadDrafts, setDraftPart, tallyDraftOf } from './drafts.js';
import { DEVICE_FULL } from './savedWork.js';

const station = stationForFile();

async function boxAndPhone() {
  const box = await station.boxAt('IN_YARD');
  return { box, phone: await offlinePhoneOf(station) };
}

describe('a full device', () => {
  it('gives up the cached lines for new work, and still opens offline', async () => {
    const { box, phone } = await boxAndPhone();
    phone.disk.capacity = phone.disk.used;
    await phone.save(box, shift({ location: 'B-02' }));
    await phone.restart();

    expect(phone.visit(box)).toMatchObject({ yardSlot: 'B-02', linesMissing: true });
    expect(phone.state().workingSet.partial).toBe(true);
  });

  it('says so once only work is left, loses none of it, and can still send it all', async () => {
    const { box, phone } = await boxAndPhone();
    phone.disk.capacity = phone.disk.used;
    const fill = async () => {
      while (phone.saved.length < 200) await phone.save(box, shift({ photos: 1, driver: 'D'.repeat(100) }));
    };
    await expect(fill()).rejects.toThrow(DEVICE_FULL);
    expect(phone.disk.keysWith(':cache:')).toEqual([]);
    expect(phone.queue()).toHaveLength(phone.saved.length);

    phone.disk.capacity = phone.disk.used;
    expect(await recordedOnce(station, phone)).toBeGreaterThan(5);
  });

  it('refuses a photo that it cannot keep', async () => {
    const { box, phone } = await boxAndPhone();
    phone.beforeDeviceCall = failingAt(/^keep/);

    await expect(phone.save(box, shift({ photos: 1 }))).rejects.toThrow(DEVICE_FULL);
  });

  it('lets other containers’ entries go when it has no room for a refusal', async () => {
    const overtaken = await station.add();
    const { box, phone } = await boxAndPhone();
    await phone.save(overtaken, movement('PORT_LOADING'));
    await phone.save(box, shift());
    await station.move(overtaken, 'PORT_LOADING');
    Object.assign(phone, { network: goodSignal, beforeDeviceCall: failingAt(/^(setItem|multiSet)/) });
    await phone.sync();

    expect(phone.queue()).toMatchObject([{ containerId: overtaken.id }]);
  });
});

it('refuses an entry that Android could save but never read back', async () => {
  const { box, phone } = await boxAndPhone();

  await expect(phone.save(box, shift({ driver: 'क'.repeat(700_000) }))).rejects.toThrow(/too large/);
  expect(phone.disk.keysWith(':queue:')).toEqual([]);
});

describe('a failed read is not an empty queue', () => {
  it.each([/^getAllKeys/, /^multiGet.*:queue:/])('in a round or at the start: %s', async (calls) => {
    const { box, phone } = await boxAndPhone();
    await phone.save(box, shift());
    phone.beforeDeviceCall = failingAt(calls);
    await phone.sync();

    expect(phone.queue()).toHaveLength(1);
    await expect(phone.restart()).rejects.toThrow('disk I/O error');
    phone.beforeDeviceCall = null;
    await phone.restart();
    expect(await recordedOnce(station, phone)).toBe(1);
  });

  it('straight after a save, which still shows as pending', async () => {
    const { box, phone } = await boxAndPhone();
    phone.beforeDeviceCall = failingAt(/^multiGet/);

    expect(await phone.save(box, shift())).toBeNull();
    expect(phone.visit(box).pending).toHaveLength(1);
    expect(await recordedOnce(station, phone)).toBe(1);
  });

  it('and the banner says why nothing is sent, however good the signal', async () => {
    const { box, phone } = await boxAndPhone();
    await phone.save(box, shift());
    Object.assign(phone, { network: goodSignal, beforeDeviceCall: failingAt(/^multiGet tallyshed:queue/) });
    await phone.sync();

    expect(phone.state().link.problem).toBe('This device’s storage failed: disk I/O error');
  });
});

describe('drafts', () => {
  const savedDraftsOf = async (phone) => (await phone.openTab()).state().drafts;

  it('keeps a draft part by part, for its author alone, through a sign-out', async () => {
    const phone = await phoneOf(station);
    for (const [part, value] of [['a', 1], ['b', 2], ['a', 3], ['b']])
      phone.run(setDraftPart('count', part, value));
    await phone.signOut();
    await phone.run(setDraftPart('count', 'late', 4));
    await phone.signIn(station.admin);
    expect(phone.state().drafts).toEqual({});

    await phone.signIn(station.operator);
    expect(phone.state().drafts).toEqual({ count: { a: 3 } });
  });

  it('joins the lines that two tabs tallied', async () => {
    const phone = await phoneOf(station);
    const tab = await phone.openTab();
    await Promise.all([phone.run(setDraftPart('count', 'a', 1)), tab.run(setDraftPart('count', 'b', 2))]);
    await phone.run(rereadDrafts());

    expect(phone.state().drafts).toEqual({ count: { a: 1, b: 2 } });
  });

  it('says that the device is full until every draft that missed it is saved', async () => {
    const phone = await phoneOf(station);
    phone.beforeDeviceCall = failingAt(/^setItem/);
    for (const name of ['first', 'dropped']) await phone.run(setDraftPart(name, 'a', 1));
    await phone.run(dropDraft('dropped', phone.user.id));
    await phone.run(rereadDrafts());
    expect(phone.state()).toMatchObject({
      link: { deviceProblem: DEVICE_FULL },
      drafts: { first: { a: 1 } },
    });

    phone.beforeDeviceCall = null;
    await phone.run(setDraftPart('second', 'b', 2));
    expect(phone.state().link.deviceProblem).toBeNull();
    expect(await savedDraftsOf(phone)).toEqual({ first: { a: 1 }, second: { b: 2 } });
  });

  it('keeps a tally’s draft until the server has the tally', async () => {
    const box = await station.boxAt('CLEARED', { loadType: 'LCL' });
    const phone = await offlinePhoneOf(station);
    await phone.run(setDraftPart(tallyDraftOf(box.id), 'head', { containerId: box.id }));
    await phone.save(box, tally());
    expect(await savedDraftsOf(phone)).toHaveProperty(tallyDraftOf(box.id));

    expect(await recordedOnce(station, phone)).toBe(1);
    expect(await savedDraftsOf(phone)).toEqual({});
  });

  describe('a movement’s draft', () => {
    const type = (phone, box, { body }) =>
      phone.run(setDraftPart(movementDraftOf(box.id), 'form', { ...body, photos: [] }));

    it('is not offered again when the app is killed while its entry awaits the answer', async () => {
      const box = await station.boxAt('IN_YARD');
      const [phone, entry] = [await phoneOf(station), shift()];
      await type(phone, box, entry);
      phone.network = onlyFor('POST', (_call, pass) => pass().finally(phone.kill));
      await phone.save(box, entry);
      await phone.restart();

      expect(phone.state().drafts).toEqual({});
      expect(await recordedOnce(station, phone)).toBe(1);
    });

    it('stays when the server refuses it', async () => {
      const box = await station.add();
      const [phone, entry] = [await phoneOf(station), movement('PORT_LOADING')];
      await type(phone, box, entry);
      phone.network = onlyFor('POST', answering(422, 'NOT_ALLOWED'));

      await expect(phone.save(box, entry)).rejects.toThrow('NOT_ALLOWED');
      expect(await savedDraftsOf(phone)).toMatchObject({ [movementDraftOf(box.id)]: { form: entry.body } });
    });

    it('stays while the missed steps before it are recorded', async () => {
      const box = await station.add();
      const phone = await offlinePhoneOf(station);
      await type(phone, box, movement('GATE_IN'));
      await phone.save(box, movement('PORT_LOADING'));

      expect(await savedDraftsOf(phone)).toHaveProperty(movementDraftOf(box.id));
    });
  });
});
