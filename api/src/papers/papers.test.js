import { expect, test } from 'vitest';
import { pdfPages } from '../../../test/support/files.js';
import { daysAgo } from '../../../test/support/station.js';
import { stationForFile } from '../../../test/support/stationForFile.js';

const station = stationForFile();
const HEADING = ['Harbour Road CFS (sample)', 'Custodian code SAMPLE1CFS', 'Tax number 00SAMPLE0000A1Z0'];
const TYPED = 'Zoë Łukasz (\\) <b> ->';

/** Checks that a paper has the station's heading and these words, and gives its pages. */
async function expectOnPaper(path, words) {
  const pages = await pdfPages(await station.admin.get(path));
  for (const wanted of [...HEADING, ...words]) expect(pages.join(' ')).toContain(wanted);
  return pages;
}

test('the interchange receipts of a box that comes in full and leaves empty', async () => {
  const box = await station.boxAt('IN_TRANSIT', { loadType: 'LCL' }, { at: '2024-03-01T06:00:00Z' });
  const found = {
    sealIntact: false,
    sealNo: 'NEW-7',
    damage: [{ side: 'ROOF', kind: 'DENT' }],
    remark: 'Wet\n'.repeat(200),
  };
  const gateIn = await station.move(box, 'GATE_IN', { ...found, at: '2024-03-01T18:40:00Z', driver: TYPED });
  const pages = await expectOnPaper(`/movements/${gateIn.id}/receipt.pdf`, [
    ...[box.number, box.sizeType, box.vesselVoyage, box.sealNo, gateIn.truckNo, TYPED],
    ...['2 Mar 2024, 00:10', 'Full', 'replaced with NEW-7', 'Roof: dent', 'No photos attached'],
  ]);
  expect(pages).toHaveLength(1);

  await station.customs(box, 'OUT_OF_CHARGE');
  await station.destuff(box);
  await expectOnPaper(`/movements/${(await station.move(box, 'GATE_OUT')).id}/receipt.pdf`, [
    'Gate-out',
    'FULL OR EMPTY Empty',
  ]);
  expect((await station.admin.tries.get(`/movements/${box.movements[0].id}/receipt.pdf`)).status).toBe(404);
});

test('a tally sheet of several pages, with long marks and accented names', async () => {
  const box = await station.boxAt('CLEARED', { loadType: 'LCL' });
  const manifest = await station.manifest(box, 60);
  const longMarks = 'São Tomé & Príncipe Đà Nẵng '.repeat(17).trim();
  const found = [
    { packages: 2, remark: TYPED },
    { packages: 12, damagedPackages: 3 },
    { packages: 0, condition: 'SHORT' },
  ];
  const { cargoLines } = await station.destuff(
    box,
    Object.assign(found, { 14: { marks: longMarks, weightKg: '1240000.55' } }),
  );
  await station.admin.patch(`/cargo-lines/${cargoLines[0].id}`, {
    packages: 3,
    reason: 'Found behind the doors',
  });

  const expected = manifest.reduce((sum, line) => sum + line.packages, 0);
  const pages = await expectOnPaper(`/containers/${box.id}/tally-sheet.pdf`, [
    ...manifest.map(({ houseBl }) => houseBl),
    ...[longMarks, '1,240,000.55', TYPED, box.sealNo, 'Sample Operator', `${expected} ${expected - 18} 3`],
    ...['1 short', '1 excess 3 damaged', 'All 18 missing', 'Packages: 2 → 3', 'Found behind the doors'],
  ]);
  expect(pages.length).toBeGreaterThan(2);
  for (const [index, page] of pages.entries()) {
    expect(page).toContain(`${box.number} Page ${index + 1} of ${pages.length}`);
    expect(page.includes('MANIFEST RECEIVED') || !page.includes('HBL')).toBe(true);
  }
  expect(pages.at(-1)).toContain('FOR THE STATION SURVEYOR CUSTOMS');
});

test('a gate pass, and the same once it is void', async () => {
  const box = await station.boxAt('DESTUFFED');
  await station.invoice(box);
  const { id, gatePassNo, vehicleNo } = await station.deliver(box, {
    cargoLineId: box.cargoLines[0].id,
    packages: 6,
    recipient: TYPED,
  });
  const path = `/deliveries/${id}/gate-pass.pdf`;
  const [page] = await expectOnPaper(path, [
    gatePassNo,
    vehicleNo,
    TYPED,
    '6 × Cartons',
    `${box.customsEntries[0].beNumber}, out of charge`,
  ]);
  expect(page).not.toContain('VOID');
  await station.admin.post(`/deliveries/${id}/void`, { reason: 'Wrong truck' });
  await expectOnPaper(path, ['VOID', 'Wrong truck']);
});

test.each([
  ['DRAFT', 'DRAFT: not yet issued'],
  ['ISSUED', 'Due before delivery'],
  ['CANCELLED', 'CANCELLED: Billed to the wrong party'],
])('an invoice that is %s', async (status, standing) => {
  const box = await station.boxAt('IN_YARD', {}, { at: daysAgo(9.5) });
  const { id, number } = await station.invoice(box, status, { billTo: TYPED });
  const path = `/invoices/${id}/invoice.pdf`;
  await expectOnPaper(path, [
    standing,
    TYPED,
    box.number,
    'Days 4 to 10',
    '7 ₹50.00 ₹350.00',
    'Tax at 18% ₹82.94',
    'Total ₹543.69',
  ]);
  expect((await station.admin.tries.get(path)).headers.get('content-disposition')).toContain(
    `Invoice-${number ?? 'Draft'}.pdf`,
  );
});
