import { stringify } from 'csv-stringify/sync';
import writeExcelFile from 'write-excel-file/node';
import { sampleBox, sampleLine } from '../../dev/sample/goods.js';
import { formWith } from './files.js';

/** Sample lists as rows of cells, and the files that people would keep them in. */

export const csvOf = (rows, options) => Buffer.from(stringify(rows, options));

/** `sheets` maps each sheet's name to its rows. */
export const workbookOf = (sheets) =>
  writeExcelFile(
    Object.entries(sheets).map(([sheet, data]) => ({ sheet, data, dateFormat: 'dd/mm/yyyy' })),
  ).toBuffer();

export function listForm(file, choices = {}) {
  const fields = Object.entries(choices).map(([name, value]) => [
    name,
    typeof value === 'string' ? value : JSON.stringify(value),
  ]);
  return formWith(Array.isArray(file) ? csvOf(file) : file, 'list', Object.fromEntries(fields));
}

/** Records as a sheet, with every key that any of them has as a heading. */
export function sheetOf(records) {
  const headings = [...new Set(records.flatMap(Object.keys))];
  return [headings, ...records.map((record) => headings.map((heading) => record[heading] ?? ''))];
}

export const serials = (count, first = 0) => Array.from({ length: count }, (_, index) => first + index);

export function vesselRow(serial, cells) {
  const box = sampleBox(serial);
  return {
    'CNTR NO': box.number,
    'Size/Type': box.sizeType,
    'FCL/LCL': 'FCL',
    'Vessel/Voy': box.vesselVoyage,
    'B/L': box.blNumber,
    Consignee: box.consignee,
    Seal: box.sealNo,
    ETA: '07-Jan-2020',
    ...cells,
  };
}

export function manifestRow(serial, cells) {
  const line = sampleLine(serial);
  return {
    HBL: line.houseBl,
    Consignee: line.consignee,
    'Marks & Nos': line.marks,
    Goods: line.description,
    Pkgs: line.packages,
    Packing: line.packageType,
    'Gross Wt (kg)': line.weightKg,
    ...cells,
  };
}

export const CLEARED_AND_PAID = {
  'BE No': '4410021',
  'BE Date': '2020-01-08',
  'OOC Date': '2020-01-09',
  Paid: 'Yes',
};
