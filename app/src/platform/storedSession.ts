import * as SecureStore from 'expo-secure-store';

const STORAGE_KEY = 'session';

export function readStoredSession(): Promise<string | null> {
  return SecureStore.getItemAsync(STORAGE_KEY);
}

export function writeStoredSession(json: string | null): Promise<void> {
  return json
    ? SecureStore.setItemAsync(STORAGE_KEY, json)
    : SecureStore.deleteItemAsync(STORAGE_KEY);
}
