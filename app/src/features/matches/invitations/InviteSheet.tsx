import type { Match } from '@padel/core/contract/matchViews.ts';
import { LIMITS } from '@padel/core/limits.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { CoPlayerPicker } from '../../../components/fields/CoPlayerPicker';
import { ErrorNotice } from '../../../ui/feedback/Notice';
import { Sheet } from '../../../ui/overlays/Sheet';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { Text } from '../../../ui/Text';
import { LineupCard } from './LineupCard';
import { ShareCardButton } from './ShareCardButton';
import { ShareMatchButton } from './ShareMatchButton';
import { useUsualLineup } from './useUsualLineup';

export function InviteSheet({ match, onClose }: { match: Match; onClose: () => void }) {
  const { t } = useTranslation();
  const [pickedIds, setPickedIds] = useState<string[]>([]);
  const lineup = useUsualLineup(match.sport, match.startsAt);
  const { sendRequest, isPending, error } = useApiMutation('POST /matches/:matchId/invitations', {
    isErrorInline: true,
    onSuccess: onClose,
  });
  const invitePlayers = (inviteeIds: string[]) =>
    sendRequest({ params: { matchId: match.id }, body: { inviteeIds } });

  const excludedIds = [
    ...match.seats.map(({ occupantId }) => occupantId),
    ...match.invitees.map(({ id }) => id),
  ];
  const selectedIds = pickedIds.filter((id) => !excludedIds.includes(id));
  const lineupPlayers = lineup?.players.filter(({ id }) => !excludedIds.includes(id)) ?? [];
  const limit = LIMITS.inviteesPerSubject;
  const maxCount = limit - match.invitees.length;
  return (
    <Sheet
      title={t('matches.invite')}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <Text variant="caption" color="textMuted" isCentered>
            {selectedIds.length < maxCount
              ? t('invitations.hint')
              : t('errors.invitee_limit_reached', { limit })}
          </Text>
          {selectedIds.length > 0 ? (
            <PrimaryAction
              label={t('invitations.send', { count: selectedIds.length })}
              isPending={isPending}
              onPress={() => invitePlayers(selectedIds)}
            />
          ) : (
            <>
              <ShareCardButton match={match} variant="subtle" />
              <ShareMatchButton match={match} variant="secondary" />
            </>
          )}
        </>
      }
    >
      {lineup && lineupPlayers.length > 0 && (
        <LineupCard
          lineup={{ ...lineup, players: lineupPlayers }}
          isPending={isPending}
          onInvite={invitePlayers}
        />
      )}
      <CoPlayerPicker
        value={selectedIds}
        onChange={setPickedIds}
        maxCount={maxCount}
        excludedIds={excludedIds}
        formerPlayers={match.removedPlayers}
      />
    </Sheet>
  );
}
