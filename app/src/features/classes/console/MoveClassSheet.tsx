import type { ClassDetails } from '@padel/core/contract/classes.ts';
import type { SeriesScope } from '@padel/core/contract/series.ts';
import { getBusinessMinute } from '@padel/core/domain/calendarDay.ts';
import { CLASS_HORIZON_DAYS } from '@padel/core/domain/classes.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEffectPreview } from '../../../api/effects';
import { useEditForm } from '../../../api/useEditForm';
import { SeriesScopeField } from '../../../components/fields/SeriesScopeField';
import { EffectList } from '../../../ui/feedback/EffectList';
import { FormSheet } from '../../../ui/overlays/FormSheet';
import { Text } from '../../../ui/Text';
import { StartFields } from '../../lessons/console/StartFields';
import { hasLaterWeeks } from '../classRules';

const ROUTE_KEY = 'POST /classes/:classId/moves';

export function MoveClassSheet({
  groupClass,
  onClose,
}: {
  groupClass: ClassDetails;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const [scope, setScope] = useState<SeriesScope>('single');
  const { id: classId, date, startsAt, studentCount } = groupClass;
  const form = useEditForm(
    ROUTE_KEY,
    { date, startMinute: getBusinessMinute(date, startsAt) },
    { toEditBody: (expected, values) => ({ ...values, scope, expected }), onSuccess: onClose },
  );
  const params = { classId };
  const { preview, error } = useEffectPreview(ROUTE_KEY, {
    params,
    body: { ...form.values, scope },
  });
  return (
    <FormSheet
      title={t('classes.coach.move')}
      form={{
        ...form,
        isPending: form.isPending || !(preview ?? error),
        error: form.error ?? error,
      }}
      onSubmit={() => form.saveChanges({ params }, preview)}
      onClose={onClose}
    >
      {hasLaterWeeks(groupClass) && (
        <SeriesScopeField startsAt={startsAt} value={scope} onChange={setScope} />
      )}
      <StartFields form={form} horizonDays={CLASS_HORIZON_DAYS} />
      <EffectList effects={preview?.effects} />
      {(studentCount > 0 || scope === 'following') && (
        <Text variant="caption" color="textMuted">
          {t('classes.coach.moveHint')}
        </Text>
      )}
    </FormSheet>
  );
}
