import type { TFunction } from 'i18next';
import { isCausedByReservations, type SlotRefusal } from '../domain/slotRefusals.ts';

export function formatSlotRefusal(t: TFunction, refusal: SlotRefusal): string {
  return t(`slotRefusals.${refusal.reason}`, { replace: refusal });
}

/** Says why a whole day or search has no slot. */
export function formatSearchRefusal(t: TFunction, refusal: SlotRefusal): string {
  return isCausedByReservations(refusal) ? t('courts.noFreeCourts') : formatSlotRefusal(t, refusal);
}
