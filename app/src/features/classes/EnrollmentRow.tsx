import type { Enrollment } from '@padel/core/contract/classes.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { Badge } from '../../ui/Badge';
import { OrderRow } from '../orders/OrderRow';

export function EnrollmentRow({ enrollment }: { enrollment: Enrollment }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <OrderRow
      order={enrollment}
      description={joinDetails(enrollment.title, enrollment.club.name)}
      badge={<Badge tone="lesson" label={t('classes.class')} />}
      onPress={() => navigation.navigate('Enrollment', { enrollmentId: enrollment.id })}
    />
  );
}
