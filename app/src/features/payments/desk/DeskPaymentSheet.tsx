import type { DeskPaymentMethod } from '@padel/core/enums.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../../api/useForm';
import { Chip } from '../../../ui/fields/Chip';
import { MoneyField } from '../../../ui/fields/MoneyField';
import { Row } from '../../../ui/layout/Layout';
import { FormSheet } from '../../../ui/overlays/FormSheet';
import { useFormat } from '../../../ui/useFormat';
import { DeskMethodField } from './DeskMethodField';
import { getDeskPaymentRoute, type PayableEntry } from './deskPayments';

/** Players usually split a court's price four or two ways. */
const SHARE_COUNTS = [4, 2];

type DeskPaymentSheetProps = {
  clubId: string;
  entry: PayableEntry;
  mode: 'part' | 'return';
  initialMethod: DeskPaymentMethod;
  onClose: () => void;
};

export function DeskPaymentSheet({
  clubId,
  entry,
  mode,
  initialMethod,
  onClose,
}: DeskPaymentSheetProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const isReturn = mode === 'return';
  const priceTetri = entry.kind === 'booking' ? entry.priceTetri : entry.courtPriceTetri;
  const computeShare = (shareCount: number) =>
    Math.min(entry.dueTetri, Math.ceil(priceTetri / shareCount));
  const initialValues: { amountTetri: number | undefined; method: DeskPaymentMethod } = {
    amountTetri: isReturn ? entry.overpaidTetri || entry.deskPaidTetri : computeShare(4),
    method: initialMethod,
  };
  const { routeKey, params } = getDeskPaymentRoute(clubId, entry);
  const form = useForm(routeKey, initialValues, { onSuccess: onClose });
  const { amountTetri = 0, method } = form.values;
  return (
    <FormSheet
      title={t(`calendar.payment.${mode}.title`)}
      form={form}
      submitLabel={t(`calendar.payment.${mode}.submit`, { amountTetri })}
      disabledReason={amountTetri > 0 ? undefined : t('calendar.payment.enterAmount')}
      onSubmit={() => form.submitForm({ params, body: { amountTetri, method, isReturn } })}
      onClose={onClose}
    >
      <MoneyField
        {...form.bindField('amountTetri')}
        label={t('calendar.payment.amount')}
        hint={
          isReturn
            ? t('calendar.payment.return.hint')
            : t('calendar.due', { dueTetri: entry.dueTetri })
        }
      />
      {!isReturn && (
        <Row isWrapping>
          {SHARE_COUNTS.map((shareCount) => (
            <Chip
              key={shareCount}
              label={joinDetails(`1/${shareCount}`, formatPrice(computeShare(shareCount)))}
              onPress={() => form.updateValues({ amountTetri: computeShare(shareCount) })}
            />
          ))}
        </Row>
      )}
      <DeskMethodField {...form.bindField('method')} />
    </FormSheet>
  );
}
