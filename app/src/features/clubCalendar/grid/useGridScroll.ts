import type { CalendarDay } from '@padel/core/contract/clubCalendar.ts';
import { doAreasOverlap } from '@padel/core/design/gridWindow.ts';
import { GRID_STEP_MINUTES } from '@padel/core/domain/openingHours.ts';
import { atom } from 'jotai';
import { useEffect, useEffectEvent, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { store } from '../../../state/store';
import { useGridWindow } from '../../../ui/layout/useGridWindow';
import { useIsWide } from '../../../ui/theme';
import {
  type EntryArea,
  getCurrentRowIndex,
  getRowMinute,
  ROW_HEIGHT,
  TIME_AXIS_WIDTH,
} from './gridLayout';
import { useScrollAxis } from './useScrollAxis';

const MIN_COLUMN_WIDTHS = { phone: 80, wide: 112 };
/** Rows and columns left visible before the one to which the grid scrolls. */
const LEADING_COUNTS = { rows: 2, columns: 1 };

/** The time at the top of the last grid, so that paging through days keeps showing the same hours. */
const topMinuteAtom = atom<number | undefined>(undefined);
/** The viewport of the last grid, so that the next one renders its cells before its first layout. */
const viewportSizesAtom = atom({ x: 0, y: 0 });

function useViewportSize(axis: 'x' | 'y') {
  const [viewportSize, setViewportSize] = useState(() => store.get(viewportSizesAtom)[axis]);

  function recordLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const size = axis === 'x' ? layout.width : layout.height;
    // A hidden screen has no size in a browser.
    if (size === 0) return;
    setViewportSize(size);
    store.set(viewportSizesAtom, (sizes) => ({ ...sizes, [axis]: size }));
  }
  return [viewportSize, recordLayout] as const;
}

/** Returns the fractional index of the top row of a grid that opens with no selection. */
function getDefaultTopRow(day: CalendarDay, nowMs: number): number {
  const topMinute = store.get(topMinuteAtom);
  return topMinute === undefined || day.date === day.currentDate
    ? getCurrentRowIndex(day, nowMs) - LEADING_COUNTS.rows
    : (topMinute - getRowMinute(day, 0)) / GRID_STEP_MINUTES;
}

/**
 * Tracks the grid's viewport, which gives the cells' size and the `window` of those to render. It scrolls
 * to an entry that is selected, loaded or moved with all its `selectedAreas` outside the viewport.
 */
export function useGridScroll(
  day: CalendarDay,
  selectedAreas: readonly EntryArea[],
  nowMs: number,
) {
  const minWidth = MIN_COLUMN_WIDTHS[useIsWide() ? 'wide' : 'phone'];
  const [defaultTopRow] = useState(() => getDefaultTopRow(day, nowMs));
  const [targetArea] = selectedAreas;
  const leftColumn = targetArea ? targetArea.columns.start - LEADING_COUNTS.columns : 0;
  const topRow = targetArea ? targetArea.rows.start - LEADING_COUNTS.rows : defaultTopRow;
  // Columns are wider than `minWidth` only if they all fit.
  const targetX = Math.max(0, leftColumn) * minWidth;
  const targetY = Math.max(0, topRow) * ROW_HEIGHT;
  const [viewportWidth, recordWidth] = useViewportSize('x');
  const [viewportHeight, recordHeight] = useViewportSize('y');

  const courtsWidth = Math.max(minWidth, viewportWidth - TIME_AXIS_WIDTH);
  const width = Math.max(minWidth, Math.floor(courtsWidth / day.courts.length));
  const { trackOffsetX, trackOffsetY, getViewportArea, ...gridWindow } = useGridWindow(
    {
      itemCount: day.courts.length,
      itemSize: width,
      viewportSize: courtsWidth,
      initialOffset: targetX,
    },
    {
      itemCount: day.rows.length,
      itemSize: ROW_HEIGHT,
      viewportSize: viewportHeight,
      initialOffset: targetY,
    },
  );
  const horizontal = useScrollAxis('x', targetX, trackOffsetX);
  const vertical = useScrollAxis('y', targetY, (offset) => {
    trackOffsetY(offset);
    store.set(topMinuteAtom, getRowMinute(day, 0) + (offset / ROW_HEIGHT) * GRID_STEP_MINUTES);
  });

  const revealSelection = useEffectEvent(() => {
    const viewportArea = getViewportArea();
    if (!targetArea || selectedAreas.some((area) => doAreasOverlap(area, viewportArea))) return;
    horizontal.scrollToTarget();
    vertical.scrollToTarget();
  });
  useEffect(() => revealSelection(), [targetArea?.entry.id, leftColumn, topRow]);
  return {
    ...gridWindow,
    cellSize: { width, height: ROW_HEIGHT },
    scrollX: horizontal.animatedOffset,
    scrollY: vertical.animatedOffset,
    horizontalProps: { ...horizontal.props, onLayout: recordWidth },
    verticalProps: { ...vertical.props, onLayout: recordHeight },
  };
}
