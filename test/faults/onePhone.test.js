import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DEVICE_FULL } from '../../mobile/src/offline/savedWork.js';
import { delivery, recordedOnce, shift } from '../support/entries.js';
import { goodSignal, losingReplies, noSignal, serverFault, wifiPortal } from '../support/networks.js';
import { phoneOf } from '../support/phone.js';
import { stationForFile } from '../support/stationForFile.js';

const station = stationForFile();

const NETWORKS = { goodSignal, noSignal, losingReplies, wifiPortal, serverFault };
const ACTS = ['shift', 'shift', 'deliver', 'twoTabs', 'sync', 'restart', 'changeUser', 'expire'];

const day = fc.record({
  acts: fc.array(fc.record({ act: fc.constantFrom(...ACTS), box: fc.nat(1), photos: fc.nat(2) }), {
    minLength: 8,
    maxLength: 14,
  }),
  // What each call to the server meets, in turn.
  calls: fc.array(fc.constantFrom(...Object.keys(NETWORKS), 'goodSignal', 'goodSignal', 'killed'), {
    minLength: 40,
    maxLength: 60,
  }),
  // After how many more calls to the device it fails one, or the app is killed.
  mishaps: fc.array(fc.record({ after: fc.nat(80), kills: fc.boolean() }), { minLength: 3 }),
});

/** Two `operators` share the phone. `saved` is what earlier phones recorded for their boxes. */
async function liveThrough({ acts, calls, mishaps }, operators, saved) {
  const phone = Object.assign(await phoneOf(station, operators[0]), { saved });
  const [users, callsLeft, mishapsLeft] = [[...operators], [...calls], structuredClone(mishaps)];
  let [tab, over] = [null, false];
  const kill = () => over || [phone, tab].forEach((app) => app?.kill());

  phone.network = (call, pass) => {
    const meets = callsLeft.shift() ?? 'goodSignal';
    return meets === 'killed' ? pass().finally(kill) : NETWORKS[meets](call, pass);
  };
  function mishap() {
    if (!mishapsLeft.length || mishapsLeft[0].after-- > 0) return;
    if (mishapsLeft.shift().kills) kill();
    else throw new Error('disk I/O error');
  }
  async function reopen() {
    phone.beforeDeviceCall = null;
    if (!phone.isAlive()) await phone.restart();
    if (phone.state().session.user?.id !== users[0].user.id) await phone.signIn(users[0]);
  }
  // A form that shows one of these has kept what was typed, and promised nothing.
  const save = (app, ...entry) =>
    app.save(...entry).catch(({ reason, message }) => {
      const lackingCache = ['This visit is closed.', 'That cargo line is not in this container.'];
      expect([DEVICE_FULL, 'disk I/O error', ...lackingCache]).toContain(reason ?? message);
    });

  const DO = {
    shift: (box, photos) => save(phone, box, shift({ photos })),
    deliver: (box) => save(phone, box, delivery(box.cargoLines[0], 1)),
    twoTabs: (box, photos) => Promise.all([save(phone, box, shift({ photos })), tab.sync()]),
    sync: () => phone.sync(),
    restart: kill,
    changeUser: () => users.reverse() && phone.signOut().catch(kill),
    expire: () => station.db.deleteFrom('sessions').where('userId', '=', phone.user.id).execute(),
  };
  for (const { act, box, photos } of acts) {
    await reopen();
    if (!phone.state().workingSet.setup) await phone.sync().then(reopen);
    tab = act === 'twoTabs' ? await phone.openTab() : null;
    phone.beforeDeviceCall = mishap;
    await DO[act](users[0].boxes[box], photos);
    tab?.kill();
  }

  over = true;
  await Object.assign(phone, { network: goodSignal, beforeDeviceCall: null }).restart();
  for (const user of users) {
    await phone.signIn(user);
    await phone.sync();
  }
  await recordedOnce(station, phone);
  return phone.saved;
}

async function operatorWithBoxes(name) {
  const invitation = { email: `${name}@sample.test`, name: `Sample ${name} operator`, role: 'operator' };
  const boxes = [];
  while (boxes.length < 2) {
    const box = await station.boxAt('CLEARED', { loadType: 'LCL' });
    await station.invoice(box);
    boxes.push(await station.destuff(box, [{ packages: 100_000 }]));
  }
  return { user: await station.admin.post('/users/invite', invitation), boxes };
}

it('records every entry once, in order, under its author, whatever mix of faults a phone meets', async () => {
  const operators = [await operatorWithBoxes('day'), await operatorWithBoxes('night')];
  let saved = [];
  const property = fc.asyncProperty(day, async (faults) => {
    saved = await liveThrough(faults, operators, saved);
  });
  await fc.assert(property, { seed: 3, numRuns: 10, endOnFailure: true });

  expect(saved.length).toBeGreaterThan(20);
}, 180_000);
