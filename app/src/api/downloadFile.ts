import { buildRouteUrl } from '@padel/core/contract/route.ts';
import type { RouteInput, RouteKey } from '@padel/core/contract/types.ts';
import { saveFile } from '../platform/files';
import { getTelegramClient } from '../platform/telegram';
import { i18n } from '../state/language';
import { showToast } from '../state/overlays';
import { type AnyRouteInput, callApi, sendRequest } from './client';
import { toRequestError, translateError } from './RequestError';

/** Saves the response of a download route as `fileName`, or shows why it could not. */
export async function downloadFile<Key extends RouteKey>(
  routeKey: Key,
  input: RouteInput<Key>,
  fileName: string,
): Promise<void> {
  const telegram = getTelegramClient();
  try {
    if (telegram?.downloadFile) {
      const path = buildRouteUrl(routeKey, input as AnyRouteInput);
      const { url } = await callApi('POST /download-links', { body: { path } });
      await telegram.downloadFile(url, fileName);
      return;
    }
    const response = await sendRequest(routeKey, input as AnyRouteInput);
    await saveFile(
      fileName,
      await response.arrayBuffer(),
      response.headers.get('content-type')?.split(';')[0] ?? '',
    );
    // The web view of an older Telegram client can ignore a download without an error.
    if (telegram) showToast(i18n.t('telegram.downloadHint'));
  } catch (error) {
    showToast(translateError(toRequestError(error)));
  }
}
