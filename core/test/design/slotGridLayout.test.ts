import { expect, test } from 'vitest';
import { listRoofGroups } from '../../src/design/slotGridLayout.ts';

test.each([
  { indoorCount: 7, outdoorCount: 1, expectedSizes: [7, 1] },
  { indoorCount: 3, outdoorCount: 10, expectedSizes: [3, 4, 4, 2] },
])(
  'labels $indoorCount indoor and $outdoorCount outdoor courts in groups of $expectedSizes',
  ({ indoorCount, outdoorCount, expectedSizes }) => {
    const courts = Array.from({ length: indoorCount + outdoorCount }, (_, index) => ({
      isIndoor: index < indoorCount,
    }));
    expect(listRoofGroups(courts).map(({ length }) => length)).toEqual(expectedSizes);
  },
);
