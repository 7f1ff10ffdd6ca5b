import type { TournamentEntry } from '@padel/core/contract/tournamentViews.ts';
import { TOURNAMENT_FORMATS } from '@padel/core/domain/tournaments/setup.ts';
import { LIMITS } from '@padel/core/limits.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LevelRequirementFields } from '../../../components/LevelRequirement';
import { Field } from '../../../ui/fields/Field';
import { MoneyField } from '../../../ui/fields/MoneyField';
import { TextField } from '../../../ui/fields/TextField';
import { RadioList } from '../../../ui/layout/List';
import { Heading } from '../../../ui/Text';
import { getFormatComponents } from '../formatComponents';
import { buildFormatChange, type TournamentForm } from './formValues';

type RuleFieldsProps = {
  form: TournamentForm;
  courtCount: number;
  entries?: readonly TournamentEntry[];
  children: ReactNode;
};

/** The settings that are immutable after the start. `children` are the fields for the club, time and courts. */
export function RuleFields({ form, courtCount, entries = [], children }: RuleFieldsProps) {
  const { t } = useTranslation();
  const { values, bindField, updateValues } = form;
  const { SizeFields, PlayFields } = getFormatComponents(values);
  return (
    <>
      <Field label={t('tournaments.form.format')}>
        <RadioList
          {...bindField('format')}
          onChange={(format) => updateValues(buildFormatChange(values, format))}
          label={t('tournaments.form.format')}
          options={TOURNAMENT_FORMATS.map((value) => ({
            value,
            label: t(`tournaments.formats.${value}`),
            description: t(`tournaments.formatHints.${value}`),
          }))}
        />
      </Field>
      <SizeFields form={form} entries={entries} />
      {children}
      <Heading>{t('tournaments.form.rules')}</Heading>
      <PlayFields form={form} courtCount={courtCount} />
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
