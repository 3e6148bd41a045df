import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { needsSealCheck } from '../movements.js';
import { DAMAGE_KINDS, DAMAGE_SIDES, MOVEMENT_TYPES } from '../vocabulary.js';
import { across, flag, instant, listOf, oneOf, optionalText, text, uploadUrls } from './fields.js';

export const movementFields = z.object({
  type: oneOf(MOVEMENT_TYPES),
  at: instant.optional(),
  location: text(200),
  truckNo: optionalText(30),
  driver: optionalText(),
  sealIntact: flag.nullish(),
  sealNo: optionalText(60),
  damage: listOf(z.object({ side: oneOf(DAMAGE_SIDES), kind: oneOf(DAMAGE_KINDS) }), 36, 'notes').optional(),
  remark: optionalText(1000),
  photoUrls: uploadUrls(LIMITS.photos).optional(),
  enteredLate: flag.optional(),
  lateReport: flag.optional(),
});

export const newMovement = movementFields.check(
  across(
    'sealIntact',
    'Check the seal, and say whether it is intact.',
    ({ type, sealIntact }) => sealIntact != null || !needsSealCheck(type),
  ),
);

export const morePhotos = z.object({ photoUrls: uploadUrls(LIMITS.photos) });
