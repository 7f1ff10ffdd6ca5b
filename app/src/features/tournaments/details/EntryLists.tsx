import type { Tournament, TournamentEntry } from '@padel/core/contract/tournamentViews.ts';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../screenPaths/useAppNavigation';
import { Button } from '../../../ui/Button';
import { Section } from '../../../ui/layout/Layout';
import { Text } from '../../../ui/Text';
import { getFormatComponents } from '../formatComponents';
import { useTournamentText } from '../useTournamentText';
import { useViewer } from '../useViewer';
import { EntrySheet } from './EntrySheet';
import { GuestSheet } from './GuestSheet';
import { JoinAction } from './JoinAction';
import { RemovedPlayers } from './RemovedPlayers';
import { ReplacedPlayers } from './ReplacedPlayers';
import { useEntryText } from './useEntryText';

export function EntryLists({ tournament }: { tournament: Tournament }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { EntryRows } = getFormatComponents(tournament);
  const { countLabel, addLabel } = useEntryText(tournament);
  const { isOrganiser, teamId } = useViewer(tournament);
  const [isAddingGuest, setIsAddingGuest] = useState(false);
  const [openEntryId, setOpenEntryId] = useState<string>();
  const { entries, waitlist, status, sport } = tournament;
  const takesEntries = !useTournamentText(tournament).isExpired && status === 'open';
  const openEntry = [...entries, ...waitlist].find(({ id }) => id === openEntryId);
  const bindProfileLink = ({ userId }: TournamentEntry) =>
    userId ? () => navigation.push('Player', { userId, sport }) : undefined;
  const bindEntryPress = (entry: TournamentEntry) =>
    isOrganiser ? () => setOpenEntryId(entry.id) : bindProfileLink(entry);
  const renderRows = (rows: TournamentEntry[]) => (
    <EntryRows tournament={tournament} entries={rows} bindEntryPress={bindEntryPress} />
  );
  return (
    <>
      <Section title={countLabel}>
        {entries.length > 0 && renderRows(entries)}
        {entries.length === 0 && takesEntries && (
          <Text color="textMuted">{t('tournaments.entries.empty')}</Text>
        )}
        {isOrganiser && takesEntries && (
          <>
            {!teamId && <JoinAction tournament={tournament} variant="secondary" />}
            <Button icon={UserPlus} label={addLabel} onPress={() => setIsAddingGuest(true)} />
          </>
        )}
      </Section>
      <ReplacedPlayers tournament={tournament} />
      {waitlist.length > 0 && (
        <Section title={t('tournaments.entries.waitlist')}>{renderRows(waitlist)}</Section>
      )}
      {isOrganiser && takesEntries && <RemovedPlayers tournament={tournament} />}
      {openEntry && (
        <EntrySheet
          tournament={tournament}
          entry={openEntry}
          onOpenProfile={bindProfileLink(openEntry)}
          onClose={() => setOpenEntryId(undefined)}
        />
      )}
      {isAddingGuest && (
        <GuestSheet tournament={tournament} onClose={() => setIsAddingGuest(false)} />
      )}
    </>
  );
}
