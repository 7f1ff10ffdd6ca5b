import type { AdminUser } from '@padel/core/contract/moderation.ts';
import { formatPhone } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../ui/Avatar';
import { Badge } from '../../ui/Badge';
import { ListCard, ListRow } from '../../ui/layout/List';
import { useFormat } from '../../ui/useFormat';

type UserRowProps = { user: AdminUser; avatarSize?: number; onPress?: () => void };

export function UserRow({ user, avatarSize, onPress }: UserRowProps) {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  return (
    <ListCard>
      <ListRow
        leading={<Avatar user={user} size={avatarSize} />}
        label={formatName(user)}
        description={user.phone ? formatPhone(user.phone) : undefined}
        isStrong
        badge={
          <>
            {user.isAdmin && <Badge label={t('moderation.users.administrator')} />}
            {user.isSuspended && <Badge tone="danger" label={t('moderation.users.suspended')} />}
          </>
        }
        onPress={onPress}
      />
    </ListCard>
  );
}
