import type { Sport } from '@padel/core/enums.ts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { atom, useAtomValue } from 'jotai';
import { store } from './store';

/** The current account's unsent answers to onboarding and to each sport's questionnaire. */
type Drafts = Readonly<
  { isPhoneSkipped?: boolean; isNameConfirmed?: boolean; cityId?: string } & Partial<
    Record<`${Sport}Questionnaire`, { questionIndex: number; answers: number[] }>
  >
>;

const draftsAtom = atom<Drafts>({});
let storageKey = '';

export async function loadDrafts(userId = 'anonymous'): Promise<void> {
  const key = `drafts:${userId}`;
  const drafts = await AsyncStorage.getItem(key)
    .then((json) => JSON.parse(json ?? '{}') as Drafts)
    .catch(() => ({}));
  storageKey = key;
  store.set(draftsAtom, drafts);
}

export function updateDrafts(change: Drafts): void {
  store.set(draftsAtom, (drafts) => ({ ...drafts, ...change }));
  // If the storage quota is exceeded, the drafts last until the app closes.
  AsyncStorage.setItem(storageKey, JSON.stringify(store.get(draftsAtom))).catch(() => {});
}

export function deleteDrafts(): Promise<void> {
  store.set(draftsAtom, {});
  return AsyncStorage.removeItem(storageKey);
}

export function useDrafts(): Drafts {
  return useAtomValue(draftsAtom);
}
