import { useTranslation } from 'react-i18next';
import { useApiList } from '../../../api/useApiList';
import { ButtonRow } from '../../../ui/layout/ButtonRow';
import { Section } from '../../../ui/layout/Layout';
import { LessonRow } from '../LessonRow';
import { AcceptLessonButton, DeclineLessonButton } from './RequestActions';

export function useLessonRequests() {
  const input = { query: { period: 'requested' } } as const;
  return useApiList('GET /me/coach/lessons', input, { shouldLoadAll: true }).data?.items ?? [];
}

export function LessonRequests() {
  const { t } = useTranslation();
  const requests = useLessonRequests();
  if (requests.length === 0) return null;
  return (
    <Section title={t('coachConsole.schedule.requests')}>
      {requests.map((lesson) => (
        <LessonRow key={lesson.id} lesson={lesson}>
          <ButtonRow padding={8}>
            <DeclineLessonButton lessonId={lesson.id} />
            <AcceptLessonButton lessonId={lesson.id} variant="secondary" />
          </ButtonRow>
        </LessonRow>
      ))}
    </Section>
  );
}
