import { afterEach, describe, expect, it, vi } from 'vitest';
import { sampleLine } from '../../../dev/sample/goods.js';
import {
  delivery,
  inbound,
  movement,
  photoSaying,
  recordedOnce,
  shift,
  tally,
} from '../../../test/support/entries.js';
import { checkpoint, delayedAt, losingReplies, onlyFor } from '../../../test/support/networks.js';
import { offlinePhoneOf, phoneOf } from '../../../test/support/phone.js';
import { stationForFile } from '../../../test/support/stationForFile.js';
import { after } from '../../../test/support/visits.js';
import { addManifestLine } from '../services/cargo.js';
import { uploadPhoto } from '../services/fieldWork.js';
import { write } from './calls.js';
import { selectVisits } from './pendingWork.js';

const station = stationForFile();

afterEach(() => vi.useRealTimers());

describe('with a signal', () => {
  // However slow the machine, the form is still waiting when the answer comes.
  async function patientPhone() {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldClearNativeTimers: true });
    return phoneOf(station);
  }

  it('gives the form the server’s reply', async () => {
    const box = await station.boxAt('CLEARED');
    await station.invoice(box);
    const phone = await patientPhone();

    expect((await phone.save(box, delivery())).gatePassNo).toMatch(/^GP-/);
    expect([phone.queue(), phone.visit(box).status]).toEqual([[], 'DELIVERED']);
  });

  it('gives the form the server’s refusal, and leaves no failed entry behind', async () => {
    const box = await station.add();
    const phone = await patientPhone();
    await station.move(box, 'PORT_LOADING');

    await expect(phone.save(box, movement('PORT_LOADING'))).rejects.toThrow(
      'Not allowed from current status.',
    );
    expect([phone.disk.keysWith(':queue:'), phone.visit(box).status]).toEqual([[], 'LOADED']);
  });

  it('hears of a colleague’s last step before it refuses the next', async () => {
    const box = await station.boxAt('LOADED');
    const phone = await patientPhone();
    await station.travelTo(after({ minutes: 1 }, station.clock()));
    await station.move(box, 'PORT_TO_CFS');

    expect((await phone.save(box, movement('GATE_IN'))).container.status).toBe('IN_YARD');
  });
});

describe('without a signal', () => {
  it('takes loading, transit, gate-in and a yard shift in a row, but no step twice', async () => {
    const box = await station.add();
    const phone = await offlinePhoneOf(station);
    for (const entry of [...inbound(), shift({ location: 'B-02' })])
      expect(await phone.save(box, entry)).toBeNull();
    await expect(phone.save(box, movement('GATE_IN'))).rejects.toThrow('Not allowed from current status.');
    await phone.restart();

    const listed = selectVisits(phone.state()).find(({ id }) => id === box.id);
    expect([listed.status, listed.yardSlot, listed.pending.length]).toEqual(['IN_YARD', 'B-02', 4]);
    expect(await recordedOnce(station, phone)).toBe(4);
  });

  it('takes a tally and then deliveries of its line, up to its balance', async () => {
    const box = await station.boxAt('CLEARED', { loadType: 'LCL' });
    await station.invoice(box);
    const [phone, counted] = [await offlinePhoneOf(station), tally()];
    const deliver = (packages) => phone.save(box, delivery(counted.body.lines[0], packages));
    await phone.save(box, counted);
    await deliver(3);
    await deliver(3);
    await expect(deliver(5)).rejects.toThrow('This line has only 4 packages left.');
    await deliver(4);

    expect(phone.visit(box).status).toBe('DELIVERED');
    expect(await recordedOnce(station, phone)).toBe(4);
  });

  it.each([
    ['IN_YARD', 'PAID', 'NOT_ALLOWED'],
    ['HOLD', 'PAID', 'NOT_ALLOWED'],
    ['CLEARED', 'DRAFT', 'NOT_PAID'],
    ['CLEARED', 'ISSUED', 'NOT_PAID'],
  ])('queues no delivery of a box that is %s with a %s invoice', async (status, invoice, code) => {
    const box = await station.boxAt(status);
    await station.invoice(box, invoice);
    const phone = await offlinePhoneOf(station);

    await expect(phone.save(box, delivery())).rejects.toMatchObject({ code });
    expect(phone.disk.keysWith(':queue:')).toEqual([]);
  });
});

describe('a wrong device clock', () => {
  async function expectServerTime(box, phone) {
    await phone.save(box, movement('PORT_LOADING'));
    vi.useRealTimers();
    await recordedOnce(station, phone);
    const [{ at }] = (await station.read(box)).movements;
    expect([box.createdAt, at, station.clock()].sort()[1]).toBe(at);
  }

  it.each([-30, 30])('that is %i hours out is corrected, after a restart too', async (hours) => {
    await station.travelTo(after({ hours }, new Date().toISOString()));
    const box = await station.add();
    const phone = await offlinePhoneOf(station);
    await phone.restart();
    await expectServerTime(box, phone);
  });

  it('is not made worse by a slow reply', async () => {
    await station.travelTo(new Date().toISOString());
    const [phone, slow] = [await phoneOf(station), checkpoint()];
    vi.setSystemTime(Date.now());
    await phone.sync();
    const { skew } = phone.state().link;
    phone.network = delayedAt(slow);
    const round = phone.sync();
    await slow.reached;
    vi.setSystemTime(Date.now() + 9000);
    slow.release();
    await round;

    expect(phone.state().link.skew).toBe(skew);
  });

  it('that a flat battery reset dates nothing before the last refresh', async () => {
    const box = await station.add();
    const phone = await offlinePhoneOf(station);
    vi.setSystemTime('2010-01-01');
    await phone.restart();
    await expectServerTime(box, phone);
  });
});

describe('an online write', () => {
  async function afterLosingReplyTo(request) {
    const phone = Object.assign(await phoneOf(station), { network: onlyFor('POST', losingReplies, 1) });
    await expect(phone.run(write(request))).rejects.toMatchObject({ code: 'OFFLINE' });
    return (next) => phone.run(write(next));
  }

  const addLcl = () => station.add({ loadType: 'LCL' });
  const lineOn = (box, serial = 1) => addManifestLine(box.id, sampleLine(serial));
  const linesOn = async (box) => (await station.read(box)).manifestLines.length;

  it('retries an unanswered write under its key, though another write came between', async () => {
    const [box, other] = [await addLcl(), await addLcl()];
    const send = await afterLosingReplyTo(lineOn(box));
    await send(lineOn(other));
    await send(lineOn(box));

    expect(await linesOn(box)).toBe(1);
  });

  it('takes a changed write, or the same one after its answer, as a new act', async () => {
    const box = await addLcl();
    const send = await afterLosingReplyTo(lineOn(box));
    await send(lineOn(box, 2));
    await send(lineOn(box, 2));

    expect(await linesOn(box)).toBe(3);
  });

  it('takes the same write on the next day as a new act', async () => {
    const box = await addLcl();
    const send = await afterLosingReplyTo(lineOn(box));
    vi.setSystemTime(Date.now() + 86_400_000);
    await send(lineOn(box));

    expect(await linesOn(box)).toBe(2);
  });

  it('retries a file under its key too', async () => {
    const file = () => uploadPhoto(new File([photoSaying('a door')], 'door.jpg'));
    const send = await afterLosingReplyTo(file());
    await send(file());

    expect(await station.db.selectFrom('uploads').select('id').execute()).toHaveLength(1);
  });
});
