import { expect, test } from 'vitest';
import { searchVisits } from './search.js';

const VISITS = [
  { number: 'GYOU4047990', truckNo: 'MH00 TS 4383', blNumber: 'BL-77/A', consignee: 'Café Straße' },
  { number: 'CSQU3054383', truckNo: null, blNumber: 'BL-88', consignee: 'Pumps (100%)' },
];

test.each([
  ['43 83', ['CSQU', 'GYOU']],
  ['gyou 404-7', ['GYOU']],
  ['bl77/a', ['GYOU']],
  ['CAFÉ straße', ['GYOU']],
  ['(100%', ['CSQU']],
  [' ', ['GYOU', 'CSQU']],
  ['.*', []],
  ['|', []],
  ['null', []],
  ['7990MH', []],
])('%j finds %j', (typed, owners) => {
  expect(searchVisits(VISITS, typed).map(({ number }) => number.slice(0, 4))).toEqual(owners);
});
