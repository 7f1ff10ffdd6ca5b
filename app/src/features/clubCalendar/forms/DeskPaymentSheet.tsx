import type { BookingEntry } from '@padel/core/contract/clubBookings.ts';
import { DESK_PAYMENT_METHODS, type DeskPaymentMethod } from '@padel/core/enums.ts';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../../api/useForm';
import { Chip, ChipField } from '../../../ui/Chip';
import type { FieldProps } from '../../../ui/Field';
import { Row } from '../../../ui/Layout';
import { MoneyField } from '../../../ui/MoneyField';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { Sheet } from '../../../ui/Sheet';
import { joinDetails, useFormat } from '../../../ui/useFormat';

/** Players usually split a court's price four or two ways. */
const SHARE_COUNTS = [4, 2];

export function DeskMethodField(field: Omit<FieldProps<DeskPaymentMethod>, 'label'>) {
  const { t } = useTranslation();
  const options = DESK_PAYMENT_METHODS.map((value) => ({
    value,
    label: t(`calendar.methods.${value}`),
  }));
  return <ChipField {...field} label={t('calendar.payment.method')} options={options} />;
}

type DeskPaymentSheetProps = {
  clubId: string;
  booking: BookingEntry;
  mode: 'part' | 'return';
  onClose: () => void;
};

export function DeskPaymentSheet({ clubId, booking, mode, onClose }: DeskPaymentSheetProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const isReturn = mode === 'return';
  const computeShare = (shareCount: number) =>
    Math.min(booking.dueTetri, Math.ceil(booking.priceTetri / shareCount));
  const initialValues: { amountTetri: number | undefined; method: DeskPaymentMethod } = {
    amountTetri: isReturn ? booking.overpaidTetri || booking.deskPaidTetri : computeShare(4),
    method: 'cash',
  };
  const form = useForm('POST /clubs/:clubId/bookings/:bookingId/desk-payments', initialValues, {
    onSuccess: onClose,
  });
  const { amountTetri = 0, method } = form.values;
  const footer = (
    <PrimaryAction
      label={t(`calendar.payment.${mode}.submit`, { amountTetri })}
      disabledReason={amountTetri > 0 ? undefined : t('calendar.payment.enterAmount')}
      isPending={form.isPending}
      error={form.error}
      onPress={() =>
        form.submit({
          params: { clubId, bookingId: booking.id },
          body: { amountTetri, method, isReturn },
        })
      }
    />
  );
  return (
    <Sheet
      title={t(`calendar.payment.${mode}.title`)}
      isDirty={form.isDirty}
      onClose={onClose}
      footer={footer}
    >
      <MoneyField
        {...form.bindField('amountTetri')}
        label={t('calendar.payment.amount')}
        hint={
          isReturn
            ? t('calendar.payment.return.hint')
            : t('calendar.due', { dueTetri: booking.dueTetri })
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
    </Sheet>
  );
}
