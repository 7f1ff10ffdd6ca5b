import type { BookingHistoryEntry } from '@padel/core/contract/clubBookings.ts';
import { DESK_PAYMENT_METHODS, type DeskPaymentMethod, parseEnum } from '@padel/core/enums.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/feedback/Notice';
import { Row, Stack } from '../../../ui/layout/Layout';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { DeskMethodField } from './DeskMethodField';
import { getDeskPaymentRoute, type PayableEntry } from './deskPayments';
import { DeskPaymentSheet } from './DeskPaymentSheet';

type DeskPaymentControlsProps = {
  clubId: string;
  entry: PayableEntry;
  /** A return defaults to the method of the latest payment in it. */
  history?: readonly BookingHistoryEntry[];
};

export function DeskPaymentControls({ clubId, entry, history }: DeskPaymentControlsProps) {
  const { t } = useTranslation();
  const [method, setMethod] = useState<DeskPaymentMethod>('cash');
  const [sheetMode, setSheetMode] = useState<'part' | 'return'>();
  const { routeKey, params } = getDeskPaymentRoute(clubId, entry);
  const payment = useApiMutation(routeKey);
  const { dueTetri, deskPaidTetri, overpaidTetri } = entry;
  const lastPayment = history?.findLast(({ action }) => action === 'paid');
  const paidMethod = parseEnum(DESK_PAYMENT_METHODS, String(lastPayment?.params.method)) ?? method;
  if (dueTetri === 0 && deskPaidTetri === 0) return null;
  return (
    <Stack gap={8}>
      {dueTetri > 0 && (
        <>
          <DeskMethodField value={method} onChange={setMethod} />
          <PrimaryAction
            label={t('calendar.payment.markPaid', { dueTetri })}
            isPending={payment.isPending}
            onPress={() => payment.sendRequest({ params, body: { amountTetri: dueTetri, method } })}
          />
        </>
      )}
      {overpaidTetri > 0 && (
        <Notice tone="warning" message={t('calendar.payment.overpaid', { overpaidTetri })} />
      )}
      <Row gap={0} justify="center" isWrapping>
        {dueTetri > 0 && (
          <Button
            variant="plain"
            label={t('calendar.payment.part.title')}
            onPress={() => setSheetMode('part')}
          />
        )}
        {deskPaidTetri > 0 && (
          <Button
            variant="plain"
            label={t('calendar.payment.return.title')}
            onPress={() => setSheetMode('return')}
          />
        )}
      </Row>
      {sheetMode && (
        <DeskPaymentSheet
          clubId={clubId}
          entry={entry}
          mode={sheetMode}
          initialMethod={sheetMode === 'return' ? paidMethod : method}
          onClose={() => setSheetMode(undefined)}
        />
      )}
    </Stack>
  );
}
