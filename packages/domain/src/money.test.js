import fc from 'fast-check';
import { expect, test } from 'vitest';
import { inTonnes, invoiceTotalsOf, moneyInFigures, moneyInWords, shareOf, weightInWords } from './money.js';

const linesOf = (written) =>
  written.split(' + ').map((line) => ({ qty: line.split(' × ')[0], rate: line.split(' × ')[1] }));

test.each([
  ['1 × 110.75', '18', '110.75', '19.94', '130.69'],
  ['7 × 50.00', '0', '350.00', '0.00', '350.00'],
  ['1.005 × 1.00 + 1.005 × 1.00', '0', '2.02', '0.00', '2.02'],
  ['1 × 0.03 + 1 × 0.03 + 1 × 0.03', '18', '0.09', '0.02', '0.11'],
])('%s at %s%% rounds half up, once a line and once for tax', (lines, rate, subtotal, tax, total) => {
  expect(invoiceTotalsOf(linesOf(lines), rate)).toEqual({ subtotal, tax, total });
});

test('totals agree with whole-number arithmetic', () => {
  const decimal = (hundredths) => `${hundredths / 100n}.${String(hundredths % 100n).padStart(2, '0')}`;
  const upTo = (max) => fc.bigInt({ min: 0n, max });
  fc.assert(
    fc.property(fc.array(fc.tuple(upTo(99_999n), upTo(9_999_999n))), upTo(10_000n), (lines, percent) => {
      const subtotal = lines.reduce((sum, [qty, rate]) => sum + (qty * rate + 50n) / 100n, 0n);
      const written = lines.map(([qty, rate]) => ({ qty: decimal(qty), rate: decimal(rate) }));
      expect(invoiceTotalsOf(written, decimal(percent)).total).toBe(
        decimal(subtotal + (subtotal * percent + 5000n) / 10_000n),
      );
    }),
    { seed: 3, numRuns: 500 },
  );
});

test('amounts and weights read as people write them', () => {
  expect(moneyInWords('1234567.50', 'INR')).toBe('₹12,34,567.50');
  expect(moneyInWords('9999999999.99', 'USD')).toBe('$9,999,999,999.99');
  expect(['INR', 'AED'].map((currency) => moneyInFigures('1234567.50', currency))).toEqual([
    '12,34,567.50',
    '1,234,567.50',
  ]);
  expect(moneyInWords('350.00', null)).toBe('350.00');
  expect([weightInWords('12400.50'), inTonnes('12400.55'), shareOf('100.00', 2, 3)]).toEqual([
    '12,400.5 kg',
    '12.40055',
    '66.67',
  ]);
});
