import type { TournamentEntry } from '@padel/core/contract/tournamentViews.ts';
import { isActive } from '@padel/core/domain/tournaments/setup.ts';
import { groupByTeam } from '@padel/core/domain/tournaments/teams/seeding.ts';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../../api/useApiMutation';
import { ListCard, ListRow } from '../../../../ui/layout/List';
import { Sheet } from '../../../../ui/overlays/Sheet';
import { FeeSwitch } from '../../details/FeeSwitch';
import { GuestSheet } from '../../details/GuestSheet';
import { JoinAction } from '../../details/JoinAction';
import { type EntryRowsProps, PlayerRows } from '../../details/PlayerRows';
import { useEntryNames } from '../../useEntryNames';
import { useViewer } from '../../useViewer';
import { PairChoice, SwapChoice } from './TeamChoices';
import { WithdrawalAction } from './WithdrawalAction';

type TeamSheetProps = Omit<EntryRowsProps, 'entries'> & {
  /** `seed` is 0 on the waitlist. */
  team: { id: string; seed: number; members: TournamentEntry[] };
  onClose: () => void;
};

/** A team's players, and what the viewer can do with it. */
export function TeamSheet({ tournament, team, bindEntryPress, onClose }: TeamSheetProps) {
  const { t } = useTranslation();
  const { formatPlayer } = useEntryNames(tournament);
  const viewer = useViewer(tournament);
  const [step, setStep] = useState<'guest' | 'pair' | 'swap'>();
  const removal = useApiMutation('DELETE /tournaments/:tournamentId/teams/:teamId');
  const { id: teamId, seed, members } = team;
  const { id: tournamentId, status, entries, waitlist } = tournament;
  const name = members.map(formatPlayer).join(', ');
  const hasOpenSeat = status === 'open' && members.length < tournament.teamSize;
  const unpairedEntries = groupByTeam([...entries, ...waitlist])
    .filter((other) => other.id !== teamId && other.members.length === 1)
    .flatMap((other) => other.members);
  const stepProps = { tournament, teamId, onClose };

  function bindMemberPress(entry: TournamentEntry) {
    const handlePress = bindEntryPress(entry);
    if (!handlePress) return undefined;
    return () => {
      onClose();
      handlePress();
    };
  }

  function removeTeam() {
    return removal.sendRequest(
      { params: { tournamentId, teamId } },
      {
        title: name,
        message: t('tournaments.entries.removeMessage'),
        confirmLabel: t('teams.entry.remove'),
        isDestructive: true,
      },
    );
  }
  if (step === 'guest') return <GuestSheet {...stepProps} />;
  if (step === 'pair') return <PairChoice {...stepProps} entries={unpairedEntries} />;
  if (step === 'swap') return <SwapChoice {...stepProps} />;
  return (
    <Sheet
      title={name}
      onClose={onClose}
      footer={viewer.canJoinTeam(teamId) && <JoinAction tournament={tournament} teamId={teamId} />}
    >
      <PlayerRows tournament={tournament} entries={members} bindEntryPress={bindMemberPress} />
      {viewer.isOrganiser && tournament.entryFeeTetri > 0 && (
        <ListCard>
          {members.map((entry) => (
            <FeeSwitch
              key={entry.id}
              tournamentId={tournamentId}
              entry={entry}
              description={formatPlayer(entry)}
            />
          ))}
        </ListCard>
      )}
      {viewer.isOrganiser && (seed > 0 ? status === 'open' : isActive(tournament)) && (
        <ListCard>
          {hasOpenSeat && (
            <ListRow
              icon={UserPlus}
              label={t('teams.entry.nameGuest')}
              onPress={() => setStep('guest')}
            />
          )}
          {hasOpenSeat && unpairedEntries.length > 0 && (
            <ListRow
              icon={Users}
              label={t('teams.entry.pairWith')}
              onPress={() => setStep('pair')}
            />
          )}
          {seed > 0 && tournament.teams.length > 1 && (
            <ListRow
              icon={ArrowLeftRight}
              label={t('teams.entry.swap')}
              onPress={() => setStep('swap')}
            />
          )}
          <ListRow
            icon={UserMinus}
            color="danger"
            label={t('teams.entry.remove')}
            onPress={removeTeam}
          />
        </ListCard>
      )}
      {status === 'running' && seed > 0 && (
        <WithdrawalAction {...stepProps} seed={seed} name={name} />
      )}
    </Sheet>
  );
}
