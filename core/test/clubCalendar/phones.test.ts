import { expect, test } from 'vitest';
import { isSamePhone } from '../../src/domain/phones.ts';

test.for([
  ['555 12-34-78', '+995555123478', true],
  ['0555123478', '+995555123478', true],
  ['+995 555 12 34 78', '+995555123478', true],
  ['00380 50 123 4567', '+380501234567', true],
  ['555 12 34 7', '+995555123478', false],
  ['501234567', '+380501234567', false],
  ['', null, false],
])('isSamePhone(%j, %j) is %j', ([text, phone, expected]) => {
  expect(isSamePhone(text, phone)).toBe(expected);
});
