import type { CustomerSummary } from '@padel/core/contract/customers.ts';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../ui/fields/TextField';
import { useSearchField } from '../../../ui/fields/useSearchField';
import { AddCustomerButton } from '../../customers/AddCustomerButton';
import { CustomerList } from '../../customers/CustomerLists';

type CustomerPickerProps = { clubId: string; onSelect: (customer: CustomerSummary) => void };

export function CustomerPicker({ clubId, onSelect }: CustomerPickerProps) {
  const { t } = useTranslation();
  const { searchText, searchField } = useSearchField(t('customers.search'));
  return (
    <>
      <TextField {...searchField} placeholder={t('customers.searchPlaceholder')} />
      {searchText ? <CustomerList clubId={clubId} text={searchText} onSelect={onSelect} /> : null}
      <AddCustomerButton clubId={clubId} onAdded={onSelect} isLabelled />
    </>
  );
}
