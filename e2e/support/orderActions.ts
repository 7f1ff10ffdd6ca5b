import { expectText } from './actions.ts';

/** Expects a line of the visible order with `label` and `amountLari` in lari, of either sign. */
export function expectOrderLine(scope, label, amountLari) {
  const lines = scope.getByRole('group', { name: 'Charges and payments' }).locator('> *');
  const line = lines.filter({ has: lines.page().getByText(label, { exact: true }) });
  return expectText(line, new RegExp(`^\\D?${amountLari}\\s₾$`));
}
