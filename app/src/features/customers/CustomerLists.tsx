import type { CustomerSummary } from '@padel/core/contract/customers.ts';
import type { OrderSummary } from '@padel/core/contract/orders.ts';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ListQuery, Page } from '../../api/useApiList';
import { QueryPlaceholder } from '../../ui/feedback/QueryView';
import { EmptyState } from '../../ui/feedback/StateViews';
import { ListCard } from '../../ui/layout/List';
import { ShowMoreButton } from '../../ui/layout/ShowMoreButton';
import { createStyles } from '../../ui/theme';
import { CustomerRow, CustomerTableHeader, ClubOrderRow } from './CustomerRows';
import { useClubOrders } from './useClubOrders';
import { useCustomerSearch } from './useCustomerSearch';

type ResultListProps<Item> = {
  query: ListQuery<Page<Item>>;
  header?: ReactNode;
  emptyState: ReactElement;
  renderItem: (item: Item) => ReactElement;
};

function ResultList<Item extends { id: string }>({
  query,
  header,
  emptyState,
  renderItem,
}: ResultListProps<Item>) {
  const styles = useStyles();
  if (!query.data) return <QueryPlaceholder query={query} />;
  if (query.data.items.length === 0) return emptyState;
  return (
    <>
      <ListCard>
        {header}
        {query.data.items.map((item, index) => (
          <View key={item.id} style={(index > 0 || Boolean(header)) && styles.separated}>
            {renderItem(item)}
          </View>
        ))}
      </ListCard>
      <ShowMoreButton query={query} variant="secondary" />
    </>
  );
}

type CustomerListProps = {
  clubId: string;
  text: string | undefined;
  isBanned?: true;
  isTable?: boolean;
  selectedId?: string;
  excludedId?: string;
  onSelect: (customer: CustomerSummary) => unknown;
};

export function CustomerList({
  clubId,
  text,
  isBanned,
  isTable,
  selectedId,
  excludedId,
  onSelect,
}: CustomerListProps) {
  const { t } = useTranslation();
  const query = useCustomerSearch(clubId, { text, isBanned });
  const data = query.data && {
    ...query.data,
    items: query.data.items.filter(({ id }) => id !== excludedId),
  };
  const filter = isBanned ? 'banned' : 'all';
  const emptyKey = `customers.empty.${text || excludedId ? 'search' : filter}` as const;
  return (
    <ResultList
      query={{ ...query, data }}
      header={isTable && <CustomerTableHeader />}
      emptyState={
        <EmptyState
          icon={text ? SearchX : Users}
          title={t(`${emptyKey}.title`)}
          message={t(`${emptyKey}.hint`)}
        />
      }
      renderItem={(customer) => (
        <CustomerRow
          isInTable={isTable}
          customer={customer}
          isHighlighted={customer.id === selectedId}
          onPress={() => onSelect(customer)}
        />
      )}
    />
  );
}

type ClubOrderListProps = {
  clubId: string;
  filter: 'unpaid' | 'overpaid' | 'cancelledLate';
  selectedId: string | undefined;
  onSelect: (order: OrderSummary) => void;
};

export function ClubOrderList({ clubId, filter, selectedId, onSelect }: ClubOrderListProps) {
  const { t } = useTranslation();
  const query = useClubOrders(
    clubId,
    filter === 'cancelledLate' ? { isCancelledLate: true } : { balanceStatus: filter },
  );
  const emptyKey = `customers.empty.${filter}` as const;
  return (
    <ResultList
      query={query}
      emptyState={
        <EmptyState
          icon={CircleCheck}
          title={t(`${emptyKey}.title`)}
          message={t(`${emptyKey}.hint`)}
        />
      }
      renderItem={(order) => (
        <ClubOrderRow
          order={order}
          isHighlighted={order.id === selectedId}
          onPress={() => onSelect(order)}
        />
      )}
    />
  );
}

const useStyles = createStyles((colors) => ({
  separated: { borderTopWidth: 1, borderColor: colors.border },
}));
