import Big from 'big.js';
import * as z from 'zod';
import { readDecimal } from '../decimals.js';
import { groupDigits } from '../words.js';

/** The building blocks of every form and route. Each message is written to stand under its field. */

const orMissing = (message, missing = 'Fill this in.') => ({
  error: ({ input }) => (input == null || input === '' ? missing : message),
});

// Control characters and half surrogates cannot be stored or printed.
const UNPRINTABLE = /[^\P{Cc}\t\n\r]|\p{Cs}/u;

const anyText = (most) =>
  z
    .string(orMissing('This must be text.'))
    .trim()
    .max(most, `Use at most ${most} characters.`)
    .refine((value) => !UNPRINTABLE.test(value), 'Remove the characters that cannot be printed.');

export const text = (most = 120) => anyText(most).min(1, 'Fill this in.');

/** Left out, it changes nothing; blank, it clears. */
export const optionalText = (most = 120) =>
  anyText(most)
    .transform((value) => value || null)
    .nullish();

export const orBlank = (schema) =>
  z.preprocess((value) => (value === '' ? null : value), schema.nullable()).optional();

export const reason = text(500);
export const optionalReason = optionalText(500);

export const id = z.guid(orMissing('This is not an id.', 'Choose one.')).toLowerCase();

export const flag = z.boolean(orMissing('This must be true or false.', 'Choose one.'));

export const oneOf = (words) =>
  z.enum(Object.keys(words), orMissing(`Use one of ${Object.keys(words).join(', ')}.`, 'Choose one.'));

export const wholeNumber = (least, most) =>
  z
    .int(orMissing('Enter a whole number.'))
    .min(least, `Enter ${least} or more.`)
    .max(most, `Enter ${groupDigits(most)} or less.`);

export const version = wholeNumber(0, 2 ** 31 - 1);

/** A non-negative decimal as typed, kept as an exact string. */
export const decimal = (digits, { places = 2, padded = true } = {}) =>
  z.union([z.string(), z.number()], orMissing('Enter a number.')).transform((typed, context) => {
    const fail = (message) => {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    };
    const written = String(typed).trim();
    if (!written) return fail('Fill this in.');
    const readings =
      written.length > 40 ? [] : ['.', ','].map((mark) => readDecimal(written, mark)).filter(Boolean);
    if (!readings.length) return fail('Enter a number, 0 or more, such as 1250.50.');
    if (readings.length > 1 && written.includes(',')) return fail(`Write this as ${readings.join(' or ')}.`);
    const value = new Big(readings[0]);
    if (!value.round(places).eq(value)) return fail(`Use at most ${places} decimal places.`);
    if (value.gte(10 ** digits)) return fail(`Enter less than ${groupDigits(10 ** digits)}.`);
    return padded ? value.toFixed(places) : value.toFixed();
  });

export const percent = decimal(3).refine((value) => Number(value) <= 100, 'Enter 100 or less.');

const inOurTime = [(value) => value >= '2000' && value < '2100', 'Use a year from 2000 to 2099.'];

export const date = z.iso.date(orMissing('Enter a real date, as YYYY-MM-DD.')).refine(...inOurTime);

export const instant = z.iso
  .datetime({ offset: true, ...orMissing('Enter a real date and time, with its zone.') })
  .transform((value) => new Date(value).toISOString())
  .refine(...inOurTime);

export const email = text(254)
  .toLowerCase()
  .pipe(z.email('Enter an email address, such as name@example.com.'));

export const listOf = (item, most, things) =>
  // The length is checked first, so that a huge list is refused without reading it.
  z.preprocess(
    (value, context) => {
      if (Array.isArray(value) && value.length > most)
        context.addIssue(`Use at most ${groupDigits(most)} ${things}.`);
      return value;
    },
    z.array(item, orMissing('This must be a list.')).max(most),
  );

export const uploadUrl = z
  .string()
  .regex(/^\/api\/v1\/uploads\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'This is not an upload.');

export const uploadUrls = (most) => listOf(uploadUrl, most, 'photos');

export const withReason = z.object({ reason });

export const paging = {
  cursor: z.string().max(400).optional(),
  limit: z.coerce.number('Enter a whole number.').pipe(wholeNumber(1, 500)).default(50),
};

/** A rule across fields, whose message stands under one of them. It speaks up even while other fields are wrong. */
export const across = (field, message, holds) =>
  z.refine(holds, {
    path: [field],
    message,
    when: ({ issues }) => !issues.some(({ path }) => !path?.length || path[0] === field),
  });
