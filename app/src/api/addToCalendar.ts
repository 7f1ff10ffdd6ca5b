import type { RouteInput, RouteKey } from '@padel/core/contract/types.ts';
import { openCalendarDialog } from '../platform/calendar';
import { i18n } from '../state/language';
import { showToast } from '../state/overlays';
import { type AnyRouteInput, sendRequest } from './client';
import { downloadFile } from './downloadFile';
import { toRequestError, translateError } from './RequestError';

/** Opens a route's iCalendar event in a phone's calendar dialog. A browser saves it as `fileName`. */
export async function addToCalendar<Key extends Extract<RouteKey, `${string}/calendar-event`>>(
  routeKey: Key,
  input: RouteInput<Key>,
  fileName: string,
): Promise<void> {
  if (!openCalendarDialog) return downloadFile(routeKey, input, fileName);
  try {
    const response = await sendRequest(routeKey, input as AnyRouteInput);
    if ((await openCalendarDialog(await response.text())) === 'denied')
      showToast(i18n.t('device.calendarDenied'));
  } catch (error) {
    showToast(translateError(toRequestError(error)));
  }
}
