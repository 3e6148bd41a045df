import { expect, test } from 'vitest';
import { judgeRange } from './setup.js';

test.each([
  ['A-08', 'a-11', ['A-08', 'A-09', 'A-10', 'A-11']],
  ['Bay 2/9', 'Bay 2/10', ['Bay 2/9', 'Bay 2/10']],
  ['Cold room', null, ['Cold room']],
])('the range %s to %s', (first, last, names) => {
  expect(judgeRange(first, last).names).toEqual(names);
});

test.each([
  ['Cold room', 'A-02', 'first'],
  ['A-01', 'B-40', 'last'],
  ['A-05', 'A-04', 'last'],
  ['A-1', 'A-2001', 'last'],
])('%s to %s is refused at %s', (first, last, field) => {
  expect(Object.keys(judgeRange(first, last).fields)).toEqual([field]);
});
