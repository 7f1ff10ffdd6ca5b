import type { OrderSummary } from '@padel/core/contract/orderViews.ts';
import { CUSTOMER_FILTERS } from '@padel/core/domain/customers.ts';
import { parseEnum } from '@padel/core/enums.ts';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useClubPermissions } from '../../api/useClubPermissions';
import { useOrder } from '../../api/useOrder';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useParamsUpdater } from '../../screenPaths/useAppNavigation';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/fields/TextField';
import { useSearchField } from '../../ui/fields/useSearchField';
import { ConsoleScreen } from '../../ui/layout/ConsoleScreen';
import { Row } from '../../ui/layout/Layout';
import { Heading } from '../../ui/Text';
import { useIsWide } from '../../ui/theme';
import { OrderPanel } from '../orders/desk/OrderPanel';
import { AddCustomerButton } from './AddCustomerButton';
import { CustomerFilters, type ListFilter } from './CustomerFilters';
import { FilteredCustomers, LateCancellationList } from './CustomerLists';
import { CustomerOrders } from './panel/CustomerOrders';
import { CustomerPanel } from './panel/CustomerPanel';
import { WriteOffButton } from './WriteOffButton';

/** The table's columns fit beside an open panel from this width on. */
const TABLE_MIN_WINDOW_WIDTH = 1240;

type Params = ScreenProps<'ClubConsole'>;

function toCalendarParams({ id, kind, date }: OrderSummary) {
  const bookingId = kind === 'booking' ? id : undefined;
  return { section: 'calendar', date, bookingId, orderId: undefined, customerId: undefined };
}

function SelectedOrderPanel({ clubId, orderId }: { clubId: string; orderId: string }) {
  const { t } = useTranslation();
  const updateParams = useParamsUpdater<Params>();
  const query = useOrder(orderId, clubId);
  const order = query.data;
  // The calendar opens a cancelled booking, but no cancelled lesson or tournament.
  const isInCalendar = order?.kind === 'booking' || order?.status !== 'cancelled';
  return (
    <OrderPanel clubId={clubId} query={query} onClose={() => updateParams({ orderId: undefined })}>
      {order && isInCalendar && (
        <Button
          icon={CalendarDays}
          label={t('customers.openInCalendar')}
          onPress={() => updateParams(toCalendarParams(order))}
        />
      )}
    </OrderPanel>
  );
}

export function CustomersSection({ clubId, customerId, customerFilter, orderId }: Params) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const isTable = useWindowDimensions().width >= TABLE_MIN_WINDOW_WIDTH;
  const updateParams = useParamsUpdater<Params>();
  const [filter, setFilter] = useState<ListFilter>(
    parseEnum(CUSTOMER_FILTERS, customerFilter) ?? 'all',
  );
  // Only the calendar's search button links to all customers.
  const [isSearchRequested] = useState(customerFilter === 'all');
  // A link's filter applies to one visit.
  useEffect(() => {
    if (customerFilter) updateParams({ customerFilter: undefined });
  });
  const { searchText, searchField } = useSearchField(t('customers.search'));
  const hasPermission = useClubPermissions(clubId);

  function changeText(text: string) {
    searchField.onChange(text);
    setFilter('all');
  }

  function changeFilter(newFilter: ListFilter) {
    searchField.onChange('');
    setFilter(newFilter);
  }
  const openCustomer = ({ id }: { id: string }) =>
    updateParams({ customerId: id, orderId: undefined });
  const orderList = {
    selectedId: orderId,
    onSelect: ({ id }: { id: string }) => updateParams({ orderId: id, customerId: undefined }),
  };
  const openFoundOrder = (order: OrderSummary) =>
    order.kind === 'booking' ? updateParams(toCalendarParams(order)) : orderList.onSelect(order);
  const addButton = <AddCustomerButton clubId={clubId} onAdded={openCustomer} />;
  const wideHeader = (
    <Row style={styles.header}>
      <Heading level={1} variant="largeTitle" isFlexible>
        {t('customers.title')}
      </Heading>
      {addButton}
    </Row>
  );
  return (
    <Row gap={0} align="stretch" isFlexible>
      <ConsoleScreen
        title={t('customers.title')}
        header={isWide ? wideHeader : undefined}
        actions={addButton}
        onBack={isWide ? null : () => updateParams({ section: 'calendar' })}
        isFullWidth={isWide}
      >
        <TextField
          {...searchField}
          onChange={changeText}
          placeholder={t('customers.searchPlaceholder')}
          autoFocus={(isWide || isSearchRequested) && !customerId && !orderId}
        />
        <CustomerFilters clubId={clubId} value={filter} onChange={changeFilter} />
        {filter === 'owing' && hasPermission('waiveCharges') && (
          <Row justify="flex-end">
            <WriteOffButton clubId={clubId} />
          </Row>
        )}
        {filter === 'cancelledLate' ? (
          <LateCancellationList {...orderList} clubId={clubId} />
        ) : (
          <FilteredCustomers
            clubId={clubId}
            text={searchText}
            filter={filter}
            selectedId={customerId}
            isTable={isTable}
            orderList={orderList}
            renderOnlyMatch={({ id }) =>
              !customerId && (
                <CustomerOrders clubId={clubId} customerId={id} onOpenOrder={openFoundOrder} />
              )
            }
            onSelect={openCustomer}
          />
        )}
      </ConsoleScreen>
      {orderId ? <SelectedOrderPanel key={orderId} clubId={clubId} orderId={orderId} /> : null}
      {customerId && !orderId ? (
        <CustomerPanel
          key={customerId}
          clubId={clubId}
          customerId={customerId}
          onOpenOrder={({ id }) => updateParams({ orderId: id })}
          onClose={() => updateParams({ customerId: undefined })}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 16, paddingTop: 12, paddingBottom: 4 },
});
