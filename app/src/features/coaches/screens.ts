import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { playerScreenChunk } from '../../navigation/playerScreenChunk';
import type { ScreenTable, TabTable } from '../../navigation/screenDefinition';
import { createLazyComponent } from '../../ui/LoadBoundary';

export type CoachSearchParams = { clubId?: string; sort?: string };

export type CoachTabParams = { Coaches: CoachSearchParams | undefined };
export type CoachParams = {
  Coach: { coachId: string; lessonTypeId?: string; date?: string };
  ConfirmLesson: Record<'coachId' | 'lessonTypeId' | 'clubId' | 'date' | 'startsAt', string>;
  Lesson: { lessonId: string };
  CoachApplication: undefined;
  CoachConsole: { section?: string } | undefined;
  TaughtLesson: { lessonId: string };
};

export const coachTabs: TabTable<CoachTabParams> = {
  Coaches: {
    path: 'coaches',
    access: 'user',
    icon: GraduationCap,
    labelKey: 'coaches.title',
    component: playerScreenChunk.getComponent('CoachesScreen'),
  },
};

export const coachScreens: ScreenTable<CoachParams> = {
  Coach: {
    path: 'coaches/:coachId',
    access: 'user',
    component: playerScreenChunk.getComponent('CoachScreen'),
  },
  ConfirmLesson: {
    path: 'coaches/:coachId/book',
    access: 'user',
    component: playerScreenChunk.getComponent('ConfirmLessonScreen'),
  },
  Lesson: {
    path: 'lessons/:lessonId',
    access: 'user',
    component: playerScreenChunk.getComponent('LessonScreen'),
  },
  CoachApplication: {
    path: 'coach/application',
    access: 'user',
    component: playerScreenChunk.getComponent('ApplicationScreen'),
  },
  CoachConsole: {
    path: 'coach',
    access: 'user',
    isFullWindow: true,
    component: createLazyComponent(() => import('./console/CoachConsoleScreen')),
  },
  TaughtLesson: {
    path: 'coach/lessons/:lessonId',
    access: 'user',
    component: playerScreenChunk.getComponent('TaughtLessonScreen'),
  },
};
