import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/Button';
import { Sheet } from '../../ui/overlays/Sheet';
import { ActivityList } from './ActivityList';
import { AnnouncementButton } from './AnnouncementButton';
import { CallList } from './CallList';
import { CountBadge } from './CountBadge';
import { type ActivityProps, useActivity } from './useActivity';

/** Opens the activity in a sheet, where its column does not fit. Its count includes the customers to call. */
export function ActivityButton({ day, onOpenOrder }: ActivityProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { query, callQuery, unreadCount, markRead } = useActivity(day.clubId);
  const itemCount = unreadCount + (callQuery.data?.uncalledCount ?? 0);

  function closeSheet() {
    setIsOpen(false);
    markRead();
  }
  return (
    <View>
      <IconButton
        icon={Bell}
        label={itemCount > 0 ? t('activity.open', { itemCount }) : t('activity.title')}
        isOutlined
        onPress={() => setIsOpen(true)}
      />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={itemCount} />
      </View>
      {isOpen && (
        <Sheet
          title={t('activity.title')}
          footer={<AnnouncementButton day={day} />}
          onClose={closeSheet}
        >
          <View style={styles.lists}>
            <CallList clubId={day.clubId} query={callQuery} />
            <ActivityList
              query={query}
              onOpenItem={({ order }) => {
                closeSheet();
                onOpenOrder(order);
              }}
            />
          </View>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -6, right: 0, pointerEvents: 'none' },
  lists: { marginHorizontal: -16 },
});
