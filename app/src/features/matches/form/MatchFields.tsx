import {
  MATCH_TYPES,
  MATCH_VISIBILITIES,
  type MatchType,
  type MatchVisibility,
  SEAT_COUNTS,
  type SeatCount,
} from '@padel/core/domain/matches.ts';
import type { LevelRequirement } from '@padel/core/domain/ratingScale.ts';
import { useTranslation } from 'react-i18next';
import { LevelRequirementFields } from '../../../components/LevelRequirement';
import type { BoundField } from '../../../ui/fields/Field';
import { SegmentedControl } from '../../../ui/fields/SegmentedControl';
import { TextField } from '../../../ui/fields/TextField';
import { Section } from '../../../ui/layout/Layout';
import { RadioList } from '../../../ui/layout/List';

export type MatchValues = LevelRequirement & {
  seatCount: SeatCount;
  matchType: MatchType;
  visibility: MatchVisibility;
  description: string;
  chatUrl: string;
};

export function toMatchBody(values: MatchValues) {
  return { ...values, chatUrl: values.chatUrl.trim() || null };
}

type MatchFieldsProps = {
  values: MatchValues;
  onChange: (change: Partial<MatchValues>) => void;
  bindField: (name: 'description' | 'chatUrl') => BoundField<string>;
  isSeatCountFixed?: boolean;
};

/** The fields that creating and editing a match share. */
export function MatchFields({ values, onChange, bindField, isSeatCountFixed }: MatchFieldsProps) {
  const { t } = useTranslation();
  const chatUrlField = bindField('chatUrl');
  return (
    <>
      <Section title={t('matches.type')}>
        {!isSeatCountFixed && (
          <SegmentedControl
            label={t('matches.format')}
            options={SEAT_COUNTS.map((value) => ({ value, label: t(`matches.formatOf${value}`) }))}
            value={values.seatCount}
            onChange={(seatCount) => onChange({ seatCount })}
          />
        )}
        <RadioList
          label={t('matches.type')}
          options={MATCH_TYPES.map((value) => ({
            value,
            label: t(`matches.types.${value}`),
            description: t(`matches.typeHints.${value}`),
          }))}
          value={values.matchType}
          onChange={(matchType) => onChange({ matchType })}
        />
      </Section>
      <Section title={t('matches.whoCanJoin')}>
        <RadioList
          label={t('matches.whoCanJoin')}
          options={MATCH_VISIBILITIES.map((value) => ({
            value,
            label: t(`matches.visibilities.${value}`),
            description: t(`matches.visibilityHints.${value}`),
          }))}
          value={values.visibility}
          onChange={(visibility) => onChange({ visibility })}
        />
        <LevelRequirementFields value={values} onChange={onChange} />
      </Section>
      <TextField {...bindField('description')} label={t('matches.description')} multiline />
      <TextField
        {...chatUrlField}
        label={t('matches.chatUrl')}
        hint={t('matches.chatUrlHint')}
        error={
          chatUrlField.error === t('validation.invalid')
            ? t('matches.chatUrlInvalid')
            : chatUrlField.error
        }
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
