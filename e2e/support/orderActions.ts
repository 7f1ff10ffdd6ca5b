import { expect } from '@playwright/test';
import { clickButton, getDialog } from './actions.ts';

/** Expects a line of the visible order that starts with `label` and ends with `amount` in lari. */
export function expectOrderLine(scope, label, amount) {
  const lines = scope.getByRole('group', { name: 'Charges and payments' }).locator('> *');
  const linePattern = new RegExp(`^${label} (.*\\D)?${amount}\\s₾$`);
  return expect
    .poll(async () => (await lines.allInnerTexts()).map((text) => text.replaceAll('\n', ' ')))
    .toContainEqual(expect.stringMatching(linePattern));
}

/** Presses a button, and then the button of the same name in its confirmation. */
export async function clickAndConfirm(page, name) {
  const modals = page.locator('[aria-modal="true"]');
  const modalCount = await modals.count();
  await clickButton(page, name);
  await expect(modals).toHaveCount(modalCount + 1);
  await clickButton(getDialog(page), name);
}
