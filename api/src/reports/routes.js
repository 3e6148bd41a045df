import { balanceOf, daysInShed, discrepanciesOf } from '@tallyshed/domain/cargo';
import { dwellDays } from '@tallyshed/domain/elapsed';
import { damageInWords, fullOrEmpty, sealInWords } from '@tallyshed/domain/movements';
import { dateRange } from '@tallyshed/domain/schemas/containers';
import { id, instant } from '@tallyshed/domain/schemas/fields';
import { isHeld } from '@tallyshed/domain/visit';
import { CUSTOMS_STATUSES, MOVEMENT_TYPES, STATUSES } from '@tallyshed/domain/vocabulary';
import { sql } from 'kysely';
import * as z from 'zod';
import { containersSeenBy, visitsSeenBy } from '../containers/visits.js';
import { keyset } from '../db/paging.js';
import { csvDownload } from '../http/downloads.js';
import { THROUGH_GATE } from '../movements/routes.js';
import { spreadsheetTime, withinDays } from '../station/days.js';
import { readStationTime } from '../station/profile.js';

const byTime = keyset('asc', { 'movements.at': instant, 'movements.id': id });
const byGateIn = keyset('asc', { gateInAt: instant, id });
const byLine = keyset('asc', { containerId: id, lineNo: z.int() });

const BOX = {
  Container: (row) => row.number,
  'Size and type': (row) => row.sizeType,
  Load: (row) => row.loadType,
  'Vessel and voyage': (row) => row.vesselVoyage,
  'B/L': (row) => row.blNumber,
  Consignee: (row) => row.consignee,
};

const MOVEMENT = [
  'id',
  'at',
  'type',
  'location',
  'truckNo',
  'driver',
  'sealIntact',
  'sealNo',
  'expectedSealNo',
  'damage',
  'remark',
  'deliveryId',
  'enteredLate',
];

function gateRegister(call, time) {
  const movements = containersSeenBy(call)
    .innerJoin('movements', 'containerId', 'containers.id')
    .select(MOVEMENT.map((column) => `movements.${column}`))
    .select(['number', 'sizeType', 'loadType', 'vesselVoyage', 'blNumber', 'consignee'])
    .select(sql`(select name from users where users.id = user_id)`.as('userName'))
    .select(sql`(select gate_pass_no from deliveries where deliveries.id = delivery_id)`.as('gatePassNo'))
    .where(THROUGH_GATE)
    .$call(withinDays('at', call.query, time));
  const columns = {
    Time: (row) => spreadsheetTime(row.at, time),
    Movement: (row) => MOVEMENT_TYPES[row.type],
    ...BOX,
    'Full or empty': fullOrEmpty,
    Location: (row) => row.location,
    Truck: (row) => row.truckNo,
    Driver: (row) => row.driver,
    Seal: sealInWords,
    Damage: (row) => damageInWords(row.damage),
    Remark: (row) => row.remark,
    'Gate pass': (row) => row.gatePassNo,
    'Recorded by': (row) => row.userName,
    'Entered late': (row) => (row.enteredLate ? 'Yes' : null),
  };
  return csvDownload(
    `gate-register-${call.query.from}-to-${call.query.to}.csv`,
    columns,
    byTime.rowsOf(movements),
  );
}

function yardStock(call, time) {
  const onSite = visitsSeenBy(call)
    .where('closedAt', 'is', null)
    .where('gateInAt', 'is not', null)
    .where('gateOutAt', 'is', null);
  const columns = {
    ...BOX,
    Status: (visit) => STATUSES[visit.status],
    'Full or empty': (visit) => (visit.destuffedAt ? 'Empty' : 'Full'),
    Slot: (visit) => visit.yardSlot,
    Customs: (visit) => CUSTOMS_STATUSES[visit.customsStatus] ?? 'Not filed',
    'Gate-in': (visit) => spreadsheetTime(visit.gateInAt, time),
    'Dwell days': (visit) => dwellDays(visit, call.now),
  };
  return csvDownload(`yard-stock-${time.dayOf(call.now)}.csv`, columns, byGateIn.rowsOf(onSite));
}

function shedStock(call, time) {
  const inShed = containersSeenBy(call)
    .innerJoin('cargoLines', 'containerId', 'containers.id')
    .selectAll('cargoLines')
    .select(['number', 'destuffedAt', 'status', 'customsStatus', 'containers.consignee as boxConsignee'])
    .where('closedAt', 'is', null)
    .where('voidedAt', 'is', null)
    .whereRef('deliveredPackages', '<', 'packages');
  const columns = {
    Container: (line) => line.number,
    'House B/L': (line) => line.houseBl,
    Consignee: (line) => line.consignee ?? line.boxConsignee,
    Marks: (line) => line.marks,
    Description: (line) => line.description,
    Location: (line) => line.warehouseLoc,
    'Package type': (line) => line.packageType,
    Received: (line) => line.packages,
    Delivered: (line) => line.deliveredPackages,
    Balance: balanceOf,
    'Weight received (kg)': (line) => line.weightKg,
    Discrepancy: (line) => discrepanciesOf(line).join(', '),
    'Customs hold': (line) => (isHeld(line) ? 'Yes' : null),
    'De-stuffed': (line) => spreadsheetTime(line.destuffedAt, time),
    'Days in shed': (line) => daysInShed(line, call.now),
  };
  return csvDownload(`shed-stock-${time.dayOf(call.now)}.csv`, columns, byLine.rowsOf(inShed));
}

export function reportRoutes(api) {
  const report = (name, summary, write, query) =>
    api.get(
      `/reports/${name}.csv`,
      { may: 'seeContainers', summary, query, produces: 'text/csv' },
      async (call) => write(call, await readStationTime(call.db)),
    );
  report('gate-register', 'Every gate-in and gate-out between two dates', gateRegister, dateRange);
  report('yard-stock', 'The boxes on site, with their dwell days', yardStock);
  report('shed-stock', 'The cargo not yet delivered', shedStock);
}
