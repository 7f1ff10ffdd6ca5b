import { atom, useAtomValue } from 'jotai';

export const isDeviceOnlineAtom = atom(true);

/** The outcome of the last request: no answer, an answer that the service is down, or any other. */
export const serverStatusAtom = atom<'unreachable' | 'unavailable' | 'available'>('available');

const isOnlineAtom = atom(
  (get) => get(isDeviceOnlineAtom) && get(serverStatusAtom) === 'available',
);

export function useIsOnline(): boolean {
  return useAtomValue(isOnlineAtom);
}
