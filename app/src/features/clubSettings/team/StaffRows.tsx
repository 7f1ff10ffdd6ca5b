import type { ClubSettings, ClubTeam } from '@padel/core/contract/clubSettingsViews.ts';
import type { UserSummary } from '@padel/core/contract/primitives.ts';
import type { ClubRole } from '@padel/core/domain/clubRoles.ts';
import UserCog from 'lucide-react-native/icons/user-cog';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../../api/account';
import { useApiMutation } from '../../../api/useApiMutation';
import { useAppNavigation } from '../../../screenPaths/useAppNavigation';
import type { Confirmation } from '../../../state/overlays';
import { IconButton } from '../../../ui/Button';
import { ListRow } from '../../../ui/layout/List';
import { useFormat } from '../../../ui/useFormat';
import { MemberRow } from './MemberRow';

type RoleButtonProps = { clubId: string; member: UserSummary; clubRole: ClubRole };

/** Gives `member` the other role, after saying what it allows. */
function RoleButton({ clubId, member, clubRole }: RoleButtonProps) {
  const { t } = useTranslation();
  const roleChange = useApiMutation('PATCH /clubs/:clubId/staff/:userId');
  const label = t('clubSettings.team.changeRole', { name: useFormat().formatName(member) });
  const role = clubRole === 'manager' ? 'receptionist' : 'manager';
  const changeRole = () =>
    roleChange.sendRequest(
      { params: { clubId, userId: member.id }, body: { role, expected: { role: clubRole } } },
      {
        title: label,
        message: t(`clubSettings.roles.${role}.access`),
        confirmLabel: t(`clubSettings.roles.${role}.assign`),
      },
    );
  return <IconButton icon={UserCog} color="textMuted" label={label} onPress={changeRole} />;
}

type StaffRowsProps = { club: ClubSettings; team: ClubTeam; clubRole: ClubRole };

/** The members of `team` who have `clubRole`. */
export function StaffRows({ club, team, clubRole }: StaffRowsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const me = useMe().data;
  const removal = useApiMutation('DELETE /clubs/:clubId/managers/:userId');
  const members = team[`${clubRole}s`];
  const isLastManager = clubRole === 'manager' && members.length === 1;
  const wouldHideClub = isLastManager && club.kind === 'managed';
  const isRemovable = !wouldHideClub || club.status !== 'active' || me?.isAdmin;

  async function removeMember(userId: string, confirmation: Confirmation) {
    const isRemoved = await removal.sendRequest(
      { params: { clubId: club.id, userId } },
      confirmation,
    );
    if (isRemoved && userId === me?.id && !me.isAdmin)
      navigation.popTo('Tabs', { screen: 'Profile' });
  }
  if (members.length === 0 && clubRole === 'manager')
    return <ListRow color="textMuted" label={t('clubSettings.noManager')} />;
  return members.map((member) => (
    <MemberRow
      key={member.id}
      member={member}
      action={!isLastManager && <RoleButton clubId={club.id} member={member} clubRole={clubRole} />}
      removalMessage={t('clubSettings.team.removeMessage')}
      onRemove={isRemovable ? (confirmation) => removeMember(member.id, confirmation) : undefined}
    />
  ));
}
