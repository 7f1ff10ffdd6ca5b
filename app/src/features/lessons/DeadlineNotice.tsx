import { useTranslation } from 'react-i18next';
import { useNow } from '../../state/serverTime';
import { Notice } from '../../ui/feedback/Notice';

/** The cancellation terms of a lesson or a spot in a class, before it is booked. */
export function DeadlineNotice({ deadline }: { deadline: string }) {
  const { t } = useTranslation();
  return useNow() <= Date.parse(deadline) ? (
    <Notice tone="success" message={t('bookings.freeCancellationUntil', { deadline })} />
  ) : (
    <Notice tone="warning" message={t('lessons.sameDayHint')} />
  );
}
