import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../../api/useForm';
import { TextField } from '../../../ui/fields/TextField';
import { FormSheet } from '../../../ui/overlays/FormSheet';

/** Stays open for the next name until the tournament is full. */
export function GuestSheet({
  tournament,
  onClose,
}: {
  tournament: Tournament;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { id: tournamentId, entries, waitlist, maxPlayers } = tournament;
  const form = useForm(
    'POST /tournaments/:tournamentId/guests',
    { guestName: '' },
    { onSuccess: (updatedTournament) => handleGuestAdded(updatedTournament.entries.length) },
  );
  const typedName = form.values.guestName.trim().toLowerCase();
  const isNameTaken =
    !form.isPending &&
    [...entries, ...waitlist].some(({ displayName }) => displayName?.toLowerCase() === typedName);
  const addGuest = () => form.submitForm({ params: { tournamentId }, body: form.values });

  function handleGuestAdded(entryCount: number): void {
    if (entryCount < maxPlayers) form.updateValues({ guestName: '' });
    else onClose();
  }
  return (
    <FormSheet
      title={t('tournaments.entries.addGuest')}
      form={form}
      submitLabel={t(
        entries.length < maxPlayers
          ? 'tournaments.entries.addGuest'
          : 'tournaments.entries.addToWaitlist',
      )}
      onSubmit={addGuest}
      onClose={onClose}
    >
      <TextField
        {...form.bindField('guestName')}
        label={t('tournaments.entries.guestName')}
        hint={
          isNameTaken
            ? t('tournaments.entries.sameName')
            : t('tournaments.entries.title', { entryCount: entries.length, maxPlayers })
        }
        autoFocus
        autoCapitalize="words"
        blurOnSubmit={false}
        onSubmitEditing={addGuest}
      />
    </FormSheet>
  );
}
