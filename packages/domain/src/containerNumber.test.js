import { expect, test } from 'vitest';
import { checkDigitWarning } from './containerNumber.js';
import { containerNumber } from './schemas/containers.js';

// GYOU404799 leaves a remainder of 10, and ABCU123456 a remainder of 0.
test.each(['CSQU3054383', 'ABCU1234560', 'GYOU4047990', 'ZEPU0037255', 'KLVU0000008'])(
  'only its own check digit fits %s',
  (number) => {
    const candidates = [...'0123456789'].map((digit) => number.slice(0, 10) + digit);
    expect(candidates.filter((candidate) => !checkDigitWarning(candidate))).toEqual([number]);
  },
);

test('the warning gives the right digit', () => {
  expect(checkDigitWarning('ABCU1234561')).toContain('ABCU123456 should end in 0');
});

test.each(['csqu 305438-3', ' CSQU\u00a0305438\u20133 ', 'CSQU3054383\n'])('%j is tidied', (typed) => {
  expect(containerNumber.parse(typed)).toBe('CSQU3054383');
});

test.each(['CSQU305438', 'CSQU30543833', 'CSQ13054383', 'CSQU305438O', 'ÇSQU3054383', 'CSQU/3054383'])(
  '%j is no number',
  (typed) => {
    expect(containerNumber.safeParse(typed).error.issues[0].message).toContain('4 letters and 7 digits');
  },
);
