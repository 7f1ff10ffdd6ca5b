import { expect } from 'vitest';
import {
  bindClass,
  cancelEnrollment,
  createClass,
  createClassScenario,
  enrollByCard,
  getEnrollment,
  listClassIds,
  MINIMUM_CHECK_TIME,
  tryCreateClass,
} from '../support/classes.ts';
import { listNotificationTypes } from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { LATE_TIME, payByCard } from '../support/orders.ts';
import { buildTbilisiTime } from '../support/slots.ts';

test('cancels and refunds a class below its minimum at 20:00, and frees its paid court at no charge', async ({
  server,
  scenario,
  clock,
  payments,
}) => {
  const { club, coach, student, otherStudent, groupClass } = await createClassScenario(
    server,
    scenario,
    {
      clubOptions: { courtCount: 1, chargesLateCancellations: true },
    },
  );
  const enrollment = await enrollByCard(scenario, groupClass, student);
  await payByCard(scenario, coach, groupClass.id, 5000);
  clock.setTime(buildTbilisiTime('2027-03-04', '19:59'));
  await scenario.runJobs();
  expect((await groupClass.getDetails()).status).toBe('confirmed');

  clock.setTime(MINIMUM_CHECK_TIME);
  expect(await groupClass.getDetails()).toMatchObject({
    status: 'cancelled',
    cancellationReason: 'below_minimum',
  });
  expect(await groupClass.tryEnrollStudent(otherStudent)).toBe('class_cancelled');
  await scenario.runJobs();

  expect((await getEnrollment(student, enrollment)).cancellationReason).toBe('below_minimum');
  expect(new Set(payments.listRefunds().map(({ amountTetri }) => amountTetri))).toEqual(
    new Set([4000, 5000]),
  );
  expect(await student.listNotifications()).toMatchObject([
    {
      type: 'lessons.classBelowMinimum',
      path: `/enrollments/${enrollment.id}`,
      body: expect.stringMatching(/Goes back to your card: 40\s₾/),
    },
  ]);
  expect(await listNotificationTypes(coach)).toEqual([
    'lessons.classBelowMinimum',
    'lessons.classJoined',
  ]);
  expect(await tryCreateClass(coach, club)).toBeUndefined();
});

test('keeps a class that had its minimum at 20:00, is held anyway, or was created later', async ({
  server,
  scenario,
  clock,
}) => {
  const { club, coach, student, groupClass } = await createClassScenario(server, scenario);
  const enrollment = await groupClass.enrollStudent(student);
  await groupClass.addStudent();
  const heldClass = await createClass(coach, club, { startTime: '12:00' });
  await heldClass.updateClass({ ignoresMinimum: true });

  clock.setTime(MINIMUM_CHECK_TIME);
  await cancelEnrollment(student, enrollment);
  const lateClass = await createClass(coach, club, { startTime: '13:00' });
  await scenario.runJobs();
  expect(await listClassIds(student)).toEqual([groupClass.id, heldClass.id, lateClass.id]);
});

test('cancels the following weeks with one message to each student', async ({
  server,
  scenario,
  payments,
}) => {
  const { coach, student, groupClass } = await createClassScenario(server, scenario, {
    weekCount: 3,
  });
  const weeks = groupClass.weeks.map((week) => bindClass(coach, week));
  for (const week of weeks) await enrollByCard(scenario, week, student);
  const effects = await coach.previewEffects(
    'POST /classes/:classId/cancellation',
    weeks[2].buildInput(),
  );
  expect(effects.map(({ type }) => type)).toEqual([
    'classOrderCancelled',
    'enrollmentOrderCancelled',
  ]);

  await weeks[1].cancelClass({ scope: 'following' });
  await weeks[1].cancelClass({ scope: 'following' });
  await server.drainJobs();
  expect(await listClassIds(student)).toEqual([groupClass.id]);
  expect(payments.listRefunds()).toHaveLength(2);
  expect(await student.listNotifications()).toMatchObject([
    { title: 'Classes cancelled: 2', body: expect.stringMatching(/Goes back to your card: 80\s₾/) },
  ]);
});

test("refunds the students of a class that its coach cancels late, while the club keeps the court's payment", async ({
  server,
  scenario,
  clock,
}) => {
  const { coach, student, groupClass } = await createClassScenario(server, scenario, {
    minStudents: 1,
  });
  const { id } = await enrollByCard(scenario, groupClass, student);
  await payByCard(scenario, coach, groupClass.id, 5000);
  clock.setTime(LATE_TIME);
  await groupClass.cancelClass();

  expect(await student.getOrder(id)).toMatchObject({
    cancellationReason: 'coach',
    refunds: [{ amountTetri: 4000 }],
  });
  expect(await coach.getOrder(groupClass.id)).toMatchObject({ feeTetri: 5000, refunds: [] });
});

test('charges the unpaid court of a class that is cancelled late, if the club charges late cancellations', async ({
  server,
  scenario,
  clock,
}) => {
  const { coach, groupClass } = await createClassScenario(server, scenario, {
    clubOptions: { chargesLateCancellations: true },
  });
  await groupClass.updateClass({ ignoresMinimum: true });
  clock.setTime(LATE_TIME);
  await groupClass.cancelClass();

  expect(await coach.getOrder(groupClass.id)).toMatchObject({ feeTetri: 5000, dueTetri: 5000 });
});
