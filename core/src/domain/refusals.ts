import { ACCOUNT_LIMITS } from '../limits.ts';

export const REFUSAL_CODES = [
  'banned_from_club',
  'unpaid_limit_reached',
  'unpaid_hours_limit_reached',
  'entered_lesson_limit_reached',
  'class_limit_reached',
  'lapsed_class_limit_reached',
  'enrollment_limit_reached',
  'checkout_limit_reached',
  'tournament_limit_reached',
  'court_tournament_limit_reached',
  'organised_tournament_limit_reached',
  'entry_limit_reached',
  'tournament_overlap',
  'match_limit_reached',
  'seat_limit_reached',
  'competitive_limit_reached',
  'match_overlap',
  'match_not_played',
  'daily_limit_reached',
] as const;

/** An error that a write throws, and that a screen shows before the write. */
export type Refusal = { code: (typeof REFUSAL_CODES)[number]; details: Record<string, number> };

export type LimitName = keyof typeof ACCOUNT_LIMITS;

/** Refuses one more if the account already has `usedCount` of what `limitName` counts. */
export function findCountRefusal(
  usedCount: number,
  limitName: LimitName,
  code: Refusal['code'],
): Refusal | null {
  const limit = ACCOUNT_LIMITS[limitName];
  return usedCount >= limit ? { code, details: { limit } } : null;
}

export type DailyLimitName = Extract<LimitName, `${string}PerDay`>;

export function findDailyRefusal(usedCount: number, limitName: DailyLimitName): Refusal | null {
  return findCountRefusal(usedCount, limitName, 'daily_limit_reached');
}
