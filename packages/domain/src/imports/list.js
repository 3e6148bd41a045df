import { stationTimeOf } from '../stationTime.js';
import { formatsOf } from './formats.js';
import { checkManifestLine, judgeManifest } from './manifest.js';
import { checkStandingBox, judgeOpeningStock } from './openingStock.js';
import { readRows } from './rows.js';
import { checkBox, judgeVesselList } from './vesselList.js';

const RULES = {
  'vessel-list': { check: checkBox, judge: judgeVesselList },
  manifest: { check: checkManifestLine, judge: judgeManifest },
  'opening-stock': { check: checkStandingBox, judge: judgeOpeningStock },
};

/** Reads a table as the person chose to, and checks each row as its form would. */
export function readTable(kind, table, choices, { firms, utcOffsets, now }) {
  const station = { firms, now, time: stationTimeOf(utcOffsets) };
  const { wayByField, questions } = formatsOf(table, choices);
  const { defaults, reasons } = choices;
  const rows = readRows(kind, table, { ...station, defaults, reasons, wayByField });
  return { questions, rows: rows.map((row) => RULES[kind].check(row, station)) };
}

/** Gives each row its `state`, beside the other rows and what is `onRecord`. */
export const judgeRows = (kind, rows, onRecord) => RULES[kind].judge(rows, onRecord);
