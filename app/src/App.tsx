import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { restoreSession } from './api/session';
import { useConnectionMonitor } from './api/useConnectionMonitor';
import { PhoneVerificationHost } from './features/auth/PhoneVerificationHost';
import { usePushRegistration } from './features/notifications/pushRegistration';
import { AccountSynchronizer } from './features/profiles/AccountSynchronizer';
import { signInByTelegram } from './features/telegram/signInByTelegram';
import { TelegramFrame } from './features/telegram/TelegramFrame';
import { RootNavigator } from './navigation/RootNavigator';
import { restoreLanguage } from './state/language';
import { updateLocation } from './state/location';
import { restorePreferences } from './state/preferences';
import { restoreTelegramLaunch } from './state/telegram';
import { OverlayHost } from './ui/overlays/OverlayHost';

/** State that fails to load keeps its default. */
async function restoreAccount(): Promise<void> {
  await Promise.allSettled([restoreSession(), restoreLanguage(), restorePreferences()]);
  await signInByTelegram();
}

async function restoreState(): Promise<void> {
  // The launch is first, because its init data decides which stored session applies.
  await Promise.allSettled([restoreTelegramLaunch(), restoreAccount()]);
  void updateLocation({ shouldPrompt: false });
}

function AppShell() {
  useConnectionMonitor();
  usePushRegistration();
  return (
    <SafeAreaProvider>
      <StatusBar />
      <AccountSynchronizer />
      <TelegramFrame>
        <RootNavigator />
        <OverlayHost />
        <PhoneVerificationHost />
      </TelegramFrame>
    </SafeAreaProvider>
  );
}

export function App() {
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    void restoreState().then(() => setIsRestored(true));
  }, []);
  return isRestored ? <AppShell /> : null;
}
