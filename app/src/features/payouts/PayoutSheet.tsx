import type { PayeeBalance } from '@padel/core/contract/payouts.ts';
import { formatPayeeName } from '@padel/core/i18n/payouts.ts';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../api/useForm';
import { showToast } from '../../state/overlays';
import { Notice } from '../../ui/feedback/Notice';
import { MoneyField } from '../../ui/fields/MoneyField';
import { TextField } from '../../ui/fields/TextField';
import { Stack } from '../../ui/layout/Layout';
import { DetailRow } from '../../ui/layout/List';
import { FormSheet } from '../../ui/overlays/FormSheet';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';

export function PayoutSheet({ payee, onClose }: { payee: PayeeBalance; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const form = useForm(
    'POST /admin/payees/:payeeId/payouts',
    { amountTetri: payee.balanceTetri as number | undefined, bankReference: '' },
    {
      onSuccess: () => {
        onClose();
        showToast(t('payouts.recorded'));
      },
    },
  );
  const { amountTetri = 0, bankReference } = form.values;
  return (
    <FormSheet
      title={t('payouts.record')}
      form={form}
      submitLabel={t('payouts.submit', { amountTetri })}
      disabledReason={amountTetri === 0 ? t('payouts.enterAmount') : undefined}
      onSubmit={() =>
        form.submitForm({ params: { payeeId: payee.id }, body: { amountTetri, bankReference } })
      }
      onClose={onClose}
    >
      <Stack gap={4}>
        <Text variant="bodyStrong">{formatPayeeName(t, payee)}</Text>
        <DetailRow label={t('statement.balance')} value={formatPrice(payee.balanceTetri)} />
      </Stack>
      <MoneyField label={t('payouts.amount')} {...form.bindField('amountTetri')} />
      <TextField
        label={t('payouts.bankReference')}
        autoCapitalize="none"
        autoCorrect={false}
        {...form.bindField('bankReference')}
      />
      <Notice message={t('payouts.recordHint')} />
    </FormSheet>
  );
}
