import type { Customer } from '@padel/core/contract/customers.ts';
import { useTranslation } from 'react-i18next';
import { useClubPermissions } from '../../../api/useClubPermissions';
import { MutationButton } from '../../../components/MutationButton';
import { formatCustomerName } from '../../../components/texts/customerText';
import { DebtNotice } from '../../orders/desk/DebtNotice';

export function CustomerDebt({ clubId, customer }: { clubId: string; customer: Customer }) {
  const { t } = useTranslation();
  const hasPermission = useClubPermissions(clubId);
  const { id: customerId, unpaidTetri } = customer;
  return (
    <DebtNotice
      clubId={clubId}
      customerId={customerId}
      title={t('customers.owes', { amountTetri: unpaidTetri })}
      action={
        hasPermission('waiveCharges') && (
          <MutationButton
            label={t('debts.writeOff')}
            routeKey="POST /clubs/:clubId/write-offs"
            input={{ params: { clubId }, body: { customerId } }}
            confirmation={{
              title: t('debts.writeOffTitle', { name: formatCustomerName(t, customer) }),
              message: t('debts.writeOffHint'),
              isDestructive: true,
            }}
          />
        )
      }
    />
  );
}
