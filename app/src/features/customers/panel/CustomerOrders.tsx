import type { OrderSummary } from '@padel/core/contract/orders.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useClubOrders } from '../../../api/useClubOrders';
import { describeOrderStatus } from '../../../components/calendarEntryText';
import { describeOrderSubject } from '../../../components/orderText';
import { QueryView } from '../../../ui/feedback/QueryView';
import { Row, Section } from '../../../ui/layout/Layout';
import { ListCard, ListRow } from '../../../ui/layout/List';
import { ShowMoreButton } from '../../../ui/layout/ShowMoreButton';
import { Text } from '../../../ui/Text';
import { TONES } from '../../../ui/theme';
import { useFormat } from '../../../ui/useFormat';

const PAGE_SIZE = 5;

function CustomerOrderRow({ order, onPress }: { order: OrderSummary; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatDayAndTimeRange, formatPrice } = useFormat();
  const { status, tone } = describeOrderStatus(t, order);
  return (
    <ListRow
      label={formatDayAndTimeRange(order)}
      isStrong
      badge={
        <Row justify="space-between" isWrapping style={styles.summary}>
          <Text variant="caption" color="textMuted">
            {joinDetails(describeOrderSubject(t, order), formatPrice(order.priceTetri))}
          </Text>
          <Text variant="captionStrong" color={TONES[tone].color}>
            {status}
          </Text>
        </Row>
      }
      onPress={onPress}
    />
  );
}

type CustomerOrdersProps = {
  clubId: string;
  customerId: string;
  onOpenOrder: (order: OrderSummary) => void;
};

export function CustomerOrders({ clubId, customerId, onOpenOrder }: CustomerOrdersProps) {
  const { t } = useTranslation();
  const query = useClubOrders(clubId, { customerId, isSale: false, limit: PAGE_SIZE });
  return (
    <Section title={t('customers.orders')}>
      <QueryView query={query} cardCount={1}>
        {({ items }) =>
          items.length === 0 ? (
            <Text color="textMuted">{t('customers.noOrders')}</Text>
          ) : (
            <ListCard role="group" aria-label={t('customers.orders')}>
              {items.map((order) => (
                <CustomerOrderRow key={order.id} order={order} onPress={() => onOpenOrder(order)} />
              ))}
              <ShowMoreButton query={query} />
            </ListCard>
          )
        }
      </QueryView>
    </Section>
  );
}

const styles = StyleSheet.create({ summary: { rowGap: 0 } });
