import { type ReactNode, useEffect } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { getTelegramClient } from '../../platform/telegram';
import { useTelegramAppearance } from '../../state/telegram';
import { useColors } from '../../ui/theme';

/** In the Mini App, gives `children` Telegram's safe area, and Telegram's bars the app's colors. */
export function TelegramFrame({ children }: { children: ReactNode }) {
  const appearance = useTelegramAppearance();
  const colors = useColors();
  useEffect(() => getTelegramClient()?.setFrameColors(colors), [colors]);
  if (!appearance) return children;
  return <SafeAreaInsetsContext value={appearance.insets}>{children}</SafeAreaInsetsContext>;
}
