import { createConsoleClient } from '../../server/test/support/clubConsole.ts';
import { FRIDAY, TOMORROW } from '../../server/test/support/slots.ts';

/** Returns a `prepareScreen` that presses the first button whose name contains the text of `key`. */
const pressFirstButton = (key) => (page, t) =>
  page
    .getByRole('button', { name: t(key) })
    .first()
    .click();

export default async function listCases({ demo: { referenceClub, accounts }, scenario }) {
  const client = createConsoleClient(await scenario.signIn(accounts.manager), referenceClub.id);
  await client.invitePhone(accounts.player.phone);
  await client.callApi('PUT /clubs/:clubId/hours-overrides/:date', {
    params: { date: TOMORROW },
    body: { intervals: [{ start: 480, end: 1260 }] },
  });
  const courtIds = referenceClub.courts.slice(0, 2).map(({ id }) => id);
  const weekendScope = { courtIds, weekdayIndexes: [5, 6], start: 1440, end: 1560 };
  await client.callApi('PATCH /clubs/:clubId/prices', {
    body: { ...weekendScope, hourlyRateTetri: null },
  });
  await client.callApi('PATCH /clubs/:clubId/prices', {
    body: { ...weekendScope, hourlyRateTetri: 9000, effectiveDate: FRIDAY },
  });
  const pendingClub = await scenario.createClub({ status: 'pending', priceRules: [] });
  const applicant = await scenario.createManager(pendingClub);

  const createClubCase = (name, section, buttonKey?) => ({
    name,
    path: `/clubs/${referenceClub.id}/console?section=${section}`,
    role: 'manager',
    prepareScreen: buttonKey && pressFirstButton(buttonKey),
  });
  const createAdminCase = (name, section, prepareScreen?) => ({
    name,
    path: `/admin?section=${section}`,
    role: 'admin',
    prepareScreen,
  });
  return [
    { name: 'club-application', path: '/club-application', role: 'player' },
    {
      name: 'managed-clubs',
      path: '/profile',
      user: applicant,
      prepareScreen: (page, t) =>
        page
          .getByRole('button', { name: t('clubSettings.application.title') })
          .scrollIntoViewIfNeeded(),
    },
    { name: 'club-invitations', path: '/club-invitations', role: 'player' },
    { name: 'club-setup', path: `/clubs/${pendingClub.id}/console?section=setup`, user: applicant },
    {
      name: 'club-courts',
      path: `/clubs/${pendingClub.id}/console?section=courts`,
      user: applicant,
    },
    createClubCase('club-new-court', 'courts', 'clubSettings.courts.add'),
    createClubCase('club-prices', 'prices'),
    createClubCase('club-price-form', 'prices', 'clubSettings.prices.set'),
    createClubCase('club-hours', 'hours'),
    createClubCase('club-weekly-hours', 'hours', 'clubSettings.hours.setWeekly'),
    createClubCase('club-hours-override', 'hours', 'clubSettings.hours.addOverride'),
    createClubCase('club-profile', 'profile'),
    createClubCase('club-details', 'profile', 'clubSettings.profile.edit'),
    createClubCase('club-pin', 'profile', 'clubSettings.pin.title'),
    createClubCase('club-time-zone', 'profile', 'clubSettings.timeZone.title'),
    createClubCase('club-policy', 'profile', 'clubSettings.policy.maxUnpaidBookings'),
    createClubCase('club-photos', 'photos'),
    createClubCase('club-team', 'team'),
    createAdminCase('admin-clubs', 'clubs'),
    createAdminCase('admin-club', 'clubs', pressFirstButton('clubSettings.stages.ready.title')),
    createAdminCase('admin-external-club', 'clubs', pressFirstButton('admin.clubs.addExternal')),
    createAdminCase('admin-cities', 'cities'),
    createAdminCase('admin-menu', 'cities', async (page, t) => {
      // A wide window has no menu.
      await page.setViewportSize({ width: 320, height: 700 });
      await pressFirstButton('common.menu')(page, t);
    }),
    createAdminCase('admin-administrators', 'administrators'),
  ];
}
