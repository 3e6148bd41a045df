import { insertAll, newId } from '../db/rows.js';

/** An event's `summary` finishes the sentence that its author's name begins, and never states an amount. */
export const auditRowOf = ({ user, now }, { changes, ...event }) => ({
  id: newId(),
  userId: user?.id,
  at: now,
  changes: changes && JSON.stringify(changes),
  ...event,
});

export const audit = (call, ...events) =>
  insertAll(
    call.db,
    'auditEvents',
    events.flat().map((event) => auditRowOf(call, event)),
  );

function plainly(value) {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  return (Array.isArray(value) ? value.join(', ') : String(value ?? '')) || null;
}

/**
 * The old and new values of the fields that differ, as people read them.
 * `fields` gives each a label, or `[label, wordsByValue]`.
 */
export function changesBetween(before, after, fields) {
  return Object.entries(fields).flatMap(([field, naming]) => {
    const [label, words] = [naming].flat();
    const [from, to] = [before?.[field], after?.[field]].map((value) => plainly(words?.[value] ?? value));
    return from === to ? [] : { label, from, to };
  });
}
