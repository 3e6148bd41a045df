import { expect, test } from 'vitest';
import { readMoment } from './dates.js';

test.each([
  '2027-01-07',
  '2027/1/7',
  '20270107',
  '07-Jan-2027',
  '7 JAN 27',
  '07JAN2027',
  'Jan 7, 2027',
  'Thursday, 7th January 2027',
  '46394',
  46394,
])('reads %s as 7 January in either order', (written) => {
  expect(readMoment(written, 'DMY')).toBe('2027-01-07T00:00');
  expect(readMoment(written, 'MDY')).toBe('2027-01-07T00:00');
});

test.each(['7/1/27', '07.01.2027', '07-01-2027'])('reads %s by the order given', (written) => {
  expect(readMoment(written, 'DMY')).toBe('2027-01-07T00:00');
  expect(readMoment(written, 'MDY')).toBe('2027-07-01T00:00');
});

test.each([
  ['7/1/27 14:30', '14:30'],
  ['7 Jan 2027, 14:30', '14:30'],
  ['07-01-2027 2:30:59 PM', '14:30'],
  ['07-01-2027 12:05 am', '00:05'],
  ['07-Jan-27 1430 hrs', '14:30'],
  ['7/1/2027 9 am', '09:00'],
  ['46394.604166666664', '14:30'],
  ['2027-01-07T14:30:00.000Z', '14:30+00:00'],
  ['2027-01-07 14:30 +0530', '14:30+05:30'],
])('reads the time in %s', (written, time) => expect(readMoment(written, 'DMY')).toBe(`2027-01-07T${time}`));

test.each([
  '31/2/27',
  '2027-13-01',
  '7/1',
  'Jan 2027',
  '7/127',
  '070127',
  '7/1/27 25:00',
  '7/1/27 8/1/27',
  '7 Jam 2027',
  'soon',
])('finds no date in %s', (written) => expect(readMoment(written, 'DMY')).toBeNull());
