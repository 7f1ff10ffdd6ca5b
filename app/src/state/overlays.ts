import type { Effect } from '@padel/core/contract/effects.ts';
import { atom } from 'jotai';
import { AccessibilityInfo } from 'react-native';
import { i18n } from './language';
import { store } from './store';

const TOAST_DURATION_MS = 4500;

export type Confirmation = {
  title: string;
  message?: string;
  effects?: readonly Effect[];
  confirmLabel: string;
  dismissLabel?: string;
  isDestructive?: boolean;
};

export const toastAtom = atom<{ message: string } | null>(null);
export const confirmationAtom = atom<
  (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null
>(null);

export function showToast(message: string): void {
  const toast = { message };
  store.set(toastAtom, toast);
  AccessibilityInfo.announceForAccessibility(message);
  setTimeout(
    () => store.set(toastAtom, (currentToast) => (currentToast === toast ? null : currentToast)),
    TOAST_DURATION_MS,
  );
}

/** Declines the open confirmation, if there is one. */
export function dismissConfirmation(): void {
  store.get(confirmationAtom)?.resolve(false);
  store.set(confirmationAtom, null);
}

/** Shows the app's dialog, whose `message` states the consequence, and resolves to the choice. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  // The caller of a replaced confirmation would otherwise stay pending.
  dismissConfirmation();
  return new Promise((resolve) => store.set(confirmationAtom, { ...confirmation, resolve }));
}

export function confirmDiscard(): Promise<boolean> {
  const { t } = i18n;
  return confirmAction({
    title: t('discard.title'),
    message: t('discard.message'),
    confirmLabel: t('discard.confirm'),
    dismissLabel: t('discard.dismiss'),
    isDestructive: true,
  });
}
