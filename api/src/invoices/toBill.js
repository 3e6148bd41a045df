import { daysOf, daysToBillOf, settledDaysOf, storageLinesOf } from '@tallyshed/domain/billing';
import { dayCount, merged } from '@tallyshed/domain/dayRanges';
import { id, instant, withReason } from '@tallyshed/domain/schemas/fields';
import { toBillFilter } from '@tallyshed/domain/schemas/invoices';
import { CARD_FIELDS } from '@tallyshed/domain/visit';
import { counted } from '@tallyshed/domain/words';
import { sql } from 'kysely';
import { searchFor } from '../containers/search.js';
import { columnsOf, commitChange, containersSeenBy, lockVisit } from '../containers/visits.js';
import { keyset } from '../db/paging.js';
import { insertAll, newId } from '../db/rows.js';
import { Refusal } from '../http/errors.js';
import * as replies from '../http/replies.js';
import { accountOf, MAY_OWE, readTariff, settlementOf } from './account.js';

const OWING = columnsOf([...CARD_FIELDS, 'gateInAt', 'gateOutAt', 'invoiceGate', 'settledDays', 'opening']);
const longestStayFirst = keyset('asc', { gateInAt: instant, id });

async function listToBill(call) {
  const { db, query, now } = call;
  const owing = containersSeenBy(call)
    .select(OWING)
    .select(
      sql`(select id from invoices where container_id = containers.id and status = 'DRAFT' limit 1)`.as(
        'draftId',
      ),
    )
    .where(MAY_OWE)
    .where(sql`(invoice_gate = 'NO_INVOICE' or coalesce(gate_out_at, ${now}) - gate_in_at >= settled_span)`)
    .$call(await searchFor(db, query.q));

  const [page, tariff] = await Promise.all([longestStayFirst.pageOf(owing, query), readTariff(db)]);
  for (const visit of page.items) {
    const settledDays = visit.settledDays ?? settledDaysOf({ visit, tariff, billed: [] });
    visit.daysToBill = daysToBillOf({ ...visit, settledDays }, now);
  }
  return page;
}

async function waiveStorage(call) {
  const { db } = call;
  const visit = await lockVisit(call, call.params.id);
  const due = storageLinesOf(await accountOf(db, visit), call.now);
  if (!due.length) throw new Refusal(422, 'NOTHING_TO_WAIVE', 'No storage days are waiting to be billed.');
  await insertAll(
    db,
    'storageWaivers',
    due.map(({ code, fromDay, qty }) => ({ id: newId(), containerId: visit.id, code, fromDay, qty })),
  );

  const summary = `waived ${counted(dayCount(merged(due.map(daysOf))), 'storage day')}`;
  const event = { entity: 'invoice', action: 'WAIVED', summary, reason: call.body.reason };
  return commitChange(call, visit, { visit: { ...visit, ...(await settlementOf(db, visit)) } }, event);
}

export function toBillRoutes(api) {
  api.get(
    '/to-bill',
    {
      may: 'bill',
      summary: 'Visits with no invoice, or with storage days since the last',
      query: toBillFilter,
      reply: replies.listOf(replies.containerToBill),
    },
    listToBill,
  );
  api.post(
    '/containers/:id/waivers',
    { may: 'bill', summary: 'Waive the unbilled storage days', body: withReason, reply: replies.container },
    waiveStorage,
  );
}
