import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { SETUP_STEPS } from '../setup.js';
import { AUDITED_RECORDS, BLOCK_KINDS, LIST_KINDS, ROLES } from '../vocabulary.js';
import { containerNumber } from './containers.js';
import {
  across,
  date,
  email,
  flag,
  id,
  listOf,
  oneOf,
  optionalText,
  orBlank,
  percent,
  text,
  uploadUrl,
  version,
  wholeNumber,
} from './fields.js';

export const stationProfile = z.object({
  groupName: optionalText(),
  name: text(),
  address: optionalText(400),
  phone: optionalText(60),
  email: orBlank(email),
  custodianCode: optionalText(40),
  taxNumber: optionalText(40),
  logoUrl: uploadUrl.nullish(),
  timeZone: text(60),
  currency: text(20).toUpperCase(),
  taxRatePct: percent,
  overdueHours: wholeNumber(1, 720),
});

export const stationEdit = stationProfile.partial().extend({ version });

export const skippedStep = z.object({ step: oneOf(SETUP_STEPS), skipped: flag });

export const yardBlock = z.object({
  code: text(6)
    .toUpperCase()
    .regex(/^[A-Z][A-Z0-9]*$/, 'Start with a letter, and use only letters and digits, such as A or R1.'),
  kind: oneOf(BLOCK_KINDS),
  rows: wholeNumber(1, LIMITS.blockRows),
  bays: wholeNumber(1, LIMITS.blockBays),
  tiers: wholeNumber(1, LIMITS.blockTiers),
  closedSlots: listOf(
    text(20).toUpperCase(),
    LIMITS.blockRows * LIMITS.blockBays * LIMITS.blockTiers,
    'slots',
  ).optional(),
});

export const yardBlockEdit = yardBlock.partial().extend({ version });

export const newListItems = z.object({ kind: oneOf(LIST_KINDS), first: text(60), last: optionalText(60) });

export const listItemsEdit = z.object({ ids: listOf(id, LIMITS.listItems, 'items'), retired: flag });

export const chaFirm = z.object({ name: text(200), licenceNo: text(60) });

export const chaFirmEdit = chaFirm.extend({ active: flag, version }).partial();

const userFields = z.object({ name: text(), role: oneOf(ROLES), chaFirmId: id.nullish() });

const hasFirmIfCha = across(
  'chaFirmId',
  'A CHA user needs a firm.',
  (user) => user.role !== 'cha' || Boolean(user.chaFirmId),
);

export const userProfile = userFields.check(hasFirmIfCha);

export const invitation = userFields.extend({ email }).check(hasFirmIfCha);

export const userEdit = userFields.extend({ active: flag, version }).partial();

export const auditFilter = z.object({
  userId: id.optional(),
  entity: oneOf(AUDITED_RECORDS).optional(),
  number: containerNumber.optional(),
  from: date.optional(),
  to: date.optional(),
});
