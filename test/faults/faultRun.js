import assert from 'node:assert/strict';
import { setTimeout as pause } from 'node:timers/promises';
import fc from 'fast-check';
import { write } from '../../mobile/src/offline/calls.js';
import { isPassing } from '../../mobile/src/services/http.js';
import { changeInvoice, raiseInvoice } from '../../mobile/src/services/invoices.js';
import { checkRecordedOnce, delivery, inbound, movement, shift, tally } from '../support/entries.js';
import { losingReplies, noSignal } from '../support/networks.js';
import { phoneOf } from '../support/phone.js';
import { openStation } from '../support/station.js';
import { checkBooks } from './books.js';
import { startServerPair } from './serverPair.js';

const ENTRIES_A_BOX = 10;
const PERCENT = { lostReplies: 10, lostRequests: 3, savedWithSignal: 20, restarts: 2 };

/** A box's ten entries: those before its invoice is paid, and those after. */
function storyOf({ loadType }) {
  const shifts = (count) => Array.from({ length: count }, () => shift());
  if (loadType === 'FCL')
    return [
      [...inbound(), shift({ photos: 1 }), ...shifts(3)],
      [...shifts(2), delivery()],
    ];
  const counted = tally({ photos: 1 });
  const deliveries = [3, 3, 4].map((packages) => delivery(counted.body.lines[0], packages));
  return [
    [...inbound(), ...shifts(2), counted],
    [...deliveries, movement('GATE_OUT')],
  ];
}

function chanceFrom(seed) {
  const rolls = fc.sample(fc.noBias(fc.nat(99)), { seed, numRuns: 4999 });
  let next = 0;
  return (percent) => rolls[next++ % rolls.length] < percent;
}

/** Each call goes to either copy, as behind a load balancer, and some are lost on the way there or back. */
const poorSignal =
  ({ servers, counts }, chance) =>
  (call, pass) => {
    const apiUrl = servers.apiUrlOf(chance(50) ? 0 : 1);
    if (!apiUrl || chance(PERCENT.lostRequests)) return noSignal();
    if (!chance(PERCENT.lostReplies)) return pass(apiUrl);
    counts.lostReplies++;
    return losingReplies(call, () => pass(apiUrl));
  };

/** The clerk presses Retry until each step is answered. */
async function bill({ clerk, wait }, box) {
  const patiently = (request) =>
    clerk
      .run(write(request))
      .catch((error) => (isPassing(error) ? wait().then(() => patiently(request)) : Promise.reject(error)));
  let invoice = await patiently(raiseInvoice({ containerId: box.id }));
  for (const status of ['ISSUED', 'PAID'])
    invoice = await patiently(changeInvoice(invoice.id, { version: invoice.version, status }));
}

async function workOn(boxes, gang) {
  const { phone, clerk, chance, counts, wait } = gang;
  const signal = (clerk.network = poorSignal(gang, chance));
  async function recordAll(entries, box) {
    for (const entry of entries) {
      phone.network = chance(PERCENT.savedWithSignal) ? signal : noSignal;
      await phone.save(box, entry);
      counts.saved++;
      if (chance(PERCENT.restarts)) await phone.restart().then(() => counts.restarts++);
    }
    phone.network = signal;
    for (await phone.sync(); phone.queue().length; await phone.sync()) {
      assert.deepEqual(
        phone.queue().filter(({ state }) => state === 'failed'),
        [],
      );
      await wait();
    }
  }
  for (const box of boxes) {
    const [unpaid, paid] = storyOf(box);
    await recordAll(unpaid, box);
    await bill(gang, box);
    for (await phone.sync(); phone.visit(box).invoiceGate !== 'OPEN'; await phone.sync()) await wait();
    await recordAll(paid, box);
  }
}

/** Spreads the kills and cuts evenly over the run. */
async function doHarm({ servers, counts, wait }, { entries, harms }) {
  for (let done = 0; done < harms; done++) {
    while (counts.saved < (entries * (done + 1)) / (harms + 1)) await wait();
    await (done % 2 ? servers.killAndRestart() : servers.cutConnections());
  }
}

/** Boxes that customs has cleared, and for each share of them an operator's phone and a clerk's browser. */
async function gangsAt(station, { phones, entries, seed }) {
  const gangs = Array.from({ length: phones }, (_, index) => ({
    boxes: [],
    chance: chanceFrom(seed + index),
  }));
  for (let serial = 0; serial < entries / ENTRIES_A_BOX; serial++) {
    const box = await station.add({ loadType: serial % 3 ? 'LCL' : 'FCL' });
    await station.customs(box, 'OUT_OF_CHARGE');
    gangs[serial % phones].boxes.push(box);
  }
  for (const [index, gang] of gangs.entries()) {
    const invitation = {
      email: `yard-${index}@sample.test`,
      name: `Sample Operator ${index}`,
      role: 'operator',
    };
    gang.phone = await phoneOf(station, { user: await station.admin.post('/users/invite', invitation) });
    gang.clerk = await phoneOf(station, station.accounts, noSignal);
  }
  return gangs;
}

/**
 * `phones` simulated phones send `entries` entries to two server copies that suffer `harms` kills and cuts.
 * It fails if anything is lost, doubled or out of step, or after `minutes`.
 */
export async function faultRun(plan) {
  const station = await openStation();
  const ending = new AbortController();
  const deadline = setTimeout(
    () => ending.abort(new Error(`Not done in ${plan.minutes} minutes.`)),
    plan.minutes * 60_000,
  );
  let servers;
  try {
    const gangs = await gangsAt(station, plan);
    servers = await startServerPair(station);
    const counts = { saved: 0, lostReplies: 0, restarts: 0 };
    const run = { servers, counts, wait: () => pause(100).then(() => ending.signal.throwIfAborted()) };
    const jobs = [
      doHarm(run, plan),
      ...gangs.map(({ boxes, ...gang }) => workOn(boxes, { ...run, ...gang })),
    ];
    await Promise.all(jobs.map((job) => job.catch((error) => ending.abort(error))));
    for (const { phone } of gangs) phone.kill();
    ending.signal.throwIfAborted();

    const recorded = await checkRecordedOnce(
      station,
      gangs.flatMap(({ phone }) => phone.saved),
    );
    const papers = await checkBooks(station.db);
    return { ...counts, ...servers.harm, recorded, ...papers, serverFaults: await servers.stop() };
  } finally {
    clearTimeout(deadline);
    await servers?.stop();
    await station.close();
  }
}
