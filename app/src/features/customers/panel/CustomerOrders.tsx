import type { OrderSummary } from '@padel/core/contract/orderViews.ts';
import { sumAmounts } from '@padel/core/domain/billing/ledger.ts';
import { buildProductCharge } from '@padel/core/domain/billing/products.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useClubOrders } from '../../../api/useClubOrders';
import { describeOrderStatus } from '../../../components/texts/calendarEntryText';
import { describeOrderSubject, formatProductLine } from '../../../components/texts/orderText';
import { QueryView } from '../../../ui/feedback/QueryView';
import { Row, Section } from '../../../ui/layout/Layout';
import { ListCard, ListRow } from '../../../ui/layout/List';
import { ShowMoreButton } from '../../../ui/layout/ShowMoreButton';
import { Text } from '../../../ui/Text';
import { TONES } from '../../../ui/theme';
import { useFormat } from '../../../ui/useFormat';

const PAGE_SIZE = 4;

function CustomerOrderRow({ order, onPress }: { order: OrderSummary; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatDayAndTimeRange, formatPrice } = useFormat();
  const { status, tone } = describeOrderStatus(t, order);
  const priceTetri = order.priceTetri + sumAmounts(order.products.map(buildProductCharge));
  return (
    <ListRow
      label={formatDayAndTimeRange(order)}
      isStrong
      badge={
        <Row justify="space-between" isWrapping style={styles.summary}>
          <Text variant="caption" color="textMuted">
            {joinDetails(
              describeOrderSubject(t, order),
              ...order.products.map(formatProductLine),
              formatPrice(priceTetri),
            )}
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

/** Two lists, so that the far weeks of a series hide neither the next game nor the last one. */
export function CustomerOrders({ clubId, customerId, onOpenOrder }: CustomerOrdersProps) {
  const { t } = useTranslation();
  const filter = { customerId, isSale: false, limit: PAGE_SIZE };
  const comingQuery = useClubOrders(clubId, { ...filter, hasEnded: false });
  const pastQuery = useClubOrders(clubId, { ...filter, hasEnded: true });
  const lists = [
    { title: t('customers.comingOrders'), query: comingQuery },
    { title: t('customers.pastOrders'), query: pastQuery },
  ].filter(({ query }) => query.data?.items.length !== 0);
  if (lists.length === 0) return <Text color="textMuted">{t('customers.noOrders')}</Text>;
  return lists.map(({ title, query }) => (
    <Section key={title} title={title}>
      <QueryView query={query} cardCount={1}>
        {({ items }) => (
          <ListCard role="group" aria-label={title}>
            {items.map((order) => (
              <CustomerOrderRow key={order.id} order={order} onPress={() => onOpenOrder(order)} />
            ))}
            <ShowMoreButton query={query} />
          </ListCard>
        )}
      </QueryView>
    </Section>
  ));
}

const styles = StyleSheet.create({ summary: { rowGap: 0 } });
