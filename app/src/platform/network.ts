import NetInfo from '@react-native-community/netinfo';

// The app's own requests show whether the server is reachable, so NetInfo probes no third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener` now and on every change, and returns the function that unsubscribes. */
export function subscribeToNetwork(listener: (isConnected: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
