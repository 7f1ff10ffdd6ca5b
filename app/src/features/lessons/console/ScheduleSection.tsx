import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../../api/useApiList';
import { EmptyState } from '../../../ui/feedback/StateViews';
import { Tabs } from '../../../ui/fields/Tabs';
import { ConsoleScreen } from '../../../ui/layout/ConsoleScreen';
import { PagedList } from '../../../ui/layout/PagedList';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import type { CoachSectionProps } from '../../coaches/console/CoachSectionProps';
import { ApplicationNotice, SetupSteps } from '../../coaches/console/SetupNotices';
import { LessonRow } from '../LessonRow';
import { EnterLessonSheet } from './EnterLessonSheet';
import { LessonRequests } from './LessonRequests';
import { OpenBalance } from './OpenBalance';

const PERIODS = ['upcoming', 'past'] as const;

export function ScheduleSection({ coach }: CoachSectionProps) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('upcoming');
  const [isEnteringLesson, setIsEnteringLesson] = useState(false);
  const query = useApiList('GET /me/coach/lessons', { query: { period, limit: 20 } });
  const { isCertified, lessonTypes } = coach;
  const clubs = coach.clubs.filter(({ isAccepted }) => isAccepted);
  const canTeach = isCertified && clubs.length > 0 && lessonTypes.length > 0;
  return (
    <ConsoleScreen
      title={t('coachConsole.schedule.title')}
      isScrollable={false}
      footer={
        canTeach && (
          <PrimaryAction
            icon={Plus}
            label={t('coachConsole.schedule.add')}
            onPress={() => setIsEnteringLesson(true)}
          />
        )
      }
    >
      <PagedList
        query={query}
        header={
          <>
            {!coach.isCertified && <ApplicationNotice coach={coach} />}
            <SetupSteps coach={coach} />
            <LessonRequests />
            <OpenBalance balanceStatus="overpaid" />
            <OpenBalance balanceStatus="unpaid" />
            <Tabs
              label={t('coachConsole.schedule.title')}
              options={PERIODS.map((value) => ({ value, label: t(`bookings.periods.${value}`) }))}
              value={period}
              onChange={setPeriod}
            />
          </>
        }
        renderItem={(lesson) => <LessonRow lesson={lesson} />}
        emptyState={
          <EmptyState
            icon={CalendarDays}
            title={t(`lessons.empty.${period}`)}
            message={t('coachConsole.schedule.emptyHint')}
          />
        }
      />
      {isEnteringLesson && (
        <EnterLessonSheet
          clubs={clubs}
          lessonTypes={lessonTypes}
          onClose={() => setIsEnteringLesson(false)}
        />
      )}
    </ConsoleScreen>
  );
}
