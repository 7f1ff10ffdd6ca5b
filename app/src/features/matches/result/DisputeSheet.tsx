import type { Match } from '@padel/core/contract/matchViews.ts';
import type { MatchScore } from '@padel/core/domain/matchScore.ts';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../../api/useForm';
import { TextField } from '../../../ui/fields/TextField';
import { FormSheet } from '../../../ui/overlays/FormSheet';
import { useSeatNames } from '../useSeatNames';

type DisputeSheetProps = {
  match: Match;
  score: MatchScore & { teamA: string[] };
  onClose: () => void;
};

export function DisputeSheet({ match: { id: matchId, seats }, score, onClose }: DisputeSheetProps) {
  const { t } = useTranslation();
  const { formatResult } = useSeatNames(seats);
  const form = useForm(
    'POST /matches/:matchId/result/dispute',
    { reason: '' },
    { onSuccess: onClose },
  );
  return (
    <FormSheet
      title={t('results.dispute')}
      form={form}
      submitLabel={t('results.submitDispute', { result: formatResult(score) })}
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
