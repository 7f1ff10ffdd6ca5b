import type { CustomerSummary } from '@padel/core/contract/customers.ts';
import { selectMergedContact } from '@padel/core/domain/customers.ts';
import { formatPhone } from '@padel/core/i18n/format.ts';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { formatCustomerName } from '../../../components/customerText';
import { confirmAction, showToast } from '../../../state/overlays';
import { TextField } from '../../../ui/fields/TextField';
import { useSearchField } from '../../../ui/fields/useSearchField';
import { Sheet } from '../../../ui/overlays/Sheet';
import { CustomerList } from '../CustomerLists';

function describeMerge(
  t: TFunction,
  customer: CustomerSummary,
  duplicate: CustomerSummary,
): string {
  const { phone } = selectMergedContact(customer, duplicate);
  const removedPhone = [customer.phone, duplicate.phone].find(
    (candidate) => candidate && candidate !== phone,
  );
  return [
    t('customers.merge.outcome', {
      name: formatCustomerName(t, customer),
      duplicateName: formatCustomerName(t, duplicate),
    }),
    phone && t('customers.merge.keptPhone', { phone: formatPhone(phone) }),
    removedPhone && t('customers.merge.removedPhone', { phone: formatPhone(removedPhone) }),
    (customer.isTrusted || duplicate.isTrusted) && t('customers.merge.trusted'),
    (customer.isBanned || duplicate.isBanned) && t('customers.merge.banned'),
    t('customers.merge.irreversible'),
  ]
    .filter(Boolean)
    .join(' ');
}

type MergeSheetProps = { clubId: string; customer: CustomerSummary; onClose: () => void };

export function MergeSheet({ clubId, customer, onClose }: MergeSheetProps) {
  const { t } = useTranslation();
  const { searchText, searchField } = useSearchField(t('customers.merge.search'));
  const merge = useApiMutation('POST /clubs/:clubId/customers/:customerId/merges', {
    onSuccess: onClose,
  });

  async function mergeDuplicate(duplicate: CustomerSummary) {
    if (customer.isLinked && duplicate.isLinked) {
      showToast(t('errors.customers_both_linked'));
      return;
    }
    const isConfirmed = await confirmAction({
      title: t('customers.merge.question'),
      message: describeMerge(t, customer, duplicate),
      confirmLabel: t('customers.merge.confirm'),
      isDestructive: true,
    });
    if (isConfirmed)
      await merge.sendRequest({
        params: { clubId, customerId: customer.id },
        body: { duplicateId: duplicate.id },
      });
  }
  return (
    <Sheet title={t('customers.merge.title')} onClose={onClose}>
      <TextField {...searchField} placeholder={t('customers.searchPlaceholder')} />
      <CustomerList
        clubId={clubId}
        text={searchText}
        excludedId={customer.id}
        onSelect={mergeDuplicate}
      />
    </Sheet>
  );
}
