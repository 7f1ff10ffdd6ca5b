import type { DeskPayment } from '@padel/core/contract/orders.ts';
import type { Product } from '@padel/core/contract/products.ts';
import { sumAmounts } from '@padel/core/domain/billing/ledger.ts';
import { buildProductCharge } from '@padel/core/domain/billing/products.ts';
import { useTranslation } from 'react-i18next';
import { useCustomer } from '../../../api/useCustomer';
import { useForm } from '../../../api/useForm';
import { showToast } from '../../../state/overlays';
import { listPaymentMethods } from '../../orders/desk/deskTransfers';

type Values = {
  quantityById: Partial<Record<string, number>>;
  customerId: string | undefined;
  method: DeskPayment['method'];
};

const INITIAL_VALUES: Values = { quantityById: {}, customerId: undefined, method: 'cash' };

export function useProductSale(clubId: string, products: readonly Product[], onSold: () => void) {
  const { t } = useTranslation();
  const form = useForm('POST /clubs/:clubId/sales', INITIAL_VALUES, {
    onSuccess: ({ totalTetri }) => {
      showToast(t('sales.sold', { amountTetri: totalTetri }));
      onSold();
    },
  });
  const { quantityById, customerId } = form.values;
  const customer = useCustomer(clubId, customerId).data;
  const methods = listPaymentMethods(customer?.creditTetri);
  const method = methods.includes(form.values.method) ? form.values.method : 'cash';
  const lines = products.map((product) => ({
    ...product,
    quantity: quantityById[product.id] ?? 0,
  }));
  const amountTetri = sumAmounts(lines.map(buildProductCharge));
  const items = lines.flatMap(({ id, quantity }) =>
    quantity > 0 ? { productId: id, quantity } : [],
  );
  const submitSale = () =>
    form.submitForm({
      params: { clubId },
      body: {
        items,
        method,
        expectedAmountTetri: amountTetri,
        ...(customer && { customerId: customer.id }),
      },
    });
  return { form, lines, customer, methods, method, amountTetri, submitSale };
}

export type ProductSale = ReturnType<typeof useProductSale>;
