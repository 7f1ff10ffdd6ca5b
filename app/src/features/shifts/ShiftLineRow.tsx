import type { ShiftLine } from '@padel/core/contract/shifts.ts';
import { getWallDate } from '@padel/core/domain/dates.ts';
import { isSaleKind } from '@padel/core/domain/orders.ts';
import { formatTime, joinDetails } from '@padel/core/i18n/format.ts';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatCustomerName, getCustomerContact } from '../../components/texts/customerText';
import { describeOrderSubject } from '../../components/texts/orderText';
import { Avatar } from '../../ui/Avatar';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { createStyles, useIsWide } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useFormat } from '../../ui/useFormat';

const METHOD_ICONS = { cash: Banknote, terminal: CreditCard, transfer: Landmark };
const CAPTION = { variant: 'caption', color: 'textMuted' } as const;

export function ShiftTableHeader({ hasMethod }: { hasMethod: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row aria-hidden gap={12} style={styles.header}>
      <Text {...CAPTION} style={styles.timeColumn}>
        {t('shifts.columns.time')}
      </Text>
      <Text {...CAPTION} isFlexible>
        {t('customers.customer')}
      </Text>
      {hasMethod && (
        <Text {...CAPTION} style={styles.methodColumn}>
          {t('shifts.columns.method')}
        </Text>
      )}
      <Text {...CAPTION} style={styles.actorColumn}>
        {t('shifts.columns.actor')}
      </Text>
      <Text {...CAPTION} style={styles.amountColumn}>
        {t('desk.amount')}
      </Text>
    </Row>
  );
}

function useLineTexts({ kind, order, coach, detail, occurredAt }: ShiftLine) {
  const { t } = useTranslation();
  const { formatDayAndTime, formatName } = useFormat();
  const formatStart = (timestamp: string) =>
    getWallDate(timestamp) === getWallDate(occurredAt)
      ? formatTime(timestamp)
      : formatDayAndTime(timestamp);
  return {
    name: order
      ? formatCustomerName(t, getCustomerContact(order))
      : formatName({ displayName: coach?.displayName ?? null }),
    subject: joinDetails(
      kind !== 'payment' && t(`shifts.kinds.${kind}`),
      order && describeOrderSubject(t, order),
      order && !isSaleKind(order.kind) && formatStart(order.startsAt),
      detail,
    ),
  };
}

type ShiftLineRowProps = { line: ShiftLine; onOpenOrder: (orderId: string) => void };

export function ShiftLineRow({ line, onOpenOrder }: ShiftLineRowProps) {
  const { t } = useTranslation();
  const { formatName, formatPrice } = useFormat();
  const styles = useStyles();
  const { name, subject } = useLineTexts(line);
  const { order, method, amountTetri } = line;
  const color = amountTetri < 0 ? 'danger' : 'text';
  const time = formatTime(line.occurredAt);
  const actorName = formatName({ displayName: line.actorName });
  const methodName = method && t(`calendar.methods.${method}`);
  const amount = (
    <Text variant="bodyStrong" color={color} style={styles.amountColumn}>
      {formatPrice(amountTetri)}
    </Text>
  );
  const cells = useIsWide() ? (
    <>
      <Text {...CAPTION} style={styles.timeColumn}>
        {time}
      </Text>
      <View aria-hidden>
        <Avatar user={{ id: order?.customerId ?? line.coach?.id, displayName: name }} size={28} />
      </View>
      <Row gap={0} columnGap={12} isWrapping isFlexible>
        <Text variant="bodyStrong" style={styles.name}>
          {name}
        </Text>
        <Text variant="caption" color={color} style={styles.subject}>
          {subject}
        </Text>
      </Row>
      {method && (
        <Row gap={4} style={styles.methodColumn}>
          <Icon icon={METHOD_ICONS[method]} color="textMuted" size={16} />
          <Text variant="caption">{methodName}</Text>
        </Row>
      )}
      <Text {...CAPTION} style={styles.actorColumn}>
        {actorName}
      </Text>
      {amount}
    </>
  ) : (
    <Stack gap={2} isFlexible>
      <Row align="flex-start">
        <Text variant="bodyStrong" isFlexible>
          {name}
        </Text>
        {amount}
      </Row>
      <Text variant="caption" color={color}>
        {subject}
      </Text>
      <Text {...CAPTION}>{joinDetails(time, methodName, actorName)}</Text>
    </Stack>
  );
  if (!order) return <View style={styles.row}>{cells}</View>;
  return (
    <Touchable onPress={() => onOpenOrder(order.id)} style={styles.row}>
      {cells}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  header: { paddingHorizontal: 16, paddingVertical: 12 },
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 8,
    marginTop: -1,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  timeColumn: { width: 44 },
  name: { flexGrow: 1, flexBasis: 150 },
  subject: { flexGrow: 2, flexBasis: 170 },
  methodColumn: { width: 108 },
  actorColumn: { width: 108 },
  amountColumn: { minWidth: 76, flexShrink: 0, textAlign: 'right' },
}));
