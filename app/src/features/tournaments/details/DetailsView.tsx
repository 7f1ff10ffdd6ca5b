import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { findStartRefusal, getTeamSize } from '@padel/core/domain/tournaments/formats.ts';
import { useTranslation } from 'react-i18next';
import { LevelTerms } from '../../../components/LevelRequirement';
import { ShareButton } from '../../../components/ShareButton';
import { useAppNavigation } from '../../../screenPaths/useAppNavigation';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/feedback/Notice';
import { Stack } from '../../../ui/layout/Layout';
import { Screen } from '../../../ui/layout/Screen';
import { Text } from '../../../ui/Text';
import { RejectedScores } from '../RejectedScores';
import { ScoreboardButton } from '../scoreboard/ScoreboardButton';
import { PartnerNotices } from '../teams/entries/PartnerNotices';
import { toSummary } from '../toSummary';
import { TournamentCapacity } from '../TournamentCapacity';
import { TournamentHeading } from '../TournamentHeading';
import { useTournamentText } from '../useTournamentText';
import { useViewer } from '../useViewer';
import { EntryLists } from './EntryLists';
import { JoinAction } from './JoinAction';
import { OrganiserActions } from './OrganiserActions';
import { OwnEntryNotice } from './OwnEntryNotice';
import { StartAction } from './StartAction';
import { TournamentFacts } from './TournamentFacts';

type DetailsViewProps = { tournament: Tournament; linkedTeamId?: string };

export function DetailsView({ tournament, linkedTeamId }: DetailsViewProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatLabel, isExpired, link } = useTournamentText(tournament);
  const { isOrganiser, teamId, invitingTeamId, canJoinTeam } = useViewer(tournament);
  const { id, status, description, entries } = tournament;

  function renderFooter() {
    const canStart = isOrganiser && !findStartRefusal(tournament, entries);
    if (isExpired && !canStart) {
      const openList = () => navigation.popTo('Tabs', { screen: 'Tournaments' });
      return <Button variant="primary" label={t('tournaments.findAnother')} onPress={openList} />;
    }
    const offeredTeamId = linkedTeamId && canJoinTeam(linkedTeamId) ? linkedTeamId : invitingTeamId;
    if (offeredTeamId && !isExpired)
      return <JoinAction tournament={tournament} teamId={offeredTeamId} />;
    const inviteButton = <ShareButton {...link} label={t('matches.invite')} />;
    if (isOrganiser) return <StartAction tournament={tournament} inviteButton={inviteButton} />;
    if (!teamId) return <JoinAction tournament={tournament} />;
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
        <TournamentHeading tournament={tournament}>
          <LevelTerms lead={tournament.title && formatLabel} requirement={tournament} />
        </TournamentHeading>
        <TournamentCapacity tournament={toSummary(tournament)} />
      </Stack>
      <RejectedScores tournamentId={id} />
      {isExpired ? (
        <Notice tone="warning" title={t('tournaments.expired')} />
      ) : (
        <OwnEntryNotice tournament={tournament} />
      )}
      {status === 'open' && !isExpired && getTeamSize(tournament) > 1 && (
        <PartnerNotices tournament={tournament} />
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
