import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatDistinctNames } from '../../src/domain/names.ts';

test.for([
  [['Nino Kapanadze', 'Dato'], Infinity, ['Nino Kapanadze', 'Dato']],
  [['Dato', 'Nino', 'dato '], Infinity, ['Dato (1)', 'Nino', 'dato (2)']],
  [['Dato', 'Dato', 'Dato (1)'], Infinity, ['Dato (2)', 'Dato (3)', 'Dato (1)']],
  [['Nino Kapanadze', 'Ana Gelia'], 12, ['Nino K.', 'Ana Gelia']],
  [['Nino Kapanadze', 'Nino K.'], 12, ['Nino Ka.', 'Nino K.']],
  [['გიორგი მამარდაშვილი', 'გიორგი მიქაუტაძე'], 14, ['გიორგი მა.', 'გიორგი მი.']],
  [['Александра Владимировна Преображенская'], 14, ['Александра П.']],
  [['Konstantine Beridze', 'Konstantine Beradze'], 14, ['K. Beridze', 'K. Beradze']],
  [['Nino Kapanadze', 'Nino Kapanadze'], 12, ['Nino K. (1)', 'Nino K. (2)']],
  [['Konstantinopoli'], 8, ['Konstan.']],
])('formats %j within %d characters as %j', ([names, maxLength, expectedLabels]) => {
  expect(formatDistinctNames(names, maxLength)).toEqual(expectedLabels);
});

test('returns distinct, well-formed labels within maxLength for any names', async () => {
  const word = fc.string({ unit: fc.constantFrom('a', 'A', 'ბ', '.', '🎾', '(1)'), minLength: 1 });
  const name = fc.array(word, { minLength: 1, maxLength: 3 }).map((words) => words.join(' '));
  await fc.assert(
    fc.property(fc.array(name), fc.integer({ min: 8, max: 30 }), (someNames, maxLength) => {
      const names = [...someNames, ...someNames.slice(0, 3)];
      const labels = formatDistinctNames(names, maxLength);
      expect(new Set(labels.map((label) => label.toLowerCase())).size).toBe(names.length);
      for (const label of labels) {
        expect(Array.from(label).length).toBeLessThanOrEqual(maxLength);
        expect(label.isWellFormed()).toBe(true);
      }
    }),
  );
});
