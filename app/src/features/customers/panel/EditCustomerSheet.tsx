import type { Customer } from '@padel/core/contract/customers.ts';
import { formatPhone } from '@padel/core/i18n/format.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pickChangedValues } from '../../../api/pickChangedValues';
import { useForm } from '../../../api/useForm';
import { Notice } from '../../../ui/feedback/Notice';
import { TextField } from '../../../ui/fields/TextField';
import { FormSheet } from '../../../ui/overlays/FormSheet';

type EditCustomerSheetProps = { clubId: string; customer: Customer; onClose: () => void };

export function EditCustomerSheet({ clubId, customer, onClose }: EditCustomerSheetProps) {
  const { t } = useTranslation();
  const [initialValues] = useState({
    name: customer.name ?? '',
    phone: formatPhone(customer.phone ?? ''),
    note: customer.note,
  });
  const form = useForm('PATCH /clubs/:clubId/customers/:customerId', initialValues, {
    onSuccess: onClose,
  });
  const { phone, ...change } = pickChangedValues(form.values, initialValues);
  const hasNewPhone = phone !== undefined;
  const saveCustomer = () =>
    form.submitForm({
      params: { clubId, customerId: customer.id },
      body: { ...change, ...(hasNewPhone && { phone: phone.trim() || null }) },
    });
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
