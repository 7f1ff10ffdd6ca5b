import type { TaughtLesson } from '@padel/core/contract/lessons.ts';
import type { Order } from '@padel/core/contract/orders.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { describeCancellation, getCustomerCancellation } from '../../../components/orderText';
import { useNow } from '../../../state/serverTime';
import { Notice } from '../../../ui/feedback/Notice';
import { RadioList } from '../../../ui/layout/List';
import { Sheet } from '../../../ui/overlays/Sheet';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { Text } from '../../../ui/Text';

type CancelLessonSheetProps = { lesson: TaughtLesson; order: Order; onClose: () => void };

/** The coach's own cancellation is free. One that the student asked for follows the student's terms. */
export function CancelLessonSheet({ lesson, order, onClose }: CancelLessonSheetProps) {
  const { t } = useTranslation();
  const now = new Date(useNow(1000));
  const [isCustomerRequest, setIsCustomerRequest] = useState(false);
  const cancellation = useApiMutation('POST /me/coach/lessons/:lessonId/cancellation', {
    isErrorInline: true,
    onSuccess: onClose,
  });
  const outcome = isCustomerRequest
    ? getCustomerCancellation(order, now)
    : order.cancellationOutcomes.free;
  const body = { isCustomerRequest, expectedFeeTetri: outcome.feeTetri };
  return (
    <Sheet
      title={t('lessons.cancelTitle')}
      onClose={onClose}
      footer={
        <PrimaryAction
          variant="destructive"
          label={t('lessons.cancel')}
          isPending={cancellation.isPending}
          error={cancellation.error}
          onPress={() => cancellation.sendRequest({ params: { lessonId: order.id }, body })}
        />
      }
    >
      <RadioList
        label={t('coachConsole.schedule.whoCancels')}
        options={[
          { value: false, label: t('coachConsole.schedule.coachCancels') },
          { value: true, label: t('coachConsole.schedule.studentCancels') },
        ]}
        value={isCustomerRequest}
        onChange={setIsCustomerRequest}
      />
      <Notice
        tone={outcome.feeTetri > 0 ? 'warning' : 'primary'}
        message={describeCancellation(t, outcome)}
      />
      <Text variant="caption" color="textMuted">
        {t(
          lesson.student.id
            ? 'coachConsole.schedule.cancelOutcome'
            : 'coachConsole.schedule.enteredCancelOutcome',
        )}
      </Text>
    </Sheet>
  );
}
