import { changesInWords } from '@tallyshed/domain/auditWords';
import { discrepanciesOf, totalsOf } from '@tallyshed/domain/cargo';
import { sumOf } from '@tallyshed/domain/money';
import { sealInWords } from '@tallyshed/domain/movements';
import { counted, dotted, groupDigits } from '@tallyshed/domain/words';
import { readVisit } from '../containers/visits.js';
import { withLines } from '../cargo/lines.js';
import { found, withAuthor } from '../db/rows.js';
import { readStation, timeAt } from '../station/profile.js';
import { paper } from './paper.js';
import { boxFacts, facts, signatures, subheading, table } from './parts.js';

const COLUMNS = [
  ['No.', 30],
  ['Marks and goods', 137],
  ['House B/L, consignee', 105],
  ['Manifest', 50, 'right'],
  ['Received', 50, 'right'],
  ['Damaged', 48, 'right'],
  ['Kg', 55, 'right'],
  ['Shed', 40],
];

function talliedLines(doc, lines) {
  const totals = totalsOf(lines);
  const sum = (field) => groupDigits(lines.reduce((total, line) => total + line[field], 0));
  const rows = lines.map((line) => [
    line.lineNo,
    [line.marks, dotted(line.packageType, line.description)],
    [line.houseBl, line.consignee],
    line.manifestPackages ?? '—',
    line.packages,
    line.damagedPackages || '',
    groupDigits(line.weightKg),
    line.warehouseLoc,
  ]);
  const manifested =
    lines.some((line) => line.manifestWeightKg) &&
    `${groupDigits(sumOf(lines.map((line) => line.manifestWeightKg ?? 0)))} kg manifested`;
  const total = [
    '',
    `Total, ${counted(totals.lines, 'line')}`,
    manifested || '',
    lines.some((line) => line.manifestPackages != null) ? sum('manifestPackages') : '—',
    sum('packages'),
    sum('damagedPackages'),
    groupDigits(totals.weightKg),
    '',
  ];
  return table(doc, COLUMNS, rows, [total]);
}

export async function tallySheet(call) {
  const { db, params } = call;
  const [visit] = await withLines(db, [await readVisit(call, params.id)]);
  const ofVisit = (name) => withAuthor(db, name).where('containerId', '=', visit.id);
  const destuff = await found(ofVisit('destuffs').where('voidedAt', 'is', null));
  const amendments = await ofVisit('auditEvents')
    .where('action', '=', 'AMENDED')
    .where('at', '>=', destuff.receivedAt)
    .orderBy('seq')
    .execute();
  const station = await readStation(db);
  const time = timeAt(station);
  const noted = visit.cargoLines.filter((line) => discrepanciesOf(line).length || line.remark);

  return paper(call, station, { title: 'Tally sheet', reference: visit.number }, async (doc) => {
    facts(doc, {
      ...boxFacts(visit),
      'Seal expected': destuff.expectedSealNo,
      'Seal found': sealInWords(destuff) ?? 'Not checked',
      Started: destuff.startedAt && time.dateTime(destuff.startedAt),
      Ended: time.dateTime(destuff.at),
      'Tallied by': destuff.userName,
    });
    if (destuff.remark) facts(doc, { Remark: destuff.remark }, 1);
    await talliedLines(doc, visit.cargoLines);

    subheading(doc, noted.length ? 'Discrepancies and remarks' : 'No discrepancies');
    if (noted.length) {
      const rows = noted.map((line) => [line.lineNo, line.marks, discrepanciesOf(line), line.remark]);
      await table(
        doc,
        [
          ['No.', 30],
          ['Marks', 137],
          ['Found', 105],
          ['Remark', 243],
        ],
        rows,
      );
    }
    if (amendments.length) {
      subheading(doc, 'Amended after the tally');
      const rows = amendments.map((event) => [
        [time.dateTime(event.at), event.userName],
        [event.summary, ...changesInWords(event)],
        event.reason,
      ]);
      await table(
        doc,
        [
          ['When', 110],
          ['Change', 235],
          ['Reason', 170],
        ],
        rows,
      );
    }
    signatures(doc, ['For the station', 'Surveyor', 'Customs']);
  });
}
