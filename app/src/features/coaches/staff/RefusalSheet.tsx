import type { ReviewedCoach } from '@padel/core/contract/coaches.ts';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../../api/useForm';
import { Notice } from '../../../ui/Notice';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { Sheet } from '../../../ui/Sheet';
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
    <Sheet
      title={formatName(coach)}
      isDirty={form.isDirty}
      onClose={onClose}
      footer={
        <PrimaryAction
          variant="destructive"
          label={t(`coachAdmin.decisions.${status}`)}
          isPending={form.isPending}
          error={form.error}
          onPress={() =>
            form.submit({ params: { coachId: coach.id }, body: { ...form.values, status } })
          }
        />
      }
    >
      {status === 'revoked' && (
        <Notice
          tone="warning"
          message={t('coaches.lessonsWillBeCancelled', { lessonCount: coach.upcomingLessonCount })}
        />
      )}
      <TextField {...form.bindField('reviewNote')} label={t('coachAdmin.reviewNote')} multiline />
    </Sheet>
  );
}
