import type { TaughtEnrollment } from '@padel/core/contract/classes.ts';
import type { TaughtLesson } from '@padel/core/contract/lessons.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { RadioList } from '../../../ui/layout/List';
import { CancellationSheet } from './CancellationSheet';

const TEXT_KEYS = {
  lesson: {
    action: 'lessons.cancel',
    title: 'lessons.cancelTitle',
    enteredHint: 'coachConsole.schedule.enteredCancelOutcome',
  },
  enrollment: {
    action: 'classes.coach.removeStudent',
    title: 'classes.coach.removeStudent',
    enteredHint: 'classes.coach.cancelHint',
  },
} as const;

type CancelTaughtOrderButtonProps = {
  kind: keyof typeof TEXT_KEYS;
  subject: TaughtLesson | TaughtEnrollment;
};

/** The coach's own cancellation is free. One that the student asked for follows the student's terms. */
export function CancelTaughtOrderButton({ kind, subject }: CancelTaughtOrderButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [isCustomerRequest, setIsCustomerRequest] = useState(false);
  const label = t(TEXT_KEYS[kind].action);
  return (
    <>
      <Button variant="secondaryDestructive" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <CancellationSheet
          title={t(TEXT_KEYS[kind].title)}
          submitLabel={label}
          hint={t(
            subject.student.id
              ? 'coachConsole.schedule.cancelOutcome'
              : TEXT_KEYS[kind].enteredHint,
          )}
          routeKey={
            kind === 'lesson'
              ? 'POST /me/coach/lessons/:lessonId/cancellation'
              : 'POST /me/coach/enrollments/:enrollmentId/cancellation'
          }
          subject={subject}
          isWeekly={subject.seriesId !== null}
          isCustomerRequest={isCustomerRequest}
          onClose={() => setIsOpen(false)}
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
        </CancellationSheet>
      )}
    </>
  );
}
