/** Records as rows of values under one list of names, which takes less than half the room. */

const LINE_LISTS = ['cargoLines', 'manifestLines'];

const fieldsOf = (record = {}, ...leftOut) => Object.keys(record).filter((field) => !leftOut.includes(field));
const rowsOf = (records, fields) => records.map((record) => fields.map((field) => record[field]));

function recordsOf(rows, fields) {
  // Copies of one parsed template share a shape, which engines build and read much faster.
  const template = JSON.parse(JSON.stringify(Object.fromEntries(fields.map((field) => [field, null]))));
  return rows.map((row) => {
    const record = { ...template };
    for (let index = 0; index < row.length; index++) record[fields[index]] = row[index];
    return record;
  });
}

export function packVisits(visits) {
  const fields = fieldsOf(visits[0], ...LINE_LISTS, 'linesMissing');
  return { fields, rows: rowsOf(visits, fields) };
}

export const packLines = (visits) =>
  LINE_LISTS.map((list) => {
    const lines = visits.flatMap((visit) => visit[list]);
    const fields = fieldsOf(lines[0], 'containerId', 'destuffId', 'voidedAt');
    const owners = visits
      .filter((visit) => visit[list].length)
      .map((visit) => [visit.id, visit[list].length]);
    return { fields, rows: rowsOf(lines, fields), owners };
  });

/** Visits with their lines, or marked `linesMissing` if those were not kept. */
export function unpack({ fields, rows }, packedLines) {
  const visits = recordsOf(rows, [...fields, ...LINE_LISTS]);
  LINE_LISTS.forEach((list, index) => {
    const packed = packedLines?.[index];
    const lines = packed ? recordsOf(packed.rows, packed.fields) : [];
    const byVisit = new Map(packed?.owners.map(([id, count]) => [id, lines.splice(0, count)]));
    for (const visit of visits) visit[list] = byVisit.get(visit.id) ?? [];
  });
  return packedLines ? visits : visits.map((visit) => ({ ...visit, linesMissing: true }));
}
