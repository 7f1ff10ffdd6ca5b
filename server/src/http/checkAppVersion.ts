import type { Config } from '../config.ts';
import { ApiError } from './ApiError.ts';

const VERSION_COLLATOR = new Intl.Collator('en', { numeric: true });

/** Refuses a phone app older than the configured minimum. Other clients send no `appVersion`. */
export function checkAppVersion({ appUpdate }: Config, appVersion: string | undefined): void {
  if (appUpdate && appVersion && VERSION_COLLATOR.compare(appVersion, appUpdate.minVersion) < 0)
    throw new ApiError('app_update_required', appUpdate);
}
