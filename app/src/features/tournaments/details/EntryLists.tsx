import type { Tournament, TournamentEntry } from '@padel/core/contract/tournamentViews.ts';
import { formatRating } from '@padel/core/i18n/format.ts';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../screenPaths/useAppNavigation';
import { Avatar } from '../../../ui/Avatar';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { Row, Section } from '../../../ui/layout/Layout';
import { ListCard, ListRow } from '../../../ui/layout/List';
import { Text } from '../../../ui/Text';
import { useFormat } from '../../../ui/useFormat';
import { useViewer } from '../useViewer';
import { EntrySheet } from './EntrySheet';
import { GuestSheet } from './GuestSheet';
import { JoinAction } from './JoinAction';

function EntryRow({ tournament, entry }: { tournament: Tournament; entry: TournamentEntry }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatName } = useFormat();
  const { isOrganiser } = useViewer(tournament);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { userId, ratingMilli, hasPaid, isAbsent } = entry;
  const { sport } = tournament;
  const openProfile = userId ? () => navigation.push('Player', { userId, sport }) : undefined;
  return (
    <>
      <ListRow
        leading={<Avatar user={entry} size={36} />}
        label={formatName(entry)}
        description={userId ? undefined : t('tournaments.entries.guest')}
        badge={
          (hasPaid || isAbsent) && (
            <Row gap={4} isWrapping>
              {hasPaid && <Badge tone="success" label={t('tournaments.entries.paid')} />}
              {isAbsent && <Badge tone="warning" label={t('tournaments.entries.absent')} />}
            </Row>
          )
        }
        trailing={ratingMilli !== null && <Badge tone="accent" label={formatRating(ratingMilli)} />}
        onPress={isOrganiser ? () => setIsSheetOpen(true) : openProfile}
      />
      {isSheetOpen && (
        <EntrySheet
          tournament={tournament}
          entry={entry}
          onOpenProfile={openProfile}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function EntryLists({ tournament }: { tournament: Tournament }) {
  const { t } = useTranslation();
  const { isOrganiser, entryId, waitlistEntryId } = useViewer(tournament);
  const [isAddingGuest, setIsAddingGuest] = useState(false);
  const { entries, waitlist, maxPlayers, status } = tournament;
  const renderRows = (rows: TournamentEntry[]) => (
    <ListCard>
      {rows.map((entry) => (
        <EntryRow key={entry.id} tournament={tournament} entry={entry} />
      ))}
    </ListCard>
  );
  return (
    <>
      <Section title={t('tournaments.entries.title', { entryCount: entries.length, maxPlayers })}>
        {entries.length > 0 && renderRows(entries)}
        {entries.length === 0 && status === 'open' && (
          <Text color="textMuted">{t('tournaments.entries.empty')}</Text>
        )}
        {isOrganiser && status === 'open' && (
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
      {waitlist.length > 0 && (
        <Section title={t('tournaments.entries.waitlist')}>{renderRows(waitlist)}</Section>
      )}
      {isAddingGuest && (
        <GuestSheet tournament={tournament} onClose={() => setIsAddingGuest(false)} />
      )}
    </>
  );
}
