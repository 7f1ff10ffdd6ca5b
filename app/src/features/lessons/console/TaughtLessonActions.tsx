import type { TaughtLesson } from '@padel/core/contract/lessons.ts';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { useIsOnline } from '../../../state/connection';
import { confirmAction } from '../../../state/overlays';
import { Button, type ButtonProps } from '../../../ui/Button';
import { SwitchRow } from '../../../ui/fields/SwitchRow';
import { ListCard } from '../../../ui/layout/List';
import { PrimaryAction } from '../../../ui/PrimaryAction';

type LessonProps = { lesson: TaughtLesson };

export function AcceptLessonButton({
  lesson,
  variant = 'primary',
}: LessonProps & Pick<ButtonProps, 'variant'>) {
  const { t } = useTranslation();
  const { sendRequest, isPending } = useApiMutation('POST /me/coach/lessons/:lessonId/acceptance');
  return (
    <PrimaryAction
      variant={variant}
      icon={Check}
      label={t('coaches.accept')}
      isPending={isPending}
      onPress={() => sendRequest({ params: { lessonId: lesson.id } })}
    />
  );
}

export function CashPaymentSwitch({ lesson }: LessonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { sendRequest, isPending } = useApiMutation('PUT /me/coach/lessons/:lessonId/cash-payment');
  return (
    <ListCard>
      <SwitchRow
        label={t('lessons.paidInCash')}
        value={lesson.isPaidInCash}
        isDisabled={!isOnline || isPending}
        onChange={(isPaidInCash) =>
          sendRequest({ params: { lessonId: lesson.id }, body: { isPaidInCash } })
        }
      />
    </ListCard>
  );
}

export function CancelTaughtLessonButton({ lesson }: LessonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { sendRequest, isPending } = useApiMutation(
    'POST /me/coach/lessons/:lessonId/cancellation',
  );
  const isRequest = lesson.status === 'requested';
  const label = t(isRequest ? 'coaches.decline' : 'lessons.cancel');

  async function cancelLesson() {
    const isConfirmed = await confirmAction({
      title: t(isRequest ? 'clubCoaches.declineTitle' : 'lessons.cancelTitle'),
      message: t(
        lesson.student.id
          ? 'coachConsole.schedule.cancelOutcome'
          : 'coachConsole.schedule.enteredCancelOutcome',
      ),
      confirmLabel: label,
      dismissLabel: isRequest ? undefined : t('lessons.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await sendRequest({ params: { lessonId: lesson.id } });
  }
  return (
    <Button
      variant="secondaryDestructive"
      label={label}
      isDisabled={!isOnline}
      isPending={isPending}
      onPress={cancelLesson}
    />
  );
}
