import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../../api/useForm';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { Sheet } from '../../../ui/Sheet';
import { TextField } from '../../../ui/TextField';

/** Stays open for the next name until the tournament is full. */
export function GuestSheet({
  tournament,
  onClose,
}: {
  tournament: Tournament;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { id: tournamentId, entries, maxPlayers } = tournament;
  const form = useForm(
    'POST /tournaments/:tournamentId/guests',
    { guestName: '' },
    { onSuccess: (updated) => handleAdded(updated.entries.length) },
  );
  const addGuest = () => form.submit({ params: { tournamentId }, body: form.values });

  function handleAdded(entryCount: number): void {
    if (entryCount < maxPlayers) form.updateValues({ guestName: '' });
    else onClose();
  }
  return (
    <Sheet
      title={t('tournaments.entries.addGuest')}
      isDirty={form.isDirty}
      onClose={onClose}
      footer={
        <PrimaryAction
          label={t(
            entries.length < maxPlayers
              ? 'tournaments.entries.addGuest'
              : 'tournaments.entries.addToWaitlist',
          )}
          isPending={form.isPending}
          error={form.error}
          onPress={addGuest}
        />
      }
    >
      <TextField
        {...form.bindField('guestName')}
        label={t('tournaments.entries.guestName')}
        hint={t('tournaments.entries.title', { entryCount: entries.length, maxPlayers })}
        autoFocus
        autoCapitalize="words"
        blurOnSubmit={false}
        onSubmitEditing={addGuest}
      />
    </Sheet>
  );
}
