import type { ReviewedCoach } from '@padel/core/contract/coachViews.ts';
import { useTranslation } from 'react-i18next';
import { useEffectPreview } from '../../../api/effects';
import { useForm } from '../../../api/useForm';
import { EffectList } from '../../../ui/feedback/EffectList';
import { TextField } from '../../../ui/fields/TextField';
import { FormSheet } from '../../../ui/overlays/FormSheet';
import { useFormat } from '../../../ui/useFormat';

const ROUTE_KEY = 'PUT /admin/coaches/:coachId/certification';

/** The rejection of an application, or the revocation of a certification. */
export type Denial = { coach: ReviewedCoach; status: 'rejected' | 'revoked' };

export function DenialSheet({ coach, status, onClose }: Denial & { onClose: () => void }) {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const form = useForm(ROUTE_KEY, { reviewNote: '' }, { onSuccess: onClose });
  const params = { coachId: coach.id };
  const { id: applicationId, status: seenStatus } = coach.application;
  const body = { ...form.values, status, expected: { applicationId, status: seenStatus } };
  const { preview } = useEffectPreview(ROUTE_KEY, { params, body: { status } });
  return (
    <FormSheet
      title={formatName(coach)}
      form={form}
      submitVariant="destructive"
      submitLabel={t(`coachAdmin.decisions.${status}`)}
      onSubmit={() => form.submitForm({ params, body }, preview)}
      onClose={onClose}
    >
      <EffectList effects={preview?.effects} />
      <TextField {...form.bindField('reviewNote')} label={t('coachAdmin.reviewNote')} multiline />
    </FormSheet>
  );
}
