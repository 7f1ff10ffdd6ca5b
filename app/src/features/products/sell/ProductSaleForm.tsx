import { LIMITS } from '@padel/core/limits.ts';
import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatCustomerName } from '../../../components/texts/customerText';
import { IconButton } from '../../../ui/Button';
import { QuantityStepper } from '../../../ui/fields/QuantityStepper';
import { Card, Row, Stack } from '../../../ui/layout/Layout';
import { ListCard, ListRow } from '../../../ui/layout/List';
import { Sheet } from '../../../ui/overlays/Sheet';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { Text } from '../../../ui/Text';
import { useFormat } from '../../../ui/useFormat';
import { DeskMethodField } from '../../orders/desk/DeskMethodField';
import { CustomerPicker } from './CustomerPicker';
import type { ProductSale } from './useProductSale';

type SaleProps = { clubId: string; sale: ProductSale };

function SaleCustomer({ clubId, sale: { form, customer } }: SaleProps) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);

  function selectCustomer(customerId: string | undefined) {
    form.updateValues({ customerId });
    setIsPicking(false);
  }
  return (
    <ListCard>
      {customer ? (
        <ListRow
          icon={UserRound}
          label={formatCustomerName(t, customer)}
          trailing={
            <IconButton
              icon={X}
              label={t('sales.removeCustomer')}
              onPress={() => selectCustomer(undefined)}
            />
          }
        />
      ) : (
        <ListRow
          icon={UserRound}
          label={t('sales.walkIn')}
          description={t('sales.chooseCustomer')}
          onPress={() => setIsPicking(true)}
        />
      )}
      {isPicking && (
        <Sheet title={t('sales.chooseCustomer')} onClose={() => setIsPicking(false)}>
          <CustomerPicker clubId={clubId} onSelect={({ id }) => selectCustomer(id)} />
        </Sheet>
      )}
    </ListCard>
  );
}

export function ProductSaleFields({ clubId, sale }: SaleProps) {
  const { formatPrice } = useFormat();
  const { values, updateValues } = sale.form;
  return (
    <>
      <Card padding={12}>
        {sale.lines.map(({ id, name, priceTetri, quantity }) => (
          <Row key={id} gap={4} columnGap={8} justify="flex-end" isWrapping>
            <Stack gap={2} style={styles.product}>
              <Text>{name}</Text>
              <Text variant="caption" color="textMuted">
                {formatPrice(priceTetri)}
              </Text>
            </Stack>
            <QuantityStepper
              label={name}
              value={quantity}
              max={LIMITS.productQuantity}
              onChange={(value) =>
                updateValues({ quantityById: { ...values.quantityById, [id]: value } })
              }
            />
          </Row>
        ))}
      </Card>
      <SaleCustomer clubId={clubId} sale={sale} />
    </>
  );
}

export function ProductSaleFooter({ sale }: { sale: ProductSale }) {
  const { t } = useTranslation();
  const { form, customer, methods, method, amountTetri, submitSale } = sale;
  return (
    <>
      <DeskMethodField
        {...form.bindField('method')}
        methods={methods}
        creditTetri={customer?.creditTetri}
        value={method}
      />
      <PrimaryAction
        label={t(`desk.payment.${method}`, { amountTetri })}
        disabledReason={amountTetri > 0 ? undefined : t('sales.chooseProduct')}
        isPending={form.isPending}
        error={form.error}
        onPress={submitSale}
      />
    </>
  );
}

// A name that does not fit beside its stepper takes the whole row, so that no word is broken.
const styles = StyleSheet.create({ product: { flexGrow: 1, flexShrink: 1 } });
