import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/useApiQuery';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { QueryView } from '../../ui/feedback/QueryView';
import { Card } from '../../ui/layout/Layout';
import { DetailRow } from '../../ui/layout/List';
import { Sheet } from '../../ui/overlays/Sheet';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { DeleteUserSheet } from './DeleteUserSheet';
import { UserActions } from './UserActions';
import { UserRow } from './UserRow';

export function UserSheet({ userId, onClose }: { userId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate } = useFormat();
  const query = useApiQuery('GET /admin/users/:userId', { params: { userId } });
  const [isDeleting, setIsDeleting] = useState(false);
  if (isDeleting && query.data) return <DeleteUserSheet user={query.data} onClose={onClose} />;

  function openProfile() {
    onClose();
    navigation.navigate('Player', { userId });
  }
  return (
    <Sheet title={t('moderation.users.account')} onClose={onClose}>
      <QueryView query={query} cardCount={2}>
        {(user) => (
          <>
            <UserRow user={user} avatarSize={64} onPress={openProfile} />
            <Card gap={8}>
              <DetailRow
                label={t('moderation.users.joined')}
                value={formatDate(user.createdAt, 'withYear')}
              />
              <DetailRow label={t('moderation.reports.title')} value={String(user.reportCount)} />
              {user.bios.length > 0 && <Text>{user.bios.join('\n\n')}</Text>}
            </Card>
            <UserActions user={user} onDelete={() => setIsDeleting(true)} />
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
