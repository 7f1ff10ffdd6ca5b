import { formatReference } from '@padel/core/domain/orders.ts';
import { expect } from '@playwright/test';
import { bookPaidLesson } from '../../server/test/support/coaches.ts';
import { bookCourtByCard, createFrontDesk } from '../../server/test/support/frontDesk.ts';
import { createFailingRefund } from '../../server/test/support/moderation.ts';
import {
  bookLessonPaidAtDesk,
  bookLessonPaidToCoach,
  createSettlementScenario,
  readStatementFile,
} from '../../server/test/support/payouts.ts';
import { buildSlot, TOMORROW } from '../../server/test/support/slots.ts';
import {
  chooseOption,
  clickButton,
  expectText,
  fillField,
  getButton,
  getDialog,
} from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

const viewport = { width: 1280, height: 820 };
const getGroup = (scope, name) => scope.getByRole('group', { name, exact: true });

test('an administrator records and reverses a payout, which the club sees in its report and exports', async ({
  scenario,
  openApp,
}) => {
  const { club, manager, player } = await createFrontDesk(scenario);
  await bookCourtByCard(scenario, player, buildSlot(club));
  const adminPage = await openApp('/admin?section=payouts', { user: await scenario.createAdmin() });
  await adminPage.getByRole('button', { name: club.name }).click();
  await clickButton(adminPage, 'Record a payout');
  await fillField(adminPage, 'Bank reference', 'TRF-18');
  await fillField(adminPage, 'Amount, ₾', '71');
  await clickButton(adminPage, /^Record a payout of 71\s₾$/);
  await expectText(adminPage, /Only 70\s₾ is left to pay out/);
  await fillField(adminPage, 'Amount, ₾', '45.5');
  await clickButton(adminPage, /^Record a payout of 45.50\s₾$/);
  await expectText(getGroup(adminPage, 'Payout balance'), /^24.50\s₾$/);

  const page = await openApp(`/clubs/${club.id}/console?section=reports`, {
    user: manager,
    viewport,
  });
  await expectText(getGroup(page, 'Payout balance'), /^24.50\s₾$/);
  await expectText(getGroup(page, 'By source'), /^Courts70\s₾$/);
  await clickButton(page, 'Open the statement');
  const panel = page.getByRole('complementary', { name: 'Statement' });
  await expect(panel.getByRole('listitem')).toHaveText([
    /^Payout−45.50\s₾TRF-18/,
    /^Card payment\+70\s₾Booking · 5 Mar, 18:00/,
  ]);
  const download = page.waitForEvent('download');
  await clickButton(panel, 'Export XLSX');
  const { totals } = await readStatementFile(await (await download).path());
  expect(totals['Closing balance']).toBe(24.5);

  await clickButton(adminPage, /^Undo the entry/);
  await clickButton(adminPage, 'Wrong reference');
  await clickButton(adminPage, 'Undo this entry');
  await expectText(panel, /^Mistaken payout undone\+45.50\s₾$/);
  await expectText(panel, 'TRF-18 · Wrong reference');
  await chooseOption(panel, 'Last month');
  await expectText(panel, 'No card payments or payouts in this period.');
});

test('the desk settles with a coach after a refusal for a changed balance, and reverses it', async ({
  server,
  scenario,
  openApp,
}) => {
  const resources = await createSettlementScenario(server, scenario);
  const { club, coach, manager } = resources;
  await bookLessonPaidToCoach(resources);
  const coachPage = await openApp('/coach?section=earnings', { user: coach });
  await clickButton(coachPage, /The coach owes the club 50\s₾/);

  const page = await openApp(`/clubs/${club.id}/console?section=coaches`, {
    user: manager,
    viewport,
  });
  await clickButton(page, /The coach owes the club 50\s₾/);
  await clickButton(page, 'Record a settlement');
  await bookLessonPaidAtDesk(resources);
  await clickButton(page, /^Record 50\s₾ received from the coach$/);
  await expectText(getDialog(page), 'The balance has just changed');
  await expectText(getDialog(page), /^The club owes the coach30\s₾$/);
  await fillField(page, 'Amount, ₾', '30');
  await chooseOption(page, 'Transfer');
  await clickButton(page, /^Record 30\s₾ paid to the coach$/);
  await expect(getButton(page, 'Record a settlement')).toBeDisabled();

  await expect(getGroup(coachPage, 'Settled')).toBeVisible();
  await expect(coachPage.getByRole('listitem')).toHaveText([
    /^The club paid the coach−30\s₾Transfer/,
    /^Coach's part, paid at the desk\+80\s₾/,
    /^Court, paid to the coach−50\s₾/,
  ]);

  await expect(getButton(coachPage, /^Undo the entry/)).toHaveCount(0);
  await clickButton(page, /^Undo the entry/);
  await clickButton(page, 'Wrong amount');
  await clickButton(page, 'Undo this entry');
  await expect(getGroup(coachPage, 'The club owes the coach')).toContainText(/30\s₾/);
});

test('a coach sees their balance and reference before deletion, and the administrator sees both after it', async ({
  server,
  scenario,
  clock,
  openApp,
}) => {
  const { coach, student } = await createSettlementScenario(server, scenario);
  const lesson = await bookPaidLesson(scenario, student, coach.buildLesson({ date: TOMORROW }));
  clock.setTime(lesson.endsAt);
  const reference = formatReference(coach.id);
  const page = await openApp('/delete-account', { user: coach });
  await expectText(page, `Payout balance80 ₾Reference ${reference}`);
  await clickButton(page, 'Delete my account');
  await clickButton(page, 'Delete for good');
  await expectText(page, 'Thank you for playing with us.');

  const adminPage = await openApp('/admin?section=payouts', { user: await scenario.createAdmin() });
  await expect(adminPage.getByRole('button', { name: `Deleted coach ${reference}` })).toContainText(
    '80 ₾',
  );
});

test('an administrator retries one failing refund, and closes another to repay it', async ({
  server,
  scenario,
  openApp,
}) => {
  const { club, player } = await createFrontDesk(scenario);
  const paymentId = await createFailingRefund(server, scenario, club, player);
  const page = await openApp('/admin?section=refunds', { user: await scenario.createAdmin() });
  await expectText(page, 'The bank refused');
  await clickButton(page, 'Retry now');
  await expectText(page, 'No failing refunds');

  await createFailingRefund(server, scenario, club, player);
  await page.reload();
  await clickButton(page, 'Repay another way');
  await expectText(page, /Send 70\s₾ only once it appears under Closed/);
  await clickButton(page, 'Stop the attempts and close');
  await expect(page.getByRole('tab', { name: 'Closed', selected: true })).toBeVisible();
  await expectText(page, 'Closed by');
  expect(server.dependencies.paymentProvider.listRefunds()).toEqual([
    { paymentId, amountTetri: 7000 },
  ]);
});
