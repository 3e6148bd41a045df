import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { INVOICE_STATUSES, LOAD_TYPES, SIZE_TYPES, TARIFF_UNITS } from '../vocabulary.js';
import {
  decimal,
  flag,
  id,
  instant,
  listOf,
  oneOf,
  optionalReason,
  optionalText,
  orBlank,
  paging,
  percent,
  text,
  version,
  wholeNumber,
} from './fields.js';

const code = text(30).toUpperCase();
const rate = decimal(8);

export const tariffRow = z.object({
  code,
  description: text(200),
  unit: oneOf(TARIFF_UNITS),
  rate,
  freeDays: wholeNumber(0, 3650).default(0),
  sizeTypes: listOf(oneOf(SIZE_TYPES), 5, 'sizes').default([]),
  loadType: oneOf(LOAD_TYPES).nullable().default(null),
  suggested: flag.default(true),
});

export const tariff = z.object({
  version,
  items: listOf(tariffRow, LIMITS.tariffRows, 'charges').refine(
    (rows) => new Set(rows.map((row) => row.code)).size === rows.length,
    { message: 'Each charge needs a code of its own.', when: ({ issues }) => !issues.length },
  ),
});

export const invoiceLine = z.object({
  code,
  description: text(200).optional(),
  unit: oneOf(TARIFF_UNITS).optional(),
  qty: decimal(9, { places: 5, padded: false }),
  rate,
  fromDay: wholeNumber(1, LIMITS.storageDays).nullish(),
});

const billing = { billTo: text(500), taxRatePct: orBlank(percent), creditAllowed: flag };

export const invoiceDraft = z.object({
  ...billing,
  lines: listOf(invoiceLine, LIMITS.invoiceLines, 'lines'),
});

export const newInvoice = z.object(billing).partial().extend({ containerId: id, copyOf: id.optional() });

export const payment = z.object({ paidAt: instant.optional(), paymentRef: optionalText() });

export const invoiceEdit = invoiceDraft
  .partial()
  .extend({ ...payment.shape, version, status: oneOf(INVOICE_STATUSES).optional(), reason: optionalReason });

export const invoiceFilter = z.object({
  status: oneOf(INVOICE_STATUSES).optional(),
  containerId: id.optional(),
  q: optionalText(200),
  ...paging,
});

export const toBillFilter = z.object({ q: optionalText(200), ...paging });
