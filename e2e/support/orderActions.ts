import { expect } from '@playwright/test';
import { clickButton, expectText, getDialog } from './actions.ts';

/** Expects a line of the visible order with `label` and `amountLari` in lari, of either sign. */
export function expectOrderLine(scope, label, amountLari) {
  const lines = scope.getByRole('group', { name: 'Charges and payments' }).locator('> *');
  const line = lines.filter({ has: lines.page().getByText(label, { exact: true }) });
  return expectText(line, new RegExp(`^\\D?${amountLari}\\s₾$`));
}

/** Presses a button, and then the button of the same name in its confirmation. */
export async function clickAndConfirm(page, name) {
  const modals = page.locator('[aria-modal="true"]');
  const modalCount = await modals.count();
  await clickButton(page, name);
  await expect(modals).toHaveCount(modalCount + 1);
  await clickButton(getDialog(page), name);
}
