import type { AdminLogEntry } from '@padel/core/contract/moderation.ts';
import { formatPhone, joinDetails } from '@padel/core/i18n/format.ts';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/useApiList';
import { EmptyState } from '../../ui/feedback/StateViews';
import { ConsoleScreen } from '../../ui/layout/ConsoleScreen';
import { Card } from '../../ui/layout/Layout';
import { PagedList } from '../../ui/layout/PagedList';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';

function ActionCard({ entry }: { entry: AdminLogEntry }) {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const { targetKind, targetName, person } = entry;
  return (
    <Card gap={2}>
      <Text variant="bodyStrong">{t(`adminActions.${entry.action}`)}</Text>
      {targetKind !== 'user' && <Text>{formatName({ displayName: targetName })}</Text>}
      {person && (
        <Text>{joinDetails(formatName(person), person.phone && formatPhone(person.phone))}</Text>
      )}
      <Text variant="caption" color="textMuted">
        {joinDetails(
          entry.admin ? formatName(entry.admin) : t('moderation.log.serverCommand'),
          t('common.dateAndTime', { timestamp: entry.createdAt }),
        )}
      </Text>
    </Card>
  );
}

export function ActionLogSection() {
  const { t } = useTranslation();
  const query = useApiList('GET /admin/actions', {});
  return (
    <ConsoleScreen title={t('moderation.log.title')} isScrollable={false}>
      <PagedList
        query={query}
        renderItem={(entry) => <ActionCard entry={entry} />}
        emptyState={<EmptyState icon={ScrollText} title={t('moderation.log.empty')} />}
      />
    </ConsoleScreen>
  );
}
