import { useEffect, useState } from 'react';
import type { ViewStyle } from 'react-native';

/** A press that comes this soon after a change was aimed at the previous layout. */
const REACTION_TIME_MS = 400;

/** Returns the style of a full-height view that ignores presses just after a defined `value` changes. */
export function useShiftGuard(value: unknown): ViewStyle {
  const json = value === undefined ? undefined : JSON.stringify(value);
  const [previousJson = json, setPreviousJson] = useState(json);
  useEffect(() => {
    const timer = setTimeout(() => setPreviousJson(json), REACTION_TIME_MS);
    return () => clearTimeout(timer);
  }, [json]);
  return { flex: 1, pointerEvents: json === previousJson ? undefined : 'none' };
}
