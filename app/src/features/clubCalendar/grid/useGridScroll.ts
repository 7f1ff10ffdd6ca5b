import { GRID_STEP_MINUTES } from '@padel/core/domain/openingHours.ts';
import { atom } from 'jotai';
import { type ComponentRef, useRef, useState } from 'react';
import {
  Animated,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  Platform,
  type ScrollView,
} from 'react-native';
import { store } from '../../../state/store';
import { getCurrentRowIndex, getRowInterval, getRowMinute, type Grid } from './gridLayout';

/** Rows left visible above the one to which the grid scrolls when it opens. */
const LEADING_ROW_COUNT = 2;
const EVENT_CONFIG = { useNativeDriver: Platform.OS !== 'web' };

/** The time at the top of the last grid, so that paging through days keeps showing the same hours. */
const topMinuteAtom = atom<number | undefined>(undefined);

/** Tracks both scroll offsets, and opens the grid at the selected entry or the current time. */
export function useGridScroll(
  { day, cellSize }: Grid,
  selectedId: string | undefined,
  nowMs: number,
) {
  const [{ x: scrollX, y: scrollY }] = useState(() => new Animated.ValueXY());
  const rowsRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const hasScrolledRef = useRef(false);
  const firstMinute = getRowMinute(day, 0);

  function getInitialRowOffset(): number {
    const selectedEntry = day.entries.find(({ id }) => id === selectedId);
    if (selectedEntry) return getRowInterval(day, selectedEntry).start - LEADING_ROW_COUNT;
    const topMinute = store.get(topMinuteAtom);
    return topMinute === undefined || day.date === day.currentDate
      ? getCurrentRowIndex(day, nowMs) - LEADING_ROW_COUNT
      : (topMinute - firstMinute) / GRID_STEP_MINUTES;
  }

  function scrollToInitialRow() {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    rowsRef.current?.scrollTo({
      y: Math.max(0, getInitialRowOffset()) * cellSize.height,
      animated: false,
    });
  }

  function recordTopMinute({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const rowOffset = nativeEvent.contentOffset.y / cellSize.height;
    store.set(topMinuteAtom, firstMinute + rowOffset * GRID_STEP_MINUTES);
  }
  return {
    scrollX,
    scrollY,
    horizontalProps: {
      scrollEventThrottle: 16,
      onScroll: Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], EVENT_CONFIG),
    },
    verticalProps: {
      ref: rowsRef,
      scrollEventThrottle: 16,
      onContentSizeChange: scrollToInitialRow,
      onScroll: Animated.event([{ nativeEvent: { contentOffset: { y: scrollY } } }], {
        ...EVENT_CONFIG,
        listener: recordTopMinute,
      }),
    },
  };
}
