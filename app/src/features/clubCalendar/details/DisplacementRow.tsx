import type { Displacement } from '@padel/core/contract/clubCalendar.ts';
import { describeReturns } from '@padel/core/i18n/cancellations.ts';
import { formatTimeRange, joinDetails } from '@padel/core/i18n/format.ts';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PhoneLink } from '../../../components/PhoneLink';
import { formatEntryNote, formatEntryTitle } from '../../../components/texts/calendarEntryText';
import { ListRow } from '../../../ui/layout/List';
import { StatusText } from '../../../ui/StatusText';
import { useFormat } from '../../../ui/useFormat';

const OUTCOMES = {
  moved: {
    color: 'success',
    icon: ArrowRight,
    plannedKey: 'blockPlan.willMove',
    doneKey: 'blockPlan.moved',
  },
  reduced: {
    color: 'warning',
    icon: Minus,
    plannedKey: 'blockPlan.reduced',
    doneKey: 'blockPlan.reduced',
  },
  cancelled: {
    color: 'danger',
    icon: X,
    plannedKey: 'calendar.block.willCancel',
    doneKey: 'bookings.statuses.cancelled',
  },
} as const;

type DisplacementRowProps = {
  displacement: Displacement;
  isPlanned?: boolean;
  hasPhoneLink?: boolean;
  trailing?: ReactNode;
};

/** A game under a court block, and what becomes of it and its money. */
export function DisplacementRow({
  displacement,
  isPlanned,
  hasPhoneLink,
  trailing,
}: DisplacementRowProps) {
  const { t } = useTranslation();
  const { formatDay, formatPrice } = useFormat();
  const { entry, courtName, outcome, targetCourt, returns } = displacement;
  const { plannedKey, doneKey, ...status } = OUTCOMES[outcome];
  const payment = entry.kind === 'booking' && entry.status === 'cancelled' && entry.payment;
  return (
    <ListRow
      label={formatEntryTitle(t, entry)}
      isStrong
      description={joinDetails(
        formatDay(entry.startsAt),
        formatTimeRange(entry),
        courtName,
        entry.kind !== 'booking' && formatEntryNote(t, entry),
        payment &&
          `${t(`payments.statuses.${payment.status}`)}: ${formatPrice(payment.amountTetri)}`,
        hasPhoneLink && !entry.customerPhone && t('customers.noPhone'),
        outcome === 'cancelled' && describeReturns(t, returns),
      )}
      badge={
        <>
          <StatusText
            {...status}
            label={t(isPlanned ? plannedKey : doneKey, {
              replace: { courtName: targetCourt?.name },
            })}
          />
          {hasPhoneLink && entry.customerPhone ? <PhoneLink phone={entry.customerPhone} /> : null}
        </>
      }
      trailing={trailing}
    />
  );
}
