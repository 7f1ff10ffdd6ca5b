import type { LessonType } from '@padel/core/contract/coachViews.ts';
import { MAX_EXTRA_STUDENTS } from '@padel/core/domain/lessons.ts';
import { useTranslation } from 'react-i18next';
import { type BoundField, Field } from '../../ui/fields/Field';
import { SegmentedControl } from '../../ui/fields/SegmentedControl';

export const EXTRA_STUDENT_COUNTS = Array.from(
  { length: MAX_EXTRA_STUDENTS + 1 },
  (_, index) => index,
);

/** Shows the total number of students. It is absent for a lesson type that takes only one. */
export function ExtraStudentsField({
  lessonType,
  ...field
}: BoundField<number> & { lessonType: LessonType }) {
  const { t } = useTranslation();
  const priceTetri = lessonType.extraStudentPriceTetri;
  if (priceTetri === null) return null;
  const label = t('lessons.studentCount');
  return (
    <Field label={label} hint={t('lessons.extraStudentPrice', { priceTetri })} error={field.error}>
      <SegmentedControl
        {...field}
        label={label}
        options={EXTRA_STUDENT_COUNTS.map((value) => ({ value, label: String(value + 1) }))}
      />
    </Field>
  );
}
