import * as z from 'zod';
import { checkDigitWarning, isWellFormed, tidyNumber } from '../containerNumber.js';
import { LOAD_TYPES, SIZE_TYPES, STATUSES } from '../vocabulary.js';
import {
  across,
  date,
  flag,
  id,
  oneOf,
  optionalReason,
  optionalText,
  paging,
  reason,
  text,
  version,
} from './fields.js';

export const containerNumber = text(40)
  .transform(tidyNumber)
  .refine(isWellFormed, 'Use 4 letters and 7 digits, such as CSQU3054383.');

export const containerFields = z.object({
  number: containerNumber,
  checkDigitReason: optionalReason,
  sizeType: oneOf(SIZE_TYPES),
  loadType: oneOf(LOAD_TYPES),
  vesselVoyage: text(),
  blNumber: text(60),
  consignee: text(200),
  chaFirmId: id.nullish(),
  sealNo: text(60),
  arrivalDate: date,
});

const explainsCheckDigit = across(
  'checkDigitReason',
  'The check digit does not match. Correct the number, or give a reason to save it.',
  ({ number, checkDigitReason }) =>
    Boolean(checkDigitReason) || typeof number !== 'string' || !checkDigitWarning(number),
);

export const newContainer = containerFields.check(explainsCheckDigit);

export const containerForm = containerFields.extend({ reason: optionalReason }).check(explainsCheckDigit);

export const containerEdit = containerFields
  .partial()
  .extend({ version, destuffEnabled: flag.optional(), reason: optionalReason });

export const containerFilter = z.object({
  status: oneOf(STATUSES).optional(),
  loadType: oneOf(LOAD_TYPES).optional(),
  from: date.optional(),
  to: date.optional(),
  deliveredFrom: date.optional(),
  q: optionalText(200),
  ...paging,
});

export const acknowledgement = z.object({ key: text(), reason });

export const dateRange = z
  .object({ from: date, to: date })
  .check(
    across(
      'to',
      'The last day cannot be before the first.',
      ({ from, to }) => typeof from !== 'string' || to >= from,
    ),
  );
