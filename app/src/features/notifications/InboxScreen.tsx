import type { Notification } from '@padel/core/contract/notifications.ts';
import { NOTIFICATION_CATEGORIES, parseEnum } from '@padel/core/enums.ts';
import { useIsFocused, useLinkTo } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Settings from 'lucide-react-native/icons/settings';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { callApi } from '../../api/client';
import { useApiList } from '../../api/useApiList';
import { refreshQueries } from '../../api/useApiQuery';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { useLanguage } from '../../state/language';
import { Badge } from '../../ui/Badge';
import { IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/feedback/StateViews';
import { Icon } from '../../ui/Icon';
import { Card, Row, Stack } from '../../ui/layout/Layout';
import { ListCard, ListRow } from '../../ui/layout/List';
import { PagedList } from '../../ui/layout/PagedList';
import { Screen } from '../../ui/layout/Screen';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useFormat } from '../../ui/useFormat';
import { CATEGORY_ICONS } from './categoryIcons';

function getNotificationIcon(type: string) {
  return CATEGORY_ICONS[parseEnum(NOTIFICATION_CATEGORIES, type.split('.')[0]) ?? 'account'];
}

function NotificationCard({
  notification: { type, title, body, path, createdAt, isRead },
}: {
  notification: Notification;
}) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormat();
  const openPath = useLinkTo();
  // Opening the inbox marks everything as read, but the badge stays for this visit.
  const [isNew] = useState(!isRead);
  return (
    <Touchable onPress={() => openPath(path)}>
      <Card>
        <Row gap={12} align="flex-start">
          <Icon icon={getNotificationIcon(type)} color={isNew ? 'primary' : 'textMuted'} />
          <Stack gap={4} isFlexible>
            <Text variant="bodyStrong">{title}</Text>
            <Text>{body}</Text>
            <Row justify="space-between">
              <Text variant="caption" color="textMuted">
                {formatDayAndTime(createdAt)}
              </Text>
              {isNew && <Badge label={t('notifications.new')} />}
            </Row>
          </Stack>
        </Row>
      </Card>
    </Touchable>
  );
}

export function InboxScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const language = useLanguage();
  const query = useApiList('GET /notifications', { query: { language } });
  const lastReadId = query.data?.items.find(({ isRead }) => !isRead)?.id;
  useEffect(() => {
    // After a failure the entries stay unread until the next visit.
    if (isFocused && lastReadId)
      callApi('PUT /notifications/read-marker', { body: { lastReadId } }).then(
        refreshQueries,
        () => {},
      );
  }, [isFocused, lastReadId]);

  return (
    <Screen
      title={t('notifications.title')}
      isScrollable={false}
      actions={
        <IconButton
          icon={Settings}
          label={t('settings.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      <PagedList
        query={query}
        header={
          <ListCard>
            <ListRow
              icon={BellRing}
              label={t('slotAlerts.title')}
              onPress={() => navigation.navigate('SlotAlerts')}
            />
          </ListCard>
        }
        renderItem={(notification) => <NotificationCard notification={notification} />}
        emptyState={
          <EmptyState
            icon={Bell}
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
