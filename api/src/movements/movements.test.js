import { expect, test } from 'vitest';
import { atOnce, outcomeOf, statusCounts } from '../../../test/support/answers.js';
import { daysAgo } from '../../../test/support/station.js';
import { stationForFile } from '../../../test/support/stationForFile.js';

const station = stationForFile();
const gateIn = (box, fields) =>
  station.operator.tries.post(`/containers/${box.id}/movements`, {
    type: 'GATE_IN',
    location: 'A-1',
    sealIntact: true,
    ...fields,
  });

test('a gate-in from the port is refused, and says what is missing', async () => {
  expect(await gateIn(await station.add())).toMatchObject({
    status: 422,
    body: {
      message: 'Not allowed from current status.',
      reason: 'Port loading and Port to CFS have not been recorded.',
    },
  });
});

test('each status change is audited, the clearance of a box cleared on the way too', async () => {
  const box = await station.boxAt('IN_TRANSIT');
  await station.customs(box, 'OUT_OF_CHARGE');
  await gateIn(box);
  const changes = (await station.read(box)).timeline.filter((event) => event.fromStatus);
  expect(changes.map(({ fromStatus, toStatus }) => `${fromStatus} ${toStatus}`)).toEqual([
    'AT_PORT LOADED',
    'LOADED IN_TRANSIT',
    'IN_TRANSIT IN_YARD',
    'IN_YARD CLEARED',
  ]);
  expect(changes.at(-1).userId).toBe(station.operator.user.id);
});

test('twenty simultaneous gate-ins record one', async () => {
  const box = await station.boxAt('IN_TRANSIT');
  expect(statusCounts(await atOnce(20, () => gateIn(box)))).toEqual({ 201: 1, 422: 19 });
  const { movements, timeline } = await station.read(box);
  expect([movements.length, timeline.filter(({ toStatus }) => toStatus === 'IN_YARD').length]).toEqual([
    3, 1,
  ]);
});

test('a movement keeps both its times, and dwell runs from when it happened', async () => {
  const box = await station.boxAt('IN_TRANSIT', {}, { at: daysAgo(5) });
  expect(await outcomeOf(gateIn(box, { at: daysAgo(6) }))).toBe('422 TIME_OVERTAKEN at');
  expect(await outcomeOf(gateIn(box, { at: daysAgo(-1) }))).toBe('422 TIME_AHEAD at');
  const [at, sent] = [daysAgo(3.5), station.clock()];
  const { body } = await gateIn(box, { at });
  expect([body.at, body.receivedAt >= sent]).toEqual([at, true]);
  expect(await station.read(box)).toMatchObject({ gateInAt: at, dwellDays: 4 });
});

test('an overtaken movement can be kept as a late report, which flags its seal and moves nothing', async () => {
  const report = { lateReport: true, sealIntact: false, at: daysAgo(1) };
  expect(await outcomeOf(gateIn(await station.boxAt('IN_TRANSIT'), report))).toBe('422 NOT_OVERTAKEN');
  const { id, status, yardSlot, gateInAt } = await station.boxAt('IN_YARD');
  const { body } = await gateIn({ id }, report);
  const box = await station.read({ id });
  expect(box).toMatchObject({ status, yardSlot, gateInAt, flags: [{ kind: 'SEAL_BROKEN' }] });
  expect(box.timeline.at(-1)).toMatchObject({ entityId: body.id, toStatus: null });
});
