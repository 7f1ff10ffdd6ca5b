import type { ClassSummary } from '@padel/core/contract/classes.ts';
import type { TaughtLesson } from '@padel/core/contract/lessons.ts';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { mergeLists } from '../../../api/mergeLists';
import { useApiList } from '../../../api/useApiList';
import { useAppNavigation } from '../../../screenPaths/useAppNavigation';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/feedback/StateViews';
import { Tabs } from '../../../ui/fields/Tabs';
import { ButtonRow } from '../../../ui/layout/ButtonRow';
import { ConsoleScreen } from '../../../ui/layout/ConsoleScreen';
import { PagedList } from '../../../ui/layout/PagedList';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import type { CoachSectionProps } from '../../coaches/console/CoachSectionProps';
import { ApplicationNotice, SetupSteps } from '../../coaches/console/SetupNotices';
import { LessonRow } from '../LessonRow';
import { EnterLessonSheet } from './EnterLessonSheet';
import { LessonRequests } from './LessonRequests';
import { listTeachingClubs } from './listTeachingClubs';
import { OpenBalance } from './OpenBalance';
import { TaughtClassRow } from './TaughtClassRow';

const PERIODS = ['upcoming', 'past'] as const;

export function ScheduleSection({ coach }: CoachSectionProps) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('upcoming');
  const [isEnteringLesson, setIsEnteringLesson] = useState(false);
  const navigation = useAppNavigation();
  const input = { query: { period, limit: 20 } };
  const lessons = useApiList('GET /me/coach/lessons', input);
  const classes = useApiList('GET /me/coach/classes', input);
  const query = mergeLists<TaughtLesson | ClassSummary>([lessons, classes], period);
  const { isCertified, lessonTypes } = coach;
  const clubs = listTeachingClubs(coach.clubs);
  const [defaultClub] = clubs;
  const [defaultLessonType] = lessonTypes;
  return (
    <ConsoleScreen
      title={t('coachConsole.schedule.title')}
      isScrollable={false}
      footer={
        isCertified &&
        defaultClub && (
          <ButtonRow>
            <Button
              icon={UsersRound}
              label={t('classes.form.title')}
              onPress={() => navigation.navigate('CreateClass')}
            />
            {defaultLessonType && (
              <PrimaryAction
                icon={Plus}
                label={t('coachConsole.schedule.add')}
                onPress={() => setIsEnteringLesson(true)}
              />
            )}
          </ButtonRow>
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
        renderItem={(item) =>
          'student' in item ? <LessonRow lesson={item} /> : <TaughtClassRow groupClass={item} />
        }
        emptyState={
          <EmptyState
            icon={CalendarDays}
            title={t(`lessons.empty.${period}`)}
            message={t('coachConsole.schedule.emptyHint')}
          />
        }
      />
      {isEnteringLesson && defaultClub && defaultLessonType && (
        <EnterLessonSheet
          clubs={clubs}
          lessonTypes={lessonTypes}
          defaultClub={defaultClub}
          defaultLessonType={defaultLessonType}
          onClose={() => setIsEnteringLesson(false)}
        />
      )}
    </ConsoleScreen>
  );
}
