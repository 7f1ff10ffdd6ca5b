export const LANGUAGES = ['en', 'ka', 'ru', 'uk'] as const;
export type Language = (typeof LANGUAGES)[number];

export const SPORTS = ['padel', 'tennis'] as const;
export type Sport = (typeof SPORTS)[number];

export const PAYMENT_METHODS = ['cash', 'card'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** Credit pays only a club's own charges, so only a court can be booked with it. */
export const BOOKING_PAYMENT_METHODS = [...PAYMENT_METHODS, 'credit'] as const;
export type BookingPaymentMethod = (typeof BOOKING_PAYMENT_METHODS)[number];

export const DESK_PAYMENT_METHODS = ['cash', 'terminal', 'transfer'] as const;
export type DeskPaymentMethod = (typeof DESK_PAYMENT_METHODS)[number];

export const BOOKING_DURATIONS_MINUTES = [60, 90, 120] as const;
export type BookingDurationMinutes = (typeof BOOKING_DURATIONS_MINUTES)[number];

export const NOTIFICATION_CATEGORIES = [
  'bookings',
  'reminders',
  'slotAlerts',
  'matches',
  'tournaments',
  'lessons',
  'clubs',
  'account',
] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

/** Returns the member of `values` whose string form is `text`. */
export function parseEnum<Value extends string | number>(
  values: readonly Value[],
  text: string | null | undefined,
): Value | undefined {
  return values.find((value) => String(value) === text);
}

/** Returns the language of the first supported IETF tag of `tags`, such as `uk-UA`, or else English. */
export function resolveLanguage(tags: readonly (string | null | undefined)[]): Language {
  return tags.map((tag) => parseEnum(LANGUAGES, tag?.match(/[a-z]+/)?.[0])).find(Boolean) ?? 'en';
}
