import { bookCourtByCard } from '../../server/test/support/frontDesk.ts';
import { buildUserInput } from '../../server/test/support/moderation.ts';
import { buildSlot } from '../../server/test/support/slots.ts';
import { clickButton, expectText } from '../support/actions.ts';

/** Has no letters, which the audit would report as untranslated. */
const NUMERIC_ID = '10203040-5060-4070-8090-102030405060';

export default async function listCases({ demo, scenario }) {
  const { accounts, referenceClub } = demo;
  const [admin, player] = await Promise.all([accounts.admin, accounts.player].map(scenario.signIn));
  await bookCourtByCard(scenario, player, buildSlot(referenceClub));
  const deletedPlayer = await scenario.createPlayer({ id: NUMERIC_ID });
  await admin.callApi('DELETE /admin/users/:userId', buildUserInput(deletedPlayer));

  const createAdminCase = (section) => ({
    name: `admin-${section}`,
    path: `/admin?section=${section}`,
    user: admin,
  });
  async function openAccount(page, t) {
    await page.getByRole('button', { name: 'Cheap Rackets Shop' }).click();
    await expectText(page, t('moderation.users.joined'));
  }
  return [
    { name: 'delete-account-public', path: '/delete-account' },
    { name: 'delete-account', path: '/delete-account', user: player },
    { name: 'blocked-players', path: '/settings/blocked-players', user: player },
    {
      name: 'complaint',
      path: `/players/${accounts.manager.id}`,
      user: player,
      prepareScreen: (page, t) => clickButton(page, t('safety.report')),
    },
    ...['reports', 'users', 'deletions', 'log'].map(createAdminCase),
    {
      ...createAdminCase('deletions'),
      name: 'admin-phone-suspension',
      prepareScreen: (page, t) => clickButton(page, t('moderation.phoneSuspension.title')),
    },
    { ...createAdminCase('reports'), name: 'admin-account', prepareScreen: openAccount },
    {
      ...createAdminCase('reports'),
      name: 'admin-account-deletion',
      prepareScreen: async (page, t) => {
        await openAccount(page, t);
        await clickButton(page, t('deletion.title'));
      },
    },
  ];
}
