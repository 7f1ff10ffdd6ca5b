import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { countMissingPlayers } from '@padel/core/domain/tournaments/setup.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { LevelTerms } from '../../../components/LevelRequirement';
import { ShareButton } from '../../../components/ShareButton';
import { useAppNavigation } from '../../../screenPaths/useAppNavigation';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/feedback/Notice';
import { Stack } from '../../../ui/layout/Layout';
import { Screen } from '../../../ui/layout/Screen';
import { Heading, Text } from '../../../ui/Text';
import { useFormat } from '../../../ui/useFormat';
import { RejectedScores } from '../RejectedScores';
import { ScoreboardButton } from '../scoreboard/ScoreboardButton';
import { TournamentCapacity } from '../TournamentCapacity';
import { useTournamentText } from '../useTournamentText';
import { useViewer } from '../useViewer';
import { EntryLists } from './EntryLists';
import { JoinAction } from './JoinAction';
import { OrganiserActions } from './OrganiserActions';
import { OwnEntryNotice } from './OwnEntryNotice';
import { StartAction } from './StartAction';
import { TournamentFacts } from './TournamentFacts';

export function DetailsView({ tournament }: { tournament: Tournament }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDistance } = useFormat();
  const { title, formatLabel, timeLabel, isExpired } = useTournamentText(tournament);
  const { isOrganiser, entryId, waitlistEntryId } = useViewer(tournament);
  const { id, club, sport, status, startsAt, description, entries } = tournament;
  const link = {
    text: joinDetails(title, club.name, t('common.dateAndTime', { timestamp: startsAt })),
    path: `/tournaments/${id}`,
  };

  function renderFooter() {
    const canStart = isOrganiser && countMissingPlayers(entries.length) === 0;
    if (isExpired && !canStart) {
      const openList = () => navigation.popTo('Tabs', { screen: 'Tournaments' });
      return <Button variant="primary" label={t('tournaments.findAnother')} onPress={openList} />;
    }
    const inviteButton = <ShareButton {...link} label={t('matches.invite')} />;
    if (isOrganiser) return <StartAction tournament={tournament} inviteButton={inviteButton} />;
    if (!entryId && !waitlistEntryId) return <JoinAction tournament={tournament} />;
    return entries.length < tournament.maxPlayers && inviteButton;
  }
  return (
    <Screen
      title={t('tournaments.tournament')}
      actions={
        status !== 'cancelled' && (
          <>
            <ScoreboardButton tournament={tournament} />
            <ShareButton {...link} />
          </>
        )
      }
      footer={status === 'open' && renderFooter()}
      scrollKey={status}
    >
      <Stack gap={8}>
        <Stack gap={2}>
          <Heading variant="largeTitle">{title}</Heading>
          <Text variant="heading">{timeLabel}</Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(club.name, formatDistance(club), t(`sports.${sport}`))}
          </Text>
          <LevelTerms lead={tournament.title && formatLabel} requirement={tournament} />
        </Stack>
        <TournamentCapacity
          tournament={{ ...tournament, entryCount: entries.length, ownRole: null }}
        />
      </Stack>
      <RejectedScores tournamentId={id} />
      {isExpired ? (
        <Notice tone="warning" title={t('tournaments.expired')} />
      ) : (
        <OwnEntryNotice tournament={tournament} />
      )}
      {description ? <Text>{description}</Text> : null}
      {!isOrganiser && <TournamentFacts tournament={tournament} />}
      <EntryLists tournament={tournament} />
      {isOrganiser && (
        <>
          <TournamentFacts tournament={tournament} />
          <OrganiserActions tournament={tournament} />
        </>
      )}
    </Screen>
  );
}
