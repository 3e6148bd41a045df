import { CARD_FIELDS, LISTED_FIELDS } from '@tallyshed/domain/visit';
import * as words from '@tallyshed/domain/vocabulary';
import * as z from 'zod';

/** The shapes of the API's replies, for its OpenAPI document. The tests check every reply against them. */

const [text, id, flag, count] = [z.string(), z.guid(), z.boolean(), z.int()];
const [date, instant, decimal] = [z.iso.date(), z.iso.datetime(), z.string().regex(/^\d+(\.\d+)?$/)];
const maybe = (schema) => schema.nullable();
const oneOf = (labels) => z.enum(Object.keys(labels));
const record = (name, shape) => z.looseObject(shape).meta({ id: name });
const each = (schema, ...fields) => Object.fromEntries(fields.map((field) => [field, schema]));

export const errorReply = record('Error', {
  code: text,
  message: text,
  reason: text.optional(),
  fields: z.record(text, text).optional(),
});

export const done = z.object({ ok: z.literal(true) });

export const listOf = (item) => z.object({ items: z.array(item), nextCursor: maybe(text) });

export const user = record('User', {
  id,
  email: text,
  name: text,
  role: oneOf(words.ROLES),
  chaFirmId: maybe(id),
  active: flag,
});

export const chaFirm = record('ChaFirm', { id, name: text, licenceNo: text, active: flag, version: count });

export const station = record('Station', {
  ...each(
    maybe(text),
    'groupName',
    'name',
    'address',
    'phone',
    'email',
    'custodianCode',
    'taxNumber',
    'logoUrl',
    'timeZone',
    'currency',
  ),
  taxRatePct: maybe(decimal),
  overdueHours: count,
  utcOffsets: z.array(z.object({ from: instant, minutes: count })),
  version: count,
});

export const yardBlock = record('YardBlock', {
  id,
  code: text,
  kind: oneOf(words.BLOCK_KINDS),
  ...each(count, 'rows', 'bays', 'tiers', 'version'),
  closedSlots: z.array(text),
});

export const listItem = record('ListItem', { id, kind: oneOf(words.LIST_KINDS), name: text, retired: flag });

const goods = {
  id,
  ...each(maybe(text), 'houseBl', 'consignee', 'description'),
  ...each(text, 'marks', 'packageType'),
  ...each(count, 'lineNo', 'packages'),
  weightKg: decimal,
};

export const manifestLine = record('ManifestLine', { ...goods, version: count });

export const cargoLine = record('CargoLine', {
  ...goods,
  condition: oneOf(words.CONDITIONS),
  warehouseLoc: text,
  manifestPackages: maybe(count),
  ...each(count, 'damagedPackages', 'deliveredPackages'),
  photoUrls: z.array(text),
});

const visit = {
  id,
  ...each(text, 'number', 'vesselVoyage', 'blNumber', 'consignee', 'sealNo'),
  ...each(maybe(text), 'checkDigitReason', 'yardSlot', 'truckNo', 'driver'),
  sizeType: oneOf(words.SIZE_TYPES),
  loadType: oneOf(words.LOAD_TYPES),
  chaFirmId: maybe(id),
  arrivalDate: date,
  status: oneOf(words.STATUSES),
  customsStatus: maybe(oneOf(words.CUSTOMS_STATUSES)),
  destuffEnabled: flag,
  ...each(maybe(instant), 'gateInAt', 'gateOutAt', 'destuffedAt', 'deliveredAt', 'withdrawnAt'),
  ...each(count, 'version', 'revision'),
  updatedAt: instant,
};
const lines = { cargoLines: z.array(cargoLine), manifestLines: z.array(manifestLine) };

export const container = record('Container', visit);

const partOfVisit = (fields) => Object.fromEntries(fields.map((field) => [field, visit[field]]));

export const listedContainer = record('ListedContainer', partOfVisit(LISTED_FIELDS));

export const containerToBill = record('ContainerToBill', {
  ...partOfVisit(CARD_FIELDS),
  daysToBill: count,
  draftId: maybe(id),
});

export const containerWithLines = record('ContainerWithLines', { ...visit, ...lines });

const recorded = {
  id,
  containerId: id,
  at: instant,
  receivedAt: instant,
  userId: id,
  voidedAt: maybe(instant),
};

export const movement = record('Movement', {
  ...recorded,
  type: oneOf(words.MOVEMENT_TYPES),
  location: text,
  ...each(maybe(text), 'truckNo', 'driver', 'sealNo', 'remark'),
  sealIntact: maybe(flag),
  photoUrls: z.array(text),
  ...each(flag, 'enteredLate', 'lateReport'),
  container: container.optional(),
});

export const delivery = record('Delivery', {
  ...recorded,
  ...each(text, 'recipient', 'vehicleNo', 'gatePassNo'),
  cargoLineId: maybe(id),
  packages: maybe(count),
  container: container.optional(),
  cargoLine: cargoLine.optional(),
});

export const customsEntry = record('CustomsEntry', {
  id,
  containerId: id,
  beNumber: text,
  beDate: date,
  dutyAmount: decimal,
  status: oneOf(words.CUSTOMS_STATUSES),
  outOfChargeDate: maybe(date),
  docUrls: z.array(text),
  chaFirmId: maybe(id),
  version: count,
  updatedAt: instant,
});

const charge = { code: text, description: text, unit: oneOf(words.TARIFF_UNITS), rate: decimal };

export const tariff = record('Tariff', {
  items: z.array(z.looseObject({ ...charge, freeDays: count })),
  version: count,
});

const invoiceVerdict = {
  id,
  number: maybe(text),
  status: oneOf(words.INVOICE_STATUSES),
  creditAllowed: flag,
};

export const invoice = record('Invoice', {
  ...invoiceVerdict,
  containerId: id,
  billTo: text,
  ...each(decimal, 'subtotal', 'tax', 'total'),
  taxRatePct: maybe(decimal),
  ...each(maybe(instant), 'issuedAt', 'paidAt'),
  version: count,
  lines: z
    .array(z.looseObject({ ...charge, qty: decimal, amount: decimal, fromDay: maybe(count) }))
    .optional(),
});

export const auditEvent = record('AuditEvent', {
  id,
  entity: oneOf(words.AUDITED_RECORDS),
  entityId: id,
  ...each(text, 'action', 'summary'),
  ...each(maybe(text), 'fromStatus', 'toStatus', 'reason', 'userName'),
  userId: maybe(id),
  at: instant,
});

const gate = z.object({ open: flag, reason: text });

export const containerDetail = record('ContainerDetail', {
  ...visit,
  ...lines,
  movements: z.array(movement),
  timeline: z.array(auditEvent),
  customsEntries: z.array(customsEntry),
  destuffs: z.array(z.looseObject(recorded)),
  deliveries: z.array(delivery),
  invoices: z.array(z.looseObject(invoiceVerdict)),
  deliveryGate: z.object({ open: flag, customs: gate, invoice: gate }),
  otherVisits: z.array(z.looseObject({ id, arrivalDate: date })),
});

export const refresh = record('Refresh', {
  cursor: text,
  ...each(flag, 'whole', 'more'),
  now: instant,
  user,
  setup: z.looseObject({ station }).optional(),
  visits: z.array(containerWithLines),
  goneIds: z.array(id),
});

export const dashboard = record('Dashboard', {
  byStatus: z.array(z.object({ status: oneOf(words.STATUSES), count })),
  trend: z.array(z.object({ date, gateIn: count, gateOut: count })),
});
