import { COMPLAINT_REASONS, type ComplaintReason } from '@padel/core/domain/moderation.ts';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../api/useForm';
import { showToast } from '../../state/overlays';
import { TextField } from '../../ui/fields/TextField';
import { RadioList } from '../../ui/layout/List';
import { FormSheet } from '../../ui/overlays/FormSheet';

const INITIAL_VALUES: { reason?: ComplaintReason; comment: string } = { comment: '' };

export function ComplaintSheet({ userId, onClose }: { userId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useForm('POST /players/:userId/reports', INITIAL_VALUES, {
    onSuccess: () => {
      onClose();
      showToast(t('safety.sent'));
    },
  });
  const { reason, comment } = form.values;
  return (
    <FormSheet
      title={t('safety.reason')}
      form={form}
      submitLabel={t('safety.send')}
      disabledReason={reason ? undefined : t('safety.chooseReason')}
      onSubmit={() => reason && form.submitForm({ params: { userId }, body: { reason, comment } })}
      onClose={onClose}
    >
      <RadioList
        {...form.bindField('reason')}
        label={t('safety.reason')}
        options={COMPLAINT_REASONS.map((value) => ({ value, label: t(`safety.reasons.${value}`) }))}
      />
      <TextField
        {...form.bindField('comment')}
        label={t('safety.comment')}
        hint={t('safety.commentHint')}
        multiline
      />
    </FormSheet>
  );
}
