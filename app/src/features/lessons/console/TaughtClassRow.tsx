import type { ClassSummary } from '@padel/core/contract/classes.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../screenPaths/useAppNavigation';
import { Badge } from '../../../ui/Badge';
import { Row } from '../../../ui/layout/Layout';
import { ListCard, ListRow } from '../../../ui/layout/List';
import { useFormat } from '../../../ui/useFormat';
import { OrderStatusBadge } from '../../orders/OrderBadges';

/** A class among the lessons of its coach's schedule. */
export function TaughtClassRow({ groupClass }: { groupClass: ClassSummary }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDayAndTimeRange } = useFormat();
  const {
    id: classId,
    status,
    title,
    club,
    studentCount: playerCount,
    maxStudents: maxPlayers,
  } = groupClass;
  return (
    <ListCard>
      <ListRow
        label={formatDayAndTimeRange(groupClass)}
        description={joinDetails(title, club.name)}
        badge={
          <Row gap={4} isWrapping>
            <Badge
              tone="lesson"
              icon={UsersRound}
              label={t('calendar.class.students', { playerCount, maxPlayers })}
            />
            {status !== 'confirmed' && <OrderStatusBadge status={status} />}
          </Row>
        }
        isStrong
        onPress={() => navigation.navigate('Class', { classId })}
      />
    </ListCard>
  );
}
