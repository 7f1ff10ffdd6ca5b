import { expect } from '@playwright/test';
import { createLessonScenario } from '../../server/test/support/coaches.ts';
import {
  chooseOption,
  clickButton,
  expectText,
  fillField,
  getButton,
  getDialog,
  getText,
} from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

async function confirmAction(page, label, message) {
  await clickButton(page, label);
  await expectText(page, message);
  await clickButton(getDialog(page), label);
}

test('a player files a complaint about and blocks a coach, whom an administrator suspends and then deletes', async ({
  server,
  scenario,
  openApp,
}) => {
  const { coach, student } = await createLessonScenario(server, scenario, {
    bios: { en: 'Buy my rackets' },
  });
  const page = await openApp(`/coaches/${coach.id}`, { user: student });
  await clickButton(page, 'Report');
  await chooseOption(page, 'Spam or fraud');
  await fillField(page, 'Details (optional)', 'The bio is an advert');
  await clickButton(page, 'Send report');
  await expectText(page, 'Report sent');
  await confirmAction(page, 'Block', 'Block this player?');
  await expect(getButton(page, 'Unblock')).toBeVisible();
  await page.goto('/settings/blocked-players');
  await clickButton(page, 'Unblock Levan A.');
  await expectText(page, "You haven't blocked anyone");

  const adminPage = await openApp('/admin?section=reports', { user: await scenario.createAdmin() });
  const openAccount = () => adminPage.getByRole('button', { name: 'Levan A.' }).click();
  await expectText(adminPage, 'The bio is an advert');
  await openAccount();
  await expectText(adminPage, 'Buy my rackets');
  await confirmAction(adminPage, 'Remove coach bio', 'The person is told');
  await expect(getText(adminPage, 'Buy my rackets')).toHaveCount(0);
  await confirmAction(adminPage, 'Suspend', 'can no longer sign in');
  await expect(getButton(adminPage, 'Lift suspension')).toBeVisible();
  await clickButton(getDialog(adminPage), 'Close');
  await clickButton(adminPage, 'Close report');
  await expectText(adminPage, 'No reports');

  await adminPage.goto('/admin?section=users');
  await fillField(adminPage, 'Name, phone or account id', coach.phone);
  await openAccount();
  await clickButton(adminPage, 'Delete account');
  await expect(adminPage.getByRole('dialog', { name: 'Delete account' })).toBeVisible();
  await clickButton(adminPage, 'Delete account');
  await clickButton(adminPage, 'Delete for good');
  await expectText(adminPage, 'Nobody found');
  await adminPage.goto('/admin?section=log');
  for (const action of ['Removed a coach bio', 'Suspended an account', 'Deleted an account'])
    await expectText(adminPage, action);
});
