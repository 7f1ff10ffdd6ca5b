import type { Match } from '@padel/core/contract/matchViews.ts';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../../api/useForm';
import { Notice } from '../../../ui/feedback/Notice';
import { TextField } from '../../../ui/fields/TextField';
import { FormSheet } from '../../../ui/overlays/FormSheet';

type GuestSheetProps = { match: Match; seatIndex: number; onClose: () => void };

export function GuestSheet({ match, seatIndex, onClose }: GuestSheetProps) {
  const { t } = useTranslation();
  const form = useForm(
    'PUT /matches/:matchId/seats/:seatIndex/guest',
    { guestName: '' },
    { onSuccess: onClose },
  );
  const seatGuest = () =>
    form.submitForm({ params: { matchId: match.id, seatIndex }, body: form.values });
  return (
    <FormSheet
      title={t('matches.guest')}
      form={form}
      submitLabel={t('matches.seatGuest')}
      onSubmit={seatGuest}
      onClose={onClose}
    >
      <TextField
        {...form.bindField('guestName')}
        label={t('matches.guestName')}
        hint={t('matches.guestHint')}
        autoCapitalize="words"
        onSubmitEditing={seatGuest}
      />
      {match.matchType === 'competitive' && (
        <Notice tone="warning" message={t('matches.guestUnrated')} />
      )}
    </FormSheet>
  );
}
