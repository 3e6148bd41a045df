import { expect, test } from 'vitest';
import { ADMIN, CHA, NOW, visitAt } from '../../../test/support/visits.js';
import { customsStatusOf, judgeCustomsEntry } from './customs.js';

const step = (from, to, by, status = 'IN_YARD') =>
  judgeCustomsEntry(
    visitAt(status, { customsStatus: from }),
    [{ id: 1, status: from }],
    { id: 1, status: to, outOfChargeDate: '2031-03-05' },
    { ...by, now: NOW },
  );

test.each([
  ['FILED', 'OUT_OF_CHARGE', { user: CHA }, undefined],
  ['OUT_OF_CHARGE', 'HELD', { user: CHA }, undefined],
  ['HELD', 'FILED', { user: CHA }, undefined],
  ['DUTY_PAID', 'ASSESSED', { user: CHA, reason: 'Typo' }, 'FORBIDDEN'],
  ['DUTY_PAID', 'ASSESSED', { user: ADMIN }, 'BAD_INPUT'],
  ['DUTY_PAID', 'ASSESSED', { user: ADMIN, reason: 'Typo' }, undefined],
])('%s to %s by %j', (from, to, by, code) => {
  expect(step(from, to, by).code).toBe(code);
});

test.each([
  ['OUT_OF_CHARGE', 'CLEARED'],
  ['ASSESSED', 'IN_YARD'],
])('a box released to CLEARED whose held entry moves to %s is %s', (to, status) => {
  expect(step('HELD', to, { user: CHA }, 'CLEARED').visit.status).toBe(status);
});

test('a box is as far as its slowest entry, and a voided one counts for nothing', () => {
  const [out, filed, held] = ['OUT_OF_CHARGE', 'FILED', 'HELD'].map((status) => ({ status }));
  const boxes = [[], [out, filed], [filed, held], [out, { ...held, voidedAt: NOW }]];
  expect(boxes.map(customsStatusOf)).toEqual([null, 'FILED', 'HELD', 'OUT_OF_CHARGE']);
});
