import { atom, useAtom } from 'jotai';
import { useEffect, useId } from 'react';

/** Returns a hook that tells whether its component mounted last of all those that call it. */
export function createTopmostHook(): () => boolean {
  const mountedIdsAtom = atom<readonly string[]>([]);
  return function useIsTopmost() {
    const ownId = useId();
    const [mountedIds, setMountedIds] = useAtom(mountedIdsAtom);
    useEffect(() => {
      setMountedIds((ids) => [...ids, ownId]);
      return () => setMountedIds((ids) => ids.filter((id) => id !== ownId));
    }, [ownId, setMountedIds]);
    return mountedIds.at(-1) === ownId;
  };
}
