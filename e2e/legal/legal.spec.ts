import { expect } from '@playwright/test';
import { clickButton, expectText, fillField } from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

test("shows both documents with the operator's contact, and keeps the sign-in form", async ({
  server,
  openApp,
}) => {
  const page = await openApp('/sign-in');
  await fillField(page, 'Phone number', '555 12');

  for (const [title, heading] of [
    ['Terms of use', 'Cancellations and refunds'],
    ['Privacy policy', 'Your rights'],
  ]) {
    await clickButton(page, title);
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await expectText(page, server.context.config.operator.email);
    await clickButton(page, 'Back');
  }
  await expect(page.getByRole('textbox', { name: 'Phone number' })).toHaveValue('555 12');
});
