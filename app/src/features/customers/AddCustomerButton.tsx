import type { Customer } from '@padel/core/contract/customers.ts';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../api/useForm';
import { Button, IconButton } from '../../ui/Button';
import { PhoneField } from '../../ui/fields/PhoneField';
import { TextField } from '../../ui/fields/TextField';
import { FormSheet } from '../../ui/overlays/FormSheet';
import { useIsWide } from '../../ui/theme';

type AddCustomerProps = { clubId: string; onAdded: (customer: Customer) => void };

function AddCustomerSheet({
  clubId,
  onAdded,
  onClose,
}: AddCustomerProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const form = useForm(
    'POST /clubs/:clubId/customers',
    { name: '', phone: '' },
    {
      onSuccess: (customer) => {
        onClose();
        onAdded(customer);
      },
    },
  );
  const addCustomer = () => form.submitForm({ params: { clubId }, body: form.values });
  return (
    <FormSheet title={t('customers.add')} form={form} onSubmit={addCustomer} onClose={onClose}>
      <TextField
        {...form.bindField('name')}
        label={t('calendar.customerName')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <PhoneField {...form.bindField('phone')} autoComplete="off" onSubmitEditing={addCustomer} />
    </FormSheet>
  );
}

/** On a phone it is an icon, unless `isLabelled`. */
export function AddCustomerButton({
  isLabelled,
  ...props
}: AddCustomerProps & { isLabelled?: boolean }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [isOpen, setIsOpen] = useState(false);
  const button = { icon: Plus, label: t('customers.add'), onPress: () => setIsOpen(true) };
  return (
    <>
      {isWide || isLabelled ? <Button {...button} variant="subtle" /> : <IconButton {...button} />}
      {isOpen && <AddCustomerSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
