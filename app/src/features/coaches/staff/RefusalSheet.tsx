import type { ReviewedCoach } from '@padel/core/contract/coaches.ts';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../../api/useForm';
import { FormSheet } from '../../../ui/FormSheet';
import { Notice } from '../../../ui/Notice';
import { TextField } from '../../../ui/TextField';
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
        form.submit({ params: { coachId: coach.id }, body: { ...form.values, status } })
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
