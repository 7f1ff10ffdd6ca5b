import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import {
  addDays,
  addMinutes,
  countDaysBetween,
  getWallDate,
  getWallMinute,
  MINUTES_PER_DAY,
} from '@padel/core/domain/dates.ts';
import { findEveningDate } from '@padel/core/domain/openingHours.ts';
import { type LevelRequirement, NO_LEVEL_LIMITS } from '@padel/core/domain/ratingScale.ts';
import { type FormatKind, getFormatKind } from '@padel/core/domain/tournaments/formats.ts';
import { suggestRoundCount, type TournamentFormat } from '@padel/core/domain/tournaments/setup.ts';
import {
  DEFAULT_TEAM_SETTINGS,
  type TeamSettings,
} from '@padel/core/domain/tournaments/teams/teamSettings.ts';
import type { useForm } from '../../../api/useForm';

export type FormValues = LevelRequirement &
  TeamSettings & {
    format: TournamentFormat;
    maxPlayers: number;
    pointsPerGame: number;
    /** Undefined follows the suggestion. */
    roundCount: number | undefined;
    clubId: string | undefined;
    date: string;
    startMinute: number;
    durationMinutes: number;
    /** Undefined takes the cheapest free courts. */
    chosenCourtIds: string[] | undefined;
    title: string;
    description: string;
    chatUrl: string;
    entryFeeTetri: number | undefined;
  };

export type TournamentForm = Pick<
  ReturnType<typeof useForm<'POST /tournaments', FormValues>>,
  'values' | 'updateValues' | 'bindField'
>;

const DEFAULTS_BY_KIND = {
  rounds: { maxPlayers: 8, roundCount: undefined },
  teams: { ...DEFAULT_TEAM_SETTINGS, maxPlayers: 16, groupCount: 2 },
} satisfies Record<FormatKind, Partial<FormValues>>;

/** A format of another kind starts from that kind's defaults. */
export function buildFormatChange(
  values: FormValues,
  format: TournamentFormat,
): Partial<FormValues> {
  const kind = getFormatKind({ format });
  return kind === getFormatKind(values) ? { format } : { format, ...DEFAULTS_BY_KIND[kind] };
}

export function createDefaultValues(today: string): FormValues {
  return {
    ...DEFAULT_TEAM_SETTINGS,
    ...DEFAULTS_BY_KIND.rounds,
    format: 'americano',
    pointsPerGame: 24,
    clubId: undefined,
    date: addDays(today, 1),
    startMinute: 19 * 60,
    durationMinutes: 120,
    chosenCourtIds: undefined,
    ...NO_LEVEL_LIMITS,
    title: '',
    description: '',
    chatUrl: '',
    entryFeeTetri: undefined,
  };
}

export function toFormValues(tournament: Tournament): FormValues {
  const eveningDate = findEveningDate(tournament.startsAt);
  return {
    format: tournament.format,
    maxPlayers: tournament.maxPlayers,
    pointsPerGame: tournament.pointsPerGame,
    roundCount: tournament.roundCount,
    teamSize: tournament.teamSize,
    groupCount: tournament.groupCount,
    qualifiersPerGroup: tournament.qualifiersPerGroup,
    hasThirdPlaceGame: tournament.hasThirdPlaceGame,
    gameLength: tournament.gameLength,
    clubId: tournament.club.id,
    date: eveningDate ?? getWallDate(tournament.startsAt),
    startMinute: getWallMinute(tournament.startsAt) + (eveningDate ? MINUTES_PER_DAY : 0),
    durationMinutes: tournament.durationMinutes,
    chosenCourtIds: tournament.courts.map(({ id }) => id),
    minRatingMilli: tournament.minRatingMilli,
    maxRatingMilli: tournament.maxRatingMilli,
    isVerifiedOnly: tournament.isVerifiedOnly,
    title: tournament.title,
    description: tournament.description,
    chatUrl: tournament.chatUrl ?? '',
    entryFeeTetri: tournament.entryFeeTetri || undefined,
  };
}

/** Returns the settings of `tournament` on the first later date with its weekday that is after `today`. */
export function toRepeatValues(tournament: Tournament, today: string): FormValues {
  const values = toFormValues(tournament);
  const elapsedWeeks = Math.max(0, Math.floor(countDaysBetween(values.date, today) / 7));
  return { ...values, date: addDays(values.date, 7 * (elapsedWeeks + 1)) };
}

/** Returns the request fields other than the club, time and courts. */
export function buildSettings(values: FormValues) {
  const { clubId, date, startMinute, durationMinutes, chosenCourtIds, ...settings } = values;
  return {
    ...settings,
    roundCount: values.roundCount ?? suggestRoundCount(values),
    chatUrl: values.chatUrl.trim() || null,
    entryFeeTetri: values.entryFeeTetri ?? 0,
  };
}

/** Returns the request fields of the time and courts, for `values` that edit `tournament`. */
export function buildSchedule(tournament: Tournament, values: FormValues) {
  const { date, startMinute } = toFormValues(tournament);
  const shiftMinutes =
    countDaysBetween(date, values.date) * MINUTES_PER_DAY + values.startMinute - startMinute;
  return {
    startsAt: addMinutes(new Date(tournament.startsAt), shiftMinutes).toISOString(),
    durationMinutes: values.durationMinutes,
    courtIds: values.chosenCourtIds,
  };
}
