import type { CoachAccount } from '@padel/core/contract/coachViews.ts';
import {
  CLASS_HORIZON_DAYS,
  MAX_CLASS_CAPACITY,
  MAX_CLASS_WEEKS,
  MIN_CLASS_CAPACITY,
  MINIMUM_CHECK_MINUTE,
} from '@padel/core/domain/classes.ts';
import { addDays, formatMinuteOfDay } from '@padel/core/domain/dates.ts';
import { MAX_RATING_MILLI, MIN_RATING_MILLI } from '@padel/core/domain/ratingScale.ts';
import { type BookingDurationMinutes, SPORTS } from '@padel/core/enums.ts';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../api/account';
import { useForm } from '../../../api/useForm';
import { RepeatField } from '../../../components/fields/RepeatField';
import { useDurationOptions } from '../../../components/fields/useDurationOptions';
import { LevelRangeFields } from '../../../components/LevelRequirement';
import { OccurrenceList } from '../../../components/OccurrenceList';
import { QuoteFooter } from '../../../components/QuoteFooter';
import { useAppNavigation } from '../../../screenPaths/useAppNavigation';
import { useDiscardGuard } from '../../../screenPaths/useDiscardGuard';
import { ChipField } from '../../../ui/fields/Chip';
import { FieldPair } from '../../../ui/fields/FieldPair';
import { MoneyField } from '../../../ui/fields/MoneyField';
import { SelectField } from '../../../ui/fields/Select';
import { Stepper } from '../../../ui/fields/Stepper';
import { TextField } from '../../../ui/fields/TextField';
import { Row, Section, Stack } from '../../../ui/layout/Layout';
import { Screen } from '../../../ui/layout/Screen';
import { Text } from '../../../ui/Text';
import { CoachClubField } from '../../lessons/console/CoachClubField';
import { StartFields } from '../../lessons/console/StartFields';
import { useScheduleQuote } from '../../lessons/console/useScheduleQuote';

const DEFAULT_VALUES = {
  title: '',
  startMinute: 1080,
  durationMinutes: 60 as BookingDurationMinutes,
  weekCount: 1,
  minStudents: 2,
  maxStudents: 4,
  minRatingMilli: MIN_RATING_MILLI,
  maxRatingMilli: MAX_RATING_MILLI,
  priceTetri: undefined as number | undefined,
};

type ClassFormProps = Pick<CoachAccount, 'sports' | 'clubs'> & { defaultClubId: string };

export function ClassForm({ sports, clubs, defaultClubId }: ClassFormProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const durationOptions = useDurationOptions();
  // Students need more than the evening on which the minimum is checked.
  const defaultDate = addDays(useToday(), 3);
  const form = useForm(
    'POST /classes',
    { ...DEFAULT_VALUES, clubId: defaultClubId, sport: sports[0] ?? SPORTS[0], date: defaultDate },
    { onSuccess: ({ id: classId }) => navigation.replace('Class', { classId }) },
  );
  useDiscardGuard(form);
  const { values, updateValues } = form;
  const quote = useScheduleQuote({ ...values, kind: 'class' });
  const { courtPriceTetri } = quote;

  async function createClass() {
    const { date, startMinute, priceTetri, ...terms } = values;
    if (!quote.schedule || priceTetri === undefined) return;
    await form.submitForm({
      body: { ...terms, ...quote.schedule, priceTetri, expectedCourtPriceTetri: courtPriceTetri },
    });
  }
  const footer = (
    <>
      {courtPriceTetri > 0 && (
        <Text variant="captionStrong" isCentered>
          {t('classes.form.courtTotal', { priceTetri: courtPriceTetri })}
        </Text>
      )}
      {courtPriceTetri > 0 && quote.lateFeeHours !== undefined && (
        <Text variant="captionStrong" color="warning" isCentered>
          {t('classes.form.lateFee', { hours: quote.lateFeeHours })}
        </Text>
      )}
      <QuoteFooter
        label={t('classes.form.submit', { count: quote.freeWeekCount || values.weekCount })}
        quote={quote}
        form={form}
        disabledReason={
          values.priceTetri === undefined ? t('coachConsole.prices.enterPrice') : undefined
        }
        onSubmit={createClass}
      />
    </>
  );
  return (
    <Screen title={t('classes.form.title')} footer={footer}>
      <TextField
        {...form.bindField('title')}
        label={t('classes.form.name')}
        placeholder={t('classes.form.namePlaceholder')}
      />
      <MoneyField
        {...form.bindField('priceTetri')}
        label={t('classes.pricePerPerson')}
        hint={t('classes.form.priceHint')}
      />
      {sports.length > 1 && (
        <ChipField
          {...form.bindField('sport')}
          label={t('common.sport')}
          options={sports.map((value) => ({ value, label: t(`sports.${value}`) }))}
        />
      )}
      <StartFields form={form} horizonDays={CLASS_HORIZON_DAYS} />
      <CoachClubField {...form.bindField('clubId')} clubs={clubs} />
      <FieldPair>
        <SelectField
          {...form.bindField('durationMinutes')}
          label={t('common.duration')}
          options={durationOptions}
        />
        <RepeatField
          {...form.bindField('weekCount')}
          firstDate={values.date}
          maxWeeks={MAX_CLASS_WEEKS}
        />
      </FieldPair>
      <Row gap={16} align="flex-end">
        <Stack isFlexible>
          <Stepper
            label={t('classes.form.maxStudents')}
            min={MIN_CLASS_CAPACITY}
            max={MAX_CLASS_CAPACITY}
            value={values.maxStudents}
            onChange={(maxStudents) =>
              updateValues({ maxStudents, minStudents: Math.min(values.minStudents, maxStudents) })
            }
          />
        </Stack>
        <Stack isFlexible>
          <Stepper
            {...form.bindField('minStudents')}
            label={t('classes.form.minStudents')}
            min={1}
            max={values.maxStudents}
          />
        </Stack>
      </Row>
      <Text variant="caption" color="textMuted">
        {t('classes.form.minimumHint', { time: formatMinuteOfDay(MINIMUM_CHECK_MINUTE) })}
      </Text>
      <LevelRangeFields value={values} onChange={updateValues} />
      {values.weekCount > 1 && (
        <Section title={t('classes.form.courtCost')}>
          <OccurrenceList occurrences={quote.occurrences} />
        </Section>
      )}
    </Screen>
  );
}
