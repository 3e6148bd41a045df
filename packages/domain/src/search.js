/** People type numbers in groups and any case, so a search ignores spaces, hyphens and case. */
export const searchKeyOf = (text) => text.replace(/[\s-]/g, '').toUpperCase();

/** A filter over records by the text in `fieldsOf(record)`. Records never change in place, so each is keyed once. */
export function searchBy(fieldsOf) {
  const keys = new WeakMap();
  const keyOf = (record) => {
    if (!keys.has(record)) keys.set(record, searchKeyOf(fieldsOf(record).join('\0')));
    return keys.get(record);
  };
  return (records, typed) => {
    const wanted = searchKeyOf(typed);
    return wanted ? records.filter((record) => keyOf(record).includes(wanted)) : records;
  };
}

const matchVisits = searchBy((visit) => [visit.number, visit.truckNo, visit.blNumber, visit.consignee]);

/** Boxes whose number ends as typed come first: at the gate, people read out the last four digits. */
export function searchVisits(visits, typed) {
  const wanted = searchKeyOf(typed);
  if (!wanted) return visits;
  const [byEnding, others] = [[], []];
  for (const visit of matchVisits(visits, typed))
    (visit.number.endsWith(wanted) ? byEnding : others).push(visit);
  return [...byEnding, ...others];
}
