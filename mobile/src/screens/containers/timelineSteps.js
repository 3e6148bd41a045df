import { statusChangeOf } from '@tallyshed/domain/auditWords';
import { totalsOf } from '@tallyshed/domain/cargo';
import { damageInWords, sealInWords } from '@tallyshed/domain/movements';
import { MOVEMENT_TYPES } from '@tallyshed/domain/vocabulary';
import { counted, dotted } from '@tallyshed/domain/words';

const ICONS = {
  movement: 'swap-horizontal',
  customsEntry: 'document-text-outline',
  destuff: 'clipboard-outline',
  cargoLine: 'file-tray-stacked-outline',
  delivery: 'exit-outline',
  invoice: 'receipt-outline',
};

/** The title and detail of each kind of field record, whether the server has it yet or not. */
export const RECORD_WORDS = {
  movement: (movement) => ({
    title: MOVEMENT_TYPES[movement.type],
    lines: [
      dotted(movement.location, movement.truckNo, movement.driver),
      sealInWords(movement),
      damageInWords(movement.damage ?? []),
      movement.remark,
    ],
    tags: [movement.enteredLate && 'Entered late', movement.lateReport && 'Late report'],
  }),
  destuff: (tally) => ({
    title:
      tally.lines &&
      `De-stuff: ${counted(totalsOf(tally.lines).packages, 'package')} in ${counted(tally.lines.length, 'line')}`,
    lines: [sealInWords(tally), tally.remark],
  }),
  delivery: (delivery) => ({
    title:
      !delivery.gatePassNo &&
      `Delivery of ${delivery.packages ? counted(delivery.packages, 'package') : 'the container'} to ${delivery.recipient}`,
    lines: [delivery.vehicleNo, !delivery.gatePassNo && 'No gate pass yet. Nothing may leave.'],
  }),
};

const RECORD_LISTS = { movement: 'movements', destuff: 'destuffs', delivery: 'deliveries' };

const photosOf = (entry) => entry?.photos.map(({ name }) => name) ?? [];

function stepOfEvent(event, history, pending) {
  const record =
    event.action === 'VOIDED'
      ? undefined
      : history[RECORD_LISTS[event.entity]]?.find(({ id }) => id === event.entityId);
  const { title, lines = [], tags = [] } = record ? RECORD_WORDS[event.entity](record) : {};
  return {
    key: event.id,
    kind: event.entity,
    icon: ICONS[event.entity] ?? 'cube-outline',
    title: title || event.summary[0].toUpperCase() + event.summary.slice(1),
    at: record?.at ?? event.at,
    who: event.userName,
    lines: [...lines, event.reason && `“${event.reason}”`],
    statusChange: event.fromStatus && statusChangeOf(event),
    tags: [...tags, record?.voidedAt && 'Voided'],
    photos: record?.photoUrls && [
      ...record.photoUrls,
      ...photosOf(pending.find(({ recordId }) => recordId === record.id)),
    ],
    record,
  };
}

/** A visit's story in the order that it was recorded: what the server has, then what this device still holds. */
export function timelineOf(history, pending, user) {
  const recorded = history?.timeline.map((event) => stepOfEvent(event, history, pending)) ?? [];
  const onDevice = pending
    .filter(({ state }) => state !== 'recorded')
    .map((entry) => ({
      key: entry.id,
      icon: ICONS[entry.kind],
      tags: [],
      ...RECORD_WORDS[entry.kind](entry.body),
      at: entry.body.at,
      who: user.name,
      photos: entry.kind === 'movement' && photosOf(entry),
      entry,
    }));
  return [...recorded, ...onDevice];
}
