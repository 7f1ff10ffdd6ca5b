import type { Customer } from '@padel/core/contract/customers.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditForm } from '../../../api/useEditForm';
import { Notice } from '../../../ui/feedback/Notice';
import { Chip } from '../../../ui/fields/Chip';
import { Stepper } from '../../../ui/fields/Stepper';
import { Row } from '../../../ui/layout/Layout';
import { ListRow } from '../../../ui/layout/List';
import { FormSheet } from '../../../ui/overlays/FormSheet';
import { Text } from '../../../ui/Text';

const PRESET_PERCENTAGES = [0, 5, 10, 15, 20, 30, 50];

type DiscountProps = { clubId: string; customer: Customer };

const formatPercent = (percent: number) => `${percent}%`;

function DiscountSheet({ clubId, customer, onClose }: DiscountProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const form = useEditForm('PATCH /clubs/:clubId/customers/:customerId', customer, {
    onSuccess: onClose,
  });
  const field = form.bindField('discountPercent');
  return (
    <FormSheet
      title={t('discounts.title')}
      form={form}
      onSubmit={() => form.saveChanges({ params: { clubId, customerId: customer.id } })}
      onClose={onClose}
    >
      <Stepper
        {...field}
        label={t('discounts.percent')}
        min={0}
        max={100}
        formatValue={formatPercent}
      />
      <Row isWrapping>
        {PRESET_PERCENTAGES.map((percent) => (
          <Chip
            key={percent}
            label={formatPercent(percent)}
            isSelected={percent === field.value}
            onPress={() => field.onChange(percent)}
          />
        ))}
      </Row>
      <Notice message={t('discounts.hint')} />
    </FormSheet>
  );
}

/** A row of a `ListCard`, for a manager. */
export function DiscountRow(props: DiscountProps) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        label={t('discounts.title')}
        trailing={<Text variant="bodyStrong">{formatPercent(props.customer.discountPercent)}</Text>}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <DiscountSheet {...props} onClose={() => setIsEditing(false)} />}
    </>
  );
}
