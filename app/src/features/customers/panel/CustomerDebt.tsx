import type { Customer } from '@padel/core/contract/customers.ts';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { useClubPermissions } from '../../../api/useClubPermissions';
import { formatCustomerName } from '../../../components/customerText';
import { Button } from '../../../ui/Button';
import { DebtNotice } from '../../orders/desk/DebtNotice';

export function CustomerDebt({ clubId, customer }: { clubId: string; customer: Customer }) {
  const { t } = useTranslation();
  const hasPermission = useClubPermissions(clubId);
  const writeOff = useApiMutation('POST /clubs/:clubId/write-offs');
  const { id: customerId, unpaidTetri } = customer;
  const label = t('debts.writeOff');
  const writeOffDebt = () =>
    writeOff.sendRequest(
      { params: { clubId }, body: { customerId } },
      {
        title: t('debts.writeOffTitle', { name: formatCustomerName(t, customer) }),
        message: t('debts.writeOffHint'),
        confirmLabel: label,
        isDestructive: true,
      },
    );
  return (
    <DebtNotice
      clubId={clubId}
      customerId={customerId}
      title={t('customers.owes', { amountTetri: unpaidTetri })}
      action={
        hasPermission('waiveCharges') && (
          <Button label={label} isPending={writeOff.isPending} onPress={writeOffDebt} />
        )
      }
    />
  );
}
