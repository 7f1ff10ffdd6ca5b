import { expect } from '@playwright/test';
import { buildAmount, createUnpaidBooking } from '../../server/test/support/orders.ts';
import { clickButton, expectText, fillField, getButton } from '../support/actions.ts';
import { buildConsolePath, DESKTOP_VIEWPORT, getPanel } from '../support/deskActions.ts';
import { test } from '../support/fixtures.ts';

test('keeps the typed count while a receptionist records a return, then closes the shift', async ({
  scenario,
  openApp,
}) => {
  const { club, desk, id } = await createUnpaidBooking(scenario);
  const user = await scenario.createReceptionist(club, { displayName: 'Salome' });
  await desk.recordPayment(id, buildAmount(7000));
  await desk.updateBooking(id, { priceTetri: 5000 });
  const page = await openApp(buildConsolePath(club, { section: 'shift' }), {
    user,
    viewport: DESKTOP_VIEWPORT,
  });

  await fillField(page, 'Cash at the start, ₾', '100');
  await fillField(page, 'Counted cash, ₾', '145');
  await expectText(page, '25 ₾ less than expected');
  await expect(getButton(page, 'Closed shifts')).toBeHidden();
  await clickButton(page, 'Record the return');
  await clickButton(page, 'Return 20 ₾ in cash');
  await expect(page.getByRole('group', { name: 'Desk total' })).toContainText('50 ₾');
  await clickButton(getPanel(page), 'Close');
  await expectText(page, /^5\s₾ less than expected/);
  await fillField(page, 'Note for the next person', 'Wrong change');
  await clickButton(page, 'Close shift with 145 ₾');

  await expectText(page, 'Note from Salome');
  await expectText(page, 'No payments in this shift');
  expect((await desk.sendClubRequest('GET /clubs/:clubId/shifts')).items).toMatchObject([
    { expectedCashTetri: 15_000, countedCashTetri: 14_500, remainingCashTetri: 10_000 },
  ]);
});
