import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { MutationButton } from '../../../components/MutationButton';
import type { ButtonProps } from '../../../ui/Button';
import { PrimaryAction } from '../../../ui/PrimaryAction';

export function AcceptLessonButton({
  lessonId,
  variant = 'primary',
}: { lessonId: string } & Pick<ButtonProps, 'variant'>) {
  const { t } = useTranslation();
  const { sendRequest, isPending } = useApiMutation('POST /me/coach/lessons/:lessonId/acceptance');
  return (
    <PrimaryAction
      variant={variant}
      icon={Check}
      label={t('coaches.accept')}
      isPending={isPending}
      onPress={() => sendRequest({ params: { lessonId } })}
    />
  );
}

export function DeclineLessonButton({ lessonId }: { lessonId: string }) {
  const { t } = useTranslation();
  return (
    <MutationButton
      variant="secondaryDestructive"
      label={t('coaches.decline')}
      routeKey="POST /me/coach/lessons/:lessonId/cancellation"
      input={{ params: { lessonId }, body: {} }}
      confirmation={{
        title: t('clubCoaches.declineTitle'),
        message: t('coachConsole.schedule.declineOutcome'),
        isDestructive: true,
      }}
    />
  );
}
