import { STATUSES } from './vocabulary.js';

export const sentenceOf = (event) => `${event.userName ?? 'The server’s administrator'} ${event.summary}.`;

export const statusChangeOf = ({ fromStatus, toStatus }) =>
  toStatus &&
  [fromStatus, toStatus]
    .filter(Boolean)
    .map((status) => STATUSES[status])
    .join(' → ');

/** A line for each value that an event changed: "Seal number: A1 → B2". */
export function changesInWords(event) {
  const edits = (event.changes ?? []).map(
    ({ label, from, to }) => `${label}: ${from ? `${from} → ` : ''}${to ?? 'none'}`,
  );
  return event.toStatus ? [`Status: ${statusChangeOf(event)}`, ...edits] : edits;
}
