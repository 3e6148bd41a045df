import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { sampleBox, sampleLine } from '../../../dev/sample/goods.js';
import { delivery, shift } from '../../../test/support/entries.js';
import { noSignal } from '../../../test/support/networks.js';
import { phoneOf, restartOffline } from '../../../test/support/phone.js';
import { stationForFile } from '../../../test/support/stationForFile.js';

const station = stationForFile();

const visitsOn = (app) => app.state().workingSet.visits;

describe('a large station', () => {
  const PAGE = 250;
  let models;
  beforeAll(async () => {
    const boxes = [];
    for (const status of ['IN_YARD', 'CLEARED', 'DESTUFFED'])
      boxes.push(await station.boxAt(status, { loadType: 'LCL' }));
    await station.manifest(boxes[1], 1);
    await station.invoice(boxes[2]);
    models = boxes.map((await phoneOf(station)).visit);
  });

  /** Copies of real visits. Of every ten, two have a manifest and two have cargo, of so many `lines`. */
  function visitsOf(count, lines) {
    const copies = ([line], serial) =>
      Array.from({ length: line ? lines : 0 }, (_, index) => ({
        ...line,
        ...sampleLine(serial + index),
        id: randomUUID(),
      }));
    return Array.from({ length: count }, (_, serial) => {
      const model = models[[1, 1, 2, 2][serial % 10] ?? 0];
      const id = String(serial).padStart(8, '0') + randomUUID().slice(8);
      const [cargoLines, manifestLines] = [model.cargoLines, model.manifestLines].map((list) =>
        copies(list, serial),
      );
      return { ...model, ...sampleBox(serial), id, cargoLines, manifestLines };
    });
  }

  /** Answers a phone's refresh with these pages, after which its signal is lost. */
  async function receive(phone, pages) {
    const base = {
      cursor: 'next',
      whole: true,
      now: station.clock(),
      user: phone.state().session.user,
      goneIds: [],
    };
    phone.network = () =>
      pages.length ? Response.json({ ...base, more: pages.length > 1, ...pages.shift() }) : noSignal();
    await phone.sync();
  }

  async function phoneHolding(visits) {
    const phone = await phoneOf(station);
    const page = (_, index) => ({ visits: visits.slice(index * PAGE, (index + 1) * PAGE) });
    await receive(phone, Array.from({ length: visits.length / PAGE }, page));
    await restartOffline(phone);
    return phone;
  }
  const linesOf = (visit) => visit.cargoLines.length + visit.manifestLines.length;

  it('fits 3,000 open visits with 12,000 lines on Android, beside a day’s waiting work', async () => {
    const visits = visitsOf(3000, 10);
    const phone = await phoneHolding(visits);
    await phone.save(visits[2], delivery(visits[2].cargoLines[9], 1));
    for (const box of visits.slice(0, 100)) await phone.save(box, shift({ photos: 5 }));
    await restartOffline(phone);

    expect([phone.state().workingSet.partial, visitsOn(phone).length, phone.queue().length]).toEqual([
      false,
      3000,
      101,
    ]);
    expect(visitsOn(phone).reduce((sum, visit) => sum + linesOf(visit), 0)).toBe(12_000);
  });

  it('past the cap keeps every visit, says whose lines are missing, and fetches afresh', async () => {
    const visits = visitsOf(1000, 90);
    const phone = await phoneHolding(visits);
    const missing = visitsOn(phone).filter((visit) => visit.linesMissing);
    const whole = visits.filter((visit) => !phone.visit(visit).linesMissing);

    expect(phone.state().workingSet).toMatchObject({ partial: true, cursor: null });
    expect([missing.length > 0, whole.length > 500, missing.length + whole.length]).toEqual([
      true,
      true,
      1000,
    ]);
    expect(whole.map(phone.visit).map(linesOf)).toEqual(whole.map(linesOf));

    // Saving the cache again, after an answer, must not turn "missing" into "none".
    const container = { id: missing[0].id, revision: 99, yardSlot: 'B-02' };
    phone.network = (call) =>
      call.startsWith('POST') ? Response.json({ containerId: container.id, container }) : noSignal();
    await phone.save(missing[0], shift());
    await restartOffline(phone);
    expect(phone.visit(missing[0]).yardSlot).toBe('B-02');
    expect(missing.filter((visit) => !phone.visit(visit).linesMissing)).toEqual([]);
  });

  it('keeps the old set whole when the signal goes between pages', async () => {
    const phone = await phoneOf(station);
    const before = phone.state().workingSet;
    await receive(phone, [{ visits: visitsOf(PAGE, 1), more: true }]);

    expect(phone.state().workingSet).toBe(before);
    expect(phone.state().link.problem).toMatch(/No connection/);
  });

  it('drops the pages that came before a change of role', async () => {
    const phone = await phoneOf(station);
    const [visits, user] = [visitsOf(3, 1), { ...phone.state().session.user, role: 'cha' }];
    await receive(phone, [{ visits: visits.slice(0, 2) }, { visits: visits.slice(2), user }]);

    expect(visitsOn(phone)).toEqual(visits.slice(2));
  });
});
