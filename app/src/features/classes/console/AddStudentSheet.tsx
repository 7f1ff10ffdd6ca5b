import type { ClassDetails } from '@padel/core/contract/classes.ts';
import type { SeriesScope } from '@padel/core/contract/series.ts';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../../api/useForm';
import { SeriesScopeField } from '../../../components/fields/SeriesScopeField';
import { useNow } from '../../../state/serverTime';
import { FormSheet } from '../../../ui/overlays/FormSheet';
import {
  CustomerFields,
  EMPTY_CUSTOMER_VALUES,
  toCustomerChoice,
} from '../../customers/CustomerFields';
import { hasLaterWeeks, isClassOpen } from '../classRules';

export function AddStudentSheet({
  groupClass,
  onClose,
}: {
  groupClass: ClassDetails;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { id: classId, startsAt, priceTetri } = groupClass;
  const form = useForm(
    'POST /me/coach/classes/:classId/enrollments',
    { ...EMPTY_CUSTOMER_VALUES, scope: 'single' as SeriesScope },
    { onSuccess: onClose },
  );
  const hasScope = isClassOpen(groupClass, useNow()) && hasLaterWeeks(groupClass);
  const addStudent = () =>
    form.submitForm({
      params: { classId },
      body: { ...toCustomerChoice(form.values), scope: form.values.scope },
    });
  return (
    <FormSheet
      title={t('classes.coach.addStudent')}
      form={form}
      submitLabel={t('classes.coach.addFor', { priceTetri })}
      onSubmit={addStudent}
      onClose={onClose}
    >
      <CustomerFields
        form={form}
        nameLabel={t('coachConsole.schedule.studentName')}
        phoneHint={t('coachConsole.schedule.phoneHint')}
        onSubmit={addStudent}
      />
      {hasScope && <SeriesScopeField {...form.bindField('scope')} startsAt={startsAt} />}
    </FormSheet>
  );
}
