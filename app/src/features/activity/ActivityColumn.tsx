import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { IconButton } from '../../ui/Button';
import { Card, Row, Stack } from '../../ui/layout/Layout';
import { Heading } from '../../ui/Text';
import { ActivityList } from './ActivityList';
import { AnnouncementButton } from './AnnouncementButton';
import { CallList } from './CallList';
import { CountBadge } from './CountBadge';
import { type ActivityProps, useActivity } from './useActivity';

export function ActivityColumn({ day, onOpenOrder }: ActivityProps) {
  const { t } = useTranslation();
  const { query, callQuery, unreadCount, markRead } = useActivity(day.clubId);
  return (
    <Card role="region" aria-label={t('activity.title')} gap={0} padding={0} style={styles.column}>
      <Row style={styles.header}>
        <Row isFlexible>
          <Heading>{t('activity.title')}</Heading>
          <CountBadge count={unreadCount} />
        </Row>
        {unreadCount > 0 && (
          <IconButton
            icon={CheckCheck}
            color="primary"
            label={t('activity.markRead')}
            onPress={() => markRead()}
          />
        )}
      </Row>
      <ScrollView>
        <CallList clubId={day.clubId} query={callQuery} />
        <ActivityList
          query={query}
          onOpenItem={(item) => {
            markRead(item);
            onOpenOrder(item.order);
          }}
        />
      </ScrollView>
      <Stack padding={8}>
        <AnnouncementButton day={day} />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { width: 272, marginLeft: -4, marginRight: 16, marginBottom: 16 },
  header: { minHeight: 48, paddingLeft: 12 },
});
