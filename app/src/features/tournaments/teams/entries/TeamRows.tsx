import type { TournamentEntry } from '@padel/core/contract/tournamentViews.ts';
import { dealGroups, groupByTeam } from '@padel/core/domain/tournaments/teams/seeding.ts';
import { findTeamSeed } from '@padel/core/domain/tournaments/teams/teamGames.ts';
import { countMissingTeams } from '@padel/core/domain/tournaments/teams/teamSettings.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AvatarStack } from '../../../../ui/AvatarStack';
import { Badge } from '../../../../ui/Badge';
import { Row, Stack } from '../../../../ui/layout/Layout';
import { ListCard, ListRow } from '../../../../ui/layout/List';
import { Heading, Text } from '../../../../ui/Text';
import { useIsCompact } from '../../../../ui/theme';
import type { EntryRowsProps } from '../../details/PlayerRows';
import { useEntryNames } from '../../useEntryNames';
import { getGroupLetter } from '../useDrawView';
import { TeamSheet } from './TeamSheet';

/** The teams in seed order, and in their groups once there are enough. A waitlist keeps its order. */
export function TeamRows({ tournament, entries, bindEntryPress }: EntryRowsProps) {
  const { t } = useTranslation();
  const { formatPlayer } = useEntryNames(tournament);
  const isCompact = useIsCompact();
  const [openTeamId, setOpenTeamId] = useState<string>();
  const { groupCount, teamSize, invitations, status } = tournament;
  const teams = groupByTeam(entries)
    .map((team) => ({ ...team, seed: findTeamSeed(tournament, team.id) ?? 0 }))
    .sort((first, second) => first.seed - second.seed);
  const isDraw =
    teams.every(({ seed }) => seed) && countMissingTeams(tournament, teams.length) === 0;
  const openTeam = teams.find(({ id }) => id === openTeamId);

  function renderTeam({
    id,
    seed,
    members,
  }: {
    id: string;
    seed: number;
    members: TournamentEntry[];
  }) {
    const isInvited = invitations.some(({ teamId }) => teamId === id);
    const seatLabel = t(isInvited ? 'teams.entry.partnerInvited' : 'teams.entry.needsPartner');
    const paidCount = members.filter(({ hasPaid }) => hasPaid).length;
    const paidLabel = t('tournaments.entries.paid');
    const isPartlyPaid = members.some(({ hasPaid }) => hasPaid === false);
    return (
      <ListRow
        key={id}
        leading={!isCompact && <AvatarStack people={members} size={32} />}
        label={members.map(formatPlayer).join('\n')}
        badge={
          <Row gap={4} columnGap={8} isWrapping>
            {isDraw && (
              <Text variant="caption" color="textMuted">
                {t('teams.seed', { seed })}
              </Text>
            )}
            {members.length < teamSize && <Badge tone="warning" label={seatLabel} />}
            {paidCount > 0 && (
              <Badge
                tone="success"
                label={isPartlyPaid ? `${paidLabel} ${paidCount}/${members.length}` : paidLabel}
              />
            )}
            {tournament.teams[seed - 1]?.withdrawal && (
              <Badge tone="danger" label={t('teams.entry.withdrawn')} />
            )}
          </Row>
        }
        onPress={() => setOpenTeamId(id)}
      />
    );
  }
  return (
    <>
      {isDraw && status === 'open' && (
        <Text variant="caption" color="textMuted">
          {t('teams.entry.drawHint')}
        </Text>
      )}
      {isDraw && groupCount > 0 ? (
        dealGroups(teams, groupCount).map((group, groupIndex) => (
          <Stack key={groupIndex} gap={4}>
            <Heading level={3} variant="captionStrong" color="textMuted">
              {t('teams.group', { letter: getGroupLetter(groupIndex) })}
            </Heading>
            <ListCard>{group.map(renderTeam)}</ListCard>
          </Stack>
        ))
      ) : (
        <ListCard>{teams.map(renderTeam)}</ListCard>
      )}
      {openTeam && (
        <TeamSheet
          tournament={tournament}
          team={openTeam}
          bindEntryPress={bindEntryPress}
          onClose={() => setOpenTeamId(undefined)}
        />
      )}
    </>
  );
}
