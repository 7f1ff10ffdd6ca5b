import type { Product } from '@padel/core/contract/products.ts';
import { useTranslation } from 'react-i18next';
import { useEditForm } from '../../api/useEditForm';
import { useForm } from '../../api/useForm';
import type { BoundField } from '../../ui/fields/Field';
import { MoneyField } from '../../ui/fields/MoneyField';
import { SwitchRow } from '../../ui/fields/SwitchRow';
import { TextField } from '../../ui/fields/TextField';
import { ListCard } from '../../ui/layout/List';
import { FormSheet } from '../../ui/overlays/FormSheet';
import { DeleteOfferingButton } from './DeleteOfferingButton';

type Values = { name: string; priceTetri: number | undefined; isListed: boolean };
type SheetProps = { clubId: string; onClose: () => void };

const EMPTY_VALUES: Values = { name: '', priceTetri: undefined, isListed: true };

const toBody = ({ name, priceTetri = 0, isListed }: Values) => ({ name, priceTetri, isListed });

function ProductFields({
  bindField,
}: {
  bindField: <Name extends keyof Values>(name: Name) => BoundField<Values[Name]>;
}) {
  const { t } = useTranslation();
  return (
    <>
      <TextField {...bindField('name')} label={t('products.name')} />
      <MoneyField {...bindField('priceTetri')} label={t('products.price')} />
      <ListCard>
        <SwitchRow {...bindField('isListed')} label={t('clubPage.listProduct')} />
      </ListCard>
    </>
  );
}

export function NewProductSheet({ clubId, onClose }: SheetProps) {
  const { t } = useTranslation();
  const form = useForm('POST /clubs/:clubId/products', EMPTY_VALUES, { onSuccess: onClose });
  return (
    <FormSheet
      title={t('products.add')}
      form={form}
      onSubmit={() => form.submitForm({ params: { clubId }, body: toBody(form.values) })}
      onClose={onClose}
    >
      <ProductFields bindField={form.bindField} />
    </FormSheet>
  );
}

export function EditProductSheet({ clubId, product, onClose }: SheetProps & { product: Product }) {
  const savedValues: Values = product;
  const form = useEditForm('PATCH /clubs/:clubId/products/:productId', savedValues, {
    toBody,
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={product.name}
      form={form}
      onSubmit={() => form.saveChanges({ params: { clubId, productId: product.id } })}
      onClose={onClose}
    >
      <ProductFields bindField={form.bindField} />
      <DeleteOfferingButton
        routeKey="DELETE /clubs/:clubId/products/:productId"
        clubId={clubId}
        id={product.id}
        onDeleted={onClose}
      />
    </FormSheet>
  );
}
