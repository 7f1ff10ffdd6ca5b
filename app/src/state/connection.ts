import { atom, useAtomValue } from 'jotai';

export const isDeviceOnlineAtom = atom(true);

/** The outcome of the last request: no response, a service-unavailable response, or any other. */
export const serverStatusAtom = atom<'unreachable' | 'unavailable' | 'available'>('available');

/** The live socket has failed, so the screens may be outdated. */
export const isReconnectingAtom = atom(false);

export const isOnlineAtom = atom(
  (get) => get(isDeviceOnlineAtom) && get(serverStatusAtom) === 'available',
);

/** The number of writes that are being resent because their outcome is unknown. */
export const unansweredWriteCountAtom = atom(0);

export function useHasUnansweredWrite(): boolean {
  return useAtomValue(unansweredWriteCountAtom) > 0;
}

export function useIsOnline(): boolean {
  return useAtomValue(isOnlineAtom);
}
