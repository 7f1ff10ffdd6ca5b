import type { ClassDetails, ClassSummary } from '@padel/core/contract/classes.ts';
import type { PaymentMethod } from '@padel/core/enums.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findCachedItem } from '../../api/useApiList';
import { useApiQuery } from '../../api/useApiQuery';
import { ItemPlaceholderScreen } from '../../components/agenda/ItemPlaceholderScreen';
import { ClubInfoRow } from '../../components/ClubInfoRow';
import { DirectionsRow } from '../../components/DirectionsRow';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { useNow } from '../../state/serverTime';
import { useUserId } from '../../state/session';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/feedback/Notice';
import { Card } from '../../ui/layout/Layout';
import { DetailRow } from '../../ui/layout/List';
import { Screen } from '../../ui/layout/Screen';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { DeadlineNotice } from '../lessons/DeadlineNotice';
import { ParticipantCard } from '../lessons/ParticipantCard';
import { PaymentMethodSection } from '../payments/PaymentMethodSection';
import { ClassHeader } from './ClassHeader';
import { describeMinimum, isClassOpen } from './classRules';
import { ClassWeeks } from './ClassWeeks';
import { TaughtClassView } from './console/TaughtClassView';
import { EnrollFooter } from './EnrollFooter';
import { ShareClassButton } from './ShareClassButton';
import { StudentList } from './StudentList';

function PriceCard({ priceTetri }: { priceTetri: number }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  return (
    <Card gap={4}>
      <DetailRow label={t('classes.pricePerPerson')} value={formatPrice(priceTetri)} />
      <Text variant="caption" color="textMuted">
        {t('classes.courtIncluded')}
      </Text>
    </Card>
  );
}

/** Shows an item of a cached class list, whose details cannot be loaded. */
function CachedClassView({ groupClass }: { groupClass: ClassSummary }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('classes.class')}>
      <ClassHeader groupClass={groupClass} />
      <ParticipantCard person={groupClass.coach} description={t('coaches.coach')}>
        <DirectionsRow club={groupClass.club} />
      </ParticipantCard>
      <PriceCard priceTetri={groupClass.priceTetri} />
    </Screen>
  );
}

function StudentView({ groupClass }: { groupClass: ClassDetails }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [paymentMethod, setPaymentMethod] = useState<PaymentMethod>('cash');
  const { coach, priceTetri, ownEnrollmentId: enrollmentId } = groupClass;
  const isOpen = isClassOpen(groupClass, useNow());
  const canEnroll = isOpen && !enrollmentId && groupClass.studentCount < groupClass.maxStudents;
  const minimumText = isOpen && !groupClass.ignoresMinimum && describeMinimum(t, groupClass);
  const footer = enrollmentId ? (
    <Button
      variant="primary"
      label={t('classes.openSpot')}
      onPress={() => navigation.navigate('Enrollment', { enrollmentId })}
    />
  ) : (
    isOpen && (
      <EnrollFooter
        groupClass={groupClass}
        paymentMethod={paymentMethod}
        onChangeMethod={setPaymentMethod}
      />
    )
  );
  return (
    <Screen
      title={t('classes.class')}
      actions={<ShareClassButton groupClass={groupClass} />}
      footer={footer}
    >
      <ClassHeader groupClass={groupClass} />
      <ClassWeeks groupClass={groupClass} />
      <ParticipantCard
        person={coach}
        description={t('coaches.coach')}
        onPress={() => navigation.navigate('Coach', { coachId: coach.id })}
      >
        <ClubInfoRow club={groupClass.club} />
      </ParticipantCard>
      <PriceCard priceTetri={priceTetri} />
      {canEnroll && priceTetri > 0 && (
        <>
          <PaymentMethodSection
            value={paymentMethod}
            onChange={setPaymentMethod}
            isPayableAtClub={false}
          />
          <DeadlineNotice deadline={groupClass.freeCancellationUntil} />
        </>
      )}
      {minimumText ? <Notice message={minimumText} /> : null}
      <StudentList students={groupClass.students} />
    </Screen>
  );
}

export function ClassScreen({ classId }: ScreenProps<'Class'>) {
  const { t } = useTranslation();
  const userId = useUserId();
  const query = useApiQuery('GET /classes/:classId', { params: { classId } });
  const summary =
    !query.data && query.error?.isTransient && findCachedItem('GET /classes', classId);
  if (summary) return <CachedClassView groupClass={summary} />;
  if (!query.data)
    return <ItemPlaceholderScreen id={classId} title={t('classes.class')} query={query} />;
  return query.data.coach.id === userId ? (
    <TaughtClassView groupClass={query.data} />
  ) : (
    <StudentView groupClass={query.data} />
  );
}
