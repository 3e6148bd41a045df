import { afterEach, describe, expect, it, vi } from 'vitest';
import { delivery, inbound, labelOf, movement, recordedOnce, shift } from '../../../test/support/entries.js';
import {
  answering,
  answeringHtml,
  checkpoint,
  delayedAt,
  goodSignal,
  losingReplies,
  noSignal,
  onlyFor,
} from '../../../test/support/networks.js';
import { failingAt, offlinePhoneOf, phoneOf } from '../../../test/support/phone.js';
import { stationForFile } from '../../../test/support/stationForFile.js';
import { setDraftPart } from './drafts.js';
import { keepPhoto, sweepPhotos } from './photos.js';
import { discard, showQueue } from './queue.js';
import { refresh } from './refresh.js';
import { sendWaiting } from './sender.js';
import { workingSet } from './state.js';

const station = stationForFile();

afterEach(() => vi.useRealTimers());

describe('a step that the server has taken never leaves the screen', () => {
  it('when the signal goes before the next refresh and the app restarts', async () => {
    const box = await station.add();
    const phone = await phoneOf(station);
    phone.network = onlyFor('/refresh', noSignal);
    for (const entry of inbound()) await phone.save(box, entry);
    await phone.sync();
    await phone.restart();

    expect([phone.queue(), phone.visit(box).status]).toEqual([[], 'IN_YARD']);
  });

  it('while the entry after it is slow to be answered', async () => {
    const box = await station.add();
    const [phone, entries, slow] = [await offlinePhoneOf(station), inbound(), checkpoint()];
    for (const entry of entries) await phone.save(box, entry);
    const shown = new Set();
    phone.subscribe(() => shown.add(phone.visit(box).status));
    phone.network = onlyFor(labelOf(entries[1].body), delayedAt(slow));
    const round = phone.sync();
    await slow.reached;
    await phone.run(showQueue());
    slow.release();
    await round;

    expect([...shown]).toEqual(['IN_YARD']);
  });

  it('when another tab sent it', async () => {
    const box = await station.add();
    const phone = await offlinePhoneOf(station);
    await phone.save(box, movement('PORT_LOADING'));
    await phone.sync();
    phone.network = goodSignal;
    await (await phone.openTab()).run(sendWaiting());
    await phone.run(showQueue());

    expect([phone.queue(), phone.visit(box).status]).toEqual([[], 'LOADED']);
  });

  it.each(['changes', 'everything'])('when an older refresh of %s arrives after it', async (asked) => {
    const box = await station.add();
    const [phone, slow] = [await phoneOf(station), checkpoint()];
    await station.customs(box, 'FILED');
    if (asked === 'everything')
      await phone.run(workingSet.actions.loaded({ ...phone.state().workingSet, cursor: null }));
    phone.network = onlyFor('/refresh', delayedAt(slow));
    const refreshed = phone.run(refresh());
    await slow.reached;
    phone.network = onlyFor('/refresh', noSignal);
    await phone.save(box, movement('PORT_LOADING'));
    slow.release();
    await refreshed;

    expect(phone.visit(box)).toMatchObject({ status: 'LOADED', customsStatus: 'FILED' });
  });

  it('nor counts twice, when a refresh shows it but its reply was lost', async () => {
    const box = await station.boxAt('DESTUFFED');
    await station.invoice(box);
    const [phone, [line]] = [await phoneOf(station), box.cargoLines];
    phone.network = onlyFor('POST', losingReplies);
    await phone.save(box, delivery(line, 4));
    await phone.sync();

    expect(phone.visit(box).cargoLines[0].deliveredPackages).toBe(4);
    await phone.save(box, delivery(line, 6));
    expect(await recordedOnce(station, phone)).toBe(2);
  });
});

describe('a failed entry', () => {
  /** A phone whose gate-in, with a photo, a colleague overtook. A yard shift waits behind it. */
  async function overtaken() {
    const box = await station.boxAt('IN_TRANSIT');
    const phone = await offlinePhoneOf(station);
    const { at } = await station.move(box, 'GATE_IN');
    for (const entry of [movement('GATE_IN', { photos: 1, at }), shift({ at })]) await phone.save(box, entry);
    phone.network = goodSignal;
    await phone.sync();
    return {
      box,
      phone,
      failed: phone.queue()[0],
      lateReport: () => movement('GATE_IN', { lateReport: true }),
    };
  }

  it('is discarded with its photos, and lets its container’s later entries go', async () => {
    const { phone, failed } = await overtaken();
    await phone.run(discard(failed));
    phone.saved.shift();

    expect(phone.photos.size).toBe(0);
    expect(await recordedOnce(station, phone)).toBe(1);
  });

  it('cannot be discarded or replaced by a tab that missed its being fixed', async () => {
    const { box, phone, failed, lateReport } = await overtaken();
    const staleTab = await phone.openTab();
    phone.network = noSignal;
    await phone.save(box, lateReport(), failed);

    await staleTab.run(discard(failed));
    await expect(staleTab.save(box, lateReport(), failed)).rejects.toThrow(/already been resent/);
    expect(await recordedOnce(station, phone)).toBe(2);
  });
});

it('sends nothing more once the user changes in the middle of a round', async () => {
  const box = await station.add();
  const [phone, slow] = [await offlinePhoneOf(station), checkpoint()];
  for (const entry of inbound({ photos: 1 })) await phone.save(box, entry);
  phone.network = onlyFor('/movements', delayedAt(slow), 1);
  const round = phone.sync();
  await slow.reached;
  await phone.signOut();
  await phone.signIn(station.admin);
  slow.release();
  await round;

  expect([phone.queue(), (await station.read(box)).status]).toEqual([[], 'LOADED']);
  await phone.signIn(station.operator);
  expect(await recordedOnce(station, phone)).toBe(3);
});

describe('photos', () => {
  async function twoPhotosWaiting() {
    const box = await station.boxAt('IN_YARD');
    const phone = await offlinePhoneOf(station);
    await phone.save(box, shift({ photos: 2 }));
    return { box, phone };
  }

  it.each([
    ['a weak signal', noSignal],
    ['a full disk on the server', answering(503, 'UPLOADS_AWAY')],
    ['a proxy’s size limit', answeringHtml(413)],
  ])('a photo that meets %s holds back no entry, and follows later', async (_name, fault) => {
    const { box, phone } = await twoPhotosWaiting();
    await phone.save(box, shift({ location: 'B-02' }));
    phone.network = onlyFor('POST /uploads', fault);
    await phone.sync();

    expect((await station.read(box)).yardSlot).toBe('B-02');
    expect(phone.queue()).toMatchObject([{ state: 'recorded', problem: expect.any(String) }]);
    expect(await recordedOnce(station, phone)).toBe(2);
    expect(phone.photos.size).toBe(0);
  });

  it.each([
    ['damaged', new Blob(['no picture']), 'This is not a JPEG, PNG or WebP image.'],
    ['gone', undefined, 'This photo is no longer on the device.'],
  ])('a photo that is %s costs only itself, and can be discarded', async (_name, file, problem) => {
    const { phone } = await twoPhotosWaiting();
    phone.photos.set(phone.queue()[0].photos[0].name, file);
    phone.network = goodSignal;
    await phone.sync();

    expect(phone.queue()).toMatchObject([{ state: 'recorded', problem, photos: [{}] }]);
    await phone.run(discard(phone.queue()[0]));
    phone.saved[0].photos.shift();
    expect(await recordedOnce(station, phone)).toBe(1);
  });

  it('uploads a photo again if the server cleared it before it was attached', async () => {
    const { phone } = await twoPhotosWaiting();
    phone.network = onlyFor('/photos', noSignal);
    await phone.sync();
    const cleared = await station.db
      .deleteFrom('uploads')
      .where('attachedAt', 'is', null)
      .returning('id')
      .execute();

    expect(cleared).not.toEqual([]);
    expect(await recordedOnce(station, phone)).toBe(1);
  });

  it('sweeps away only old photos that are in nobody’s entry or draft', async () => {
    const { phone } = await twoPhotosWaiting();
    const take = () => phone.run(keepPhoto('a door', 'jpg'));
    await phone.run(setDraftPart('a-form', 'form', { photos: [await take()] }));
    const wanted = [...phone.photos.keys()];
    await take();
    await phone.signIn(station.admin);
    vi.setSystemTime(Date.now() + 2 * 86_400_000);
    wanted.push(await take());

    phone.beforeDeviceCall = failingAt(/^multiGet/);
    await expect(phone.run(sweepPhotos())).rejects.toThrow();
    phone.beforeDeviceCall = null;
    await phone.run(sweepPhotos());
    expect([...phone.photos.keys()]).toEqual(wanted);
  });
});
