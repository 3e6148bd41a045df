import { FIELDS } from './fields.js';

/**
 * The trade's headings for each field, best first. Its label and its name in the API count too.
 * A heading with a question mark is used for several things, so its column must also look right.
 */
const HEADINGS = {
  number: 'container, container id, equipment, equipment id, box?, unit?, CTN?, containers?',
  sizeType:
    'size type, type size, container size type, container type size, equipment size type, ISO, ISO type, ISO size type, SZTP, size, container size, equipment size, length, feet, container type?, equipment type?, type?, equipment?',
  boxType: 'type?, container type?, equipment type?',
  height: 'height?',
  loadType:
    'FCL/LCL, LCL/FCL, F/L, load?, load status?, container status?, cargo type?, service?, status?, type?',
  vesselVoyage: 'vessel voyage, vessel, ship, ocean vessel, feeder, VV',
  voyage: 'voyage',
  blNumber: 'BL, MBL, master BL, ocean BL, OBL, waybill, HBL, house BL',
  consignee: 'importer, consignee importer, importer consignee, receiver, customer, party, client',
  chaFirmId: 'CHA, customs house agent, customs broker, broker, clearing agent, CHA licence',
  sealNo: 'seal, seals, line seal, liner seal, carrier seal, container seal, agent seal, seal 1',
  arrivalDate: 'arrival, arrived, ATA, ETA, vessel arrival, discharge, landing, date?',
  gateInAt: 'gated in, CFS in, CFS gate in, yard in, in, received, gate in time?, in time?',
  gateInTime: 'gate in time?, in time?, time in?, time?',
  yardSlot: 'slot, yard location, yard position, position, stack, yard, location',
  daysBilled: 'days billed, billed days, storage billed, days invoiced, days charged',
  settled: 'paid, payment, payment status, invoice paid, charges paid, settled before opening',
  customsStatus: 'customs, customs state, clearance, clearance status, cleared?, OOC?, status?',
  beNumber: 'BE, entry',
  beDate: 'entry date',
  dutyAmount: 'duty, customs duty',
  outOfChargeDate: 'OOC?, cleared?, clearance date',
  destuffedAt: 'destuffed, destuff, destuffing, unstuffed, devanned, devanning',
  gateOutAt: 'gate out, gated out, empty out, empty returned, out',
  houseBl: 'HBL, house bill, BL',
  marks: 'mark, shipping marks, M&N',
  description: 'goods description, description goods, cargo description, goods, commodity, cargo, contents',
  packages:
    'balance packages, package count, package quantity, total packages, quantity, pieces, pcs, cartons, CTNS',
  packageType:
    'type package, kind package, package kind, package unit, packing, packing type, packaging, UOM?, unit?, type?, kind?, package?',
  weightKg: 'gross weight, GW, G weight, gross, weight, cargo weight, total weight',
  condition: 'cargo condition',
  warehouseLoc: 'warehouse location, shed, warehouse, WH location, godown, bin',
};

const ABBREVIATIONS = [
  [/\b(cntr|cntnr|ctnr|cont|contr|ctr|cnt)\b/g, 'container'],
  [/\b(eq|eqp|eqpt|equip)\b/g, 'equipment'],
  [/\b(pkgs?|pkges|packages|packs?)\b/g, 'package'],
  [/\b(bill of lading|bol)\b/g, 'bl'],
  [/\b(bill of entry|boe)\b/g, 'be'],
  [/\bout of charge\b/g, 'ooc'],
  [/\b(wt|wgt)\b/g, 'weight'],
  [/\b(gr|grs)\b/g, 'gross'],
  ...Object.entries({
    vsl: 'vessel',
    voy: 'voyage',
    dt: 'date',
    arr: 'arrival',
    qty: 'quantity',
    cnee: 'consignee',
    desc: 'description',
    loc: 'location',
    sz: 'size',
    tp: 'type',
  }).map(([short, word]) => [new RegExp(`\\b${short}\\b`, 'g'), word]),
];

const FILLER =
  /\b(nos?|nr|num|nbr|numbers?|name|code|of|and|the|on|at|already|(in )?(kgs?|mts?|tons|tonnes|lbs?))\b/g;

/** A heading as plain words, whether it was written "Gross_Wt." or "grossWt". */
export const wordsOf = (heading) =>
  String(heading)
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/n[°º]|[^a-z\d]+/g, ' ');

const gistOf = (heading) =>
  ABBREVIATIONS.reduce((words, [short, word]) => words.replace(short, word), wordsOf(heading))
    .replace(/^ ?kgs? ?$/, 'weight')
    .replace(FILLER, '')
    .replace(/ /g, '')
    .replace(/(no|number)$/, '');

const KNOWN = Object.entries(FIELDS)
  .flatMap(([field, { label, type }]) => {
    const endings = type === 'date' || type === 'instant' ? ['date', 'datetime'] : [];
    return [label, field, ...(HEADINGS[field]?.split(', ') ?? [])].flatMap((heading, rank) => {
      const gist = gistOf(heading);
      const dated = endings.flatMap((ending) => [gist + ending, ending + gist]);
      return [
        { field, rank, gist, isLoose: heading.endsWith('?') },
        ...dated.map((longer) => ({ field, rank, gist: longer, isLoose: false })),
      ];
    });
  })
  .filter(({ gist }) => gist);

/** What a heading may mean, among `fields`. A remark in brackets counts only where it changes the meaning. */
export function meaningsOf(heading, fields) {
  if (typeof heading !== 'string' || heading.length > 80) return [];
  // Taken apart, the API's own "number" would be only filler.
  if (heading === 'number') return [{ field: heading, rank: KNOWN.length, isLoose: false }];
  const meanings = [heading, heading.replace(/[([].*/s, '')]
    .map(gistOf)
    .map((gist) => KNOWN.filter((known) => known.gist === gist && fields.includes(known.field)));
  return meanings.find((found) => found.length) ?? [];
}
