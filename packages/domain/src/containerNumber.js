// ISO 6346 counts letters from 10 and skips the multiples of 11.
const VALUE_ORDER = '0123456789A-BCDEFGHIJK-LMNOPQRSTU-VWXYZ';

export const tidyNumber = (typed) => typed.replace(/[\s\-\u2010-\u2015\u200b]/g, '').toUpperCase();

export const isWellFormed = (number) => /^[A-Z]{4}\d{7}$/.test(number);

export function checkDigitOf(number) {
  let sum = 0;
  for (let place = 0; place < 10; place++) sum += VALUE_ORDER.indexOf(number[place]) << place;
  return (sum % 11) % 10;
}

/** The warning for a well-formed number whose last digit is wrong, else null. */
export function checkDigitWarning(number) {
  if (!isWellFormed(number) || checkDigitOf(number) === Number(number[10])) return null;
  return `The check digit does not match: ${number.slice(0, 10)} should end in ${checkDigitOf(number)}.`;
}
