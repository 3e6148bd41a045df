import { isOnSite } from './visit.js';

const twoDigits = (number) => String(number).padStart(2, '0');

export const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);

/** Block, row, bay: "A-02-07". */
const stackCode = (block, row, bay) => `${block.code}-${twoDigits(row)}-${twoDigits(bay)}`;

/** A stack's code and the tier, counted from the ground: "A-02-07-1". */
export const slotCode = (block, row, bay, tier) => `${stackCode(block, row, bay)}-${tier}`;

export function hasSlot(block, slot) {
  const [, code, ...place] = /^(.+)-(\d\d)-(\d\d)-(\d)$/.exec(slot.toUpperCase()) ?? [];
  const most = [block.rows, block.bays, block.tiers];
  return code === block.code && place.every((number, index) => number >= 1 && number <= most[index]);
}

export const capacityOf = (block) => block.rows * block.bays * block.tiers - block.closedSlots.length;

/** The boxes on site by slot. More than one in a slot is a clash. */
export function occupancyOf(visits) {
  const bySlot = new Map();
  for (const visit of visits) {
    if (!visit.yardSlot || !isOnSite(visit)) continue;
    const slot = visit.yardSlot.toUpperCase();
    if (bySlot.has(slot)) bySlot.get(slot).push(visit);
    else bySlot.set(slot, [visit]);
  }
  return bySlot;
}

/** Each stack of a block, with its slots from the ground up and the one slot that could take a box next. */
export function stacksOf(block, occupancy) {
  const closed = new Set(block.closedSlots);
  return upTo(block.rows).flatMap((row) =>
    upTo(block.bays).map((bay) => {
      const slots = upTo(block.tiers).map((tier) => {
        const code = slotCode(block, row, bay, tier);
        return { code, tier, closed: closed.has(code), boxes: occupancy.get(code) ?? [] };
      });
      const lowestEmpty = slots.find((slot) => !slot.boxes.length);
      const free = lowestEmpty && !lowestEmpty.closed ? lowestEmpty : null;
      return { code: stackCode(block, row, bay), row, bay, slots, free };
    }),
  );
}

const isReefer = (visit) => visit.sizeType.endsWith('RF');
const lengthOf = (visit) => visit.sizeType.slice(0, 2);

/**
 * The lowest free slot in a block of the box's kind, on the ground or on a box of its own length.
 * `occupancy` leaves out the box itself, which cannot stand on its own roof.
 */
export function suggestedSlotOf(visit, blocks, occupancy) {
  const ofItsKind = blocks.filter((block) => (block.kind === 'REEFER') === isReefer(visit));
  let best = null;
  for (const block of ofItsKind.length ? ofItsKind : blocks) {
    for (const { free, slots } of stacksOf(block, occupancy)) {
      if (!free || free.code === visit.yardSlot) continue;
      if (free.tier === 1) return free.code;
      const fits = lengthOf(slots[free.tier - 2].boxes[0]) === lengthOf(visit);
      if (fits && (!best || free.tier < best.tier)) best = free;
    }
  }
  return best?.code ?? null;
}
