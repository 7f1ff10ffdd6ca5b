import type { UserSummary } from '@padel/core/contract/primitives.ts';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/useApiMutation';
import { confirmAction } from '../../state/overlays';
import { Button } from '../../ui/Button';
import { useFormat } from '../../ui/useFormat';
import { useBannedPlayers } from './useBannedPlayers';

/** Bans `player` from the club, or removes the ban. */
export function BanButton({
  clubId,
  player,
}: {
  clubId: string;
  player: Omit<UserSummary, 'photoId'>;
}) {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const isBanned = useBannedPlayers(clubId).data?.items.some(({ id }) => id === player.id);
  const ban = useApiMutation('PUT /clubs/:clubId/bans/:userId');
  const unban = useApiMutation('DELETE /clubs/:clubId/bans/:userId');
  const params = { clubId, userId: player.id };

  async function banPlayer() {
    const isConfirmed = await confirmAction({
      title: formatName(player),
      message: t('calendar.bans.message'),
      confirmLabel: t('calendar.bans.ban'),
      isDestructive: true,
    });
    if (isConfirmed) await ban.sendRequest({ params });
  }
  return isBanned ? (
    <Button
      label={t('calendar.bans.unban')}
      isPending={unban.isPending}
      onPress={() => unban.sendRequest({ params })}
    />
  ) : (
    <Button
      variant="secondaryDestructive"
      label={t('calendar.bans.ban')}
      isPending={ban.isPending}
      onPress={banPlayer}
    />
  );
}
