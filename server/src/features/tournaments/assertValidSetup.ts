import { getDurationMinutes } from '@padel/core/domain/dates.ts';
import { MAX_RATING_MILLI, MIN_RATING_MILLI } from '@padel/core/domain/ratingScale.ts';
import { findSetupViolation } from '@padel/core/domain/tournaments/setup.ts';
import { ApiError, createValidationError } from '../../http/ApiError.ts';
import type { TournamentRow } from './tournamentState.ts';

type Setup = Partial<TournamentRow> &
  Pick<TournamentRow, 'format' | 'maxPlayers' | 'courtIds' | 'startsAt' | 'endsAt'>;

/** Checks the rules that relate several fields, for a new or a changed tournament. */
export function assertValidSetup(setup: Setup, isExempt: boolean): void {
  const { minRatingMilli = MIN_RATING_MILLI, maxRatingMilli = MAX_RATING_MILLI } = setup;
  if (minRatingMilli > maxRatingMilli)
    throw createValidationError(
      'minRatingMilli',
      `must not exceed maxRatingMilli (${maxRatingMilli})`,
    );
  const violation = findSetupViolation(
    { ...setup, courtCount: setup.courtIds.length, durationMinutes: getDurationMinutes(setup) },
    isExempt,
  );
  if (violation) throw new ApiError(violation.code, violation.details);
}
