import { read, SSF } from '@e965/xlsx';
import { DITTO } from '@tallyshed/domain/imports/cells';
import { LIMITS } from '@tallyshed/domain/limits';
import { unzipSync, zipSync } from 'fflate';
import { Refusal } from '../http/errors.js';
import { sheetRowsOf } from './sheetRows.js';
import { unpacksTooLarge, unreadable } from './unreadable.js';

/** The workbook's XML alone, unpacked within the limit. No part can grow past the size that it declares. */
function unpacked(bytes) {
  const isXml = ({ name }) => /\.(xml|rels)$/i.test(name);
  let size = 0;
  unzipSync(bytes, {
    filter: (part) => void (size += isXml(part) ? Math.max(part.originalSize, part.size) : 0),
  });
  if (size > LIMITS.importUnpackedBytes) throw unpacksTooLarge();
  return Buffer.from(zipSync(unzipSync(bytes, { filter: isXml }), { level: 0 }).buffer);
}

const AS_STORED = { dense: true, cellNF: true, cellText: false, cellFormula: false, cellHTML: false };

function open(bytes) {
  try {
    return read(unpacked(bytes), AS_STORED);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw unreadable(
      'This file is damaged, or is not a workbook. Open it, and save it again as XLSX or CSV.',
    );
  }
}

const MINUTES_A_DAY = 24 * 60;

function dateOf(days, date1904) {
  const minutes = Math.floor(days * MINUTES_A_DAY + 0.01);
  const pattern = (days < 1 && 'hh:mm') || (minutes % MINUTES_A_DAY ? 'yyyy-mm-dd hh:mm' : 'yyyy-mm-dd');
  return SSF.format(pattern, minutes / MINUTES_A_DAY, { date1904 });
}

function cellOf({ t: type, v: value, z: format = '' } = {}, date1904) {
  if (type === 'e') return '#N/A';
  if (type !== 'n' || !Number.isFinite(value)) return String(value ?? '');
  if (format !== 'General' && SSF.is_date(format)) return dateOf(value, date1904);
  // A spreadsheet keeps 15 digits, so a longer reference has already lost its end.
  if (value >= 1e15) return value.toExponential(5);
  // A format such as 0000000 is how a numeric seal shows its leading zeros.
  if (/^00+$/.test(format) && Number.isInteger(value)) return SSF.format(format, value);
  return Number(value.toPrecision(15));
}

function* gridOf(sheet, date1904) {
  const stored = sheet['!data'] ?? [];
  for (const { s: first, e: last } of sheet['!merges'] ?? []) {
    if (!stored[first.r]?.[first.c]) continue;
    for (const row of stored.slice(first.r + 1, last.r + 1)) if (row?.length) row[first.c] = { v: DITTO };
  }
  for (const row of stored) yield Array.from(row ?? [], (cell) => cellOf(cell, date1904));
}

/** The sheets that a person sees on opening the workbook, each with the way to read its first or all rows. */
export function sheetsOfWorkbook(bytes) {
  const { SheetNames, Sheets, Workbook } = open(bytes);
  return SheetNames.filter((name, index) => Sheets[name] && !Workbook?.Sheets?.[index]?.Hidden).map(
    (name) => ({
      name,
      read: (most) => sheetRowsOf(gridOf(Sheets[name], Workbook?.WBProps?.date1904), most),
    }),
  );
}
