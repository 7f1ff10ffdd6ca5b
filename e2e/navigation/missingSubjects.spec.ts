import { expect } from '@playwright/test';
import { createLessonScenario } from '../../server/test/support/coaches.ts';
import { clickButton, expectText, getButton } from '../support/actions.ts';
import { BLANK_PATH, test } from '../support/fixtures.ts';

test('explains a deleted player, a revoked coach and a truncated link, and leads to a list', async ({
  server,
  scenario,
  openApp,
}) => {
  const { club, coach, student, otherStudent } = await createLessonScenario(server, scenario);
  await otherStudent.callApi('DELETE /me');
  await scenario.db.updateTable('coaches').set({ isCertified: false }).execute();
  const page = await openApp(BLANK_PATH, { user: student });
  for (const [path, expectedText, tabName] of [
    [`/players/${otherStudent.id}`, "This player's account no longer exists.", 'Courts'],
    [`/coaches/${coach.id}`, "This coach isn't giving lessons here at the moment.", 'Coaches'],
    ['/matches/0b0e5c52-3f0c', 'This link is incomplete', 'Matches'],
    [`/book/${club.courts[0].id}`, 'This link is incomplete', 'Courts'],
    ['/tournam', 'This link is incomplete', 'Courts'],
    [`/clubs/${club.id}/cons`, 'This link is incomplete', 'Courts'],
    ['/?date=2027-0', 'This link is incomplete', 'Courts'],
  ]) {
    await page.goto(path);
    await expectText(page, expectedText);
    await expect(getButton(page, 'Retry')).toHaveCount(0);
    await clickButton(page, `Go to ${tabName}`);
    await expect(page.getByRole('tab', { name: tabName, selected: true })).toBeVisible();
    await expect(page.getByText(expectedText)).toHaveCount(0);
  }
});
