import { expect, test } from 'vitest';
import { readSizeType } from './sizeType.js';

test.each([
  [
    '20GP',
    "20GP, 22G1, 22G0, 22GP, 2210, 2200, 20DV, 20 DRY, 20' dc, 20 ft general, 1 x 20' GP, 20 STD, 20 22G1, D20",
  ],
  ['40GP', `40GP, 42G1, 4310, 40DV, 40 dry van, 40 DRY 8'6"`],
  [
    '40HC',
    "40HC, 45G1, 45GP, 4510, 40'HC, 40’ hc, 40HQ, 40 HIGH, 40 ft high cube, 40 Hi-Cube, 40 45G1, 40 DRY 9'6",
  ],
  ['20RF', '20RF, 22R1, 2232, 20 reefer'],
  ['40RF', '40RF, 42R1, 45R1, 4532, 40RH, 40HR, 40 HC REEFER'],
])('reads the codes and spellings of %s', (value, spellings) => {
  for (const written of spellings.split(', ')) expect(readSizeType(written), written).toEqual({ value });
});

test.each([
  'L5G1',
  '45HC',
  "45' GP",
  '22U1',
  '42P3',
  '22T6',
  '2270',
  '25G1',
  '20HC',
  '28G0',
  '4EG1',
  '40OT',
  '40FR',
  '20 TANK',
])('names %s as outside the five', (written) =>
  expect(readSizeType(written).problem).toBe(`“${written}” is not one of 20GP, 40GP, 40HC, 20RF and 40RF.`),
);

test.each([
  ['40', 'gives a length but no type'],
  ['HC', 'gives no length'],
  ['20 45G1', 'names two different'],
  ['40 DRY REEFER', 'names two different'],
])('does not guess at %s', (written, cause) => expect(readSizeType(written).problem).toContain(cause));
