import { joinDetails } from '@padel/core/i18n/format.ts';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useClubOrders } from '../../../api/useClubOrders';
import { formatCustomerName, getCustomerContact } from '../../../components/texts/customerText';
import { describeOrderSubject } from '../../../components/texts/orderText';
import { QueryView } from '../../../ui/feedback/QueryView';
import { EmptyState } from '../../../ui/feedback/StateViews';
import { ListCard, ListRow } from '../../../ui/layout/List';
import { ShowMoreButton } from '../../../ui/layout/ShowMoreButton';
import { Text } from '../../../ui/Text';
import { useFormat } from '../../../ui/useFormat';

const PAGE_SIZE = 8;

export function RecentSales({
  clubId,
  onSelect,
}: {
  clubId: string;
  onSelect: (orderId: string) => void;
}) {
  const { t } = useTranslation();
  const { formatDayAndTime, formatPrice } = useFormat();
  const query = useClubOrders(clubId, { isSale: true, limit: PAGE_SIZE });
  if (query.data?.items.length === 0)
    return <EmptyState icon={ShoppingBag} title={t('sales.empty')} />;
  return (
    <QueryView query={query} cardCount={2}>
      {({ items }) => (
        <ListCard>
          {items.map((sale) => (
            <ListRow
              key={sale.id}
              label={describeOrderSubject(t, sale)}
              description={joinDetails(
                sale.status === 'cancelled' && t('bookings.statuses.cancelled'),
                formatDayAndTime(sale.startsAt),
                formatCustomerName(t, getCustomerContact(sale)),
              )}
              trailing={
                <Text variant="bodyStrong" style={styles.amount}>
                  {formatPrice(sale.totalTetri)}
                </Text>
              }
              onPress={() => onSelect(sale.id)}
            />
          ))}
          <ShowMoreButton query={query} />
        </ListCard>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ amount: { flexShrink: 0 } });
