import { computeVisibleRange, type GridAxis } from '@padel/core/design/gridWindow.ts';
import { dequal } from 'dequal/lite';
import { useDeferredValue, useEffect, useRef, useState } from 'react';

/** A grid of up to this many columns is rendered whole, so scrolling it renders nothing. */
const MAX_UNWINDOWED_COLUMN_COUNT = 8;
const OVERSCAN = 160;

type ScrollAxis = GridAxis & Readonly<{ initialOffset: number }>;

/** Returns the range to render, and a listener for scroll offsets that renders only if it changes. */
function useVisibleRange(axis: ScrollAxis, overscan: number) {
  const [renderedOffset, setRenderedOffset] = useState(axis.initialOffset);
  const latestOffsetRef = useRef(renderedOffset);
  const range = computeVisibleRange(axis, renderedOffset, overscan);

  function trackOffset(offset: number) {
    latestOffsetRef.current = offset;
    if (!dequal(computeVisibleRange(axis, offset, overscan), range)) setRenderedOffset(offset);
  }
  // After a change of `axis` or `overscan`, the two offsets may no longer give the same range.
  useEffect(() => trackOffset(latestOffsetRef.current));
  const getViewportRange = () => computeVisibleRange(axis, latestOffsetRef.current, 0);
  return { range, trackOffset, getViewportRange };
}

/**
 * Returns the `window` of a grid's cells to render, given its scroll offsets. The first render covers
 * only the viewport and `isPartial`. The overscan follows in a background render.
 */
export function useGridWindow(columnAxis: ScrollAxis, rowAxis: ScrollAxis) {
  const isPartial = useDeferredValue(false, true);
  const fullOverscan = columnAxis.itemCount > MAX_UNWINDOWED_COLUMN_COUNT ? OVERSCAN : Infinity;
  const overscan = isPartial ? 0 : fullOverscan;
  const columns = useVisibleRange(columnAxis, overscan);
  const rows = useVisibleRange(rowAxis, overscan);
  return {
    window: { columns: columns.range, rows: rows.range },
    isPartial,
    trackOffsetX: columns.trackOffset,
    trackOffsetY: rows.trackOffset,
    getViewportArea: () => ({ columns: columns.getViewportRange(), rows: rows.getViewportRange() }),
  };
}
