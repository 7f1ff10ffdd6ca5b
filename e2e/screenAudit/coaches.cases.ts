import { bookLesson, createCoach } from '../../server/test/support/coaches.ts';
import { FRIDAY } from '../../server/test/support/slots.ts';
import { clickButton, pressButton } from '../support/actions.ts';

export default async function listCases({
  demo: { referenceClub, accounts, players },
  scenario,
  server,
}) {
  const [player, demoCoach] = await Promise.all(
    [accounts.player, accounts.coach].map(scenario.signIn),
  );
  const [paidLesson] = (await player.callApi('GET /lessons')).items;
  await demoCoach.callApi('POST /verifications', {
    body: { playerId: players[0].id, sport: 'padel', ratingMilli: 3500 },
  });

  const user = await scenario.createPlayer({ displayName: 'Guram P.' });
  const coach = await createCoach(server, scenario, {
    user,
    clubs: [referenceClub],
    isAutoAccepting: false,
  });
  const request = await bookLesson(player, coach.buildLesson({ startTime: '12:00' }));
  const hold = await bookLesson(
    player,
    coach.buildLesson({ startTime: '14:00', paymentMethod: 'card' }),
  );
  const { lessonTypeId, clubId, startsAt } = coach.buildLesson();
  const slotQuery = new URLSearchParams({
    lessonTypeId,
    clubId,
    startsAt,
    date: FRIDAY,
  }).toString();
  const createConsoleCase = (name, section, prepareScreen?) => ({
    name,
    path: `/coach?section=${section}`,
    role: 'coach',
    prepareScreen,
  });
  return [
    { name: 'coaches', path: '/coaches', role: 'manager' },
    { name: 'coach', path: `/coaches/${demoCoach.id}?date=${FRIDAY}`, role: 'manager' },
    { name: 'confirm-lesson', path: `/coaches/${coach.id}/book?${slotQuery}`, user: player },
    { name: 'lesson', path: `/lessons/${paidLesson.id}`, user: player },
    { name: 'held-lesson', path: `/lessons/${hold.id}`, user: player },
    { name: 'coach-application', path: '/coach/application', user: player },
    { name: 'coach-schedule', path: '/coach', user },
    { name: 'lesson-request', path: `/coach/lessons/${request.id}`, user },
    createConsoleCase('enter-lesson', 'schedule', pressButton('coachConsole.schedule.add')),
    createConsoleCase('coach-hours', 'availability'),
    createConsoleCase(
      'coach-weekly-hours',
      'availability',
      pressButton('coachConsole.availability.setWeekly'),
    ),
    createConsoleCase(
      'coach-override',
      'availability',
      pressButton('coachConsole.availability.addOverride'),
    ),
    createConsoleCase('coach-prices', 'prices', pressButton('coachConsole.prices.add')),
    createConsoleCase('verify-player', 'verify', (page) =>
      clickButton(page, new RegExp(accounts.player.displayName)),
    ),
    createConsoleCase('coach-earnings', 'earnings'),
    createConsoleCase('coach-profile', 'profile'),
    { name: 'club-coaches', path: `/clubs/${clubId}/console?section=coaches`, role: 'manager' },
    { name: 'admin-coaches', path: '/admin?section=coaches', role: 'admin' },
    { name: 'admin-verifications', path: '/admin?section=verifications', role: 'admin' },
  ];
}
