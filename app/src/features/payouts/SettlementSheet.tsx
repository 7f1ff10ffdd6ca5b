import type { CoachBalance } from '@padel/core/contract/payouts.ts';
import { DESK_PAYMENT_METHODS, type DeskPaymentMethod } from '@padel/core/enums.ts';
import { formatPayeeName } from '@padel/core/i18n/payouts.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../api/useForm';
import { showToast } from '../../state/overlays';
import { MoneyField } from '../../ui/fields/MoneyField';
import { Stack } from '../../ui/layout/Layout';
import { DetailRow, RadioList } from '../../ui/layout/List';
import { FormSheet } from '../../ui/overlays/FormSheet';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { getDebtDirection } from './balanceStatus';

type SettlementValues = { amountTetri: number | undefined; method: DeskPaymentMethod };

export function SettlementSheet({
  balance,
  onClose,
}: {
  balance: CoachBalance;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  // Only a refusal replaces it, so that a live update cannot reverse who pays whom unnoticed.
  const [expectedBalanceTetri, setExpectedBalanceTetri] = useState(balance.balanceTetri);
  const initialValues: SettlementValues = {
    amountTetri: Math.abs(expectedBalanceTetri),
    method: 'cash',
  };
  const form = useForm('POST /clubs/:clubId/coach-balances/:coachId/settlements', initialValues, {
    onSuccess: () => {
      onClose();
      showToast(t('settlements.recorded'));
    },
    onError: ({ code, details }) => {
      if (code === 'coach_balance_changed') setExpectedBalanceTetri(Number(details.balanceTetri));
    },
  });
  const direction = getDebtDirection(expectedBalanceTetri);
  const isOffset = direction === 'equal';
  const amountTetri = isOffset ? 0 : (form.values.amountTetri ?? 0);
  const submitSettlement = () =>
    form.submitForm({
      params: { clubId: balance.club.id, coachId: balance.coach.id },
      body: { expectedBalanceTetri, amountTetri, method: form.values.method },
    });
  return (
    <FormSheet
      title={t('settlements.record')}
      form={form}
      submitLabel={
        isOffset ? t('settlements.offset') : t(`settlements.submit.${direction}`, { amountTetri })
      }
      disabledReason={amountTetri === 0 && !isOffset ? t('payouts.enterAmount') : undefined}
      onSubmit={submitSettlement}
      onClose={onClose}
    >
      <Stack gap={4}>
        <Text variant="bodyStrong">{formatPayeeName(t, balance.coach)}</Text>
        <DetailRow
          label={t(`settlements.statuses.${direction}`)}
          value={formatPrice(Math.abs(isOffset ? balance.heldByClubTetri : expectedBalanceTetri))}
        />
      </Stack>
      {!isOffset && (
        <>
          <MoneyField label={t('payouts.amount')} {...form.bindField('amountTetri')} />
          <RadioList
            label={t('settlements.method')}
            options={DESK_PAYMENT_METHODS.map((value) => ({
              value,
              label: t(`clubReport.methods.${value}`),
            }))}
            {...form.bindField('method')}
          />
        </>
      )}
    </FormSheet>
  );
}
