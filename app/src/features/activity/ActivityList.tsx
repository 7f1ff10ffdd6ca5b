import type { ActivityItem } from '@padel/core/contract/activity.ts';
import { getWallDate } from '@padel/core/domain/dates.ts';
import { formatTime, joinDetails } from '@padel/core/i18n/format.ts';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Plus from 'lucide-react-native/icons/plus';
import Upload from 'lucide-react-native/icons/upload';
import X from 'lucide-react-native/icons/x';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '../../api/account';
import { formatCustomerName, getCustomerContact } from '../../components/texts/customerText';
import { describeOrderSubject } from '../../components/texts/orderText';
import { Avatar } from '../../ui/Avatar';
import { QueryPlaceholder } from '../../ui/feedback/QueryView';
import { Row, Stack } from '../../ui/layout/Layout';
import { ShowMoreButton } from '../../ui/layout/ShowMoreButton';
import { StatusText } from '../../ui/StatusText';
import { Text } from '../../ui/Text';
import { createStyles, RADIUS } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useFormat } from '../../ui/useFormat';
import type { Activity } from './useActivity';

const ACTION_STYLES = {
  booked: { color: 'primary', icon: Plus },
  imported: { color: 'primary', icon: Upload },
  moved: { color: 'text', icon: ArrowRight },
  cancelled: { color: 'text', icon: X },
  cancelledLate: { color: 'danger', icon: ClockAlert },
} as const;

function useActionLabel({ action, order, previousStartsAt, previousCourtName }: ActivityItem) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormat();
  const formatStart = (timestamp: string) =>
    getWallDate(timestamp) === getWallDate(order.startsAt)
      ? formatTime(timestamp)
      : formatDayAndTime(timestamp);
  const source = previousStartsAt ? formatStart(previousStartsAt) : previousCourtName;
  return source ? t('activity.movedFrom', { source }) : t(`activity.actions.${action}`);
}

function ActivityRow({ item, onPress }: { item: ActivityItem; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormat();
  const styles = useStyles();
  const actionLabel = useActionLabel(item);
  const { action, order, orderCount, isUnread } = item;
  const isImport = action === 'imported';
  const countText = t('activity.orderCount', { count: orderCount });
  return (
    <Touchable role="link" onPress={onPress} style={[styles.row, isUnread && styles.unreadRow]}>
      {!isImport && (
        <View aria-hidden>
          <Avatar user={{ id: order.customerId, displayName: order.customerName }} size={32} />
        </View>
      )}
      <Stack gap={2} isFlexible>
        <Row gap={4} align="flex-start">
          <Text variant="bodyStrong" isFlexible>
            {isImport ? countText : formatCustomerName(t, getCustomerContact(order))}
          </Text>
          {isUnread && (
            <View role="img" aria-label={t('activity.unread')} style={styles.unreadMarker} />
          )}
          <Text variant="caption" color="textMuted" style={styles.time}>
            {formatTime(item.createdAt)}
          </Text>
        </Row>
        <StatusText {...ACTION_STYLES[action]} label={actionLabel} />
        {!isImport && (
          <Text variant="caption" color="textMuted">
            {joinDetails(
              formatDayAndTime(order.startsAt),
              describeOrderSubject(t, order),
              orderCount > 1 && countText,
            )}
          </Text>
        )}
      </Stack>
    </Touchable>
  );
}

type ActivityListProps = { query: Activity['query']; onOpenItem: (item: ActivityItem) => void };

export function ActivityList({ query, onOpenItem }: ActivityListProps) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const styles = useStyles();
  const today = useToday();
  const items = query.data?.items;
  if (!items?.length) {
    return (
      <Stack padding={12}>
        {items ? (
          <Text variant="caption" color="textMuted">
            {t('activity.empty')}
          </Text>
        ) : (
          <QueryPlaceholder query={query} cardCount={2} />
        )}
      </Stack>
    );
  }
  const dates = items.map(({ createdAt }) => getWallDate(createdAt));
  return (
    <View>
      {items.map((item, index) => (
        <Fragment key={item.id}>
          {dates[index] !== (dates[index - 1] ?? today) && (
            <Text variant="captionStrong" color="textMuted" style={styles.date}>
              {formatDay(getWallDate(item.createdAt))}
            </Text>
          )}
          <ActivityRow item={item} onPress={() => onOpenItem(item)} />
        </Fragment>
      ))}
      <ShowMoreButton query={query} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', gap: 8, padding: 12, borderTopWidth: 1, borderColor: colors.border },
  unreadRow: { backgroundColor: colors.primarySubtle },
  unreadMarker: {
    marginTop: 7,
    padding: 3,
    borderRadius: RADIUS.round,
    backgroundColor: colors.primary,
  },
  time: { flexShrink: 0, lineHeight: 21 },
  date: { paddingHorizontal: 12, paddingVertical: 4, backgroundColor: colors.background },
}));
