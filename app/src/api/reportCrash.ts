import { buildRouteUrl } from '@padel/core/contract/route.ts';
import type { CrashReport } from '@padel/core/contract/status.ts';
import { describeCrash } from '@padel/core/domain/crashes.ts';
import { Platform } from 'react-native';
import { APP_VERSION } from '../platform/appVersion';
import { SERVER_ORIGIN } from '../platform/serverOrigin';
import { getInitData } from '../platform/telegram';
import { RequestError } from './RequestError';

/** An error in a loop or a timer would otherwise be reported without end. */
const MAX_CRASH_REPORTS_PER_LAUNCH = 5;
let crashReportCount = 0;

function getPlatform(): CrashReport['platform'] {
  if (Platform.OS === 'ios' || Platform.OS === 'android') return Platform.OS;
  return getInitData() ? 'telegram' : 'web';
}

/** Never rejects. It avoids `callApi`, which would send the session. A failed request is not a crash. */
export async function reportCrash(error: unknown, screenName: string | null = null): Promise<void> {
  if (error instanceof RequestError || crashReportCount >= MAX_CRASH_REPORTS_PER_LAUNCH) return;
  crashReportCount += 1;
  const crashReport: CrashReport = {
    ...describeCrash(error),
    platform: getPlatform(),
    appVersion: APP_VERSION ?? null,
    screenName,
  };
  await Promise.allSettled([
    fetch(SERVER_ORIGIN + buildRouteUrl('POST /app-crashes'), {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(crashReport),
      // The page's URL can hold an id.
      referrerPolicy: 'no-referrer',
    }),
  ]);
}
