import { resolveLaunchPath } from '@padel/core/domain/telegramLinks.ts';
import type * as Native from './telegram';

const STORAGE_KEY = 'telegramInitData';

let initData: string | undefined;
let client: Native.TelegramClient | undefined;

export const getInitData: typeof Native.getInitData = () => initData;

export const getTelegramClient: typeof Native.getTelegramClient = () => client;

export const connectTelegram: typeof Native.connectTelegram = async () => {
  // Only the first URL has the init data, so a reload reads it from the tab's storage.
  const launchData = new URLSearchParams(location.hash.slice(1)).get('tgWebAppData');
  initData = launchData || sessionStorage.getItem(STORAGE_KEY) || undefined;
  if (!initData) return;
  try {
    sessionStorage.setItem(STORAGE_KEY, initData);
    client = (await import('./createTelegramClient')).createTelegramClient();
  } finally {
    const startParam = new URLSearchParams(initData).get('start_param');
    if (launchData) history.replaceState(null, '', resolveLaunchPath(location.href, startParam));
  }
};
