import type { Lesson } from '@padel/core/contract/lessons.ts';
import { computeCoachPrice, REQUEST_TIMEOUT_HOURS } from '@padel/core/domain/lessons.ts';
import { parseEnum, type PaymentMethod } from '@padel/core/enums.ts';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/useApiList';
import { useApiMutation } from '../../api/useApiMutation';
import { useApiQuery } from '../../api/useApiQuery';
import { SlotSummary } from '../../components/SlotSummary';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { Button } from '../../ui/Button';
import { ErrorNotice, Notice } from '../../ui/feedback/Notice';
import { EmptyState } from '../../ui/feedback/StateViews';
import { Card } from '../../ui/layout/Layout';
import { DetailRow } from '../../ui/layout/List';
import { PlaceholderScreen, Screen } from '../../ui/layout/Screen';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { useLessonFormat } from '../coaches/useLessonFormat';
import { requestNotificationPermission } from '../notifications/requestNotificationPermission';
import { LateFeeTerms } from '../orders/LateFeeTerms';
import { OwnOrderScreen } from '../orders/OwnOrderScreen';
import { startCheckout } from '../payments/checkout';
import { getPaymentRefusal, PaymentLimitNotice } from '../payments/PaymentLimitNotice';
import { PaymentMethodSection } from '../payments/PaymentMethodSection';
import { DeadlineNotice } from './DeadlineNotice';
import { EXTRA_STUDENT_COUNTS, ExtraStudentsField } from './ExtraStudentsField';
import { ParticipantCard } from './ParticipantCard';

function PriceBreakdown({
  club,
  priceTetri,
  coachPriceTetri,
}: Pick<Lesson, 'club' | 'priceTetri' | 'coachPriceTetri'>) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const courtPriceTetri = priceTetri - coachPriceTetri;
  return (
    <Card gap={4}>
      <DetailRow label={t('common.price')} value={formatPrice(priceTetri)} />
      <Text variant="caption" color="textMuted">
        {club.kind === 'managed'
          ? t('lessons.priceShares', { coachPriceTetri, courtPriceTetri })
          : t('coaches.externalClubHint')}
      </Text>
    </Card>
  );
}

export function ConfirmLessonScreen({
  coachId,
  lessonTypeId,
  clubId,
  date,
  startsAt,
  extraStudents,
}: ScreenProps<'ConfirmLesson'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { describeLesson } = useLessonFormat();
  const [paymentMethod, setPaymentMethod] = useState<PaymentMethod>('cash');
  const [chosenExtraCount, setExtraCount] = useState(
    parseEnum(EXTRA_STUDENT_COUNTS, extraStudents) ?? 0,
  );
  const params = { coachId };
  const coachQuery = useApiQuery('GET /coaches/:coachId', { params });
  // A live update could change the price just before the press. The server refuses an outdated one.
  const dayQuery = useApiQuery(
    'GET /coaches/:coachId/availability',
    { params, query: { lessonTypeId, date } },
    { channels: [] },
  );
  const quote = useApiQuery('GET /clubs/:clubId/lesson-quote', {
    params: { clubId },
    query: { lessonTypeId },
  }).data;
  const creation = useApiMutation('POST /lessons', {
    isErrorInline: true,
    onSuccess: (lesson) => {
      navigation.replace('Lesson', { lessonId: lesson.id });
      void requestNotificationPermission().then(() => startCheckout(lesson));
    },
  });
  const ownLesson = useApiList('GET /lessons', { query: { period: 'upcoming' } }).data?.items.find(
    (lesson) => lesson.coach.id === coachId && lesson.startsAt === startsAt,
  );
  const title = t('lessons.confirmTitle');
  const coach = coachQuery.data;
  if (!coach || !dayQuery.data)
    return <PlaceholderScreen title={title} query={coach ? dayQuery : coachQuery} />;

  const slot = dayQuery.data.slots.find(
    (freeSlot) => freeSlot.clubId === clubId && freeSlot.startsAt === startsAt,
  );
  const club = coach.clubs.find(({ id }) => id === clubId);
  const lessonType = coach.lessonTypes.find(({ id }) => id === lessonTypeId);
  if (!slot && ownLesson) {
    const { id: lessonId, status } = ownLesson;
    return (
      <OwnOrderScreen
        title={t('lessons.title')}
        status={t(status === 'confirmed' ? 'lessons.confirmed' : `bookings.statuses.${status}`)}
        onOpen={() => navigation.replace('Lesson', { lessonId })}
      />
    );
  }
  if (!slot || !club || !lessonType) {
    return (
      <Screen title={title}>
        <ErrorNotice error={creation.error} />
        <EmptyState icon={CalendarX} title={t('bookings.slotUnavailable')}>
          <Button
            label={t('lessons.otherTimes')}
            onPress={() => navigation.popTo('Coach', { coachId, lessonTypeId, date })}
          />
        </EmptyState>
      </Screen>
    );
  }

  const extraStudentCount = lessonType.extraStudentPriceTetri === null ? 0 : chosenExtraCount;
  const coachPriceTetri = computeCoachPrice(lessonType, extraStudentCount);
  const priceTetri = slot.priceTetri - lessonType.priceTetri + coachPriceTetri;
  const paymentChoice = { refusals: quote?.refusals, priceTetri, value: paymentMethod };
  const body = {
    lessonTypeId,
    clubId,
    startsAt,
    extraStudentCount,
    paymentMethod,
    expectedPriceTetri: priceTetri,
  };
  return (
    <Screen
      title={title}
      footer={
        <>
          <LateFeeTerms priceTetri={priceTetri} paymentMethod={paymentMethod} />
          <PaymentLimitNotice {...paymentChoice} onChange={setPaymentMethod} />
          <PrimaryAction
            refusal={getPaymentRefusal(paymentChoice)}
            label={t(coach.isAutoAccepting ? 'bookings.bookFor' : 'lessons.requestFor', {
              priceTetri,
            })}
            isPending={creation.isPending}
            error={creation.error}
            onPress={() => creation.sendRequest({ body })}
          />
        </>
      }
    >
      <SlotSummary startsAt={startsAt} endsAt={slot.endsAt} venue={club.name} />
      <ParticipantCard
        person={coach}
        description={describeLesson({ ...lessonType, extraStudentCount })}
      />
      <ExtraStudentsField
        lessonType={lessonType}
        value={extraStudentCount}
        onChange={setExtraCount}
      />
      <PriceBreakdown club={club} priceTetri={priceTetri} coachPriceTetri={coachPriceTetri} />
      <PaymentMethodSection
        value={paymentMethod}
        onChange={setPaymentMethod}
        isPayableAtClub={club.kind === 'managed'}
      />
      <DeadlineNotice deadline={slot.freeCancellationUntil} />
      {!coach.isAutoAccepting && (
        <Notice message={t('lessons.requestHint', { hours: REQUEST_TIMEOUT_HOURS })} />
      )}
    </Screen>
  );
}
