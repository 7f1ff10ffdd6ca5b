import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ViewProps } from 'react-native';
import { useShiftGuard } from './useShiftGuard';

const IDLE_DELAY_MS = 2000;

/**
 * For data whose change moves the content under it. The result follows `value`, but not until the
 * view with `viewProps` has been left untouched, and that view then ignores presses for a moment.
 */
export function useSettledValue<Value>(value: Value | undefined) {
  const [settledValue, setSettledValue] = useState(value);
  const style = useShiftGuard(settledValue);
  const touchTimeMsRef = useRef(-Infinity);
  if (settledValue === undefined && value !== undefined) setSettledValue(value);

  const isOutdated = value !== undefined && JSON.stringify(value) !== JSON.stringify(settledValue);
  const applyValueIfIdle = useEffectEvent(() => {
    if (performance.now() - touchTimeMsRef.current >= IDLE_DELAY_MS) setSettledValue(value);
  });
  useEffect(() => {
    if (!isOutdated) return undefined;
    const timer = setInterval(() => applyValueIfIdle(), 50);
    return () => clearInterval(timer);
  }, [isOutdated]);

  function recordTouch() {
    touchTimeMsRef.current = performance.now();
  }
  const viewProps: ViewProps = { onTouchStart: recordTouch, onTouchMove: recordTouch, style };
  return { settledValue, viewProps };
}
