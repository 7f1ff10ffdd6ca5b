import type { CoachAccount, CoachClub, LessonType } from '@padel/core/contract/coachViews.ts';
import { addDays } from '@padel/core/domain/dates.ts';
import { computeCoachPrice } from '@padel/core/domain/lessons.ts';
import { MAX_SERIES_WEEKS } from '@padel/core/domain/weeklySeries.ts';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../api/account';
import { useForm } from '../../../api/useForm';
import { RepeatField } from '../../../components/fields/RepeatField';
import { OccurrenceList } from '../../../components/OccurrenceList';
import { QuoteFooter } from '../../../components/QuoteFooter';
import { MoneyField } from '../../../ui/fields/MoneyField';
import { SelectField } from '../../../ui/fields/Select';
import { TextField } from '../../../ui/fields/TextField';
import { Sheet } from '../../../ui/overlays/Sheet';
import { useLessonFormat } from '../../coaches/useLessonFormat';
import {
  CustomerFields,
  EMPTY_CUSTOMER_VALUES,
  toCustomerChoice,
} from '../../customers/CustomerFields';
import { ExtraStudentsField } from '../ExtraStudentsField';
import { CoachClubField } from './CoachClubField';
import { StartFields } from './StartFields';
import { useScheduleQuote } from './useScheduleQuote';

const DEFAULT_START_MINUTE = 720;

type EnterLessonSheetProps = Pick<CoachAccount, 'clubs' | 'lessonTypes'> & {
  defaultClub: CoachClub;
  defaultLessonType: LessonType;
  onClose: () => void;
};

export function EnterLessonSheet({
  clubs,
  lessonTypes,
  defaultClub,
  defaultLessonType,
  onClose,
}: EnterLessonSheetProps) {
  const { t } = useTranslation();
  const { toLessonTypeOption } = useLessonFormat();
  const form = useForm(
    'POST /me/coach/lessons',
    {
      ...EMPTY_CUSTOMER_VALUES,
      lessonType: defaultLessonType,
      extraStudentCount: 0,
      coachPriceTetri: defaultLessonType.priceTetri as number | undefined,
      clubId: defaultClub.id,
      date: addDays(useToday(), 1),
      startMinute: DEFAULT_START_MINUTE,
      weekCount: 1,
      note: '',
    },
    { onSuccess: onClose },
  );
  const { values } = form;
  const { lessonType, extraStudentCount, clubId, note } = values;
  const { coachPriceTetri = computeCoachPrice(lessonType, extraStudentCount) } = values;
  const club = clubs.find(({ id }) => id === clubId) ?? defaultClub;
  const quote = useScheduleQuote({ ...values, ...lessonType, kind: 'enteredLesson' });
  const isSeries = values.weekCount > 1;

  async function enterLesson() {
    if (!quote.schedule) return;
    const terms = { lessonTypeId: lessonType.id, clubId, extraStudentCount, coachPriceTetri, note };
    await form.submitForm({ body: { ...terms, ...quote.schedule, ...toCustomerChoice(values) } });
  }

  function changeOffer(selectedType: LessonType, count: number) {
    const priceTetri = computeCoachPrice(selectedType, count);
    form.updateValues({
      lessonType: selectedType,
      extraStudentCount: count,
      coachPriceTetri: priceTetri,
    });
  }
  const submitLabel = isSeries
    ? t('calendar.series.book', { count: quote.freeWeekCount })
    : t('coachConsole.schedule.book');
  return (
    <Sheet
      title={t('coachConsole.schedule.add')}
      isDirty={form.isDirty}
      onClose={onClose}
      footer={<QuoteFooter label={submitLabel} quote={quote} form={form} onSubmit={enterLesson} />}
    >
      <CustomerFields
        form={form}
        nameLabel={t('coachConsole.schedule.studentName')}
        phoneHint={t('coachConsole.schedule.phoneHint')}
      />
      <StartFields form={form} horizonDays={club.bookingHorizonDays} />
      <CoachClubField {...form.bindField('clubId')} clubs={clubs} />
      <SelectField
        label={t('coaches.lessonType')}
        hint={toLessonTypeOption(lessonType).description}
        options={lessonTypes.map(toLessonTypeOption)}
        value={lessonType.id}
        onChange={(typeId) =>
          changeOffer(lessonTypes.find(({ id }) => id === typeId) ?? lessonType, 0)
        }
      />
      <ExtraStudentsField
        {...form.bindField('extraStudentCount')}
        lessonType={lessonType}
        onChange={(count) => changeOffer(lessonType, count)}
      />
      <MoneyField
        {...form.bindField('coachPriceTetri')}
        label={t('coachConsole.prices.yourPrice')}
        hint={t('coachConsole.prices.hint')}
      />
      <TextField {...form.bindField('note')} label={t('coachConsole.schedule.note')} multiline />
      <RepeatField
        {...form.bindField('weekCount')}
        firstDate={values.date}
        maxWeeks={MAX_SERIES_WEEKS}
      />
      {isSeries && (
        <OccurrenceList
          occurrences={quote.occurrences.map((week) => ({
            ...week,
            priceTetri: coachPriceTetri + (week.priceTetri ?? 0),
          }))}
        />
      )}
    </Sheet>
  );
}
