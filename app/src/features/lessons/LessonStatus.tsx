import type { Lesson } from '@padel/core/contract/lessons.ts';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/Badge';
import { Notice } from '../../ui/feedback/Notice';

const STATUS_STYLES = {
  held: { tone: 'warning', icon: Timer },
  requested: { tone: 'warning', icon: Timer },
  confirmed: { tone: 'success', icon: CircleCheck },
  cancelled: { tone: 'danger', icon: CircleX },
  completed: { tone: 'neutral', icon: CircleCheck },
} as const;

export function LessonStatusBadge({ status }: Pick<Lesson, 'status'>) {
  const { t } = useTranslation();
  if (status === 'confirmed') return null;
  return <Badge tone={STATUS_STYLES[status].tone} label={t(`lessons.statuses.${status}`)} />;
}

function getReasonKey(reason: LessonCancellationReason, viewer: 'student' | 'coach') {
  if (reason === 'player' && viewer === 'student') return 'lessons.cancelledByYou';
  return reason === 'hold_expired' || reason === 'hold_replaced' || reason === 'payment_failed'
    ? (`bookings.cancellationReasons.${reason}` as const)
    : (`lessons.cancellationReasons.${reason}` as const);
}

export function LessonStatusNotice({
  lesson: { status, cancellationReason, expiresAt },
  viewer,
}: {
  lesson: Lesson;
  viewer: 'student' | 'coach';
}) {
  const { t } = useTranslation();
  const expiryText = expiresAt ? t('lessons.requestExpires', { expiresAt }) : undefined;
  return (
    <Notice
      {...STATUS_STYLES[status]}
      title={t(`lessons.statuses.${status}`)}
      message={cancellationReason ? t(getReasonKey(cancellationReason, viewer)) : expiryText}
    />
  );
}
