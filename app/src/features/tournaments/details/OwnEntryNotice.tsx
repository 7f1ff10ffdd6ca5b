import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { isActive } from '@padel/core/domain/tournaments/setup.ts';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { MutationButton } from '../../../components/MutationButton';
import { Notice } from '../../../ui/feedback/Notice';
import { useViewer } from '../useViewer';

function LeaveButton(params: { tournamentId: string; entryId: string }) {
  const { t } = useTranslation();
  return (
    <MutationButton
      label={t('tournaments.entries.leave')}
      routeKey="DELETE /tournaments/:tournamentId/entries/:entryId"
      input={{ params }}
      confirmation={{
        title: t('tournaments.entries.leaveTitle'),
        message: t('tournaments.entries.leaveMessage'),
        isDestructive: true,
      }}
    />
  );
}

/** The viewer's entry or waitlist position, while they can still withdraw. */
export function OwnEntryNotice({ tournament }: { tournament: Tournament }) {
  const { t } = useTranslation();
  const { entryId, waitlistEntryId, waitlistPosition } = useViewer(tournament);
  if (waitlistEntryId && isActive(tournament)) {
    return (
      <Notice
        tone="warning"
        icon={Clock}
        title={t('tournaments.entries.waitlistPosition', { position: waitlistPosition })}
        message={t('tournaments.entries.waitlistHint')}
      >
        <LeaveButton tournamentId={tournament.id} entryId={waitlistEntryId} />
      </Notice>
    );
  }
  if (!entryId || tournament.status !== 'open') return null;
  return (
    <Notice tone="success" icon={CircleCheck} title={t('tournaments.entries.joined')}>
      <LeaveButton tournamentId={tournament.id} entryId={entryId} />
    </Notice>
  );
}
