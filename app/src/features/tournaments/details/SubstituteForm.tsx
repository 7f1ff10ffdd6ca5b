import type { Tournament, TournamentEntry } from '@padel/core/contract/tournamentViews.ts';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../../api/useForm';
import { TextField } from '../../../ui/fields/TextField';
import { RadioList } from '../../../ui/layout/List';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { Text } from '../../../ui/Text';
import { useEntryNames } from '../useEntryNames';

type SubstituteFormProps = {
  tournament: Tournament;
  entry: TournamentEntry;
  onSuccess: () => void;
};

export function SubstituteForm({ tournament, entry, onSuccess }: SubstituteFormProps) {
  const { t } = useTranslation();
  const { formatPlayer } = useEntryNames(tournament);
  const { id: tournamentId, waitlist } = tournament;
  const { id: entryId, userId, displayName } = entry;
  const form = useForm(
    'POST /tournaments/:tournamentId/entries/:entryId/substitutions',
    { guestName: '', waitlistEntryId: waitlist[0]?.id },
    { onSuccess },
  );
  const { guestName, waitlistEntryId } = form.values;
  const substitutePlayer = () =>
    form.submitForm({
      params: { tournamentId, entryId },
      body: {
        ...(waitlistEntryId ? { waitlistEntryId } : { guestName }),
        expected: { userId, displayName },
      },
    });
  const waitlistOptions = waitlist.map((candidate) => ({
    value: candidate.id,
    label: formatPlayer(candidate),
    description: t('tournaments.entries.waitlist'),
  }));
  return (
    <>
      <Text color="textMuted">{t('tournaments.entries.substituteHint')}</Text>
      {waitlist.length > 0 && (
        <RadioList<string | undefined>
          {...form.bindField('waitlistEntryId')}
          label={t('tournaments.entries.substitute')}
          options={[
            ...waitlistOptions,
            { value: undefined, label: t('tournaments.entries.guest') },
          ]}
        />
      )}
      {!waitlistEntryId && (
        <TextField
          {...form.bindField('guestName')}
          label={t('tournaments.entries.guestName')}
          autoCapitalize="words"
          onSubmitEditing={substitutePlayer}
        />
      )}
      <PrimaryAction
        label={t('tournaments.entries.substitute')}
        isPending={form.isPending}
        error={form.error}
        onPress={substitutePlayer}
      />
    </>
  );
}
