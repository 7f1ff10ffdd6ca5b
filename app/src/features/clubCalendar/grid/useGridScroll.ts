import type { CalendarDay } from '@padel/core/contract/clubCalendar.ts';
import { GRID_STEP_MINUTES } from '@padel/core/domain/openingHours.ts';
import { atom } from 'jotai';
import { type ComponentRef, useRef, useState } from 'react';
import {
  Animated,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  Platform,
  type ScrollView,
} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { store } from '../../../state/store';
import { useGridWindow } from '../../../ui/layout/useGridWindow';
import { useIsWide } from '../../../ui/theme';
import {
  getCurrentRowIndex,
  getRowInterval,
  getRowMinute,
  ROW_HEIGHT,
  TIME_AXIS_WIDTH,
} from './gridLayout';

const MIN_COLUMN_WIDTHS = { phone: 80, wide: 112 };
/** Rows and columns left visible before the one to which the grid scrolls when it opens. */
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

/** Returns the animated offset and the props of a scroll view that opens at `initialOffset`. */
function useScrollAxis(axis: 'x' | 'y', initialOffset: number, onScroll: (offset: number) => void) {
  const ref = useRef<ComponentRef<typeof ScrollView>>(null);
  const hasScrolledRef = useRef(false);
  const [animatedOffset] = useState(() => new Animated.Value(0));
  const listener = useLatestCallback(({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
    onScroll(nativeEvent.contentOffset[axis]),
  );
  // A new event would be attached to the native view again in each render of a scroll.
  const [scrollEvent] = useState(() =>
    Animated.event([{ nativeEvent: { contentOffset: { [axis]: animatedOffset } } }], {
      useNativeDriver: Platform.OS !== 'web',
      listener,
    }),
  );

  function scrollToInitialOffset() {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    ref.current?.scrollTo({ [axis]: initialOffset, animated: false });
  }
  const props = {
    ref,
    scrollEventThrottle: 16,
    onScroll: scrollEvent,
    onContentSizeChange: scrollToInitialOffset,
  };
  return [animatedOffset, props] as const;
}

/** Returns the fractional indexes of the top left cell: near the selected entry, or else the current time. */
function getInitialIndexes(day: CalendarDay, selectedId: string | undefined, nowMs: number) {
  const selectedEntry = day.entries.find(({ id }) => id === selectedId);
  if (selectedEntry) {
    return {
      column:
        day.courts.findIndex(({ id }) => id === selectedEntry.courtId) - LEADING_COUNTS.columns,
      row: getRowInterval(day, selectedEntry).start - LEADING_COUNTS.rows,
    };
  }
  const topMinute = store.get(topMinuteAtom);
  const row =
    topMinute === undefined || day.date === day.currentDate
      ? getCurrentRowIndex(day, nowMs) - LEADING_COUNTS.rows
      : (topMinute - getRowMinute(day, 0)) / GRID_STEP_MINUTES;
  return { column: 0, row };
}

/** Tracks the grid's viewport, which gives the cells' size and the `window` of those to render. */
export function useGridScroll(day: CalendarDay, selectedId: string | undefined, nowMs: number) {
  const minWidth = MIN_COLUMN_WIDTHS[useIsWide() ? 'wide' : 'phone'];
  const [{ column, row }] = useState(() => getInitialIndexes(day, selectedId, nowMs));
  // Columns are wider than `minWidth` only if they all fit.
  const initialX = Math.max(0, column) * minWidth;
  const initialY = Math.max(0, row) * ROW_HEIGHT;
  const [viewportWidth, recordWidth] = useViewportSize('x');
  const [viewportHeight, recordHeight] = useViewportSize('y');

  const courtsWidth = Math.max(minWidth, viewportWidth - TIME_AXIS_WIDTH);
  const width = Math.max(minWidth, Math.floor(courtsWidth / day.courts.length));
  const { trackOffsetX, trackOffsetY, ...gridWindow } = useGridWindow(
    {
      itemCount: day.courts.length,
      itemSize: width,
      viewportSize: courtsWidth,
      initialOffset: initialX,
    },
    {
      itemCount: day.rows.length,
      itemSize: ROW_HEIGHT,
      viewportSize: viewportHeight,
      initialOffset: initialY,
    },
  );
  const [scrollX, horizontalProps] = useScrollAxis('x', initialX, trackOffsetX);
  const [scrollY, verticalProps] = useScrollAxis('y', initialY, (offset) => {
    trackOffsetY(offset);
    store.set(topMinuteAtom, getRowMinute(day, 0) + (offset / ROW_HEIGHT) * GRID_STEP_MINUTES);
  });
  return {
    ...gridWindow,
    cellSize: { width, height: ROW_HEIGHT },
    scrollX,
    scrollY,
    horizontalProps: { ...horizontalProps, onLayout: recordWidth },
    verticalProps: { ...verticalProps, onLayout: recordHeight },
  };
}
