import type { Order } from '@padel/core/contract/orderViews.ts';
import type { ProductLine } from '@padel/core/domain/billing/products.ts';
import { LIMITS } from '@padel/core/limits.ts';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { useOfferings } from '../../../api/useOfferings';
import { QuantityStepper } from '../../../ui/fields/QuantityStepper';
import { InlineAction } from '../../../ui/InlineAction';
import { ListCard, ListRow } from '../../../ui/layout/List';
import { Sheet } from '../../../ui/overlays/Sheet';
import { Text } from '../../../ui/Text';
import { useFormat } from '../../../ui/useFormat';

/** Returns a function that saves a new quantity of `seenLine`, unless that line has changed. */
function useQuantitySaver({ id: orderId, clubId }: Order) {
  const { sendRequest } = useApiMutation('PUT /clubs/:clubId/orders/:orderId/products/:productId');
  return (seenLine: ProductLine, quantity: number) =>
    sendRequest({
      params: { clubId, orderId, productId: seenLine.id },
      body: {
        quantity,
        expected: { quantity: seenLine.quantity, priceTetri: seenLine.priceTetri },
      },
    });
}

/** Shows each press at once. The presses during a request are saved by the next one. */
export function ProductStepper({ order, line }: { order: Order; line: ProductLine }) {
  const saveQuantity = useQuantitySaver(order);
  const [pendingQuantity, setPendingQuantity] = useState<number>();
  const latestQuantityRef = useRef(line.quantity);

  async function saveLatestQuantity(savedQuantity: number): Promise<void> {
    const quantity = latestQuantityRef.current;
    const isSaved =
      quantity !== savedQuantity &&
      (await saveQuantity({ ...line, quantity: savedQuantity }, quantity));
    if (isSaved) await saveLatestQuantity(quantity);
    else setPendingQuantity(undefined);
  }

  function changeQuantity(quantity: number) {
    latestQuantityRef.current = quantity;
    setPendingQuantity(quantity);
    if (pendingQuantity === undefined) void saveLatestQuantity(line.quantity);
  }
  return (
    <QuantityStepper
      label={line.name}
      value={pendingQuantity ?? line.quantity}
      max={LIMITS.productQuantity}
      onChange={changeQuantity}
    />
  );
}

/** Offers the products that the order does not have yet, if there are any. */
export function AddProductAction({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const saveQuantity = useQuantitySaver(order);
  const products = useOfferings(order.clubId).data?.products.filter((product) =>
    order.products.every(({ id }) => id !== product.id),
  );
  if (!products?.length) return null;
  return (
    <>
      <InlineAction icon={Plus} label={t('products.add')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('products.add')} onClose={() => setIsOpen(false)}>
          <ListCard>
            {products.map((product) => (
              <ListRow
                key={product.id}
                label={product.name}
                trailing={<Text variant="bodyStrong">{formatPrice(product.priceTetri)}</Text>}
                onPress={() => {
                  setIsOpen(false);
                  void saveQuantity({ ...product, quantity: 0 }, 1);
                }}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
