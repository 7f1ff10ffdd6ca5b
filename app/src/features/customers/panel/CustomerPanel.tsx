import type { Customer } from '@padel/core/contract/customers.ts';
import type { OrderSummary } from '@padel/core/contract/orders.ts';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClubPermissions } from '../../../api/useClubPermissions';
import { useCustomer } from '../../../api/useCustomer';
import { formatCustomerName } from '../../../components/customerText';
import { PhoneLink } from '../../../components/PhoneLink';
import { Avatar } from '../../../ui/Avatar';
import { Badge } from '../../../ui/Badge';
import { IconButton } from '../../../ui/Button';
import { Notice } from '../../../ui/feedback/Notice';
import { QueryPlaceholder } from '../../../ui/feedback/QueryView';
import { Row, Stack } from '../../../ui/layout/Layout';
import { SidePanel } from '../../../ui/layout/SidePanel';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { Text } from '../../../ui/Text';
import { type ColorName, createStyles, RADIUS } from '../../../ui/theme';
import { useFormat } from '../../../ui/useFormat';
import { StaffNote } from '../../orders/desk/StaffNote';
import { useClubOrders } from '../useClubOrders';
import { CustomerControls } from './CustomerControls';
import { CustomerOrders } from './CustomerOrders';
import { EditCustomerSheet } from './EditCustomerSheet';

function Figure({
  label,
  value,
  color,
}: {
  label: string;
  value: string | number;
  color?: ColorName;
}) {
  const styles = useStyles();
  return (
    <Stack gap={0} style={styles.figure}>
      <Text variant="title" color={color}>
        {value}
      </Text>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Stack>
  );
}

function CustomerFigures({ customer }: { customer: Customer }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const styles = useStyles();
  const { visitCount, noShowCount, unpaidTetri, overpaidTetri } = customer;
  return (
    <Row gap={12} padding={12} isWrapping style={styles.figures}>
      <Figure label={t('customers.visits')} value={visitCount} />
      <Figure label={t('customers.noShows')} value={noShowCount} />
      <Figure
        label={t('customers.filters.unpaid')}
        value={formatPrice(unpaidTetri)}
        color={unpaidTetri > 0 ? 'danger' : 'text'}
      />
      {overpaidTetri > 0 && (
        <Figure
          label={t('customers.filters.overpaid')}
          value={formatPrice(overpaidTetri)}
          color="warning"
        />
      )}
    </Row>
  );
}

type CustomerPanelProps = {
  clubId: string;
  customerId: string;
  onOpenOrder: (order: OrderSummary) => void;
  onClose: () => void;
};

export function CustomerPanel({ clubId, customerId, onOpenOrder, onClose }: CustomerPanelProps) {
  const { t } = useTranslation();
  const hasPermission = useClubPermissions(clubId);
  const [isEditing, setIsEditing] = useState(false);
  const query = useCustomer(clubId, customerId);
  const customer = query.data;
  const unpaidOrder = useClubOrders(
    clubId,
    customer?.unpaidTetri ? { customerId, balanceStatus: 'unpaid', limit: 1 } : null,
  ).data?.items[0];
  if (!customer)
    return (
      <SidePanel title={t('customers.open')} onClose={onClose}>
        <QueryPlaceholder query={query} cardCount={2} />
      </SidePanel>
    );

  const { name, phone, note, isLinked, isBanned } = customer;
  const isErased = name === null && phone === null;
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
        unpaidOrder && (
          <PrimaryAction
            label={t('customers.collect', {
              dueTetri: unpaidOrder.dueTetri,
              date: unpaidOrder.date,
            })}
            onPress={() => onOpenOrder(unpaidOrder)}
          />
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
      <CustomerOrders clubId={clubId} customerId={customerId} onOpenOrder={onOpenOrder} />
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

const useStyles = createStyles((colors) => ({
  figures: {
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  figure: { flexGrow: 1, maxWidth: '100%' },
}));
