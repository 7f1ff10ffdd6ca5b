import { bindClass, createClassScenario } from '../../server/test/support/classes.ts';
import { FRIDAY } from '../../server/test/support/slots.ts';
import { pressButton } from '../support/actions.ts';

export default async function listCases({ demo: { players }, scenario, server }) {
  const { club, coach, student, otherStudent, groupClass } = await createClassScenario(
    server,
    scenario,
    {
      title: 'მინიდან თამაში და დაცვა დამწყებთათვის',
      durationMinutes: 90,
      minStudents: 3,
      weekCount: 4,
    },
  );
  const enrollment = await groupClass.enrollStudent(student);
  await groupClass.addStudent({ customerName: players[0].displayName });
  const fullWeek = bindClass(coach, groupClass.weeks[1]);
  for (const { displayName } of players.slice(0, 4))
    await fullWeek.addStudent({ customerName: displayName });
  const manager = await scenario.createManager(club);

  const path = `/classes/${groupClass.id}`;
  const createCoachCase = (name, buttonKey) => ({
    name,
    path,
    user: coach,
    prepareScreen: pressButton(buttonKey),
  });
  return [
    { name: 'classes', path: '/classes', user: student },
    { name: 'class', path, user: otherStudent },
    { name: 'full-class', path: `/classes/${fullWeek.id}`, user: otherStudent },
    { name: 'enrollment', path: `/enrollments/${enrollment.id}`, user: student },
    { name: 'create-class', path: '/coach/classes/new', user: coach },
    { name: 'taught-class', path, user: coach },
    createCoachCase('add-student', 'classes.coach.addStudent'),
    createCoachCase('edit-class', 'classes.coach.edit'),
    createCoachCase('move-class', 'classes.coach.move'),
    createCoachCase('cancel-class', 'classes.coach.cancel'),
    { name: 'taught-enrollment', path: `/coach/enrollments/${enrollment.id}`, user: coach },
    {
      name: 'calendar-class',
      path: `/clubs/${club.id}/console?section=calendar&date=${FRIDAY}`,
      user: manager,
    },
  ];
}
