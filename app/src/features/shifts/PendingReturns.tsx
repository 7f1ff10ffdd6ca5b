import type { OrderSummary } from '@padel/core/contract/orderViews.ts';
import { sumAmounts } from '@padel/core/domain/billing/ledger.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useClubOrders } from '../../api/useClubOrders';
import { formatCustomerName, getCustomerContact } from '../../components/texts/customerText';
import { describeOrderSubject } from '../../components/texts/orderText';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { createStyles, RADIUS } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';
import { isDeskReturn } from '../orders/desk/deskTransfers';

const MAX_ORDER_COUNT = 3;

function sumDeskReturns({ pendingReturns }: OrderSummary): number {
  return sumAmounts(pendingReturns.filter(isDeskReturn));
}

type PendingReturnsProps = { clubId: string; onOpenOrder: (orderId: string) => void };

/** The money that the desk still has to hand back. */
export function PendingReturns({ clubId, onOpenOrder }: PendingReturnsProps) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormat();
  const styles = useStyles();
  const overpaidOrders = useClubOrders(clubId, { balanceStatus: 'overpaid' }).data?.items ?? [];
  const orders = overpaidOrders.filter((order) => sumDeskReturns(order) > 0);
  if (orders.length === 0) return null;
  return (
    <Stack padding={12} style={styles.notice}>
      {orders.slice(0, MAX_ORDER_COUNT).map((order) => (
        <Row key={order.id} isWrapping>
          <Row style={styles.summary}>
            <Icon icon={Undo2} color="warning" />
            <Stack gap={0} isFlexible>
              <Text variant="bodyStrong" color="warning">
                {t('shifts.moneyToReturn', { amountTetri: sumDeskReturns(order) })}
              </Text>
              <Text variant="caption" color="warning">
                {joinDetails(
                  formatCustomerName(t, getCustomerContact(order)),
                  describeOrderSubject(t, order),
                  formatDayAndTime(order.startsAt),
                )}
              </Text>
            </Stack>
          </Row>
          <Button label={t('shifts.recordReturn')} onPress={() => onOpenOrder(order.id)} />
        </Row>
      ))}
      {orders.length > MAX_ORDER_COUNT && (
        <Text variant="caption" color="warning">
          {t('shifts.moreReturns')}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  notice: { borderRadius: RADIUS.control, backgroundColor: colors.warningSubtle },
  summary: { flexGrow: 1, flexBasis: 240 },
}));
