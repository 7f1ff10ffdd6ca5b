import { expect } from '@playwright/test';
import { createCoach } from '../../server/test/support/coaches.ts';
import { createMatch } from '../../server/test/support/matches.ts';
import {
  clickAndConfirm,
  clickButton,
  expectText,
  fillField,
  getButton,
  openTab,
} from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

test('acceptance 5: admits a player to a verified-only match after a coach verifies them', async ({
  server,
  scenario,
  openApp,
}) => {
  const organiser = await scenario.createPlayer({ isVerified: true });
  const match = await createMatch(await scenario.createClub(), [organiser], {
    isVerifiedOnly: true,
  });
  const page = await openApp(match.path, {
    user: await scenario.createPlayer({ displayName: 'Nino K.' }),
  });
  await expectText(page, 'Only for verified players.');
  await expect(getButton(page, 'Take seat')).toBeDisabled();
  await expect(getButton(page, 'Find a coach')).toBeVisible();

  const coachPage = await openApp('/coach?section=verify', {
    user: await createCoach(server, scenario),
  });
  await fillField(coachPage, 'Search by name', 'nino');
  await clickButton(coachPage, /^Nino K\./);
  await clickButton(coachPage, 'Increase: Level');
  await clickButton(coachPage, 'Confirm level 3.25');

  await clickButton(page, 'Take seat');
  await expect(getButton(page, 'Free seat')).toHaveCount(2);
  await clickButton(page, 'Back');
  await openTab(page, 'Profile');
  await clickButton(page, 'Rating history');
  await expectText(page, 'Verified by coach Levan A.');

  const adminPage = await openApp('/admin?section=verifications', {
    user: await scenario.createAdmin(),
  });
  await clickAndConfirm(adminPage, 'Undo verification');
  await expectText(page, 'Verification undone');
});
