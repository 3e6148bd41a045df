import { minutesBetween, spanInWords } from './elapsed.js';
import { isHeld, isOpen, stageOf } from './visit.js';
import { listed } from './words.js';
import { occupancyOf } from './yard.js';

export const isOverdue = (visit, overdueHours, now) =>
  stageOf(visit) === 'IN_TRANSIT' && minutesBetween(visit.lastMovementAt, now) > overdueHours * 60;

export const holdInWords = (visit) =>
  visit.status === 'HOLD'
    ? 'On hold by customs. Nothing may leave or be de-stuffed.'
    : 'A customs entry is still held. Nothing may leave or be de-stuffed.';

/**
 * What needs attention on one visit; `sharingSlot` is every box recorded in its slot.
 * An item's key names its cause, so acknowledging one hold or clash does not hide the next.
 */
export function concernsOf(visit, { sharingSlot = [], overdueHours, now }) {
  const items = visit.flags.map(({ kind, detail, at, recordId }) => ({ kind, detail, at, cause: recordId }));
  const moved = visit.lastMovementAt;
  if (isHeld(visit))
    items.push({ kind: 'HOLD', detail: holdInWords(visit), at: visit.heldAt, cause: visit.heldAt });
  if (isOverdue(visit, overdueHours, now)) {
    items.push({
      kind: 'OVERDUE',
      detail: `On the road for ${spanInWords(moved, now)}`,
      at: moved,
      cause: moved,
    });
  }
  if (sharingSlot.length > 1) {
    const others = sharingSlot.filter(({ id }) => id !== visit.id).map(({ number }) => number);
    items.push({
      kind: 'SLOT_CLASH',
      detail: `${visit.yardSlot} also holds ${listed(others)}`,
      at: moved,
      cause: moved,
    });
  }
  if (visit.checkDigitReason) {
    items.push({
      kind: 'CHECK_DIGIT',
      detail: visit.checkDigitReason,
      at: visit.createdAt,
      cause: visit.number,
    });
  }
  return items
    .map(({ cause, ...item }) => ({ ...item, key: `${item.kind}:${cause}`, visit }))
    .filter(({ key }) => !visit.acknowledged.includes(key));
}

/** The station's Needs attention list, newest first. */
export function attentionListOf(visits, overdueHours, now) {
  const occupancy = occupancyOf(visits);
  return visits
    .filter(isOpen)
    .flatMap((visit) =>
      concernsOf(visit, { sharingSlot: occupancy.get(visit.yardSlot?.toUpperCase()), overdueHours, now }),
    )
    .sort((a, b) => (a.at < b.at ? 1 : -1));
}
