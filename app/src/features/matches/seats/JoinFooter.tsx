import type { Match } from '@padel/core/contract/matchViews.ts';
import { listFreeSeatIndexes } from '@padel/core/domain/matchSeating.ts';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../../api/RequestError';
import { useApiMutation } from '../../../api/useApiMutation';
import { FindCoachButton } from '../../../components/FindCoachButton';
import { LimitNotice } from '../../../components/LimitNotice';
import { MutationButton } from '../../../components/MutationButton';
import { SeatSubscriptionButton } from '../../../components/SeatSubscriptionButton';
import { useUserId } from '../../../state/session';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { Text } from '../../../ui/Text';
import { useFormat } from '../../../ui/useFormat';
import { requestNotificationPermission } from '../../notifications/requestNotificationPermission';
import { QuestionnaireAction } from '../../ratings/QuestionnaireAction';
import { useMatchRole } from '../useMatchRole';
import { useSeatNames } from '../useSeatNames';
import { useSeating } from './useSeating';
import { useSeatRefusal } from './useSeatRefusal';

type ActionProps = { match: Match; disabledReason: string | undefined };

/** Takes a free seat or, after the start, the seat of a named guest. */
function SeatActions({ match, disabledReason }: ActionProps) {
  const { t } = useTranslation();
  const { availableIndexes } = useMatchRole(match);
  const { takeSeat, takeAnySeat, isPending } = useSeating(match);
  const { getShortName } = useSeatNames(match.seats);
  const refusal = useSeatRefusal(match);
  const actionProps = { refusal, disabledReason, isPending };
  return (
    <>
      <LimitNotice refusal={refusal} />
      {listFreeSeatIndexes(match).length > 0 && (
        <PrimaryAction {...actionProps} label={t('matches.takeSeat')} onPress={takeAnySeat} />
      )}
      {match.seats
        .filter(({ seatIndex }) => availableIndexes.includes(seatIndex))
        .map((seat) => (
          <PrimaryAction
            {...actionProps}
            key={seat.occupantId}
            variant="subtle"
            label={t('matches.replaceGuest', { name: getShortName(seat) })}
            onPress={() => takeSeat(seat.seatIndex)}
          />
        ))}
    </>
  );
}

/** An invitee is told of a free seat without a subscription. */
function FullMatchActions({ match, disabledReason }: ActionProps) {
  const { t } = useTranslation();
  const { isInvited, hasSeatSubscription } = match;
  const { sendRequest, isPending } = useApiMutation(
    `${hasSeatSubscription ? 'DELETE' : 'PUT'} /matches/:matchId/seat-subscription`,
    { onSuccess: () => void requestNotificationPermission() },
  );
  const toggleProps = { isPending, onPress: () => sendRequest({ params: { matchId: match.id } }) };
  return (
    <>
      <Text variant="caption" color="textMuted" isCentered>
        {t('errors.match_full')}
        {(isInvited || hasSeatSubscription) && ` ${t('invitations.subscribed')}`}
      </Text>
      {(hasSeatSubscription || !isInvited) && (
        <SeatSubscriptionButton
          {...toggleProps}
          isSubscribed={hasSeatSubscription}
          disabledReason={disabledReason}
        />
      )}
    </>
  );
}

function DeclineButton({ matchId }: { matchId: string }) {
  const { t } = useTranslation();
  const userId = useUserId();
  if (!userId) return null;
  return (
    <MutationButton
      variant="plain"
      label={t('invitations.decline')}
      routeKey="DELETE /matches/:matchId/invitations/:userId"
      input={{ params: { matchId, userId } }}
    />
  );
}

/** The footer of a viewer without a seat. */
export function JoinFooter({ match }: { match: Match }) {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const { isOrganiser, availableIndexes, ineligibility } = useMatchRole(match);
  const disabledReason = ineligibility && translateError(ineligibility);

  function renderActions() {
    if (ineligibility?.code === 'rating_required')
      return <QuestionnaireAction sport={match.sport} />;
    if (availableIndexes.length > 0)
      return <SeatActions match={match} disabledReason={disabledReason} />;
    if (isOrganiser)
      return (
        <Text color="textMuted" isCentered>
          {t('errors.match_full')}
        </Text>
      );
    return <FullMatchActions match={match} disabledReason={disabledReason} />;
  }
  return (
    <>
      {match.isInvited && (
        <Text variant="bodyStrong" isCentered>
          {t('invitations.from', { name: formatName(match.organiser) })}
        </Text>
      )}
      {renderActions()}
      {ineligibility?.code === 'verification_required' && <FindCoachButton />}
      {match.isInvited && <DeclineButton matchId={match.id} />}
    </>
  );
}
