import type { TaughtLesson } from '@padel/core/contract/lessons.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEffectPreview } from '../../../api/effects';
import { useApiMutation } from '../../../api/useApiMutation';
import { EffectList } from '../../../ui/feedback/EffectList';
import { RadioList } from '../../../ui/layout/List';
import { Sheet } from '../../../ui/overlays/Sheet';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { Text } from '../../../ui/Text';

const ROUTE_KEY = 'POST /me/coach/lessons/:lessonId/cancellation';

type CancelLessonSheetProps = { lesson: TaughtLesson; onClose: () => void };

/** The coach's own cancellation is free. One that the student asked for follows the student's terms. */
export function CancelLessonSheet({ lesson, onClose }: CancelLessonSheetProps) {
  const { t } = useTranslation();
  const [isCustomerRequest, setIsCustomerRequest] = useState(false);
  const cancellation = useApiMutation(ROUTE_KEY, {
    isErrorInline: true,
    onSuccess: onClose,
  });
  const input = { params: { lessonId: lesson.id }, body: { isCustomerRequest } };
  const { preview, error } = useEffectPreview(ROUTE_KEY, input);
  return (
    <Sheet
      title={t('lessons.cancelTitle')}
      onClose={onClose}
      footer={
        <PrimaryAction
          variant="destructive"
          label={t('lessons.cancel')}
          isPending={cancellation.isPending || !(preview ?? error)}
          error={cancellation.error ?? error}
          onPress={() => cancellation.sendRequest(input, preview)}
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
      <EffectList effects={preview?.effects} />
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
