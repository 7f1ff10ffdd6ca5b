import Ban from 'lucide-react-native/icons/ban';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClubPermissions } from '../../../api/useClubPermissions';
import { useCustomer } from '../../../api/useCustomer';
import { useOfferings } from '../../../api/useOfferings';
import { PhoneLink } from '../../../components/PhoneLink';
import { formatCustomerName } from '../../../components/texts/customerText';
import type { ScreenProps } from '../../../screenPaths/screenParams';
import { useParamsUpdater } from '../../../screenPaths/useAppNavigation';
import { Avatar } from '../../../ui/Avatar';
import { Badge } from '../../../ui/Badge';
import { Button, IconButton } from '../../../ui/Button';
import { Notice } from '../../../ui/feedback/Notice';
import { QueryPlaceholder } from '../../../ui/feedback/QueryView';
import { ButtonRow } from '../../../ui/layout/ButtonRow';
import { Row } from '../../../ui/layout/Layout';
import { SidePanel } from '../../../ui/layout/SidePanel';
import { CustomerCredit, LinkConfirmationNotice } from '../../credit/CustomerCredit';
import { SellCreditButton } from '../../credit/SellCreditButton';
import { CollectDebtButton } from '../../orders/desk/CollectDebtButton';
import { StaffNote } from '../../orders/desk/StaffNote';
import { CustomerControls } from './CustomerControls';
import { CustomerDebt } from './CustomerDebt';
import { CustomerFigures } from './CustomerFigures';
import { CustomerMoney } from './CustomerMoney';
import { CustomerOrders } from './CustomerOrders';
import { CustomerOverpayment } from './CustomerOverpayment';
import { EditCustomerSheet } from './EditCustomerSheet';

type CustomerPanelProps = {
  clubId: string;
  customerId: string;
  onOpenOrder: (order: { id: string }) => void;
  onClose: () => void;
};

export function CustomerPanel({ clubId, customerId, onOpenOrder, onClose }: CustomerPanelProps) {
  const { t } = useTranslation();
  const hasPermission = useClubPermissions(clubId);
  const [isEditing, setIsEditing] = useState(false);
  const query = useCustomer(clubId, customerId);
  const customer = query.data;
  const creditPackages = useOfferings(clubId).data?.creditPackages ?? [];
  const updateParams = useParamsUpdater<ScreenProps<'ClubConsole'>>();
  if (!customer)
    return (
      <SidePanel title={t('customers.open')} onClose={onClose}>
        <QueryPlaceholder query={query} cardCount={2} />
      </SidePanel>
    );

  const { name, phone, note, isLinked, isBanned, unpaidTetri, overpaidTetri } = customer;
  const isErased = name === null && phone === null;
  const canBook = Boolean(name) && !isBanned;
  const canSellCredit = canBook && (creditPackages.length > 0 || customer.creditTetri > 0);
  return (
    <SidePanel
      title={formatCustomerName(t, customer)}
      subtitle={isErased ? undefined : t(isLinked ? 'customers.linked' : 'customers.unlinked')}
      leading={<Avatar user={{ id: customerId, displayName: name }} size={48} />}
      actions={
        !isErased && (
          <IconButton icon={Pencil} label={t('calendar.edit')} onPress={() => setIsEditing(true)} />
        )
      }
      footer={
        (canBook || unpaidTetri > 0) && (
          <ButtonRow>
            {canBook && (
              <Button
                icon={CalendarPlus}
                label={t('customers.book')}
                onPress={() =>
                  updateParams({
                    section: 'calendar',
                    bookingId: undefined,
                    newBookingCustomerId: customerId,
                  })
                }
              />
            )}
            {canSellCredit && (
              <SellCreditButton
                clubId={clubId}
                customer={customer}
                creditPackages={creditPackages}
              />
            )}
            {unpaidTetri > 0 && (
              <CollectDebtButton
                clubId={clubId}
                customer={customer}
                variant="primary"
                label={t('debts.collectAmount', { amountTetri: unpaidTetri })}
              />
            )}
          </ButtonRow>
        )
      }
      onClose={onClose}
    >
      {phone ? (
        <Row justify="space-between" isWrapping>
          <PhoneLink phone={phone} />
          {isBanned && <Badge tone="danger" icon={Ban} label={t('customers.banned')} />}
        </Row>
      ) : null}
      {isErased && <Notice message={t('customers.deletedHint')} />}
      <CustomerFigures customer={customer} />
      <StaffNote note={note} />
      {unpaidTetri > 0 && <CustomerDebt clubId={clubId} customer={customer} />}
      {overpaidTetri + customer.shareReturnTetri > 0 && (
        <CustomerOverpayment clubId={clubId} customer={customer} onOpenOrder={onOpenOrder} />
      )}
      {customer.needsLinkConfirmation && (
        <LinkConfirmationNotice clubId={clubId} customer={customer} />
      )}
      <CustomerOrders clubId={clubId} customerId={customerId} onOpenOrder={onOpenOrder} />
      <CustomerCredit clubId={clubId} customer={customer} onOpenOrder={onOpenOrder} />
      <CustomerMoney clubId={clubId} customerId={customerId} onOpenOrder={onOpenOrder} />
      {!isErased && hasPermission('manageCustomers') && (
        <CustomerControls clubId={clubId} customer={customer} />
      )}
      {isEditing && (
        <EditCustomerSheet
          clubId={clubId}
          customer={customer}
          onClose={() => setIsEditing(false)}
        />
      )}
    </SidePanel>
  );
}
