import type { Download } from '@padel/core/contract/types.ts';
import type { Context } from '../../context.ts';
import type { SessionUser } from '../../http/defineRoute.ts';
import { getTranslator } from '../../translator.ts';
import { renderCalendarFile } from '../orders/calendarFile.ts';
import { getOwnLesson } from './readLessons.ts';

export async function getLessonCalendarFile(
  context: Context,
  user: SessionUser,
  lessonId: string,
): Promise<Download> {
  const lesson = await getOwnLesson(context, user.id, lessonId);
  const t = getTranslator(user.language);
  const coachName = lesson.coach.displayName ?? t('common.unnamedPlayer');
  return renderCalendarFile(context, {
    ...lesson,
    summary: `${t(`lessons.kinds.${lesson.kind}`)}: ${coachName}`,
    path: `/lessons/${lessonId}`,
  });
}
