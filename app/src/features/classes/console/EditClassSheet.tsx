import type { ClassDetails } from '@padel/core/contract/classes.ts';
import type { SeriesScope } from '@padel/core/contract/series.ts';
import { MAX_CLASS_CAPACITY, MIN_CLASS_CAPACITY } from '@padel/core/domain/classes.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditForm } from '../../../api/useEditForm';
import { SeriesScopeField } from '../../../components/fields/SeriesScopeField';
import { MoneyField } from '../../../ui/fields/MoneyField';
import { Stepper } from '../../../ui/fields/Stepper';
import { TextField } from '../../../ui/fields/TextField';
import { FormSheet } from '../../../ui/overlays/FormSheet';
import { hasLaterWeeks } from '../classRules';

export function EditClassSheet({
  groupClass,
  onClose,
}: {
  groupClass: ClassDetails;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const [scope, setScope] = useState<SeriesScope>('single');
  const { id: classId, title, maxStudents, studentCount } = groupClass;
  const form = useEditForm(
    'PATCH /classes/:classId',
    { title, maxStudents, priceTetri: groupClass.priceTetri as number | undefined },
    { onSuccess: onClose },
  );
  return (
    <FormSheet
      title={t('classes.coach.edit')}
      form={form}
      disabledReason={
        form.values.priceTetri === undefined ? t('coachConsole.prices.enterPrice') : undefined
      }
      onSubmit={() => form.saveChanges({ params: { classId }, body: { scope } })}
      onClose={onClose}
    >
      {hasLaterWeeks(groupClass) && (
        <SeriesScopeField startsAt={groupClass.startsAt} value={scope} onChange={setScope} />
      )}
      <TextField {...form.bindField('title')} label={t('classes.form.name')} />
      <Stepper
        {...form.bindField('maxStudents')}
        label={t('classes.form.maxStudents')}
        min={Math.max(MIN_CLASS_CAPACITY, studentCount)}
        max={MAX_CLASS_CAPACITY}
      />
      <MoneyField
        {...form.bindField('priceTetri')}
        label={t('classes.pricePerPerson')}
        hint={t('classes.coach.newPriceHint')}
      />
    </FormSheet>
  );
}
