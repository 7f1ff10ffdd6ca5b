import { getDurationMinutes } from '@padel/core/domain/dates.ts';
import { MAX_RATING_MILLI, MIN_RATING_MILLI } from '@padel/core/domain/ratingScale.ts';
import { findSetupViolation } from '@padel/core/domain/tournaments/formats.ts';
import type { TeamSettings } from '@padel/core/domain/tournaments/teams/teamSettings.ts';
import { ApiError, createValidationError } from '../../http/ApiError.ts';
import type { TournamentRow } from './tournamentState.ts';

type Setup = Partial<TournamentRow> &
  TeamSettings &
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
  if (violation?.code === 'validation_failed')
    throw createValidationError(
      violation.details.field,
      `must be valid for ${setup.format} with maxPlayers ${setup.maxPlayers}`,
    );
  if (violation) throw new ApiError(violation.code, violation.details);
}
