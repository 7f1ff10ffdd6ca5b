import { expect } from '@playwright/test';
import {
  bookLesson,
  bookPaidLesson,
  cancelLesson,
  createLessonScenario,
} from '../../server/test/support/coaches.ts';
import { buildTbilisiTime, FRIDAY } from '../../server/test/support/slots.ts';
import {
  chooseOption,
  clickAndConfirm,
  clickButton,
  expectText,
  getButton,
  getDialog,
  getText,
} from '../support/actions.ts';
import { test } from '../support/fixtures.ts';
import { expectOrderLine } from '../support/orderActions.ts';

test('takes cash, undoes it, and returns it after the student cancels in time', async ({
  server,
  scenario,
  openApp,
}) => {
  const { coach, student } = await createLessonScenario(server, scenario);
  const lesson = await bookLesson(student, coach.buildLesson());
  const page = await openApp(`/coach/lessons/${lesson.id}`, { user: coach });
  await clickButton(page, 'Take 130 ₾ in cash');
  await expectOrderLine(page, 'Paid to the coach in cash', 130);
  await clickAndConfirm(page, 'Undo the cash payment');
  await expectOrderLine(page, 'To pay', 130);
  await clickButton(page, 'Take 130 ₾ in cash');
  await expect(getButton(page, 'Take 130 ₾ in cash')).toBeHidden();

  await cancelLesson(student, lesson);
  const studentPage = await openApp(`/lessons/${lesson.id}`, { user: student });
  await expectOrderLine(studentPage, 'The coach returns in cash', 130);
  await page.goto('/coach');
  await clickButton(page, 'Money to return 130 ₾');
  await expectText(getDialog(page), student.displayName);
  await clickAndConfirm(page, 'Return 130 ₾ in cash');
  await expectText(page, 'Everything is settled');
  await expectOrderLine(studentPage, 'Returned by the coach', 130);
});

test('takes an unpaid lesson off the list while it is marked as a no-show', async ({
  server,
  scenario,
  clock,
  openApp,
}) => {
  const { coach, student } = await createLessonScenario(server, scenario);
  await bookLesson(student, coach.buildLesson());
  clock.setTime(buildTbilisiTime(FRIDAY, '11:00'));
  const page = await openApp('/coach', { user: coach });
  await clickButton(page, 'Unpaid 130 ₾');
  await clickButton(getDialog(page), /^Today, 10:00–11:00/);
  await expect(getDialog(page)).toBeHidden();
  await clickAndConfirm(page, 'Mark as a no-show');
  await expectOrderLine(page, 'Total', 0);
  await clickButton(page, 'Remove the no-show mark');
  await expectText(page, 'The student owes 130 ₾ again');
  await clickButton(page, 'Confirm');
  await expectOrderLine(page, 'Unpaid', 130);

  await clickAndConfirm(page, 'Mark as a no-show');
  await expectOrderLine(page, 'Total', 0);
  await clickButton(page, 'Back');
  await expectText(page, 'No upcoming lessons');
  await expect(getText(page, 'Unpaid')).toBeHidden();
});

test("applies the student's terms to a cancellation on their behalf, and waives the coach's fee", async ({
  server,
  scenario,
  clock,
  openApp,
}) => {
  const { coach, student } = await createLessonScenario(server, scenario);
  const lesson = await bookPaidLesson(scenario, student, coach.buildLesson());
  clock.setTime(buildTbilisiTime(FRIDAY, '08:00'));
  const page = await openApp(`/coach/lessons/${lesson.id}`, { user: coach });
  await clickButton(page, 'Cancel lesson');
  await expectText(page, 'There is no fee. Goes back to the card: 130 ₾.');
  await chooseOption(page, 'The student cancelled');
  await expectText(page, 'The 130 ₾ already paid is kept.');
  await clickButton(getDialog(page), 'Cancel lesson');
  await expectText(page, 'The student cancelled this lesson.');
  await expectOrderLine(page, 'Late cancellation fee', 130);

  await clickButton(page, 'Waive your fee of 80 ₾');
  await expectText(page, 'Goes back to the card: 80 ₾');
  await clickButton(getDialog(page), 'Waive your fee of 80 ₾');
  await expectOrderLine(page, 'Refund to the card', 80);
  await expectOrderLine(page, 'Total', 50);
});
