import { settledDaysOf } from '@tallyshed/domain/billing';
import { invoiceGateOf } from '@tallyshed/domain/deliveryGate';
import { tariffRow } from '@tallyshed/domain/schemas/invoices';
import { sql } from 'kysely';
import { groupedBy, isAnyOf } from '../db/rows.js';

/** The visits that may have something left to bill, worded as their index is. */
export const MAY_OWE = sql`gate_in_at is not null
  and (gate_out_at is null or invoice_gate = 'NO_INVOICE' or gate_out_at - gate_in_at >= settled_span)`;

export const readTariff = (db) =>
  db.selectFrom('tariffs').select(Object.keys(tariffRow.shape)).orderBy('position').execute();

/** A look-up of what each visit's issued and paid invoices, and its waivers, have covered. */
async function billedTo(db, ids) {
  const covered = (query) =>
    query.select(['containerId', 'code', 'fromDay', 'qty']).where(isAnyOf('containerId', ids));
  const invoiced = db
    .selectFrom('invoices')
    .innerJoin('invoiceLines', 'invoiceId', 'invoices.id')
    .where('status', 'in', ['ISSUED', 'PAID']);
  return groupedBy(
    'containerId',
    await covered(invoiced)
      .unionAll(covered(db.selectFrom('storageWaivers')))
      .execute(),
  );
}

/** All that the billing rules need to know about a visit. */
export async function accountOf(db, visit) {
  return { visit, tariff: await readTariff(db), billed: (await billedTo(db, [visit.id]))(visit.id) };
}

/** The fields of a visit that follow from its invoices. */
export async function settlementOf(db, visit) {
  const invoices = await db
    .selectFrom('invoices')
    .select(['status', 'creditAllowed'])
    .where('containerId', '=', visit.id)
    .execute();
  const invoiceGate = invoiceGateOf(invoices, visit.opening);
  const account = await accountOf(db, visit);
  const untouched = invoiceGate === 'NO_INVOICE' && !account.billed.length && !visit.opening;
  return { invoiceGate, settledDays: untouched ? null : settledDaysOf(account) };
}

/** A new tariff can change the free days, and with them what is left to bill. */
export async function resettleAll(db, tariff) {
  const visits = await db
    .selectFrom('containers')
    .select(['id', 'sizeType', 'loadType', 'opening', 'settledDays'])
    .where(MAY_OWE)
    .where('settledDays', 'is not', null)
    .forNoKeyUpdate()
    .execute();
  const billedOf = await billedTo(
    db,
    visits.map(({ id }) => id),
  );
  const settled = visits.map((visit) => ({
    id: visit.id,
    days: settledDaysOf({ visit, tariff, billed: billedOf(visit.id) }),
  }));
  await sql`
    update containers set settled_days = settled.days
    from jsonb_to_recordset(${JSON.stringify(settled)}) as settled (id uuid, days jsonb)
    where containers.id = settled.id and settled_days <> settled.days`.execute(db);
}
