import type * as Native from './storedSession';
import { getInitData } from './telegram';

/** Telegram accounts on one device share its storage, so a Mini App session belongs to one launch. */
function getStorageEntry() {
  const initData = getInitData();
  return initData
    ? { storage: sessionStorage, key: `session:${initData}` }
    : { storage: localStorage, key: 'session' };
}

export const readStoredSession: typeof Native.readStoredSession = async () => {
  const { storage, key } = getStorageEntry();
  return storage.getItem(key);
};

export const writeStoredSession: typeof Native.writeStoredSession = async (json) => {
  const { storage, key } = getStorageEntry();
  if (json) storage.setItem(key, json);
  else storage.removeItem(key);
};
