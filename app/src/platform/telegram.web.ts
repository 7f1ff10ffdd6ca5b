import { decodeStartParam } from '@padel/core/domain/telegramLinks.ts';
import type * as Native from './telegram';

const STORAGE_KEY = 'telegramInitData';

let initData: string | undefined;
let client: Native.TelegramClient | undefined;

export const getInitData: typeof Native.getInitData = () => initData;

export const getTelegramClient: typeof Native.getTelegramClient = () => client;

/** Returns the URL of the first screen, without the parameters that Telegram added. */
function getLaunchPath(launchData: string): string {
  const url = new URL(location.href);
  const startParam =
    new URLSearchParams(launchData).get('start_param') ??
    url.searchParams.get('tgWebAppStartParam');
  url.searchParams.delete('tgWebAppStartParam');
  return decodeStartParam(startParam ?? undefined) ?? url.pathname + url.search;
}

export const connectTelegram: typeof Native.connectTelegram = async () => {
  // Only the first URL has the init data, so a reload reads it from the tab's storage.
  const launchData = new URLSearchParams(location.hash.slice(1)).get('tgWebAppData');
  initData = launchData || sessionStorage.getItem(STORAGE_KEY) || undefined;
  if (!initData) return;
  try {
    sessionStorage.setItem(STORAGE_KEY, initData);
    client = (await import('./createTelegramClient')).createTelegramClient();
  } finally {
    if (launchData) history.replaceState(null, '', getLaunchPath(launchData));
  }
};
