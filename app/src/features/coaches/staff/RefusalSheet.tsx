import type { ReviewedCoach } from '@padel/core/contract/coaches.ts';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../../api/useForm';
import { Notice } from '../../../ui/feedback/Notice';
import { TextField } from '../../../ui/fields/TextField';
import { FormSheet } from '../../../ui/overlays/FormSheet';
import { useFormat } from '../../../ui/useFormat';

export type Refusal = { coach: ReviewedCoach; status: 'rejected' | 'revoked' };

export function RefusalSheet({ coach, status, onClose }: Refusal & { onClose: () => void }) {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const form = useForm(
    'PUT /admin/coaches/:coachId/certification',
    { reviewNote: '' },
    { onSuccess: onClose },
  );
  return (
    <FormSheet
      title={formatName(coach)}
      form={form}
      submitVariant="destructive"
      submitLabel={t(`coachAdmin.decisions.${status}`)}
      onSubmit={() =>
        form.submitForm({ params: { coachId: coach.id }, body: { ...form.values, status } })
      }
      onClose={onClose}
    >
      {status === 'revoked' && (
        <Notice
          tone="warning"
          message={t('coaches.lessonsWillBeCancelled', { lessonCount: coach.upcomingLessonCount })}
        />
      )}
      <TextField {...form.bindField('reviewNote')} label={t('coachAdmin.reviewNote')} multiline />
    </FormSheet>
  );
}
