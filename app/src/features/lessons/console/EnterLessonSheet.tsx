import type { CoachAccount } from '@padel/core/contract/coaches.ts';
import { addDays, buildTimestamp } from '@padel/core/domain/dates.ts';
import { useTranslation } from 'react-i18next';
import { useEarliestDate, useToday } from '../../../api/account';
import { translateRefusal } from '../../../api/RequestError';
import { useApiQuery } from '../../../api/useApiQuery';
import { useForm } from '../../../api/useForm';
import { DateField } from '../../../ui/fields/DateField';
import { FieldPair } from '../../../ui/fields/FieldPair';
import { MoneyField } from '../../../ui/fields/MoneyField';
import { SelectField } from '../../../ui/fields/Select';
import { TextField } from '../../../ui/fields/TextField';
import { TimeField } from '../../../ui/fields/TimeField';
import { FormSheet } from '../../../ui/overlays/FormSheet';
import { useLessonFormat } from '../../coaches/useLessonFormat';
import {
  CustomerFields,
  EMPTY_CUSTOMER_VALUES,
  toCustomerChoice,
} from '../../customers/CustomerFields';

const DEFAULT_START_MINUTE = 720;

type EnterLessonSheetProps = Pick<CoachAccount, 'clubs' | 'lessonTypes'> & { onClose: () => void };

export function EnterLessonSheet({ clubs, lessonTypes, onClose }: EnterLessonSheetProps) {
  const { t } = useTranslation();
  const { toLessonTypeOption } = useLessonFormat();
  const today = useToday();
  const earliestDate = useEarliestDate();
  const form = useForm(
    'POST /me/coach/lessons',
    {
      ...EMPTY_CUSTOMER_VALUES,
      lessonType: lessonTypes[0],
      coachPriceTetri: lessonTypes[0]?.priceTetri,
      clubId: clubs[0]?.id,
      date: addDays(today, 1),
      startMinute: DEFAULT_START_MINUTE,
      note: '',
    },
    { onSuccess: onClose },
  );
  const { lessonType, clubId, date, startMinute, coachPriceTetri, note } = form.values;
  const club = clubs.find(({ id }) => id === clubId);
  const quote = useApiQuery(
    'GET /clubs/:clubId/lesson-quote',
    clubId && lessonType ? { params: { clubId }, query: { lessonTypeId: lessonType.id } } : null,
  ).data;
  if (!club || !lessonType) return null;

  const body = {
    ...toCustomerChoice(form.values),
    coachPriceTetri,
    note,
    lessonTypeId: lessonType.id,
    clubId: club.id,
    startsAt: buildTimestamp(date, startMinute, club.utcOffsetMinutes),
  };

  function selectLessonType(lessonTypeId: string) {
    const selectedType = lessonTypes.find(({ id }) => id === lessonTypeId);
    form.updateValues({ lessonType: selectedType, coachPriceTetri: selectedType?.priceTetri });
  }
  return (
    <FormSheet
      title={t('coachConsole.schedule.add')}
      form={form}
      submitLabel={t('coachConsole.schedule.book')}
      disabledReason={translateRefusal(quote?.refusals.cash)}
      onSubmit={() => form.submitForm({ body })}
      onClose={onClose}
    >
      <CustomerFields
        form={form}
        nameLabel={t('coachConsole.schedule.studentName')}
        phoneHint={t('coachConsole.schedule.phoneHint')}
      />
      <FieldPair>
        <DateField
          {...form.bindField('date')}
          label={t('common.date')}
          minDate={earliestDate}
          maxDate={addDays(today, club.bookingHorizonDays)}
        />
        <TimeField
          {...form.bindField('startMinute')}
          label={t('coachConsole.schedule.start')}
          date={form.values.date}
        />
      </FieldPair>
      {clubs.length > 1 && (
        <SelectField
          {...form.bindField('clubId')}
          label={t('common.club')}
          options={clubs.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <SelectField
        label={t('coaches.lessonType')}
        hint={toLessonTypeOption(lessonType).description}
        options={lessonTypes.map(toLessonTypeOption)}
        value={lessonType.id}
        onChange={selectLessonType}
      />
      <MoneyField
        {...form.bindField('coachPriceTetri')}
        label={t('coachConsole.prices.yourPrice')}
        hint={t('coachConsole.prices.hint')}
      />
      <TextField {...form.bindField('note')} label={t('coachConsole.schedule.note')} multiline />
    </FormSheet>
  );
}
