import { atom, useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';
import { store } from './store';

/** A smaller difference is network latency, not a different clock. */
export const SKEW_TOLERANCE_MS = 3000;

const clockSkewMsAtom = atom(0);

export function recordServerTime(serverTimeMs: number): void {
  const skewMs = serverTimeMs - Date.now();
  if (Math.abs(skewMs - store.get(clockSkewMsAtom)) > SKEW_TOLERANCE_MS)
    store.set(clockSkewMsAtom, skewMs);
}

/** Converts a reading of the device's clock to the server's time. Both are in epoch milliseconds. */
export function toServerTime(deviceTimeMs: number): number {
  return deviceTimeMs + store.get(clockSkewMsAtom);
}

/** Returns the server's time in epoch milliseconds, and renders again every `intervalMs`. */
export function useNow(intervalMs = 15_000): number {
  const [deviceTimeMs, setDeviceTimeMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setDeviceTimeMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return deviceTimeMs + useAtomValue(clockSkewMsAtom);
}
