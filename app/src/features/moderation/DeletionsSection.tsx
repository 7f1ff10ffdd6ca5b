import type { AccountDeletion } from '@padel/core/contract/moderation.ts';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/useApiList';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/feedback/StateViews';
import { ConsoleScreen } from '../../ui/layout/ConsoleScreen';
import { Card } from '../../ui/layout/Layout';
import { PagedList } from '../../ui/layout/PagedList';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { PhoneSuspensionSheet } from './PhoneSuspensionSheet';

function DeletionCard({ deletion: { id, admin, createdAt } }: { deletion: AccountDeletion }) {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  return (
    <Card gap={2}>
      <Text variant="bodyStrong">
        {admin
          ? t('moderation.deletions.byAdmin', { name: formatName(admin) })
          : t('moderation.deletions.byOwner')}
      </Text>
      <Text>{t('common.dateAndTime', { timestamp: createdAt })}</Text>
      <Text variant="caption" color="textMuted" selectable>
        {id}
      </Text>
    </Card>
  );
}

export function DeletionsSection() {
  const { t } = useTranslation();
  const query = useApiList('GET /admin/deletions', {});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <ConsoleScreen title={t('moderation.deletions.title')} isScrollable={false}>
      <PagedList
        query={query}
        header={
          <Button
            label={t('moderation.phoneSuspension.title')}
            onPress={() => setIsSheetOpen(true)}
          />
        }
        renderItem={(deletion) => <DeletionCard deletion={deletion} />}
        emptyState={
          <EmptyState
            icon={UserX}
            title={t('moderation.deletions.empty')}
            message={t('moderation.deletions.emptyHint')}
          />
        }
      />
      {isSheetOpen && <PhoneSuspensionSheet onClose={() => setIsSheetOpen(false)} />}
    </ConsoleScreen>
  );
}
