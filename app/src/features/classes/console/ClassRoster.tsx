import type { ClassDetails, TaughtEnrollment } from '@padel/core/contract/classes.ts';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../../api/useApiList';
import { useApiMutation } from '../../../api/useApiMutation';
import { useAppNavigation } from '../../../screenPaths/useAppNavigation';
import { useNow } from '../../../state/serverTime';
import { Avatar } from '../../../ui/Avatar';
import { QueryView } from '../../../ui/feedback/QueryView';
import { SwitchRow } from '../../../ui/fields/SwitchRow';
import { ButtonRow } from '../../../ui/layout/ButtonRow';
import { Row, Section, Stack } from '../../../ui/layout/Layout';
import { ListCard, ListRow } from '../../../ui/layout/List';
import { Text } from '../../../ui/Text';
import { useFormat } from '../../../ui/useFormat';
import { CashButton, getCoachCashTetri } from '../../lessons/console/CashButton';
import { BalanceBadge, OrderStatusBadge } from '../../orders/OrderBadges';
import { getDisplayedStatus } from '../../orders/orderStatus';
import { AddStudentSheet } from './AddStudentSheet';

type RowProps = { enrollment: TaughtEnrollment };

function StudentRow({ enrollment, hasStarted }: RowProps & { hasStarted: boolean }) {
  const navigation = useAppNavigation();
  const { formatName } = useFormat();
  const status = getDisplayedStatus(enrollment);
  return (
    <Stack gap={0}>
      <ListRow
        leading={<Avatar user={enrollment.student} />}
        label={formatName(enrollment.student)}
        badge={
          <Row gap={4} isWrapping>
            {(status === 'cancelled' || status === 'no_show') && (
              <OrderStatusBadge status={status} />
            )}
            <BalanceBadge order={enrollment} />
          </Row>
        }
        isStrong
        onPress={() => navigation.navigate('TaughtEnrollment', { enrollmentId: enrollment.id })}
      />
      {hasStarted && getCoachCashTetri(enrollment) > 0 && (
        <ButtonRow padding={8}>
          <CashButton order={enrollment} variant="subtle" />
        </ButtonRow>
      )}
    </Stack>
  );
}

function AttendanceRow({ enrollment: { id: orderId, student, isNoShow } }: RowProps) {
  const { formatName } = useFormat();
  const { sendRequest, isPending } = useApiMutation('PUT /me/coach/orders/:orderId/no-show');
  return (
    <SwitchRow
      label={formatName(student)}
      value={!isNoShow}
      isDisabled={isPending}
      onChange={(isPresent) => sendRequest({ params: { orderId }, body: { isNoShow: !isPresent } })}
    />
  );
}

/** A class's students with their money and, from its start on, their attendance. */
export function ClassRoster({ groupClass }: { groupClass: ClassDetails }) {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const { id: classId, status, studentCount, maxStudents } = groupClass;
  const query = useApiList(
    'GET /me/coach/classes/:classId/enrollments',
    { params: { classId } },
    { shouldLoadAll: true },
  );
  const hasStarted = useNow() >= Date.parse(groupClass.startsAt);
  const expectedStudents = query.data?.items.filter((item) => item.status !== 'cancelled') ?? [];
  return (
    <>
      {hasStarted && expectedStudents.length > 0 && (
        <Section title={t('classes.coach.attendance')}>
          <ListCard>
            {expectedStudents.map((item) => (
              <AttendanceRow key={item.id} enrollment={item} />
            ))}
          </ListCard>
        </Section>
      )}
      <QueryView query={query} cardCount={1}>
        {({ items }) =>
          (items.length > 0 || status === 'confirmed') && (
            <Section title={t('classes.students')}>
              {items.length === 0 && <Text color="textMuted">{t('classes.noStudents')}</Text>}
              <ListCard>
                {items.map((item) => (
                  <StudentRow key={item.id} enrollment={item} hasStarted={hasStarted} />
                ))}
                {status === 'confirmed' && studentCount < maxStudents && (
                  <ListRow
                    icon={UserPlus}
                    color="primary"
                    label={t('classes.coach.addStudent')}
                    onPress={() => setIsAdding(true)}
                  />
                )}
              </ListCard>
            </Section>
          )
        }
      </QueryView>
      {isAdding && <AddStudentSheet groupClass={groupClass} onClose={() => setIsAdding(false)} />}
    </>
  );
}
