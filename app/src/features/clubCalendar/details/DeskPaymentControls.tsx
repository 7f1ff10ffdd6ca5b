import type { BookingEntry } from '@padel/core/contract/clubBookings.ts';
import type { DeskPaymentMethod } from '@padel/core/enums.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { Button } from '../../../ui/Button';
import { Row, Stack } from '../../../ui/Layout';
import { Notice } from '../../../ui/Notice';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { DeskMethodField } from '../forms/DeskMethodField';
import { DeskPaymentSheet } from '../forms/DeskPaymentSheet';

export function DeskPaymentControls({
  clubId,
  booking,
}: {
  clubId: string;
  booking: BookingEntry;
}) {
  const { t } = useTranslation();
  const [method, setMethod] = useState<DeskPaymentMethod>('cash');
  const [sheetMode, setSheetMode] = useState<'part' | 'return'>();
  const payment = useApiMutation('POST /clubs/:clubId/bookings/:bookingId/desk-payments');
  const { id: bookingId, dueTetri, deskPaidTetri, overpaidTetri } = booking;
  if (dueTetri === 0 && deskPaidTetri === 0) return null;
  return (
    <Stack gap={8}>
      {dueTetri > 0 && (
        <>
          <DeskMethodField value={method} onChange={setMethod} />
          <PrimaryAction
            label={t('calendar.payment.markPaid', { dueTetri })}
            isPending={payment.isPending}
            onPress={() =>
              payment.send({
                params: { clubId, bookingId },
                body: { amountTetri: dueTetri, method },
              })
            }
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
          booking={booking}
          mode={sheetMode}
          onClose={() => setSheetMode(undefined)}
        />
      )}
    </Stack>
  );
}
