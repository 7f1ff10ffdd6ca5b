import type { RouteInput, RouteKey } from '@padel/core/contract/types.ts';
import { saveFile } from '../platform/files';
import { getTelegramClient } from '../platform/telegram';
import { i18n } from '../state/language';
import { showToast } from '../state/overlays';
import { type AnyRouteInput, sendRequest } from './client';
import { toRequestError, translateError } from './RequestError';

/** Saves the response of a download route as `fileName`, or shows why it could not. */
export async function downloadFile<Key extends RouteKey>(
  routeKey: Key,
  input: RouteInput<Key>,
  fileName: string,
): Promise<void> {
  try {
    const response = await sendRequest(routeKey, input as AnyRouteInput);
    await saveFile(
      fileName,
      await response.arrayBuffer(),
      response.headers.get('content-type')?.split(';')[0] ?? '',
    );
    // Telegram's web views on phones can ignore a download without an error.
    if (getTelegramClient()) showToast(i18n.t('telegram.downloadHint'));
  } catch (error) {
    showToast(translateError(toRequestError(error)));
  }
}
