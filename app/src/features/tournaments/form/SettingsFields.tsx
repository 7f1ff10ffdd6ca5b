import {
  PLAYER_COUNTS,
  suggestRoundCount,
  TOURNAMENT_FORMATS,
  TOURNAMENT_LIMITS,
} from '@padel/core/domain/tournaments/setup.ts';
import { LIMITS } from '@padel/core/limits.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LevelRequirementFields } from '../../../components/LevelRequirement';
import { ChipField } from '../../../ui/fields/Chip';
import { Field } from '../../../ui/fields/Field';
import { MoneyField } from '../../../ui/fields/MoneyField';
import { Stepper } from '../../../ui/fields/Stepper';
import { TextField } from '../../../ui/fields/TextField';
import { RadioList } from '../../../ui/layout/List';
import { Heading } from '../../../ui/Text';
import type { TournamentForm } from './formValues';

const POINTS_PER_GAME_OPTIONS = [16, 21, 24, 32, 40];

function toOptions(values: readonly number[]) {
  return values.map((value) => ({ value, label: String(value) }));
}

type RuleFieldsProps = { form: TournamentForm; entryCount?: number; children: ReactNode };

/** The settings that are immutable after the start. `children` are the fields for the club, time and courts. */
export function RuleFields({ form, entryCount = 0, children }: RuleFieldsProps) {
  const { t } = useTranslation();
  const { values, bindField, updateValues } = form;
  const suggestedCount = suggestRoundCount(values);
  return (
    <>
      <Field label={t('tournaments.form.format')}>
        <RadioList
          {...bindField('format')}
          label={t('tournaments.form.format')}
          options={TOURNAMENT_FORMATS.map((value) => ({
            value,
            label: t(`tournaments.formats.${value}`),
            description: t(`tournaments.formatHints.${value}`),
          }))}
        />
      </Field>
      <ChipField
        {...bindField('maxPlayers')}
        label={t('tournaments.form.maxPlayers')}
        options={toOptions(PLAYER_COUNTS.filter((playerCount) => playerCount >= entryCount))}
      />
      {children}
      <Heading>{t('tournaments.form.rules')}</Heading>
      <ChipField
        {...bindField('pointsPerGame')}
        label={t('tournaments.pointsPerGame')}
        options={toOptions([...new Set([...POINTS_PER_GAME_OPTIONS, values.pointsPerGame])])}
      />
      <Stepper
        {...bindField('roundCount')}
        value={values.roundCount ?? suggestedCount}
        label={t('tournaments.rounds')}
        hint={t('tournaments.form.roundsHint', { minutes: values.durationMinutes, suggestedCount })}
        min={1}
        max={TOURNAMENT_LIMITS.roundCount}
      />
      <LevelRequirementFields value={values} onChange={updateValues} />
    </>
  );
}

export function DescriptionFields({ form: { values, bindField } }: { form: TournamentForm }) {
  const { t } = useTranslation();
  return (
    <>
      <Heading>{t('tournaments.form.optional')}</Heading>
      <TextField
        {...bindField('title')}
        label={t('tournaments.form.title')}
        placeholder={t(`tournaments.formats.${values.format}`)}
        maxLength={LIMITS.nameLength}
      />
      <MoneyField
        {...bindField('entryFeeTetri')}
        label={t('tournaments.form.fee')}
        hint={t('tournaments.form.feeHint')}
        placeholderTetri={0}
      />
      <TextField
        {...bindField('description')}
        label={t('tournaments.form.description')}
        multiline
      />
      <TextField
        {...bindField('chatUrl')}
        label={t('tournaments.chat')}
        hint={t('tournaments.form.chatHint')}
        placeholder="https://t.me/…"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
