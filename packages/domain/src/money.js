import Big from 'big.js';
import { groupDigits } from './words.js';

const rounded = (exact) => exact.toFixed(2, Big.roundHalfUp);

export const sumOf = (decimals) => rounded(decimals.reduce((sum, decimal) => sum.plus(decimal), new Big(0)));

export const amountOf = ({ qty, rate }) => rounded(new Big(qty).times(rate));

/** Rounds once for each line and once for tax. */
export function invoiceTotalsOf(lines, taxRatePct) {
  const subtotal = sumOf(lines.map(amountOf));
  const tax = rounded(new Big(subtotal).times(taxRatePct).div(100));
  return { subtotal, tax, total: sumOf([subtotal, tax]) };
}

/** Whether an amount fits the ledger's twelve digits. */
export const fitsLedger = (amount) => new Big(amount).lt(1e10);

export const inTonnes = (weightKg) => new Big(weightKg).div(1000).toFixed();

/** The part of `whole` that `count` of `outOf` make. */
export const shareOf = (whole, count, outOf) => rounded(new Big(whole).times(count).div(outOf));

export const weightInWords = (weightKg) => `${groupDigits(new Big(weightKg).toFixed())} kg`;

const formats = new Map();

/** Twelve digits pass through a double unchanged, so formatting loses nothing. */
export function moneyInWords(amount, currency) {
  if (!formats.has(currency)) {
    const style = currency ? { style: 'currency', currency } : {};
    const digits = { minimumFractionDigits: 2, maximumFractionDigits: 2 };
    // Rupees are grouped in lakhs and crores.
    formats.set(
      currency,
      new Intl.NumberFormat(currency === 'INR' ? 'en-IN' : 'en', { ...style, ...digits }),
    );
  }
  return formats.get(currency).format(Number(amount));
}

/** The same with no currency sign, for a sum whose total has one. */
export const moneyInFigures = (amount, currency) => moneyInWords(amount, currency).replace(/^\D+/, '');
