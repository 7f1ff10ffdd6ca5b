import { addDays } from '@padel/core/domain/dates.ts';
import { resolveInstant } from '@padel/core/domain/timeZones.ts';
import type { Context } from '../../src/context.ts';
import { addStudent } from '../../src/features/classes/addStudent.ts';
import { createClass } from '../../src/features/classes/createClass.ts';
import { createEnrollment } from '../../src/features/classes/createEnrollment.ts';
import type { Club } from '../../src/features/clubs/clubSnapshots.ts';
import type { DemoData } from './demoData.ts';

export type DemoClass = {
  title: string;
  dayOffset: number;
  startMinute: number;
  weekCount?: number;
  maxStudents: number;
  priceTetri: number;
  maxRatingMilli?: number;
  /** How many demo players enroll in the first week. */
  playerCount?: number;
  /** The students whom the coach adds to every week. */
  studentNames?: string[];
};

export async function seedClass(
  context: Context,
  { players, today }: DemoData,
  { coachId, club }: { coachId: string; club: Club },
  { dayOffset, startMinute, playerCount = 0, studentNames = [], ...terms }: DemoClass,
): Promise<void> {
  const { id: classId, priceTetri } = await createClass(context, coachId, {
    ...terms,
    clubId: club.id,
    sport: 'padel',
    startsAt: resolveInstant(addDays(today, dayOffset), startMinute, club.timeZone),
    durationMinutes: 60,
    minStudents: 2,
  });
  for (const player of players.slice(0, playerCount))
    await createEnrollment(context, player, {
      classId,
      paymentMethod: 'cash',
      expectedPriceTetri: priceTetri,
    });
  for (const customerName of studentNames)
    await addStudent(context, { coachId, classId }, { customerName, scope: 'following' });
}
