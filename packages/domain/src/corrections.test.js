import { expect, test } from 'vitest';
import { ADMIN, after, CLERK, heldAt, NOW, OPERATOR, visitAt } from '../../../test/support/visits.js';
import { judgeEdit, judgeVoid, judgeWithdrawal } from './corrections.js';

const BY = {
  operator: { user: OPERATOR, reason: 'Typo' },
  admin: { user: ADMIN, reason: 'Typo' },
  silentAdmin: { user: ADMIN },
};
const OVERRIDDEN = visitAt('AT_PORT', { number: 'ABCU1234561', checkDigitReason: 'As painted' });

test.each([
  [{ number: 'ABCU1234560' }, 'operator', undefined, visitAt('IN_TRANSIT')],
  [{ number: 'ABCU1234560' }, 'operator', 'FORBIDDEN', visitAt('IN_YARD')],
  [{ blNumber: 'BL2' }, 'operator', 'FORBIDDEN', visitAt('AT_PORT', { customsStatus: 'FILED' })],
  [{ blNumber: 'BL1', consignee: 'Another' }, 'operator', undefined, visitAt('IN_YARD')],
  [{ loadType: 'FCL' }, 'silentAdmin', 'BAD_INPUT', visitAt('IN_YARD')],
  [{ loadType: 'FCL' }, 'admin', undefined, visitAt('CLEARED')],
  [{ loadType: 'FCL' }, 'admin', 'LOAD_TYPE_FIXED', visitAt('DESTUFFED')],
  [{ destuffEnabled: true }, 'operator', 'FORBIDDEN', visitAt('AT_PORT')],
  [{ number: 'ABCU1234562' }, 'admin', 'BAD_INPUT', OVERRIDDEN],
  [{ checkDigitReason: null }, 'admin', 'BAD_INPUT', OVERRIDDEN],
  [{ sealNo: 'SL-2' }, 'operator', undefined, OVERRIDDEN],
])('the edit %j by %s gives %s', (edits, by, code, visit) => {
  expect(judgeEdit(visit, edits, BY[by]).code).toBe(code);
});

test('a corrected number drops its override', () => {
  expect(judgeEdit(OVERRIDDEN, { number: 'ABCU1234560' }, BY.operator).visit.checkDigitReason).toBeNull();
});

test.each([
  ['its author within 15 minutes', { seconds: 899 }, undefined],
  ['its author after that', { seconds: 901 }, 'FORBIDDEN'],
  ['another operator', { user: { ...OPERATOR, id: 'another' } }, 'FORBIDDEN'],
  ['its author, now a clerk', { user: { ...CLERK, id: OPERATOR.id } }, 'FORBIDDEN'],
  ['an admin a day later', { user: ADMIN, seconds: 86_400 }, undefined],
  ['an admin, on hold', { user: ADMIN, visit: heldAt('LOADED') }, 'NOT_ALLOWED'],
  ['an admin, after a later visit', { user: ADMIN, hasLaterVisit: true }, 'LATER_VISIT'],
])(
  'voiding a movement by %s',
  (_, { user = OPERATOR, seconds, visit = visitAt('LOADED'), hasLaterVisit }, code) => {
    const movements = [{ id: 'loading', type: 'PORT_LOADING', userId: OPERATOR.id, receivedAt: NOW }];
    const history = { movements, destuffs: [], deliveries: [], hasLaterVisit };
    expect(judgeVoid(visit, history, 'loading', { user, now: after({ seconds }, NOW) }).code).toBe(code);
  },
);

test('only a box that never arrived, and is not held, can be withdrawn', () => {
  const visits = [visitAt('AT_PORT'), visitAt('IN_TRANSIT'), visitAt('IN_YARD'), heldAt('AT_PORT')];
  expect(visits.map((visit) => judgeWithdrawal(visit, NOW).ok)).toEqual([true, true, false, false]);
});
