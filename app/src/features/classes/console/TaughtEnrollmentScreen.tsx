import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../api/useApiQuery';
import type { ScreenProps } from '../../../screenPaths/screenParams';
import { PlaceholderScreen, Screen } from '../../../ui/layout/Screen';
import { CancelTaughtOrderButton } from '../../lessons/console/CancelTaughtOrderButton';
import { CashButton, getCoachCashTetri } from '../../lessons/console/CashButton';
import { NoShowButton } from '../../lessons/console/NoShowButton';
import { TaughtOrderCard } from '../../lessons/console/TaughtOrderCard';
import { ParticipantCard } from '../../lessons/ParticipantCard';
import { OrderHeader } from '../../orders/OrderHeader';
import { useOrderWithSubject } from '../../orders/usePolledOrder';
import { ClassLinkRow } from '../ClassLinkRow';

export function TaughtEnrollmentScreen({ enrollmentId }: ScreenProps<'TaughtEnrollment'>) {
  const { t } = useTranslation();
  const enrollmentQuery = useApiQuery('GET /me/coach/enrollments/:enrollmentId', {
    params: { enrollmentId },
  });
  const query = useOrderWithSubject(enrollmentId, enrollmentQuery);
  if (!query.data) return <PlaceholderScreen title={t('classes.spot')} query={query} />;

  const { order, subject: enrollment } = query.data;
  const { student, club, court } = enrollment;
  return (
    <Screen
      scrollKey={order.status}
      title={t('classes.spot')}
      footer={getCoachCashTetri(order) !== 0 && <CashButton order={order} variant="primary" />}
    >
      <OrderHeader order={order} venue={joinDetails(club.name, court?.name)} isCoachView />
      <ParticipantCard person={student} description={t(`sports.${enrollment.sport}`)}>
        <ClassLinkRow enrollment={enrollment} />
      </ParticipantCard>
      <TaughtOrderCard order={order} />
      <NoShowButton order={order} />
      {order.status === 'confirmed' && (
        <CancelTaughtOrderButton kind="enrollment" subject={enrollment} />
      )}
    </Screen>
  );
}
