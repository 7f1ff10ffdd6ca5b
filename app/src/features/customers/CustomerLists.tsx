import type { CustomerSummary } from '@padel/core/contract/customers.ts';
import type { OrderSummary } from '@padel/core/contract/orderViews.ts';
import type { CustomerFilter } from '@padel/core/domain/customers.ts';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type ListQuery, type Page, useApiList } from '../../api/useApiList';
import { useClubOrders } from '../../api/useClubOrders';
import { Notice } from '../../ui/feedback/Notice';
import { QueryPlaceholder } from '../../ui/feedback/QueryView';
import { EmptyState } from '../../ui/feedback/StateViews';
import { Section } from '../../ui/layout/Layout';
import { ListCard } from '../../ui/layout/List';
import { ShowMoreButton } from '../../ui/layout/ShowMoreButton';
import { createStyles } from '../../ui/theme';
import { ClubOrderRow } from './rows/ClubOrderRow';
import { CustomerTableHeader } from './rows/CustomerColumns';
import { CustomerRow } from './rows/CustomerRow';

const PAGE_SIZE = 20;

type ResultListProps<Item> = {
  query: ListQuery<Page<Item>>;
  header?: ReactNode;
  footer?: ReactNode;
  emptyState?: ReactNode;
  renderItem: (item: Item) => ReactElement;
};

function ResultList<Item extends { id: string }>({
  query,
  header,
  footer,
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
      {footer}
    </>
  );
}

type CustomerListProps = {
  clubId: string;
  text: string | undefined;
  filter?: CustomerFilter;
  /** Set if another list follows, which the empty state would contradict. */
  isEmptyStateHidden?: boolean;
  isTable?: boolean;
  selectedId?: string;
  excludedId?: string;
  /** Follows the list if `text` matches exactly one customer. */
  renderOnlyMatch?: (customer: CustomerSummary) => ReactNode;
  onSelect: (customer: CustomerSummary) => unknown;
};

export function CustomerList({
  clubId,
  text,
  filter = 'all',
  isEmptyStateHidden,
  isTable,
  selectedId,
  excludedId,
  renderOnlyMatch,
  onSelect,
}: CustomerListProps) {
  const { t } = useTranslation();
  const query = useApiList('POST /clubs/:clubId/customer-searches', {
    params: { clubId },
    query: { limit: PAGE_SIZE },
    body: { text, filter },
  });
  const data = query.data && {
    ...query.data,
    items: query.data.items.filter(({ id }) => id !== excludedId),
  };
  const onlyMatch = text && data?.items.length === 1 ? data.items[0] : undefined;
  const emptyKey = `customers.empty.${text || excludedId ? 'search' : filter}` as const;
  return (
    <ResultList
      query={{ ...query, data }}
      header={isTable && <CustomerTableHeader />}
      footer={onlyMatch && renderOnlyMatch?.(onlyMatch)}
      emptyState={
        !isEmptyStateHidden && (
          <EmptyState
            icon={text ? SearchX : Users}
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.hint`)}
          />
        )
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

type OrderListProps = { selectedId: string | undefined; onSelect: (order: OrderSummary) => void };

function OrderList({
  selectedId,
  onSelect,
  ...list
}: OrderListProps & Pick<ResultListProps<OrderSummary>, 'query' | 'emptyState'>) {
  return (
    <ResultList
      {...list}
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

export function LateCancellationList({ clubId, ...list }: OrderListProps & { clubId: string }) {
  const { t } = useTranslation();
  return (
    <OrderList
      {...list}
      query={useClubOrders(clubId, { isCancelledLate: true })}
      emptyState={
        <EmptyState
          icon={CircleCheck}
          title={t('customers.empty.cancelledLate.title')}
          message={t('customers.empty.cancelledLate.hint')}
        />
      }
    />
  );
}

const BALANCE_STATUSES: Partial<Record<CustomerFilter, 'unpaid' | 'overpaid'>> = {
  owing: 'unpaid',
  owed: 'overpaid',
};

/** A student whose lesson a coach entered has no record at the club, so their open orders follow the records. */
export function FilteredCustomers({
  orderList,
  ...list
}: CustomerListProps & { filter: CustomerFilter; orderList: OrderListProps }) {
  const { t } = useTranslation();
  const balanceStatus = BALANCE_STATUSES[list.filter];
  const lessons = useClubOrders(
    list.clubId,
    balanceStatus ? { balanceStatus, isCoachCustomer: true } : null,
  );
  const hasLessons = Boolean(lessons.data?.items.length);
  return (
    <>
      <CustomerList {...list} isEmptyStateHidden={hasLessons} />
      {list.filter === 'banned' && <Notice message={t('customers.unlistedBans')} />}
      {hasLessons && (
        <Section title={t('customers.coachStudents')}>
          <OrderList {...orderList} query={lessons} />
        </Section>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  separated: { borderTopWidth: 1, borderColor: colors.border },
}));
