import type { Complaint } from '@padel/core/contract/moderation.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/useApiList';
import { MutationButton } from '../../components/MutationButton';
import { Avatar } from '../../ui/Avatar';
import { Badge } from '../../ui/Badge';
import { EmptyState } from '../../ui/feedback/StateViews';
import { Tabs } from '../../ui/fields/Tabs';
import { ConsoleScreen } from '../../ui/layout/ConsoleScreen';
import { Stack } from '../../ui/layout/Layout';
import { ListCard, ListRow } from '../../ui/layout/List';
import { PagedList } from '../../ui/layout/PagedList';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { UserSheet } from './UserSheet';

type ComplaintCardProps = { complaint: Complaint; onOpenUser: (userId: string) => void };

function ComplaintCard({ complaint, onOpenUser }: ComplaintCardProps) {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const { reportedUser } = complaint;
  return (
    <ListCard>
      <ListRow
        leading={<Avatar user={reportedUser} />}
        label={formatName(reportedUser)}
        isStrong
        badge={<Badge tone="warning" label={t(`safety.reasons.${complaint.reason}`)} />}
        onPress={() => onOpenUser(reportedUser.id)}
      />
      <Stack gap={8} padding={12} style={{ paddingTop: 4 }}>
        {complaint.comment ? <Text>{complaint.comment}</Text> : null}
        <Text variant="caption" color="textMuted">
          {joinDetails(
            t('moderation.reports.sender', { name: formatName(complaint.reporter) }),
            t('common.dateAndTime', { timestamp: complaint.createdAt }),
          )}
        </Text>
        {!complaint.isClosed && (
          <MutationButton
            label={t('moderation.reports.close')}
            routeKey="PUT /admin/reports/:reportId/closure"
            input={{ params: { reportId: complaint.id } }}
          />
        )}
      </Stack>
    </ListCard>
  );
}

export function ComplaintsSection() {
  const { t } = useTranslation();
  const [isClosed, setIsClosed] = useState(false);
  const [userId, setUserId] = useState<string>();
  const query = useApiList('GET /admin/reports', { query: { isClosed } });
  return (
    <ConsoleScreen title={t('moderation.reports.title')} isScrollable={false}>
      <PagedList
        query={query}
        header={
          <Tabs
            label={t('moderation.reports.title')}
            options={[
              { value: false, label: t('moderation.reports.open') },
              { value: true, label: t('moderation.reports.closed') },
            ]}
            value={isClosed}
            onChange={setIsClosed}
          />
        }
        renderItem={(complaint) => <ComplaintCard complaint={complaint} onOpenUser={setUserId} />}
        emptyState={
          <EmptyState
            icon={Flag}
            title={t('moderation.reports.empty')}
            message={t('moderation.reports.emptyHint')}
          />
        }
      />
      {userId ? <UserSheet userId={userId} onClose={() => setUserId(undefined)} /> : null}
    </ConsoleScreen>
  );
}
