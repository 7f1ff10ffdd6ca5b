import { createManagedClub } from '../../server/test/support/clubConsole.ts';
import { bookLesson, createCoach, PDF_FILE } from '../../server/test/support/coaches.ts';
import { clickButton, expectText, fillField, pressButton } from '../support/actions.ts';

export default async function listCases({ demo: { referenceClub }, scenario, server }) {
  const { club } = await createManagedClub(scenario, {
    name: 'Acacia',
    kind: 'external',
    courtCount: 1,
  });
  for (const student of await scenario.createPlayers(2)) {
    const { buildLesson } = await createCoach(server, scenario, { clubs: [club] });
    await bookLesson(student, buildLesson({ expectedPriceTetri: 8000 }));
  }
  const coach = await createCoach(server, scenario, {
    clubs: [club, referenceClub],
    dailyHours: [],
  });
  await coach.callApi('PUT /me/coach/application', { query: { sports: 'tennis' }, file: PDF_FILE });

  async function causeConflict(page, t) {
    const { displayName } = await coach.callApi('GET /me');
    await fillField(page, t('profile.name'), 'Levan');
    await coach.callApi('PATCH /me', { body: { displayName: `${displayName} A.` } });
    await clickButton(page, t('common.save'));
    await expectText(page, t('editConflict.restore'));
  }
  async function switchClubKind(page, t) {
    await clickButton(page, /^Acacia/);
    await page.getByRole('switch').click();
    await expectText(page, t('errors.courts_not_reservable'));
  }
  return [
    { name: 'unbookable-coach', path: '/coach', user: coach },
    {
      name: 'day-off-at-clubs',
      path: '/coach?section=availability',
      user: coach,
      prepareScreen: pressButton('coachConsole.availability.addOverride'),
    },
    { name: 'second-application', path: '/admin?section=coaches', role: 'admin' },
    {
      name: 'club-kind-conflicts',
      path: '/admin?section=clubs',
      role: 'admin',
      prepareScreen: switchClubKind,
    },
    { name: 'edit-conflict', path: '/settings/profile', user: coach, prepareScreen: causeConflict },
  ];
}
