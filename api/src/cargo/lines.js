import { groupedBy, isAnyOf } from '../db/rows.js';

async function linesOf(visits, query) {
  const ids = visits.map(({ id }) => id);
  return groupedBy(
    'containerId',
    ids.length ? await query.selectAll().where(isAnyOf('containerId', ids)).orderBy('lineNo').execute() : [],
  );
}

const standingCargo = (db) => db.selectFrom('cargoLines').where('cargoLines.voidedAt', 'is', null);

/** Visits with their lines: the manifest until de-stuffing, and the tallied cargo after it. */
export async function withLines(db, visits) {
  const cargoOf = await linesOf(
    visits.filter((visit) => visit.destuffedAt),
    standingCargo(db),
  );
  const manifestOf = await linesOf(
    visits.filter((visit) => !visit.destuffedAt),
    db.selectFrom('manifestLines'),
  );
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
