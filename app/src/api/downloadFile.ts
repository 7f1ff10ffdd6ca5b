import type { RouteInput, RouteKey } from '@padel/core/contract/types.ts';
import { saveFile } from '../platform/files';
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
  } catch (error) {
    showToast(translateError(toRequestError(error)));
  }
}
