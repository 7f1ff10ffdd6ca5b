import type { Tournament, TournamentEntry } from '@padel/core/contract/tournamentViews.ts';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../screenPaths/useAppNavigation';
import { Button } from '../../../ui/Button';
import { Section } from '../../../ui/layout/Layout';
import { ListCard } from '../../../ui/layout/List';
import { Text } from '../../../ui/Text';
import { useEntryNames } from '../useEntryNames';
import { useTournamentText } from '../useTournamentText';
import { useViewer } from '../useViewer';
import { EntrySheet } from './EntrySheet';
import { GuestSheet } from './GuestSheet';
import { JoinAction } from './JoinAction';
import { PlayerRow } from './PlayerRow';
import { ReplacedPlayers } from './ReplacedPlayers';

export function EntryLists({ tournament }: { tournament: Tournament }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatPlayer } = useEntryNames(tournament);
  const { isOrganiser, entryId, waitlistEntryId } = useViewer(tournament);
  const [isAddingGuest, setIsAddingGuest] = useState(false);
  const [openEntryId, setOpenEntryId] = useState<string>();
  const { entries, waitlist, maxPlayers, status, sport } = tournament;
  const takesEntries = !useTournamentText(tournament).isExpired && status === 'open';
  const openEntry = [...entries, ...waitlist].find(({ id }) => id === openEntryId);
  const bindProfileLink = ({ userId }: TournamentEntry) =>
    userId ? () => navigation.push('Player', { userId, sport }) : undefined;
  const renderRows = (rows: TournamentEntry[]) => (
    <ListCard>
      {rows.map((entry) => (
        <PlayerRow
          key={entry.id}
          player={entry}
          name={formatPlayer(entry)}
          onPress={isOrganiser ? () => setOpenEntryId(entry.id) : bindProfileLink(entry)}
        />
      ))}
    </ListCard>
  );
  return (
    <>
      <Section title={t('tournaments.entries.title', { entryCount: entries.length, maxPlayers })}>
        {entries.length > 0 && renderRows(entries)}
        {entries.length === 0 && takesEntries && (
          <Text color="textMuted">{t('tournaments.entries.empty')}</Text>
        )}
        {isOrganiser && takesEntries && (
          <>
            {!entryId && !waitlistEntryId && (
              <JoinAction tournament={tournament} variant="secondary" />
            )}
            <Button
              icon={UserPlus}
              label={t('tournaments.entries.addGuest')}
              onPress={() => setIsAddingGuest(true)}
            />
          </>
        )}
      </Section>
      <ReplacedPlayers tournament={tournament} />
      {waitlist.length > 0 && (
        <Section title={t('tournaments.entries.waitlist')}>{renderRows(waitlist)}</Section>
      )}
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
