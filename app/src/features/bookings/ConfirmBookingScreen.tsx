import type { Quote } from '@padel/core/contract/availability.ts';
import { CANCELLATION_GRACE_MINUTES } from '@padel/core/domain/cancellation.ts';
import { parseDuration } from '@padel/core/domain/courtSearch.ts';
import type { BookingPaymentMethod } from '@padel/core/enums.ts';
import { getRoofKey } from '@padel/core/i18n/courts.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { formatSlotRefusal } from '@padel/core/i18n/slotRefusals.ts';
import Coins from 'lucide-react-native/icons/coins';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/useApiMutation';
import { useApiQuery } from '../../api/useApiQuery';
import { DiscountText } from '../../components/DiscountText';
import { SlotSummary } from '../../components/SlotSummary';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useAppNavigation, useParamsUpdater } from '../../screenPaths/useAppNavigation';
import { usePreferences } from '../../state/preferences';
import { Notice } from '../../ui/feedback/Notice';
import { Row, Section } from '../../ui/layout/Layout';
import { PlaceholderScreen, Screen } from '../../ui/layout/Screen';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { Tile } from '../../ui/Tile';
import { useFormat } from '../../ui/useFormat';
import { requestNotificationPermission } from '../notifications/requestNotificationPermission';
import { LateFeeTerms } from '../orders/LateFeeTerms';
import { OwnOrderScreen } from '../orders/OwnOrderScreen';
import { startCheckout } from '../payments/checkout';
import { getPaymentRefusal, PaymentLimitNotice } from '../payments/PaymentLimitNotice';
import { PaymentMethodSection } from '../payments/PaymentMethodSection';
import { matchChunk } from './matchChunk';
import { SlotAlternatives } from './SlotAlternatives';

type Params = ScreenProps<'ConfirmBooking'>;

function CancellationTerms({
  quote: { freeCancellationUntil, freeCancellationHours },
}: {
  quote: Quote;
}) {
  const { t } = useTranslation();
  if (freeCancellationUntil)
    return (
      <Notice
        tone="success"
        message={t('bookings.freeCancellationUntil', { deadline: freeCancellationUntil })}
      />
    );
  return (
    <Notice
      tone="warning"
      message={t('bookings.graceOnly', {
        hours: freeCancellationHours,
        minutes: CANCELLATION_GRACE_MINUTES,
      })}
    />
  );
}

export function ConfirmBookingScreen({ courtId, startsAt, duration }: Params) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updateParams = useParamsUpdater<Params>();
  const { formatPrice, formatDuration } = useFormat();
  const isIndoorOnly = usePreferences().courtFilters?.indoor ? true : undefined;
  const [chosenMethod, setPaymentMethod] = useState<BookingPaymentMethod>('cash');
  const query = useApiQuery('GET /courts/:courtId/quote', {
    params: { courtId },
    query: { startsAt, isIndoorOnly },
  });
  useEffect(() => void matchChunk.loadModule(), []);
  const creation = useApiMutation('POST /bookings', {
    isErrorInline: true,
    onSuccess: (booking) => {
      navigation.replace('Booking', { bookingId: booking.id });
      void requestNotificationPermission().then(() => startCheckout(booking));
    },
  });

  const durationMinutes = parseDuration(duration);
  const quote = query.data;
  const option = quote?.options.find((candidate) => candidate.durationMinutes === durationMinutes);
  if (!quote || !option)
    return <PlaceholderScreen title={t('bookings.confirmTitle')} query={query} />;
  const bookingId = quote.ownBookingId;
  if (bookingId)
    return (
      <OwnOrderScreen
        title={t('bookings.title')}
        status={t('bookings.confirmed')}
        onOpen={() => navigation.replace('Booking', { bookingId })}
      />
    );
  const { priceTetri, refusals, slotRefusal } = option;
  const { creditTetri } = quote;
  const isCreditTooLow = creditTetri < (priceTetri ?? 0);
  const creditOption = {
    value: 'credit' as const,
    icon: Coins,
    label: t('credit.title'),
    description: t(isCreditTooLow ? 'credit.tooLow' : 'credit.available', { creditTetri }),
    isDisabled: isCreditTooLow,
  };
  const paymentMethod = chosenMethod === 'credit' && isCreditTooLow ? 'cash' : chosenMethod;
  const paymentChoice = { refusals, priceTetri, value: paymentMethod };

  function changeSlot(change: Partial<Params>) {
    creation.setError(undefined);
    updateParams(change);
  }
  return (
    <Screen
      title={t('bookings.confirmTitle')}
      footer={
        <>
          {priceTetri !== null && (
            <LateFeeTerms
              priceTetri={priceTetri}
              paymentMethod={paymentMethod}
              chargesLateCancellations={quote.chargesLateCancellations}
            />
          )}
          <PaymentLimitNotice {...paymentChoice} onChange={setPaymentMethod} />
          <PrimaryAction
            refusal={getPaymentRefusal(paymentChoice)}
            label={
              priceTetri === null
                ? t('courts.sections.book')
                : t('bookings.bookFor', { priceTetri })
            }
            disabledReason={slotRefusal ? formatSlotRefusal(t, slotRefusal) : undefined}
            isPending={creation.isPending}
            error={creation.error}
            onPress={() =>
              priceTetri !== null &&
              creation.sendRequest({
                body: {
                  courtId,
                  startsAt,
                  durationMinutes,
                  paymentMethod,
                  expectedPriceTetri: priceTetri,
                  isLateFeeExpected: quote.chargesLateCancellations,
                },
              })
            }
          />
        </>
      }
    >
      <SlotSummary
        startsAt={quote.startsAt}
        endsAt={option.endsAt}
        venue={joinDetails(
          quote.club.name,
          quote.court.name,
          t(`sports.${quote.court.sport}`),
          t(getRoofKey(quote.court)),
        )}
      />
      <Section title={t('common.duration')}>
        <Row role="radiogroup" aria-label={t('common.duration')} align="stretch">
          {quote.options.map((candidate) => (
            <Tile
              key={candidate.durationMinutes}
              title={formatDuration(candidate.durationMinutes)}
              caption={
                candidate.priceTetri === null
                  ? t('bookings.unavailable')
                  : formatPrice(candidate.priceTetri)
              }
              isSelected={candidate === option}
              isDisabled={candidate.priceTetri === null}
              onPress={() => changeSlot({ duration: String(candidate.durationMinutes) })}
            />
          ))}
        </Row>
        {!slotRefusal && <DiscountText discountPercent={quote.discountPercent} />}
      </Section>
      {priceTetri === null ? (
        <SlotAlternatives date={quote.date} option={option} onSelect={changeSlot} />
      ) : (
        <>
          <PaymentMethodSection
            value={paymentMethod}
            onChange={setPaymentMethod}
            otherOptions={creditTetri > 0 ? [creditOption] : []}
          />
          <CancellationTerms quote={quote} />
        </>
      )}
    </Screen>
  );
}
