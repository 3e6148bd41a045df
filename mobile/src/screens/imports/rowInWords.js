import { dateInWords } from '@tallyshed/domain/stationTime';
import { CUSTOMS_STATUSES } from '@tallyshed/domain/vocabulary';
import { counted, dotted, groupDigits } from '@tallyshed/domain/words';

const after = (word, value) => value && `${word} ${value}`;

const boxOf = (box, { firms }) => [
  dotted(box.sizeType, box.loadType, box.vesselVoyage, box.arrivalDate && dateInWords(box.arrivalDate)),
  dotted(after('B/L', box.blNumber), after('Seal', box.sealNo)),
  dotted(box.consignee, firms.find(({ id }) => id === box.chaFirmId)?.name),
];

function stayOf(stay, { time }) {
  const when = (word, instant) => instant && `${word} ${time.dateTime(instant)}`;
  return [
    dotted(when('In', stay.gateInAt), stay.yardSlot),
    dotted(
      CUSTOMS_STATUSES[stay.customsStatus] ?? 'Not filed',
      stay.settled ? 'Settled' : 'Not settled',
      stay.daysBilled && `${counted(stay.daysBilled, 'day')} billed`,
    ),
    dotted(when('De-stuffed', stay.destuffedAt), when('Empty out', stay.gateOutAt)),
    stay.destuffedAt && dotted(stay.marks, countsOf(stay), stay.warehouseLoc),
  ];
}

const countsOf = ({ packages, packageType = 'packages', weightKg }) =>
  dotted(packages && `${groupDigits(packages)} ${packageType}`, weightKg && `${groupDigits(weightKg)} kg`);

const goodsOf = (line) => [countsOf(line), dotted(line.houseBl, line.consignee, line.description)];

const PARTS = { 'vessel-list': [boxOf], manifest: [goodsOf], 'opening-stock': [boxOf, stayOf] };

/** What was read of a row, in a few lines, so that a wrong column or date shows before it is saved. */
export const rowInWords = (kind, values, station) =>
  PARTS[kind].flatMap((linesOf) => linesOf(values, station)).filter(Boolean);
