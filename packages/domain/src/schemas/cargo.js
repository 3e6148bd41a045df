import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { CONDITIONS } from '../vocabulary.js';
import {
  across,
  decimal,
  flag,
  id,
  instant,
  listOf,
  oneOf,
  optionalText,
  reason,
  text,
  uploadUrls,
  version,
  wholeNumber,
} from './fields.js';

const count = wholeNumber(0, LIMITS.packages);

export const manifestLine = z.object({
  houseBl: optionalText(60),
  consignee: optionalText(200),
  marks: text(500),
  description: optionalText(500),
  packages: wholeNumber(1, LIMITS.packages),
  packageType: text(60),
  weightKg: decimal(8),
});

export const manifestLineEdit = manifestLine.partial().extend({ version });

const tallyFields = manifestLine.extend({
  packages: count,
  damagedPackages: count.optional(),
  condition: oneOf(CONDITIONS),
  warehouseLoc: text(60),
  remark: optionalText(1000),
});

const countsAgree = [
  across(
    'damagedPackages',
    'More are damaged than were received.',
    ({ packages, damagedPackages }) =>
      !damagedPackages || typeof packages !== 'number' || damagedPackages <= packages,
  ),
  across(
    'packages',
    'A line with nothing received must be marked Short.',
    (line) => line.packages !== 0 || line.condition === 'SHORT',
  ),
];

export const tallyLine = tallyFields
  .extend({
    id: id.optional(),
    manifestLineId: id.nullish(),
    manifestPackages: count.nullish(),
    photoUrls: uploadUrls(LIMITS.photos).optional(),
  })
  .check(...countsAgree);

const destuffFields = z.object({
  at: instant.optional(),
  startedAt: instant.optional(),
  sealIntact: flag.nullish(),
  sealNo: optionalText(60),
  remark: optionalText(1000),
});

/** The person at the doors must say how the seal was found; an integration may not know. */
export const tallyReview = destuffFields.extend({ sealIntact: flag });

export const newDestuff = destuffFields.extend({
  lines: listOf(tallyLine, LIMITS.tallyLines, 'lines').refine(
    (lines) => lines.some((line) => line.packages > 0),
    { message: 'A de-stuff needs at least one received package.', when: ({ issues }) => !issues.length },
  ),
});

export const relocation = tallyFields.pick({ warehouseLoc: true });

export const missedLine = tallyFields.extend({ reason }).check(...countsAgree);

export const amendment = tallyFields.partial().extend({ reason });

export const newDelivery = z
  .object({
    recipient: text(200),
    vehicleNo: text(30),
    at: instant.optional(),
    cargoLineId: id.nullish(),
    packages: wholeNumber(1, LIMITS.packages).nullish(),
  })
  .check(
    across(
      'packages',
      'Enter how many packages are leaving.',
      (form) => !form.cargoLineId || form.packages != null,
    ),
    across(
      'cargoLineId',
      'Choose the cargo line.',
      (form) => form.packages == null || Boolean(form.cargoLineId),
    ),
  );
