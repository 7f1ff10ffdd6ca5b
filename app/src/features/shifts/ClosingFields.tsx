import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/feedback/Notice';
import { MoneyField } from '../../ui/fields/MoneyField';
import { TextField } from '../../ui/fields/TextField';
import { DetailRow } from '../../ui/layout/List';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { describeCashDifference, ExpectedCashCard } from './CashSummary';
import type { ClosingForm } from './useClosingForm';

export function ClosingFields({ closing }: { closing: ClosingForm }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const { form, shift, isCounted, countedCashTetri, remainingCashTetri } = closing;
  return (
    <>
      <ExpectedCashCard shift={shift} />
      {shift.shiftNumber === 1 && (
        <MoneyField
          {...form.bindField('openingCashTetri')}
          label={t('shifts.openingCash')}
          placeholderTetri={0}
        />
      )}
      <MoneyField {...form.bindField('countedCashTetri')} label={t('shifts.counted')} />
      {isCounted && <Notice {...describeCashDifference(t, { ...shift, countedCashTetri })} />}
      <MoneyField
        {...form.bindField('remainingCashTetri')}
        label={t('shifts.leave')}
        placeholderTetri={isCounted ? remainingCashTetri : shift.openingCashTetri}
      />
      {!closing.disabledReason && (
        <DetailRow
          label={t('shifts.takeOut')}
          value={formatPrice(countedCashTetri - remainingCashTetri)}
        />
      )}
      <TextField {...form.bindField('note')} label={t('shifts.note')} multiline />
    </>
  );
}

export function ClosingAction({ closing }: { closing: ClosingForm }) {
  const { t } = useTranslation();
  const { form, disabledReason } = closing;
  return (
    <>
      {!disabledReason && (
        <Text variant="caption" color="textMuted" isCentered>
          {t('shifts.isFinal')}
        </Text>
      )}
      <PrimaryAction
        label={closing.submitLabel}
        disabledReason={disabledReason}
        isPending={form.isPending}
        error={form.error}
        onPress={closing.closeShift}
      />
    </>
  );
}
