import { createRefetchThrottle } from '@padel/core/live/refetchThrottle.ts';
import { AppState } from 'react-native';
import { type Arguments, mutate } from 'swr';

const claimRefetch = createRefetchThrottle((key: Arguments) => void mutate(key));

/** Refetches the query with the SWR key `key`, or else every mounted one, at most once a second each. */
export function refetchThrottled(key?: unknown[]): void {
  // `useConnectionMonitor` refetches every query when a hidden page becomes visible.
  if (AppState.currentState === 'background') return;
  if (!key) void mutate(claimRefetch);
  else if (claimRefetch(key)) void mutate(key);
}
