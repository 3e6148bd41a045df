import { expect, test } from 'vitest';
import { ADMIN, CLERK } from '../../../test/support/visits.js';
import { invoiceGateOf } from './deliveryGate.js';
import { judgeInvoiceStep, judgeIssue } from './invoices.js';

test.each([
  ['DRAFT', ['ISSUED', 'CANCELLED'], ['ISSUED', 'CANCELLED']],
  ['ISSUED', ['PAID', 'CANCELLED'], ['PAID', 'CANCELLED']],
  ['PAID', [], ['ISSUED']],
  ['CANCELLED', [], []],
])('from %s a clerk can go to %j, and an admin to %j', (status, ...expected) => {
  const openTo = (user) =>
    ['DRAFT', 'ISSUED', 'PAID', 'CANCELLED'].filter(
      (next) => judgeInvoiceStep({ status }, next, { user, reason: 'Mistake' }).ok,
    );
  expect([CLERK, ADMIN].map(openTo)).toEqual(expected);
});

test.each([
  ['', false],
  ['DRAFT+credit CANCELLED+credit', false],
  ['ISSUED', false],
  ['PAID ISSUED', false],
  ['ISSUED+credit ISSUED', false],
  ['PAID', true],
  ['ISSUED+credit', true],
  ['PAID DRAFT CANCELLED', true],
])('with invoices %j, the gate is open: %s', (written, open) => {
  const invoices = [...written.matchAll(/([A-Z]+)(\+)?/g)].map(([, status, credit]) => ({
    status,
    creditAllowed: Boolean(credit),
  }));
  expect(invoiceGateOf(invoices) === 'OPEN').toBe(open);
});

const storage = (fromDay, qty) => ({ code: 'STORE', fromDay, qty });
const lift = { code: 'LIFT', qty: '1' };

test.each([
  ['the days after those billed', { lines: [storage(11, '2')] }, undefined],
  ['no days at all', { lines: [storage(6, '0')] }, undefined],
  ['a billed day', { lines: [storage(10, '2')] }, 'ALREADY_BILLED'],
  ['one day twice', { lines: [storage(11, '2'), storage(12, '1')] }, 'ALREADY_BILLED'],
  ['a charge billed since it was drafted', { lines: [lift] }, 'ALREADY_BILLED'],
  ['a charge added again on purpose', { lines: [lift], codesBilledBefore: ['LIFT'] }, undefined],
  ['no tonnes', { lines: [{ code: 'WEIGH', unit: 'PER_TONNE', qty: '0' }] }, 'NO_WEIGHT'],
])('issuing a draft with %s', (_, draft, code) => {
  const account = {
    station: { timeZone: 'UTC', currency: 'INR', taxRatePct: '0.00' },
    tariff: [{ code: 'STORE' }, lift],
    billed: [storage(4, '7'), lift],
  };
  expect(judgeIssue({ codesBilledBefore: [], ...draft }, account).code).toBe(code);
});
