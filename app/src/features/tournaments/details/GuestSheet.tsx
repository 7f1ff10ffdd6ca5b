import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { getTeamSize, hasFreeSpot } from '@padel/core/domain/tournaments/formats.ts';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../../api/useForm';
import { TextField } from '../../../ui/fields/TextField';
import { FormSheet } from '../../../ui/overlays/FormSheet';
import { useEntryText } from './useEntryText';

const NO_NAMES = { guestName: '', partnerName: '' };

type GuestSheetProps = {
  tournament: Tournament;
  /** The team whose open seat the guest takes. */
  teamId?: string;
  onClose: () => void;
};

/** For new entries, it stays open for the next one until the tournament is full. */
export function GuestSheet({ tournament, teamId, onClose }: GuestSheetProps) {
  const { t } = useTranslation();
  const { countLabel, addLabel } = useEntryText(tournament);
  const { id: tournamentId, entries, waitlist } = tournament;
  const form = useForm('POST /tournaments/:tournamentId/guests', NO_NAMES, {
    onSuccess: (updatedTournament) => handleGuestAdded(updatedTournament),
  });
  const { guestName, partnerName } = form.values;
  const title = teamId ? t('teams.entry.nameGuest') : addLabel;
  const isNewPair = !teamId && getTeamSize(tournament) > 1;

  function findNameHint(name: string): string | undefined {
    const isTaken = [...entries, ...waitlist].some(
      ({ displayName }) => displayName?.toLowerCase() === name.trim().toLowerCase(),
    );
    return isTaken && !form.isPending ? t('tournaments.entries.sameName') : undefined;
  }

  function addGuests() {
    const body = {
      guestName,
      ...(teamId && { teamId }),
      ...(partnerName.trim() && { partnerName }),
    };
    return form.submitForm({ params: { tournamentId }, body });
  }

  function handleGuestAdded(updatedTournament: Tournament): void {
    if (!teamId && hasFreeSpot(updatedTournament)) form.updateValues(NO_NAMES);
    else onClose();
  }
  return (
    <FormSheet
      title={title}
      form={form}
      submitLabel={
        teamId || hasFreeSpot(tournament) ? title : t('tournaments.entries.addToWaitlist')
      }
      onSubmit={addGuests}
      onClose={onClose}
    >
      <TextField
        {...form.bindField('guestName')}
        label={t('tournaments.entries.guestName')}
        hint={findNameHint(guestName) ?? (teamId ? undefined : countLabel)}
        autoFocus
        autoCapitalize="words"
        blurOnSubmit={false}
        onSubmitEditing={isNewPair ? undefined : addGuests}
      />
      {isNewPair && (
        <TextField
          {...form.bindField('partnerName')}
          label={t('teams.entry.partnerName')}
          hint={findNameHint(partnerName)}
          autoCapitalize="words"
          onSubmitEditing={addGuests}
        />
      )}
    </FormSheet>
  );
}
