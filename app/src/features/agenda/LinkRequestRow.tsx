import type { LinkRequest } from '@padel/core/contract/customers.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/useApiMutation';
import type { Confirmation } from '../../state/overlays';
import { useFormat } from '../../ui/useFormat';
import { AnswerButton, IconDisc, PendingActionRow } from './PendingActionRow';

/** Asks about a booking that staff or a coach entered with the player's phone number. */
export function LinkRequestRow({
  request: { customerId, clubName, startsAt },
}: {
  request: LinkRequest;
}) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormat();
  const { sendRequest, isPending } = useApiMutation('PUT /me/link-requests/:customerId');
  const sendAnswer = (isMine: boolean, confirmation?: Confirmation) =>
    sendRequest({ params: { customerId }, body: { isMine } }, confirmation);

  function rejectRequest() {
    return sendAnswer(false, {
      title: t('bookings.linkRequest.rejectTitle'),
      message: t('bookings.linkRequest.rejectOutcome'),
      confirmLabel: t('bookings.linkRequest.reject'),
      isDestructive: true,
    });
  }
  return (
    <PendingActionRow
      leading={<IconDisc icon={CalendarDays} />}
      title={t('bookings.linkRequest.title')}
      description={joinDetails(formatDayAndTime(startsAt), clubName)}
    >
      <AnswerButton
        variant="secondary"
        label={t('bookings.linkRequest.reject')}
        isDisabled={isPending}
        onPress={rejectRequest}
      />
      <AnswerButton
        label={t('bookings.linkRequest.accept')}
        isDisabled={isPending}
        onPress={() => sendAnswer(true)}
      />
    </PendingActionRow>
  );
}
