/** The providers and the photo store, whose calls the server monitors. */
export const COMPONENT_NAMES = [
  'bank',
  'smsCodes',
  'telegramCodes',
  'push',
  'telegramBot',
  'mail',
  'photos',
] as const;
export type ComponentName = (typeof COMPONENT_NAMES)[number];

export const INCIDENT_KINDS = [
  ...COMPONENT_NAMES,
  'refunds',
  'failedJobs',
  'jobQueue',
  'appCrashes',
  'signInCodes',
  'unknownPayment',
] as const;
export type IncidentKind = (typeof INCIDENT_KINDS)[number];

/** The daily limits on sign-in codes that all phone numbers share. */
export const CODE_TOTAL_NAMES = ['georgianNumbers', 'foreignNumbers'] as const;
