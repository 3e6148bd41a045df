import { addDays } from '@tallyshed/domain/stationTime';
import { occupancyOf, suggestedSlotOf } from '@tallyshed/domain/yard';
import { layOutStation, setTariff, staffStation } from './setup.js';
import { stepsAt } from './steps.js';

const HOUR = 3_600_000;

const TARIFF = [
  {
    code: 'HND20',
    description: 'Handling, 20 ft',
    unit: 'PER_CONTAINER',
    rate: '4200',
    sizeTypes: ['20GP', '20RF'],
  },
  {
    code: 'HND40',
    description: 'Handling, 40 ft',
    unit: 'PER_CONTAINER',
    rate: '6300',
    sizeTypes: ['40GP', '40HC', '40RF'],
  },
  { code: 'STORAGE', description: 'Ground rent', unit: 'PER_DAY', rate: '450', freeDays: 3 },
  { code: 'PLUG', description: 'Reefer plug-in', unit: 'PER_DAY', rate: '1800', sizeTypes: ['20RF', '40RF'] },
  { code: 'DESTUFF', description: 'De-stuffing', unit: 'PER_TONNE', rate: '310', loadType: 'LCL' },
  { code: 'DOC', description: 'Documentation', unit: 'FIXED', rate: '750' },
  { code: 'WEIGH', description: 'Weighbridge', unit: 'FIXED', rate: '400', suggested: false },
];

const IN = 'load depart gateIn';
const OPENED = `manifest ${IN} file clear`;

/** Each sample box: how many hours ago it landed, its load, and what has happened to it since. */
const STORIES = [
  [330, 'FCL', `${IN} file`],
  [300, 'FCL', `${IN} file clear pay deliver`],
  [280, 'LCL', `${OPENED} destuff emptyOut pay deliverAll`],
  [275, 'FCL', `${IN} file hold`],
  [250, 'FCL', `${IN} clear pay wait wait deliver`],
  [245, 'FCL', `${IN} file clear request`],
  [200, 'LCL', `${OPENED} destuffShort pay deliverSome`],
  [195, 'FCL', `${IN} clear pay deliver`],
  [170, 'FCL', `${IN} file clear cancel issue`],
  [150, 'LCL', `${OPENED} destuff draft`],
  [146, 'FCL', `${IN} clear credit request`],
  [100, 'FCL', `${IN} clear pay`],
  [98, 'LCL', OPENED],
  [96, 'FCL', 'load depart brokenSeal file assess'],
  [75, 'LCL', OPENED],
  [52, 'LCL', `manifest ${IN} file`],
  [50, 'FCL', 'load depart dented'],
  [48, 'FCL', `${IN} clear pay today deliver`],
  [28, 'FCL', IN],
  [26, 'FCL', `${IN} file`],
  [12, 'FCL', 'load depart'],
  [4, 'LCL', 'manifest load depart'],
  [3, 'FCL', 'load depart'],
  [2.5, 'FCL', 'load'],
  [2, 'FCL', 'load'],
  [1.5, 'LCL', 'manifest'],
  [1, 'FCL', ''],
  [0.5, 'FCL', ''],
];

/** What can happen to a box, each with the hours that pass before it. */
function happeningsAt(staff, steps, clock) {
  const { admin, operator } = staff;
  async function gateIn(box, found) {
    const { setup, visits } = await operator.get('/refresh');
    const blocks = setup.blocks
      .map((block) => (block.code === 'A' ? { ...block, rows: 2 } : block))
      .filter(({ code }) => code !== 'B');
    return steps.move(box, 'GATE_IN', {
      location: suggestedSlotOf(box, blocks, occupancyOf(visits)),
      ...found,
    });
  }
  async function deliverLines(box, count) {
    for (const line of (await steps.read(box)).cargoLines.slice(0, count)) {
      await steps.deliver(box, { recipient: line.consignee, cargoLineId: line.id, packages: line.packages });
    }
  }
  const request = (box) =>
    (box.chaFirmId === staff.firms[0].id ? staff.cha : admin).post(
      `/containers/${box.id}/delivery-requests`,
      {
        date: addDays(new Date().toISOString().slice(0, 10), 1),
        note: 'Truck booked for the morning',
      },
    );

  return {
    manifest: [0, (box) => steps.manifest(box, 8, Number(box.number.slice(8)))],
    load: [1, (box) => steps.move(box, 'PORT_LOADING')],
    depart: [0.6, (box) => steps.move(box, 'PORT_TO_CFS')],
    gateIn: [2.3, gateIn],
    brokenSeal: [2.3, (box) => gateIn(box, { sealIntact: false, sealNo: 'CFS004417' })],
    dented: [
      3,
      (box) => gateIn(box, { damage: [{ side: 'LEFT', kind: 'DENT' }], remark: 'Second panel, about 40 cm' }),
    ],
    file: [14, (box) => steps.customs(box, 'FILED')],
    assess: [20, (box) => steps.customs(box, 'ASSESSED')],
    hold: [22, (box) => steps.customs(box, 'HELD')],
    clear: [27, (box) => steps.customs(box, 'OUT_OF_CHARGE')],
    destuff: [19, steps.destuff],
    destuffShort: [
      19,
      (box) =>
        steps.destuff(box, { 3: { packages: 3 }, 5: { damagedPackages: 2, remark: 'Wet on one side' } }),
    ],
    emptyOut: [5, (box) => steps.move(box, 'GATE_OUT')],
    draft: [60, (box) => steps.invoice(box, 'DRAFT')],
    cancel: [40, (box) => steps.invoice(box, 'CANCELLED')],
    issue: [50, (box) => steps.invoice(box, 'ISSUED')],
    credit: [90, (box) => steps.invoice(box, 'ISSUED', { creditAllowed: true })],
    pay: [8, steps.invoice],
    request: [2, request],
    wait: [48, () => {}],
    today: [0, () => clock.set(new Date(Date.now() - 3.02 * HOUR).toISOString())],
    deliver: [3, steps.deliver],
    deliverSome: [20, (box) => deliverLines(box, 2)],
    deliverAll: [20, deliverLines],
  };
}

/** Plays two weeks of sample work through the real API and its rules. */
export async function loadSampleStation(server) {
  const { clock, db } = server;
  async function setClock(ms) {
    clock.set(new Date(ms).toISOString());
    await db.updateTable('sessions').set({ lastUsedAt: clock() }).execute();
  }
  await setClock(Date.now() - 340 * HOUR);
  const staff = await staffStation(server);
  await layOutStation(staff.admin);
  await setTariff(staff.admin, TARIFF);
  await staff.admin.post('/station/checklist', { step: 'stock', skipped: true });

  const steps = stepsAt({ ...staff, clock });
  const happenings = happeningsAt(staff, steps, clock);
  for (const [index, [hoursAgo, loadType, story]] of STORIES.entries()) {
    await setClock(Date.now() - hoursAgo * HOUR);
    const consolidated = loadType === 'LCL' && { consignee: 'Meridian Consolidators' };
    const box = await steps.add({
      loadType,
      ...consolidated,
      chaFirmId: staff.firms[index % 3 === 1 ? 1 : 0].id,
    });
    for (const [hours, happen] of story
      .split(' ')
      .filter(Boolean)
      .map((name) => happenings[name])) {
      await setClock(Date.parse(clock()) + hours * HOUR);
      await happen(box);
    }
  }
  await setClock(Date.now());
  return { ...staff, ...steps };
}
