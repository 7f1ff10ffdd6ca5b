import { joinDetails } from '@padel/core/i18n/format.ts';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { Notice } from '../ui/feedback/Notice';
import { Touchable } from '../ui/Touchable';
import { useAgenda, useItemOpener } from './agenda/useAgenda';

/** Links to the player's unfinished checkout, whose slot the lists show as taken. */
export function HeldBookingNotice() {
  const { t } = useTranslation();
  const openItem = useItemOpener();
  const hold = useAgenda().data?.items.find(({ status }) => status === 'held');
  return (
    hold && (
      <Touchable onPress={() => openItem(hold)}>
        <Notice
          tone="warning"
          icon={Timer}
          title={t('bookings.finishBooking')}
          message={joinDetails(
            hold.club.name,
            t('common.dateAndTime', { timestamp: hold.startsAt }),
          )}
        />
      </Touchable>
    )
  );
}
