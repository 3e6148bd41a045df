import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { CUSTOMS_STATUSES } from '../vocabulary.js';
import {
  across,
  date,
  decimal,
  id,
  oneOf,
  optionalReason,
  optionalText,
  orBlank,
  text,
  uploadUrls,
  version,
} from './fields.js';

const entryFields = z.object({
  beNumber: text(60).toUpperCase(),
  beDate: date,
  dutyAmount: decimal(10),
  status: oneOf(CUSTOMS_STATUSES),
  outOfChargeDate: orBlank(date),
  docUrls: uploadUrls(LIMITS.documents).optional(),
  reason: optionalReason,
});

export const newCustomsEntry = entryFields
  .extend({ containerId: id })
  .check(
    across(
      'outOfChargeDate',
      'Enter the out-of-charge date.',
      ({ status, outOfChargeDate }) => status !== 'OUT_OF_CHARGE' || Boolean(outOfChargeDate),
    ),
  );

export const customsEntryEdit = entryFields.partial().extend({ version });

export const deliveryRequest = z.object({ date, note: optionalText(500) });
