import { settledDaysOf, suggestedLinesOf } from '@tallyshed/domain/billing';
import { invoiceGateOf } from '@tallyshed/domain/deliveryGate';
import { judgeInvoiceStep, judgeIssue } from '@tallyshed/domain/invoices';
import { amountOf, invoiceTotalsOf } from '@tallyshed/domain/money';
import { invoiceEdit, invoiceFilter, newInvoice, tariff } from '@tallyshed/domain/schemas/invoices';
import { addDays } from '@tallyshed/domain/stationTime';
import { STATUSES } from '@tallyshed/domain/vocabulary';
import { allowed, checkVersion, Refusal } from '../../api/src/http/errors.js';
import { blank, commit, found, newRecord, nextNumber, ofVisit, onePage, timeOf, visitOf } from './records.js';

function accountOf({ invoices, tariff }, visit) {
  const standing = ofVisit(invoices, visit).filter(({ status }) => ['ISSUED', 'PAID'].includes(status));
  return { visit, tariff: tariff.items, billed: standing.flatMap(({ lines }) => lines) };
}

const totalled = (invoice) => ({
  ...invoice,
  ...invoiceTotalsOf(invoice.lines, invoice.taxRatePct),
  lines: invoice.lines.map((line, position) =>
    newRecord({ ...line, invoiceId: invoice.id, position, amount: amountOf(line) }),
  ),
});

function raise(call) {
  const { records, body, now } = call;
  const [visit, { station }] = [visitOf(call, body.containerId), records.setup];
  const draft = newRecord({
    ...blank('number', 'issuedAt', 'paidAt', 'paymentRef', 'cancelReason'),
    status: 'DRAFT',
    billTo: visit.consignee,
    taxRatePct: station.taxRatePct,
    creditAllowed: false,
    lines: suggestedLinesOf(accountOf(records, visit), now),
    createdAt: now,
    station,
    currency: station.currency,
    container: visit,
    containerNumber: visit.number,
    ...body,
  });
  records.invoices.push(totalled(draft));
  commit(call, visit, {});
  return records.invoices.at(-1);
}

function change(call) {
  const { records, user, now } = call;
  const invoice = found(records.invoices, call.id);
  const visit = visitOf(call, invoice.containerId);
  const { version, status, reason, paidAt = now, paymentRef = null, ...edits } = call.body;
  checkVersion(invoice.version, version);
  if (Object.keys(edits).length && invoice.status !== 'DRAFT')
    throw new Refusal(
      422,
      'READ_ONLY',
      'Only a draft can be edited. An issued invoice can only be cancelled.',
    );
  const next = totalled({ ...invoice, ...edits, version: version + 1 });
  if (!status) {
    commit(call, visit, {});
    return Object.assign(invoice, next);
  }

  const steps = {
    issue() {
      allowed(
        judgeIssue({ ...next, codesBilledBefore: [] }, { ...records.setup, ...accountOf(records, visit) }),
      );
      return { number: nextNumber(call, 'INV'), issuedAt: now };
    },
    pay: () => ({ paidAt, paymentRef }),
    undoPayment: () => blank('paidAt', 'paymentRef'),
    cancel: () => ({ cancelReason: reason }),
  };
  const { step } = allowed(judgeInvoiceStep(invoice, status, { user, reason }));
  Object.assign(invoice, next, steps[step](), { status });
  const settlement = {
    invoiceGate: invoiceGateOf(ofVisit(records.invoices, visit)),
    settledDays: settledDaysOf(accountOf(records, visit)),
  };
  commit(call, visit, { visit: settlement }, { entity: 'invoice', entityId: invoice.id, action: status });
  return invoice;
}

const list = ({ records, query }) =>
  onePage(records.invoices.filter(({ status }) => [undefined, status].includes(query.status)).reverse());

function replaceTariff({ records, body }) {
  checkVersion(records.tariff.version, body.version);
  return Object.assign(records.tariff, { items: body.items, version: body.version + 1 });
}

function dashboard({ records, now }) {
  const { dayOf } = timeOf(records);
  const passed = (date, wanted) =>
    records.movements.filter(({ type, at }) => type === wanted && dayOf(at) === date).length;
  return {
    byStatus: Object.keys(STATUSES).map((status) => ({
      status,
      count: records.visits.filter((visit) => visit.status === status).length,
    })),
    trend: Array.from({ length: 14 }, (_, index) => addDays(dayOf(now), index - 13)).map((date) => ({
      date,
      gateIn: passed(date, 'GATE_IN'),
      gateOut: passed(date, 'GATE_OUT'),
    })),
  };
}

export const officeEndpoints = {
  'GET /invoices': { may: 'bill', query: invoiceFilter, answer: list },
  'GET /invoices/:id': { may: 'bill', answer: ({ records, id }) => found(records.invoices, id) },
  'POST /invoices': { may: 'bill', body: newInvoice, status: 201, answer: raise },
  'PATCH /invoices/:id': { may: 'bill', body: invoiceEdit, answer: change },
  'GET /tariffs': { may: 'bill', answer: ({ records }) => records.tariff },
  'PUT /tariffs': { may: 'administer', body: tariff, answer: replaceTariff },
  'GET /dashboard': { may: 'administer', answer: dashboard },
};
