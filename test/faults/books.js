import assert from 'node:assert/strict';
import { sql } from 'kysely';

const has = (table, condition = 'true') =>
  sql.raw(`exists (select from ${table} where container_id = containers.id and ${condition})`);

/** Each finds what is wrong, working from the records and not from the rules that wrote them. */
const FAULTS = {
  'a status that its records do not bear out': sql`select number, status from containers where status <> case
    when ${has('deliveries')} and not ${has('cargo_lines', 'delivered_packages < packages')} then 'DELIVERED'
    when ${has('destuffs')} then 'DESTUFFED'
    when ${has('movements', `type = 'GATE_IN'`)} then case when ${has('customs_entries')} then 'CLEARED' else 'IN_YARD' end
    when ${has('movements', `type = 'PORT_TO_CFS'`)} then 'IN_TRANSIT'
    when ${has('movements')} then 'LOADED' else 'AT_PORT' end`,

  'audit events that do not lead to the status': sql`select number, to_status, next from (
      select number, to_status, lead(from_status, 1, status::text) over (partition by containers.id order by seq) as next
      from containers left join audit_events on container_id = containers.id and to_status is not null
    ) steps where to_status is distinct from next`,

  'a record without exactly one audit event': sql`select records.id, entity_id from (
      select id from movements where delivery_id is null union all select id from destuffs union all select id from deliveries
    ) records full join (
      select entity_id, count(*) from audit_events where entity in ('movement', 'destuff', 'delivery') group by 1
    ) events on entity_id = records.id where records.id is null or count is distinct from 1`,

  'a delivered count that its deliveries do not add up to': sql`select id from cargo_lines where delivered_packages <>
    (select coalesce(sum(packages), 0) from deliveries where cargo_line_id = cargo_lines.id)`,

  'a box without exactly one invoice': sql`select number from containers
    where (select count(*) from invoices where container_id = containers.id) <> 1`,

  'a gap in a series of numbers': sql`select series, year, counters.count from counters, lateral (
      select count(*), max(split_part(number, '-', 3)::integer) from (
        select number from invoices union all select gate_pass_no from deliveries
      ) papers where starts_with(number, series || '-' || year || '-')
    ) given where given.count <> counters.count or given.max <> counters.count`,
};

/** Fails unless statuses, histories, audit events and numbers all agree. Gives how many numbers were issued. */
export async function checkBooks(db) {
  for (const [fault, query] of Object.entries(FAULTS)) {
    const { rows } = await query.execute(db);
    assert.equal(rows.length, 0, `Found ${fault}: ${JSON.stringify(rows.slice(0, 5))}`);
  }
  const { rows } = await sql`select (select count(number) from invoices) as invoices,
    (select count(*) from deliveries) as gate_passes`.execute(db);
  return rows[0];
}
