// The latest responses of the current account, kept across restarts for offline use.
import { API_VERSION } from '@padel/core/contract/route.ts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { readPageData } from '../platform/firstView';
import { recordServerTime } from '../state/serverTime';

const KEY_PREFIX = 'responses:';
const VERSIONED_KEY_PREFIX = `${KEY_PREFIX}v${API_VERSION}:`;
const MAX_ENTRY_COUNT = 200;
const MAX_STORED_CHARACTERS = 700_000;
const SAVE_DELAY_MS = 100;

let storageKey = '';
let responseByUrl = new Map<string, unknown>();
/** Spares each save from serializing again the large responses that do not fit. */
const jsonLengthByUrl = new Map<string, number>();
/** Newer than the stored responses, but anonymous. Each is used until its refetch, and never stored. */
let pageResponseByUrl = new Map<string, unknown>();
let saveTimer: ReturnType<typeof setTimeout> | undefined;

/** Stores the most recently used responses, and skips each that does not fit. */
function saveResponseCache(): void {
  let remainingCharacters = MAX_STORED_CHARACTERS;
  const newestEntries: string[] = [];
  for (const [url, response] of [...responseByUrl].reverse()) {
    if ((jsonLengthByUrl.get(url) ?? 0) > remainingCharacters) continue;
    const json = JSON.stringify([url, response]);
    jsonLengthByUrl.set(url, json.length);
    if (json.length > remainingCharacters) continue;
    remainingCharacters -= json.length;
    newestEntries.push(json);
  }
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
  jsonLengthByUrl.clear();
}

/** Loads the responses that a link's page contains, so that its screen needs no request to render. */
export async function loadPageResponses(): Promise<void> {
  const pageData = readPageData();
  if (!pageData) return;
  pageResponseByUrl = new Map(Object.entries(pageData.responseByUrl));
  recordServerTime(pageData.serverTimeMs + performance.now());
}

export function deleteResponseCache(): Promise<void> {
  clearTimeout(saveTimer);
  responseByUrl.clear();
  pageResponseByUrl.clear();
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
  return pageResponseByUrl.get(url) ?? response;
}

/** Returns the most recently used first. */
export function listCachedResponses(urlPrefix: string): unknown[] {
  return [...responseByUrl]
    .filter(([url]) => url.startsWith(urlPrefix))
    .map(([, response]) => response)
    .reverse();
}

function deleteResponse(url: string): void {
  pageResponseByUrl.delete(url);
  responseByUrl.delete(url);
  jsonLengthByUrl.delete(url);
}

export function cacheResponse(url: string, response: unknown): void {
  deleteResponse(url);
  responseByUrl.set(url, response);
  [...responseByUrl.keys()].slice(0, -MAX_ENTRY_COUNT).forEach(deleteResponse);
  clearTimeout(saveTimer);
  saveTimer = setTimeout(saveResponseCache, SAVE_DELAY_MS);
}
