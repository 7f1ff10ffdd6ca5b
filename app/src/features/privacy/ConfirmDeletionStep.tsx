import { formatPhone } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/account';
import { useApiMutation } from '../../api/useApiMutation';
import { useApiQuery } from '../../api/useApiQuery';
import { Avatar } from '../../ui/Avatar';
import { ListCard, ListRow } from '../../ui/layout/List';
import { PlaceholderScreen, Screen } from '../../ui/layout/Screen';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { useFormat } from '../../ui/useFormat';
import { DeletionSummary } from './DeletionSummary';
import { DownloadDataRow } from './DownloadDataRow';
import { OpenAmountsCard } from './OpenAmountsCard';

export function ConfirmDeletionStep({ onDeleted }: { onDeleted: () => Promise<void> }) {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const me = useMe().data;
  const query = useApiQuery('GET /me/deletion-preview', {});
  const deletion = useApiMutation('DELETE /me', {
    onSuccess: onDeleted,
    // After a lost response, the repeated request finds the account already deleted.
    onError: ({ details }) => {
      if (details.isAccountDeleted) void onDeleted();
    },
    isErrorInline: true,
  });
  const preview = query.data;
  if (!preview || !me) return <PlaceholderScreen title={t('deletion.title')} query={query} />;

  function confirmDeletion() {
    return deletion.sendRequest(
      {},
      {
        title: t('deletion.confirmTitle'),
        message: t('deletion.confirmMessage'),
        confirmLabel: t('deletion.confirm'),
        isDestructive: true,
      },
    );
  }
  return (
    <Screen
      title={t('deletion.title')}
      footer={
        <PrimaryAction
          variant="destructive"
          label={t('deletion.submit')}
          disabledReason={preview.isLastAdministrator ? t('errors.last_administrator') : undefined}
          isPending={deletion.isPending}
          error={deletion.error}
          onPress={confirmDeletion}
        />
      }
    >
      <ListCard>
        <ListRow
          leading={<Avatar user={me} />}
          label={formatName(me)}
          description={me.phone ? formatPhone(me.phone) : undefined}
          isStrong
        />
      </ListCard>
      {preview.openAmounts.length > 0 && <OpenAmountsCard amounts={preview.openAmounts} />}
      <DeletionSummary />
      <ListCard>
        <DownloadDataRow />
      </ListCard>
    </Screen>
  );
}
