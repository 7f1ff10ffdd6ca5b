import type { UserSummary } from '@padel/core/contract/primitives.ts';
import Ban from 'lucide-react-native/icons/ban';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/useApiList';
import { useApiMutation } from '../../api/useApiMutation';
import { Avatar } from '../../ui/Avatar';
import { IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/feedback/StateViews';
import { ListCard, ListRow } from '../../ui/layout/List';
import { PagedList } from '../../ui/layout/PagedList';
import { Screen } from '../../ui/layout/Screen';
import { useFormat } from '../../ui/useFormat';

function BlockedPlayerRow({ player }: { player: UserSummary }) {
  const { t } = useTranslation();
  const name = useFormat().formatName(player);
  const playerBlockRemoval = useApiMutation('DELETE /me/blocks/:userId');
  return (
    <ListCard>
      <ListRow
        leading={<Avatar user={player} />}
        label={name}
        trailing={
          <IconButton
            icon={X}
            color="textMuted"
            label={t('safety.unblockPlayer', { name })}
            onPress={() => playerBlockRemoval.sendRequest({ params: { userId: player.id } })}
          />
        }
      />
    </ListCard>
  );
}

export function BlockedPlayersScreen() {
  const { t } = useTranslation();
  const query = useApiList('GET /me/blocks', {}, { shouldLoadAll: true });
  return (
    <Screen title={t('safety.blockedPlayers')} isScrollable={false}>
      <PagedList
        query={query}
        renderItem={(player) => <BlockedPlayerRow player={player} />}
        emptyState={
          <EmptyState icon={Ban} title={t('safety.noBlocks')} message={t('safety.noBlocksHint')} />
        }
      />
    </Screen>
  );
}
