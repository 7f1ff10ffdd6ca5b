import type { ClubSettings, ClubTeam } from '@padel/core/contract/clubSettings.ts';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../../api/account';
import { useApiMutation } from '../../../api/useApiMutation';
import { useAppNavigation } from '../../../screenPaths/useAppNavigation';
import { ListRow } from '../../../ui/layout/List';
import { MemberRow } from './MemberRow';

export function ManagerRows({
  club,
  managers,
}: {
  club: ClubSettings;
  managers: ClubTeam['managers'];
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const me = useMe().data;
  const removal = useApiMutation('DELETE /clubs/:clubId/managers/:userId');
  const isLastManager = managers.length === 1 && club.kind === 'managed';

  async function removeManager(userId: string) {
    const isRemoved = await removal.sendRequest({ params: { clubId: club.id, userId } });
    if (isRemoved && userId === me?.id && !me.isAdmin)
      navigation.popTo('Tabs', { screen: 'Profile' });
  }
  if (managers.length === 0)
    return <ListRow color="textMuted" label={t('clubSettings.noManager')} />;
  return managers.map((manager) => (
    <MemberRow
      key={manager.id}
      member={manager}
      removalMessage={t(
        isLastManager ? 'clubSettings.team.removeLastMessage' : 'clubSettings.team.removeMessage',
      )}
      onRemove={() => removeManager(manager.id)}
    />
  ));
}
