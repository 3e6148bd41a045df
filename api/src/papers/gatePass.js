import { dateInWords } from '@tallyshed/domain/stationTime';
import { expectedSealOf } from '@tallyshed/domain/visit';
import { readRecord } from '../containers/visits.js';
import { withAuthor } from '../db/rows.js';
import { readStation, timeAt } from '../station/profile.js';
import { paper } from './paper.js';
import { boxFacts, facts, signatures, subheading } from './parts.js';

const clearanceOf = ({ beNumber, outOfChargeDate }) =>
  `${beNumber}, out of charge ${dateInWords(outOfChargeDate)}`;

export async function gatePass(call) {
  const { db } = call;
  const { record: delivery, visit } = await readRecord(call, withAuthor(db, 'deliveries'));
  const line = await db
    .selectFrom('cargoLines')
    .selectAll()
    .where('id', '=', delivery.cargoLineId)
    .executeTakeFirst();
  const entries = await db
    .selectFrom('customsEntries')
    .selectAll()
    .where('containerId', '=', visit.id)
    .where('status', '=', 'OUT_OF_CHARGE')
    .where('voidedAt', 'is', null)
    .execute();
  const station = await readStation(db);
  const voided = delivery.voidedAt && `VOID. Nothing may leave on this pass: ${delivery.voidReason}`;

  return paper(call, station, { title: 'Gate pass', reference: delivery.gatePassNo, voided }, (doc) => {
    facts(doc, {
      Recipient: delivery.recipient,
      Vehicle: delivery.vehicleNo,
      Time: timeAt(station).dateTime(delivery.at),
      ...boxFacts(visit),
      Consignee: line?.consignee ?? visit.consignee,
      'Issued by': delivery.userName,
    });
    subheading(
      doc,
      line ? `Let out: ${delivery.packages} × ${line.packageType}` : 'Let out: the whole container',
    );
    facts(
      doc,
      line
        ? { Marks: line.marks, 'House B/L': line.houseBl, Description: line.description }
        : { Seal: expectedSealOf(visit) },
    );
    facts(doc, { 'Bill of entry': entries.map(clearanceOf).join('; ') }, 1);
    signatures(doc, ['For the station', 'Received by', 'Gate']);
  });
}
