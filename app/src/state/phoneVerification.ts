import { atom } from 'jotai';
import { store } from './store';

export const phoneVerificationAtom = atom<{ resolve: (isVerified: boolean) => void } | null>(null);

export function finishPhoneVerification(isVerified: boolean): void {
  store.get(phoneVerificationAtom)?.resolve(isVerified);
  store.set(phoneVerificationAtom, null);
}

/** Asks a Telegram-only account for its phone number, and resolves to whether it was verified. */
export function requestPhoneVerification(): Promise<boolean> {
  finishPhoneVerification(false);
  return new Promise((resolve) => store.set(phoneVerificationAtom, { resolve }));
}
