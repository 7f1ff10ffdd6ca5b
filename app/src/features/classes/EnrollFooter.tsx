import type { ClassDetails } from '@padel/core/contract/classes.ts';
import type { PaymentMethod } from '@padel/core/enums.ts';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../api/RequestError';
import { useApiMutation } from '../../api/useApiMutation';
import { useIneligibility } from '../../components/LevelRequirement';
import { SeatSubscriptionButton } from '../../components/SeatSubscriptionButton';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { Text } from '../../ui/Text';
import { requestNotificationPermission } from '../notifications/requestNotificationPermission';
import { LateFeeTerms } from '../orders/LateFeeTerms';
import { startCheckout } from '../payments/checkout';
import { getPaymentRefusal, PaymentLimitNotice } from '../payments/PaymentLimitNotice';
import { QuestionnaireAction } from '../ratings/QuestionnaireAction';

type ActionProps = { groupClass: ClassDetails; disabledReason: string | undefined };

function FullClassActions({
  groupClass: { id: classId, hasSeatSubscription },
  disabledReason,
}: ActionProps) {
  const { t } = useTranslation();
  const { sendRequest, isPending } = useApiMutation(
    `${hasSeatSubscription ? 'DELETE' : 'PUT'} /classes/:classId/seat-subscription`,
    { onSuccess: () => void requestNotificationPermission() },
  );
  return (
    <>
      <Text variant="caption" color="textMuted" isCentered>
        {t('errors.class_full')}
        {hasSeatSubscription && ` ${t('invitations.subscribed')}`}
      </Text>
      <SeatSubscriptionButton
        isSubscribed={hasSeatSubscription}
        isPending={isPending}
        disabledReason={disabledReason}
        onPress={() => sendRequest({ params: { classId } })}
      />
    </>
  );
}

type EnrollFooterProps = {
  groupClass: ClassDetails;
  paymentMethod: PaymentMethod;
  onChangeMethod: (value: PaymentMethod) => void;
};

/** The footer of a player without a spot in an open class. */
export function EnrollFooter({ groupClass, paymentMethod, onChangeMethod }: EnrollFooterProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: classId, priceTetri, refusals } = groupClass;
  const ineligibility = useIneligibility({ ...groupClass, isVerifiedOnly: false });
  const creation = useApiMutation('POST /classes/:classId/enrollments', {
    isErrorInline: true,
    onSuccess: (enrollment) => {
      navigation.navigate('Enrollment', { enrollmentId: enrollment.id });
      void requestNotificationPermission().then(() => startCheckout(enrollment));
    },
  });
  if (ineligibility?.code === 'rating_required')
    return <QuestionnaireAction sport={groupClass.sport} />;
  const disabledReason = ineligibility && translateError(ineligibility);
  if (groupClass.studentCount >= groupClass.maxStudents)
    return <FullClassActions groupClass={groupClass} disabledReason={disabledReason} />;

  const paymentChoice = { refusals, priceTetri, value: paymentMethod };
  const body = { paymentMethod, expectedPriceTetri: priceTetri };
  return (
    <>
      <LateFeeTerms priceTetri={priceTetri} paymentMethod={paymentMethod} />
      <PaymentLimitNotice {...paymentChoice} onChange={onChangeMethod} />
      <PrimaryAction
        label={t('classes.enroll', { priceTetri })}
        refusal={getPaymentRefusal(paymentChoice)}
        disabledReason={disabledReason}
        isPending={creation.isPending}
        error={creation.error}
        onPress={() => creation.sendRequest({ params: { classId }, body })}
      />
    </>
  );
}
