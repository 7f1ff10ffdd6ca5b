// The latest responses of the current account, kept across restarts for offline use.
import { API_VERSION } from '@padel/core/contract/route.ts';
import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'responses:';
const VERSIONED_KEY_PREFIX = `${KEY_PREFIX}v${API_VERSION}:`;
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
  const key = VERSIONED_KEY_PREFIX + userId;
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

/** Deletes every account's responses that were stored with another `API_VERSION`, or with none. */
export async function deleteOutdatedResponseCaches(): Promise<void> {
  const outdatedKeys = (await AsyncStorage.getAllKeys()).filter(
    (key) => key.startsWith(KEY_PREFIX) && !key.startsWith(VERSIONED_KEY_PREFIX),
  );
  await Promise.all(outdatedKeys.map((key) => AsyncStorage.removeItem(key)));
}

/** Also marks the entry as recently used, so that it is evicted last. */
export function getCachedResponse(url: string): unknown {
  const response = responseByUrl.get(url);
  if (responseByUrl.delete(url)) responseByUrl.set(url, response);
  return response;
}

/** Returns the most recently used first. */
export function listCachedResponses(urlPrefix: string): unknown[] {
  return [...responseByUrl]
    .filter(([url]) => url.startsWith(urlPrefix))
    .map(([, response]) => response)
    .reverse();
}

export function cacheResponse(url: string, response: unknown): void {
  responseByUrl.delete(url);
  responseByUrl = new Map([...responseByUrl.set(url, response)].slice(-MAX_ENTRY_COUNT));
  clearTimeout(saveTimer);
  saveTimer = setTimeout(saveResponseCache, SAVE_DELAY_MS);
}
