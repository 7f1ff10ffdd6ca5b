import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { restoreSession } from './api/session';
import { useConnectionMonitor } from './api/useConnectionMonitor';
import { AccountSynchronizer } from './features/profiles/AccountSynchronizer';
import { RootNavigator } from './navigation/RootNavigator';
import { restoreLanguage } from './state/language';
import { updateLocation } from './state/location';
import { restorePreferences } from './state/preferences';
import { OverlayHost } from './ui/OverlayHost';

function AppShell() {
  useConnectionMonitor();
  return (
    <SafeAreaProvider>
      <StatusBar />
      <AccountSynchronizer />
      <RootNavigator />
      <OverlayHost />
    </SafeAreaProvider>
  );
}

export function App() {
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    // State that fails to load keeps its default.
    void Promise.allSettled([restoreSession(), restoreLanguage(), restorePreferences()]).then(() =>
      setIsRestored(true),
    );
    void updateLocation({ shouldPrompt: false });
  }, []);
  return isRestored ? <AppShell /> : null;
}
