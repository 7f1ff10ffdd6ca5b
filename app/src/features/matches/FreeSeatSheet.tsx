import type { Match } from '@padel/core/contract/matches.ts';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../api/useForm';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/fields/TextField';
import { Sheet } from '../../ui/overlays/Sheet';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { useSeating } from './useSeating';

type FreeSeatSheetProps = { match: Match; seatIndex: number; onClose: () => void };

export function FreeSeatSheet({ match, seatIndex, onClose }: FreeSeatSheetProps) {
  const { t } = useTranslation();
  const { takeSeat, isPending } = useSeating(match);
  const form = useForm(
    'PUT /matches/:matchId/seats/:seatIndex/guest',
    { guestName: '' },
    { onSuccess: onClose },
  );
  const seatGuest = () =>
    form.submitForm({ params: { matchId: match.id, seatIndex }, body: form.values });
  return (
    <Sheet
      title={t('matches.whoSitsHere')}
      isDirty={form.isDirty}
      onClose={onClose}
      footer={
        <>
          <PrimaryAction
            label={t('matches.seatGuest')}
            isPending={form.isPending}
            error={form.error}
            onPress={seatGuest}
          />
          <Button
            variant="plain"
            label={t('matches.sitHere')}
            isPending={isPending}
            onPress={async () => (await takeSeat(seatIndex)) && onClose()}
          />
        </>
      }
    >
      <TextField
        {...form.bindField('guestName')}
        label={t('matches.guestName')}
        hint={t('matches.guestHint')}
        autoCapitalize="words"
        onSubmitEditing={seatGuest}
      />
    </Sheet>
  );
}
