import type { TournamentEntry } from '@padel/core/contract/tournamentViews.ts';
import {
  PLAYER_COUNTS,
  suggestRoundCount,
  TOURNAMENT_LIMITS,
} from '@padel/core/domain/tournaments/setup.ts';
import { useTranslation } from 'react-i18next';
import { ChipField } from '../../../ui/fields/Chip';
import { Stepper } from '../../../ui/fields/Stepper';
import type { TournamentForm } from './formValues';

const POINTS_PER_GAME_OPTIONS = [16, 21, 24, 32, 40];

export type SizeFieldsProps = { form: TournamentForm; entries: readonly TournamentEntry[] };
export type PlayFieldsProps = { form: TournamentForm; courtCount: number };

export function toNumberOptions(values: readonly number[]) {
  return values.map((value) => ({ value, label: String(value) }));
}

export function PlayerCountField({ form, entries }: SizeFieldsProps) {
  const { t } = useTranslation();
  return (
    <ChipField
      {...form.bindField('maxPlayers')}
      label={t('tournaments.form.maxPlayers')}
      options={toNumberOptions(PLAYER_COUNTS.filter((count) => count >= entries.length))}
    />
  );
}

export function PointsField({ form: { values, bindField } }: { form: TournamentForm }) {
  const { t } = useTranslation();
  return (
    <ChipField
      {...bindField('pointsPerGame')}
      label={t('tournaments.pointsPerGame')}
      options={toNumberOptions([...new Set([...POINTS_PER_GAME_OPTIONS, values.pointsPerGame])])}
    />
  );
}

export function RoundRuleFields({ form }: PlayFieldsProps) {
  const { t } = useTranslation();
  const { values, bindField } = form;
  const suggestedCount = suggestRoundCount(values);
  return (
    <>
      <PointsField form={form} />
      <Stepper
        {...bindField('roundCount')}
        value={values.roundCount ?? suggestedCount}
        label={t('tournaments.rounds')}
        hint={t('tournaments.form.roundsHint', { minutes: values.durationMinutes, suggestedCount })}
        min={1}
        max={TOURNAMENT_LIMITS.roundCount}
      />
    </>
  );
}
