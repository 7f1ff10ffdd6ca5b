import type { AdminUser } from '@padel/core/contract/moderation.ts';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/useApiMutation';
import { useApiQuery } from '../../api/useApiQuery';
import { showToast } from '../../state/overlays';
import { QueryView } from '../../ui/feedback/QueryView';
import { Sheet } from '../../ui/overlays/Sheet';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { useFormat } from '../../ui/useFormat';
import { OpenAmountsCard } from '../privacy/OpenAmountsCard';
import { UserRow } from './UserRow';

export function DeleteUserSheet({ user, onClose }: { user: AdminUser; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const input = { params: { userId: user.id } };
  const query = useApiQuery('GET /admin/users/:userId/deletion-preview', input);
  const deletion = useApiMutation('DELETE /admin/users/:userId', {
    isErrorInline: true,
    onSuccess: () => {
      onClose();
      showToast(t('deletion.done'));
    },
  });

  function confirmDeletion() {
    return deletion.sendRequest(input, {
      title: formatName(user),
      message: t('moderation.users.deleteWarning'),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
  }
  const footer = query.data && (
    <PrimaryAction
      variant="destructive"
      label={t('deletion.title')}
      disabledReason={query.data.isLastAdministrator ? t('errors.last_administrator') : undefined}
      isPending={deletion.isPending}
      error={deletion.error}
      onPress={confirmDeletion}
    />
  );
  return (
    <Sheet title={t('deletion.title')} onClose={onClose} footer={footer}>
      <UserRow user={user} />
      <QueryView query={query} cardCount={1}>
        {({ openAmounts }) => openAmounts.length > 0 && <OpenAmountsCard amounts={openAmounts} />}
      </QueryView>
    </Sheet>
  );
}
