import type { LessonType } from '@padel/core/contract/coachViews.ts';
import { LESSON_KINDS, MAX_EXTRA_STUDENTS } from '@padel/core/domain/lessons.ts';
import { BOOKING_DURATIONS_MINUTES, SPORTS } from '@padel/core/enums.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { useEditForm } from '../../../api/useEditForm';
import { useDurationOptions } from '../../../components/fields/useDurationOptions';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/feedback/Notice';
import { ChipField } from '../../../ui/fields/Chip';
import { MoneyField } from '../../../ui/fields/MoneyField';
import { FormSheet } from '../../../ui/overlays/FormSheet';
import { useFormat } from '../../../ui/useFormat';
import type { CoachSectionProps } from './CoachSectionProps';

const IDENTITY_FIELDS = ['sport', 'kind', 'durationMinutes'] as const;

type LessonTypeSheetProps = CoachSectionProps & { lessonType?: LessonType; onClose: () => void };

/** Adds a lesson type, or changes the price of `lessonType`. */
export function LessonTypeSheet({
  coach: { sports, lessonTypes },
  lessonType,
  onClose,
}: LessonTypeSheetProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const durationOptions = useDurationOptions();
  const findSavedType = (identity: Pick<LessonType, (typeof IDENTITY_FIELDS)[number]>) =>
    lessonTypes.find((savedType) =>
      IDENTITY_FIELDS.every((field) => savedType[field] === identity[field]),
    );
  const form = useEditForm(
    'PUT /me/coach/lesson-types',
    {
      sport: lessonType?.sport ?? sports[0] ?? SPORTS[0],
      kind: lessonType?.kind ?? LESSON_KINDS[0],
      durationMinutes: lessonType?.durationMinutes ?? BOOKING_DURATIONS_MINUTES[0],
      priceTetri: lessonType && findSavedType(lessonType)?.priceTetri,
      extraStudentPriceTetri:
        (lessonType && findSavedType(lessonType)?.extraStudentPriceTetri) ?? undefined,
    },
    {
      toEditBody: (seen, { extraStudentPriceTetri = null, ...edited }) => {
        const expected = {
          priceTetri: seen.priceTetri ?? findSavedType(edited)?.priceTetri ?? null,
        };
        const seenExtraPrice = seen.extraStudentPriceTetri ?? null;
        return extraStudentPriceTetri === seenExtraPrice
          ? { ...edited, expected }
          : {
              ...edited,
              extraStudentPriceTetri,
              expected: { ...expected, extraStudentPriceTetri: seenExtraPrice },
            };
      },
      onSuccess: onClose,
    },
  );
  const removal = useApiMutation('DELETE /me/coach/lesson-types/:lessonTypeId', {
    onSuccess: onClose,
  });
  const { sport, kind, durationMinutes, priceTetri } = form.values;
  const replacedType = findSavedType(form.values);
  const title = lessonType
    ? joinDetails(t(`lessons.kinds.${kind}`), t(`sports.${sport}`), formatDuration(durationMinutes))
    : t('coachConsole.prices.add');

  function removeLessonType(lessonTypeId: string) {
    const message = t('coachConsole.prices.removeOutcome');
    return removal.sendRequest(
      { params: { lessonTypeId } },
      { title, message, confirmLabel: t('common.remove'), isDestructive: true },
    );
  }
  return (
    <FormSheet
      title={title}
      form={form}
      disabledReason={priceTetri === undefined ? t('coachConsole.prices.enterPrice') : undefined}
      onSubmit={() => form.saveChanges({})}
      onClose={onClose}
    >
      {!lessonType && (
        <>
          <ChipField
            {...form.bindField('kind')}
            label={t('coaches.lessonType')}
            options={LESSON_KINDS.map((value) => ({ value, label: t(`lessons.kinds.${value}`) }))}
          />
          {sports.length > 1 && (
            <ChipField
              {...form.bindField('sport')}
              label={t('common.sport')}
              options={sports.map((value) => ({ value, label: t(`sports.${value}`) }))}
            />
          )}
          <ChipField
            {...form.bindField('durationMinutes')}
            label={t('common.duration')}
            options={durationOptions}
          />
        </>
      )}
      <MoneyField
        {...form.bindField('priceTetri')}
        label={t('coachConsole.prices.yourPrice')}
        hint={t('coachConsole.prices.hint')}
      />
      <MoneyField
        {...form.bindField('extraStudentPriceTetri')}
        label={t('coachConsole.prices.extraStudent')}
        hint={t('coachConsole.prices.extraStudentHint', { limit: MAX_EXTRA_STUDENTS })}
      />
      {!lessonType && replacedType && form.isDirty && (
        <Notice
          tone="warning"
          message={t('coachConsole.prices.replaces', { priceTetri: replacedType.priceTetri })}
        />
      )}
      {lessonType && (
        <Button
          variant="secondaryDestructive"
          label={t('common.remove')}
          isPending={removal.isPending}
          onPress={() => removeLessonType(lessonType.id)}
        />
      )}
    </FormSheet>
  );
}
