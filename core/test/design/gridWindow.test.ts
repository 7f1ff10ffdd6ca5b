import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  computeVisibleRange,
  doAreasOverlap,
  selectRenderedControls,
  toIndexRange,
} from '../../src/design/gridWindow.ts';

const axes = fc.record({
  itemCount: fc.nat(64),
  itemSize: fc.integer({ min: 80, max: 400 }).map((halfPoints) => halfPoints / 2),
  viewportSize: fc.nat(2000),
});
const offsets = fc.integer({ min: -1000, max: 14_000 });
const overscans = fc.nat(400);
const areas = fc.record({
  columns: fc.nat(9).map(toIndexRange),
  rows: fc.nat(9).map(toIndexRange),
});

test('computeVisibleRange contains every item within overscan of the viewport', async () => {
  await fc.assert(
    fc.property(axes, offsets, overscans, (axis, offset, overscan) => {
      const { start, end } = computeVisibleRange(axis, offset, overscan);
      const missingIndexes = Array.from({ length: axis.itemCount }, (_, index) => index)
        .filter((index) => (index + 1) * axis.itemSize > offset - overscan)
        .filter((index) => index * axis.itemSize < offset + axis.viewportSize + overscan)
        .filter((index) => index < start || index >= end);
      expect(missingIndexes).toEqual([]);
    }),
  );
});

test('computeVisibleRange is within the items, and its length is bounded by the viewport', async () => {
  await fc.assert(
    fc.property(axes, offsets, overscans, (axis, offset, overscan) => {
      const { start, end } = computeVisibleRange(axis, offset, overscan);
      expect(0 <= start && start <= end && end <= axis.itemCount).toBe(true);
      expect(end - start).toBeLessThan((axis.viewportSize + 2 * overscan) / axis.itemSize + 2);
    }),
  );
});

test('computeVisibleRange contains all items if overscan is infinite', async () => {
  await fc.assert(
    fc.property(axes, offsets, (axis, offset) => {
      expect(computeVisibleRange(axis, offset, Infinity)).toEqual({
        start: 0,
        end: axis.itemCount,
      });
    }),
  );
});

test('computeVisibleRange treats an offset past the end as the end', () => {
  const axis = { itemCount: 10, itemSize: 50, viewportSize: 200 };
  expect(computeVisibleRange(axis, 450, 0)).toEqual({ start: 6, end: 10 });
  expect(computeVisibleRange({ ...axis, viewportSize: 600 }, 450, 0)).toEqual({
    start: 0,
    end: 10,
  });
});

test('selectRenderedControls lets the focus visit every control in order, in both directions', async () => {
  await fc.assert(
    fc.property(fc.array(areas, { minLength: 1 }), areas, (controls, initialWindow) => {
      const initialControls = selectRenderedControls(controls, initialWindow);
      expect(initialControls[0]).toBe(controls[0]);
      expect(initialControls.at(-1)).toBe(controls.at(-1));
      for (const [index, focusedControl] of controls.entries()) {
        const renderedControls = selectRenderedControls(controls, focusedControl);
        const renderedIndex = renderedControls.indexOf(focusedControl);
        for (const step of [-1, 0, 1])
          expect(renderedControls[renderedIndex + step]).toBe(controls[index + step]);
      }
    }),
  );
});

test('selectRenderedControls adds at most two controls per visible one, and both ends', async () => {
  await fc.assert(
    fc.property(fc.array(areas, { minLength: 50 }), areas, (controls, window) => {
      const visibleCount = controls.filter((control) => doAreasOverlap(control, window)).length;
      expect(selectRenderedControls(controls, window).length).toBeLessThanOrEqual(
        3 * visibleCount + 2,
      );
    }),
  );
});
