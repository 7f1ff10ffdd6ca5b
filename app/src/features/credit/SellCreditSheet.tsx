import type { CustomerSummary } from '@padel/core/contract/customers.ts';
import type { CreditPackage } from '@padel/core/contract/products.ts';
import { DESK_PAYMENT_METHODS, type DeskPaymentMethod } from '@padel/core/enums.ts';
import { formatPhone, joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../api/useForm';
import { formatCustomerName } from '../../components/texts/customerText';
import { showToast } from '../../state/overlays';
import { MoneyField } from '../../ui/fields/MoneyField';
import { Card } from '../../ui/layout/Layout';
import { DetailRow, RadioList } from '../../ui/layout/List';
import { FormSheet } from '../../ui/overlays/FormSheet';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { DeskMethodField } from '../orders/desk/DeskMethodField';
import { describeCreditPackage } from './creditPackageText';

/** A null `packageId` sells the typed `amountTetri`, with no bonus. */
type Values = {
  packageId: string | null;
  amountTetri: number | undefined;
  method: DeskPaymentMethod;
};

type SellCreditSheetProps = {
  clubId: string;
  customer: CustomerSummary;
  creditPackages: readonly CreditPackage[];
  onSold: () => void;
  onClose: () => void;
};

export function SellCreditSheet({
  clubId,
  customer,
  creditPackages,
  onSold,
  onClose,
}: SellCreditSheetProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const initialValues: Values = {
    packageId: creditPackages[0]?.id ?? null,
    amountTetri: undefined,
    method: 'cash',
  };
  const form = useForm(
    'POST /clubs/:clubId/customers/:customerId/credit-purchases',
    initialValues,
    {
      onSuccess: (order) => {
        showToast(t('credit.sold', { creditTetri: order.priceTetri + order.bonusTetri }));
        onSold();
      },
    },
  );
  const { packageId, method } = form.values;
  const typedAmount = {
    amountTetri: packageId ? 0 : (form.values.amountTetri ?? 0),
    bonusTetri: 0,
  };
  const { amountTetri, bonusTetri } =
    creditPackages.find(({ id }) => id === packageId) ?? typedAmount;
  return (
    <FormSheet
      title={t('credit.sell')}
      form={form}
      submitLabel={t(`desk.payment.${method}`, { amountTetri })}
      disabledReason={amountTetri > 0 ? undefined : t('desk.enterAmount')}
      onSubmit={() =>
        form.submitForm({
          params: { clubId, customerId: customer.id },
          body: { amountTetri, bonusTetri, method },
        })
      }
      onClose={onClose}
    >
      <Card gap={4} padding={12}>
        <Text variant="bodyStrong">
          {joinDetails(
            formatCustomerName(t, customer),
            customer.phone && formatPhone(customer.phone),
          )}
        </Text>
        <DetailRow label={t('credit.current')} value={formatPrice(customer.creditTetri)} />
        <DetailRow
          label={t('credit.afterSale')}
          value={formatPrice(customer.creditTetri + amountTetri + bonusTetri)}
          color="success"
        />
      </Card>
      {creditPackages.length > 0 && (
        <RadioList
          {...form.bindField('packageId')}
          label={t('products.packages.title')}
          options={[
            ...creditPackages.map((item) => ({
              value: item.id,
              label: describeCreditPackage(t, item).label,
            })),
            { value: null, label: t('desk.otherAmount') },
          ]}
        />
      )}
      {!packageId && (
        <MoneyField
          {...form.bindField('amountTetri')}
          label={t('desk.amount')}
          hint={t('credit.noBonus')}
        />
      )}
      <DeskMethodField {...form.bindField('method')} methods={DESK_PAYMENT_METHODS} />
    </FormSheet>
  );
}
