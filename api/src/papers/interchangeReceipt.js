import { damageInWords, fullOrEmpty, sealInWords } from '@tallyshed/domain/movements';
import { MOVEMENT_TYPES } from '@tallyshed/domain/vocabulary';
import { readRecord } from '../containers/visits.js';
import { withAuthor } from '../db/rows.js';
import { readStation, timeAt } from '../station/profile.js';
import { paper } from './paper.js';
import { boxFacts, facts, signatures, subheading } from './parts.js';

export async function interchangeReceipt(call) {
  const throughGate = withAuthor(call.db, 'movements')
    .where('type', 'in', ['GATE_IN', 'GATE_OUT'])
    .where('lateReport', '=', false);
  const { record: movement, visit } = await readRecord(call, throughGate);
  const station = await readStation(call.db);
  const voided = movement.voidedAt && `VOID: ${movement.voidReason}`;

  return paper(
    call,
    station,
    { title: 'Equipment interchange receipt', reference: visit.number, voided },
    (doc) => {
      facts(doc, {
        Movement: MOVEMENT_TYPES[movement.type] + (movement.enteredLate ? ' (entered late)' : ''),
        Time: timeAt(station).dateTime(movement.at),
        [movement.type === 'GATE_IN' ? 'Yard slot' : 'Going to']: movement.location,
        ...boxFacts(visit),
        Consignee: visit.consignee,
        'Full or empty': fullOrEmpty(movement),
        Truck: movement.truckNo,
        Driver: movement.driver,
        'Recorded by': movement.userName,
      });
      subheading(doc, 'Seal and condition');
      facts(doc, {
        'Seal expected': movement.expectedSealNo,
        'Seal found': sealInWords(movement) ?? 'Not checked',
        Photos: movement.photoUrls.length ? `${movement.photoUrls.length} on record` : 'No photos attached',
      });
      facts(doc, { Damage: damageInWords(movement.damage) || 'None noted', Remark: movement.remark }, 1);
      signatures(doc, ['For the station', 'Driver']);
    },
  );
}
