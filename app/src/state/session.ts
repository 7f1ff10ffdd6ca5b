import type { Session } from '@padel/core/contract/auth.ts';
import { atom, useAtomValue } from 'jotai';

/** Written only by `api/session`. */
export const sessionAtom = atom<Session | null>(null);

export function useUserId(): string | undefined {
  return useAtomValue(sessionAtom)?.user.id;
}
