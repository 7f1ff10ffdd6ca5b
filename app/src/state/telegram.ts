import { atom, useAtomValue } from 'jotai';
import { connectTelegram, getTelegramClient, type TelegramAppearance } from '../platform/telegram';
import { store } from './store';

const appearanceAtom = atom<TelegramAppearance | undefined>(undefined);

export async function restoreTelegramLaunch(): Promise<void> {
  await connectTelegram();
  getTelegramClient()?.subscribeToAppearance((appearance) => store.set(appearanceAtom, appearance));
}

/** Returns `undefined` outside Telegram. */
export function useTelegramAppearance(): TelegramAppearance | undefined {
  return useAtomValue(appearanceAtom);
}
