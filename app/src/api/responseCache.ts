// The latest responses of the current account, kept across restarts for offline use.
import AsyncStorage from '@react-native-async-storage/async-storage';

const MAX_ENTRY_COUNT = 200;
const MAX_STORED_CHARACTERS = 700_000;
const SAVE_DELAY_MS = 100;

let storageKey = '';
let responseByUrl = new Map<string, unknown>();
let saveTimer: ReturnType<typeof setTimeout> | undefined;

function saveResponseCache(): void {
  let remainingCharacters = MAX_STORED_CHARACTERS;
  const newestEntries = [...responseByUrl]
    .reverse()
    .map((entry) => JSON.stringify(entry))
    .filter((json) => (remainingCharacters -= json.length) >= 0);
  // If the storage quota is exceeded, only offline data is lost.
  AsyncStorage.setItem(storageKey, `[${newestEntries.reverse().join()}]`).catch(() => {});
}

export async function loadResponseCache(userId = 'anonymous'): Promise<void> {
  const key = `responses:${userId}`;
  const entries = await AsyncStorage.getItem(key)
    .then((json) => JSON.parse(json ?? '[]') as [string, unknown][])
    .catch(() => []);
  storageKey = key;
  responseByUrl = new Map(entries);
}

export function deleteResponseCache(): Promise<void> {
  clearTimeout(saveTimer);
  responseByUrl.clear();
  return AsyncStorage.removeItem(storageKey);
}

/** Also marks the entry as recently used, so that it is evicted last. */
export function getCachedResponse(url: string): unknown {
  const response = responseByUrl.get(url);
  if (responseByUrl.delete(url)) responseByUrl.set(url, response);
  return response;
}

export function cacheResponse(url: string, response: unknown): void {
  responseByUrl.delete(url);
  responseByUrl = new Map([...responseByUrl.set(url, response)].slice(-MAX_ENTRY_COUNT));
  clearTimeout(saveTimer);
  saveTimer = setTimeout(saveResponseCache, SAVE_DELAY_MS);
}
