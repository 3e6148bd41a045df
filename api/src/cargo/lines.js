import { compiledOnce } from '../db/compiledOnce.js';
import { groupedBy, isAnyOf } from '../db/rows.js';

const readLines = compiledOnce((db, ids, isTallied) =>
  (isTallied ? db.selectFrom('cargoLines').where('voidedAt', 'is', null) : db.selectFrom('manifestLines'))
    .selectAll()
    .where(isAnyOf('containerId', ids))
    .orderBy('lineNo'),
);

async function linesOf(db, visits, isTallied) {
  const ids = visits.filter((visit) => Boolean(visit.destuffedAt) === isTallied).map(({ id }) => id);
  return groupedBy('containerId', ids.length ? await readLines(db, ids, isTallied) : []);
}

/** Visits with their lines: the manifest until de-stuffing, and the tallied cargo after it. */
export async function withLines(db, visits) {
  const cargoOf = await linesOf(db, visits, true);
  const manifestOf = await linesOf(db, visits, false);
  return visits.map((visit) => ({
    ...visit,
    cargoLines: cargoOf(visit.id),
    manifestLines: manifestOf(visit.id),
  }));
}

/** Stores a line's delivered count as the rules left it on the visit. */
export async function saveDelivered(db, visit, lineId) {
  const line = visit.cargoLines.find(({ id }) => id === lineId);
  await db
    .updateTable('cargoLines')
    .set({ deliveredPackages: line.deliveredPackages })
    .where('id', '=', lineId)
    .execute();
  return line;
}

export const LINE_FIELDS = {
  houseBl: 'House B/L',
  consignee: 'Consignee',
  marks: 'Marks',
  description: 'Description',
  packages: 'Packages',
  packageType: 'Package type',
  weightKg: 'Weight in kg',
};
