import { id } from '@tallyshed/domain/schemas/fields';
import { invoiceEdit, invoiceFilter, newInvoice } from '@tallyshed/domain/schemas/invoices';
import { numberInSeries } from '@tallyshed/domain/invoices';
import { searchFor } from '../containers/search.js';
import { containersSeenBy, readRecord } from '../containers/visits.js';
import { keyset } from '../db/paging.js';
import * as replies from '../http/replies.js';
import { readStation } from '../station/profile.js';
import { linesOf, raiseDraft } from './drafts.js';
import { changeInvoice, particularsOf } from './steps.js';

const newestFirst = keyset('desc', { 'invoices.id': id });

/** An invoice with its lines and particulars: frozen ones once issued, and today's on a draft. */
async function wholeInvoice({ db }, { record: { asIssued, codesBilledBefore, ...invoice }, visit }) {
  const particulars = asIssued ?? particularsOf(await readStation(db), visit);
  return { ...invoice, ...particulars, lines: await linesOf(db, invoice) };
}

export const readInvoice = async (call) =>
  wholeInvoice(call, await readRecord(call, call.db.selectFrom('invoices').selectAll()));

async function listInvoices(call) {
  const { status, containerId, q } = call.query;
  let invoices = containersSeenBy(call)
    .innerJoin('invoices', 'containerId', 'containers.id')
    .selectAll('invoices')
    .select('containers.number as containerNumber');
  if (status) invoices = invoices.where('invoices.status', '=', status);
  if (containerId) invoices = invoices.where('containerId', '=', containerId);
  const [, year, count] = /^(?:INV[\s-]*)?(20\d\d)[\s-]+(\d{1,7})$/i.exec(q) ?? [];
  if (year) invoices = invoices.where('invoices.number', '=', numberInSeries('INV', year, Number(count)));
  else invoices = invoices.$call(await searchFor(call.db, q));

  const page = await newestFirst.pageOf(invoices, call.query);
  const items = page.items.map(({ asIssued, codesBilledBefore, ...invoice }) => ({
    ...invoice,
    currency: asIssued?.station.currency,
  }));
  return { ...page, items };
}

export function invoiceRoutes(api) {
  const asClerk = { may: 'bill', reply: replies.invoice };
  api.get(
    '/invoices',
    {
      ...asClerk,
      summary: 'Invoices, newest first',
      query: invoiceFilter,
      reply: replies.listOf(replies.invoice),
    },
    listInvoices,
  );
  api.get('/invoices/:id', { ...asClerk, summary: 'An invoice with its lines' }, readInvoice);
  api.post(
    '/invoices',
    { ...asClerk, summary: 'Raise a draft with suggested lines', body: newInvoice, status: 201 },
    async (call) => wholeInvoice(call, await raiseDraft(call)),
  );
  api.patch(
    '/invoices/:id',
    { ...asClerk, summary: 'Edit a draft, or issue, pay or cancel', body: invoiceEdit },
    async (call) => wholeInvoice(call, await changeInvoice(call)),
  );
}
