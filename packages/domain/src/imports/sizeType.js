import { SIZE_TYPES } from '../vocabulary.js';
import { listed } from '../words.js';
import { quoted } from './cells.js';

// ISO 6346 gives a character each to length and height, and two to type. Codes of the 1984 edition are all digits.
const ISO_CODE = /^([1-9A-P])([\dC-F])([A-Z\d]\d|GP|R[ETSC])$/;
const ISO_FEET = { 2: '20', 4: '40' };
const ISO_GENERAL = /^(G.|0\d|1[01])$/;
const ISO_REEFER = /^(R.|3[0-3])$/;

function traitsOfCode(code) {
  const [, length, height, type] = ISO_CODE.exec(code);
  const reefer = ISO_REEFER.test(type);
  const isOurs = ISO_FEET[length] && height <= '5' && (reefer || ISO_GENERAL.test(type));
  // "40GP" is as often the trade's word for any dry box, with its height in another column.
  return isOurs ? { feet: ISO_FEET[length], reefer, ...(height !== '0' && { high: height >= '4' }) } : null;
}

const TRADE_WORDS = [
  [/^(FT|FOOT|FEET|F|X|CONTAINER|BOX|STEEL|VAN|PURPOSE|CUBE|CARGO|FREIGHT|STANDARD|STD|FCL|LCL)$/, {}],
  [/^(GP|DV|DC|DR|DRY|D|SD|ST|GENERAL)$/, { reefer: false }],
  [/^(HC|HQ|H|HIGH|HIGHCUBE|HICUBE|96)$/, { high: true }],
  [/^(DH|HD|HCD|HCDV|DVHC|HCGP|GPHC)$/, { high: true, reefer: false }],
  [/^86$/, { high: false }],
  [/^(RF|RE|RT|R|REF|RFR|REEFER|REFRIGERATED|NOR)$/, { reefer: true }],
  [/^(RH|HR|RQ|HCR|HRF|HCRF|RFHC|RHC)$/, { high: true, reefer: true }],
  [/^20$/, { feet: '20' }],
  [/^40$/, { feet: '40' }],
];

/** What each word says about the box; null for a word that fits none of ours. */
function traitsOf(written) {
  const words = written
    .toUpperCase()
    .replace(/^1 ?X ?/, '')
    .replace(/HI[ -]CUBE/, 'HC')
    .replace(/\b([89]) ?(?:['’′.]|FT) ?[56]\b/, (_, feet) => `${feet}6`)
    .split(/[^A-Z\d]+/);
  return words.flatMap((word) =>
    ISO_CODE.test(word)
      ? [traitsOfCode(word)]
      : (word.match(/\d+|\D+/g) ?? []).map((part) => TRADE_WORDS.find(([is]) => is.test(part))?.[1] ?? null),
  );
}

/** One of the five sizes, from an ISO 6346 code, the trade's words, or both. */
export function readSizeType(cell) {
  const problem = (words) => ({ problem: `${quoted(cell)} ${words}` });
  const traits = traitsOf(String(cell));
  const notOurs = () => problem(`is not one of ${listed(Object.keys(SIZE_TYPES))}.`);
  if (traits.includes(null)) return notOurs();

  const box = Object.assign({}, ...traits);
  if (traits.some((said) => Object.keys(said).some((trait) => said[trait] !== box[trait])))
    return problem('names two different sizes or types.');
  if (!box.feet) return problem('gives no length. Write it like 40HC.');
  if (box.reefer) return { value: `${box.feet}RF` };
  if (box.high) return box.feet === '40' ? { value: '40HC' } : notOurs();
  return box.reefer === false || /STANDARD|STD/i.test(cell)
    ? { value: `${box.feet}GP` }
    : problem(`gives a length but no type. Write it like ${box.feet}GP.`);
}
