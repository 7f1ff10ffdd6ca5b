import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { subscribeToNetwork } from '../platform/network';
import { isDeviceOnlineAtom, serverStatusAtom } from '../state/connection';
import { store } from '../state/store';
import { callApi } from './client';
import { resetLiveSocket } from './liveSocket';
import { sendPendingSignOut } from './signOut';
import { refreshQueries } from './useApiQuery';

const FIRST_PROBE_DELAY_MS = 1000;
const MAX_PROBE_DELAY_MS = 15_000;

/** A socket can fail without an event while the app is suspended or offline, so it is replaced. */
function resynchronizeData(): void {
  resetLiveSocket();
  void refreshQueries();
}

/** Tracks connectivity, and refetches when the app resumes, or the network or the server recovers. */
export function useConnectionMonitor(): void {
  const isServerAvailable = useAtomValue(serverStatusAtom) === 'available';

  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && resynchronizeData(),
    );
    const removeNetworkListener = subscribeToNetwork((isConnected) => {
      if (isConnected && !store.get(isDeviceOnlineAtom)) resynchronizeData();
      store.set(isDeviceOnlineAtom, isConnected);
    });
    return () => {
      subscription.remove();
      removeNetworkListener();
    };
  }, []);

  useEffect(() => {
    if (isServerAvailable) sendPendingSignOut().catch(() => {});
  }, [isServerAvailable]);

  useEffect(() => {
    if (isServerAvailable) return undefined;
    let timer: ReturnType<typeof setTimeout>;
    function scheduleProbe(delayMs: number) {
      timer = setTimeout(() => {
        // The client records the outcome in `serverStatusAtom`.
        callApi('GET /health', {}).then(resynchronizeData, () => {});
        scheduleProbe(Math.min(delayMs * 2, MAX_PROBE_DELAY_MS));
      }, delayMs);
    }
    scheduleProbe(FIRST_PROBE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isServerAvailable]);
}
