import type { Customer } from '@padel/core/contract/customers.ts';
import { formatPhone } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { useClubPermissions } from '../../../api/useClubPermissions';
import { useEditForm } from '../../../api/useEditForm';
import { Notice } from '../../../ui/feedback/Notice';
import { TextField } from '../../../ui/fields/TextField';
import { FormSheet } from '../../../ui/overlays/FormSheet';

/** The inverse of `formatPhone`. */
const removeSpaces = (phoneText: string) => phoneText.replace(/\s/g, '') || null;

type EditCustomerSheetProps = { clubId: string; customer: Customer; onClose: () => void };

export function EditCustomerSheet({ clubId, customer, onClose }: EditCustomerSheetProps) {
  const { t } = useTranslation();
  const hasPermission = useClubPermissions(clubId);
  const savedValues = {
    name: customer.name ?? '',
    phone: formatPhone(customer.phone ?? ''),
    note: customer.note,
  };
  const form = useEditForm('PATCH /clubs/:clubId/customers/:customerId', savedValues, {
    toBody: (values) => ({ ...values, phone: removeSpaces(values.phone) }),
    onSuccess: onClose,
  });
  const hasNewPhone = removeSpaces(form.values.phone) !== customer.phone;
  const isPhoneLocked = customer.hasPayments && !hasPermission('manageCustomers');
  const saveCustomer = () => form.saveChanges({ params: { clubId, customerId: customer.id } });
  return (
    <FormSheet title={t('calendar.edit')} form={form} onSubmit={saveCustomer} onClose={onClose}>
      <TextField
        {...form.bindField('name')}
        label={t('calendar.customerName')}
        autoCapitalize="words"
        autoComplete="off"
        onSubmitEditing={saveCustomer}
      />
      <TextField
        {...form.bindField('phone')}
        label={t('calendar.optionalPhone')}
        hint={isPhoneLocked ? t('errors.customer_has_payments') : undefined}
        readOnly={isPhoneLocked}
        inputMode="tel"
        autoComplete="off"
        onSubmitEditing={saveCustomer}
      />
      {hasNewPhone && customer.isLinked && (
        <Notice tone="warning" message={t('customers.unlinkWarning')} />
      )}
      {hasNewPhone && customer.isBanned && (
        <Notice tone="warning" message={t('customers.banWarning')} />
      )}
      <TextField {...form.bindField('note')} label={t('calendar.note')} multiline />
    </FormSheet>
  );
}
