import { type } from 'arktype';
import { REFUSAL_CODES } from '../domain/refusals.ts';
import type { ErrorTable } from './route.ts';

/** The error that the write would return now, or null. */
export const RefusalView = type({
  code: type.enumerated(...REFUSAL_CODES),
  details: { '[string]': 'number' },
}).or('null');

export const PaymentRefusals = type({
  cash: RefusalView,
  card: RefusalView,
  /** Present if the caller could choose to pay from credit. */
  'credit?': RefusalView,
});
export type PaymentRefusals = typeof PaymentRefusals.infer;

export const limitErrors = {
  unpaid_hours_limit_reached: 409,
  entered_lesson_limit_reached: 409,
  class_limit_reached: 409,
  lapsed_class_limit_reached: 409,
  enrollment_limit_reached: 409,
  court_tournament_limit_reached: 409,
  organised_tournament_limit_reached: 409,
  entry_limit_reached: 409,
  match_limit_reached: 409,
  seat_limit_reached: 409,
  competitive_limit_reached: 409,
  score_edit_limit_reached: 409,
  substitution_limit_reached: 409,
  pending_club_limit_reached: 409,
  checkout_limit_reached: 429,
  daily_limit_reached: 429,
} as const satisfies ErrorTable;
