import { useEffect, useEffectEvent } from 'react';
import { getTelegramClient } from './telegram';

/** Connects Telegram's back button to `onBack` while that is set. */
export function useTelegramBackButton(onBack: (() => void) | null | undefined): void {
  const isEnabled = Boolean(onBack);
  const handlePress = useEffectEvent(() => onBack?.());
  useEffect(
    () => (isEnabled ? getTelegramClient()?.addBackHandler(() => handlePress()) : undefined),
    [isEnabled],
  );
}
