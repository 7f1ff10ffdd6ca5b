import type { Order } from '@padel/core/contract/orderViews.ts';
import { sumAmounts } from '@padel/core/domain/billing/ledger.ts';
import { listPayableWeeks } from '@padel/core/domain/weeklySeries.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/layout/ButtonRow';
import { Section } from '../../../ui/layout/Layout';
import { Text } from '../../../ui/Text';
import { CancelBookingButton } from '../details/CancelBookingButton';
import { ExtendSeriesSheet } from './ExtendSeriesSheet';
import { SeriesPaymentSheet } from './SeriesPaymentSheet';
import type { SeriesSheetProps } from './SeriesSheetProps';

type SeriesSectionProps = Pick<SeriesSheetProps, 'booking' | 'series'> & { order: Order };

/** The weeks from `booking` on that have not started, and what staff do with all of them. */
export function SeriesSection({ booking, series, order }: SeriesSectionProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'payment' | 'extension'>();
  const sheet = { clubId: order.clubId, booking, series, onClose: () => setOpenSheet(undefined) };
  const lastWeek = series.weeks.at(-1);
  const payableWeeks = listPayableWeeks(series.weeks, booking.customerId);
  const isOtherWeek = ({ id }: { id: string }) => id !== booking.id;
  return (
    <Section title={t('series.title')}>
      <Text color="textMuted">
        {lastWeek
          ? joinDetails(
              t('calendar.series.weeks', { count: series.weeks.length }),
              t('calendar.series.lastGame', { date: lastWeek.date }),
              payableWeeks.length > 0 && t('calendar.due', { dueTetri: sumAmounts(payableWeeks) }),
            )
          : t('errors.series_ended')}
      </Text>
      <ButtonRow>
        {payableWeeks.some(isOtherWeek) && (
          <Button label={t('series.pay')} onPress={() => setOpenSheet('payment')} />
        )}
        <Button label={t('series.extend')} onPress={() => setOpenSheet('extension')} />
        {series.weeks.some(isOtherWeek) && (
          <CancelBookingButton booking={booking} order={order} scope="following" />
        )}
      </ButtonRow>
      {openSheet === 'payment' && <SeriesPaymentSheet {...sheet} />}
      {openSheet === 'extension' && <ExtendSeriesSheet {...sheet} />}
    </Section>
  );
}
