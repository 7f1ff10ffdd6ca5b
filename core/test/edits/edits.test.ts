import { buildEditBody, isSameJson } from '@padel/core/domain/edits.ts';
import { expect, test } from 'vitest';

test('keeps only the changed fields, and expects their seen values', () => {
  const seenBody = { note: 'a', courtIds: ['1'], priceTetri: 40, phone: undefined, fee: 5 };
  const editedBody = { note: 'b', courtIds: ['1'], priceTetri: 40, phone: '555', fee: undefined };

  expect(buildEditBody(seenBody, editedBody)).toStrictEqual({
    note: 'b',
    phone: '555',
    expected: { note: 'a', phone: null },
  });
});

test('isSameJson ignores the order of keys, but not of items', () => {
  expect(isSameJson([{ start: 540, end: 600 }], [{ end: 600, start: 540 }])).toBe(true);
  expect(isSameJson([1, 2], [2, 1])).toBe(false);
});
