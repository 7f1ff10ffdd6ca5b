import { formatScore, type MatchScore } from '@padel/core/domain/matchScore.ts';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../api/useForm';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';

type DisputeSheetProps = { matchId: string; score: MatchScore; onClose: () => void };

export function DisputeSheet({ matchId, score, onClose }: DisputeSheetProps) {
  const { t } = useTranslation();
  const form = useForm(
    'POST /matches/:matchId/result/dispute',
    { reason: '' },
    { onSuccess: onClose },
  );
  return (
    <Sheet
      title={t('results.dispute')}
      isDirty={form.isDirty}
      onClose={onClose}
      footer={
        <PrimaryAction
          label={t('results.submitDispute', { score: formatScore(score) })}
          isPending={form.isPending}
          error={form.error}
          onPress={() => form.submit({ params: { matchId }, body: { ...score, ...form.values } })}
        />
      }
    >
      <TextField
        {...form.bindField('reason')}
        label={t('results.disputeReason')}
        hint={t('results.disputeHint')}
        multiline
      />
    </Sheet>
  );
}
