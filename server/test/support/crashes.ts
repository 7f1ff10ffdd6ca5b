export const CRASH_REPORT = {
  platform: 'android',
  appVersion: '1.4.0',
  screenName: 'Booking',
  errorName: 'TypeError',
  frames: ['index.android.bundle:1:48213'],
};

/** Reports one crash from each of `deviceCount` client addresses, as the reverse proxy names them. */
export async function reportCrashes(scenario, deviceCount, overrides?) {
  for (let index = 1; index <= deviceCount; index += 1) {
    await scenario.anonymous.callApi('POST /app-crashes', {
      body: { ...CRASH_REPORT, ...overrides },
      headers: { 'x-forwarded-for': `192.0.2.${index}` },
    });
  }
}
