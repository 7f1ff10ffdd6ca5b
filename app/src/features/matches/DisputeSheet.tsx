import { formatScore, type MatchScore } from '@padel/core/domain/matchScore.ts';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../api/useForm';
import { TextField } from '../../ui/fields/TextField';
import { FormSheet } from '../../ui/overlays/FormSheet';

type DisputeSheetProps = { matchId: string; score: MatchScore; onClose: () => void };

export function DisputeSheet({ matchId, score, onClose }: DisputeSheetProps) {
  const { t } = useTranslation();
  const form = useForm(
    'POST /matches/:matchId/result/dispute',
    { reason: '' },
    { onSuccess: onClose },
  );
  return (
    <FormSheet
      title={t('results.dispute')}
      form={form}
      submitLabel={t('results.submitDispute', { score: formatScore(score) })}
      onSubmit={() => form.submitForm({ params: { matchId }, body: { ...score, ...form.values } })}
      onClose={onClose}
    >
      <TextField
        {...form.bindField('reason')}
        label={t('results.disputeReason')}
        hint={t('results.disputeHint')}
        multiline
      />
    </FormSheet>
  );
}
