import { expect } from '@playwright/test';
import {
  bookLesson,
  bookPaidLesson,
  createLessonScenario,
  PDF_FILE,
} from '../../server/test/support/coaches.ts';
import { buildTbilisiTime, TODAY, TOMORROW } from '../../server/test/support/slots.ts';
import {
  chooseOption,
  clickAndConfirm,
  clickButton,
  expectText,
  fillField,
  getButton,
  getDialog,
} from '../support/actions.ts';
import { openMenuSection } from '../support/clubSetup.ts';
import { test } from '../support/fixtures.ts';
import { expectOrderLine } from '../support/orderActions.ts';

async function chooseTomorrowAtTen(page) {
  await clickButton(page, /^Levan A\./);
  await chooseOption(page, 'Tuesday, 2 March');
  await clickButton(page, '10:00 130 ₾');
}

test('acceptance 10: refunds a lesson cancelled the evening before, but not on its morning', async ({
  server,
  scenario,
  clock,
  openApp,
}) => {
  const { coach, student, otherStudent } = await createLessonScenario(server, scenario);
  const page = await openApp('/coaches', { user: student, timezoneId: 'America/Los_Angeles' });
  await chooseTomorrowAtTen(page);
  await expectText(page, 'Free cancellation until 1 March, 23:59.');
  await chooseOption(page, 'Card');
  await clickButton(page, 'Book for 130 ₾');
  await clickButton(page, 'Approve payment');
  await expectText(page, 'Lesson confirmed');

  clock.setTime(buildTbilisiTime(TODAY, '20:00'));
  await clickButton(page, 'Cancel lesson');
  await expectText(page, 'There is no fee. Goes back to the card: 130 ₾.');
  await clickButton(getDialog(page), 'Cancel lesson');
  await expectOrderLine(page, 'Refund to the card', 130);

  await bookPaidLesson(scenario, otherStudent, coach.buildLesson({ date: TOMORROW }));
  clock.setTime(buildTbilisiTime(TOMORROW, '08:00'));
  const otherStudentPage = await openApp('/bookings', { user: otherStudent });
  await clickButton(otherStudentPage, /^Today, 10:00–11:00/);
  await clickButton(otherStudentPage, 'Cancel lesson');
  await expectText(otherStudentPage, 'The 130 ₾ already paid is kept.');
  await clickButton(getDialog(otherStudentPage), 'Cancel lesson');
  await expectText(otherStudentPage, 'You cancelled this lesson.');
  await scenario.runJobs();
  expect(server.dependencies.paymentProvider.listRefunds()).toHaveLength(1);
});

test('turns a lesson whose card is declined into a request, which the coach declines', async ({
  server,
  scenario,
  openApp,
}) => {
  const { coach, student } = await createLessonScenario(server, scenario, {
    isAutoAccepting: false,
  });
  const hold = await bookLesson(student, coach.buildLesson({ paymentMethod: 'card' }));
  const page = await openApp(`/lessons/${hold.id}`, { user: student });
  await clickButton(page, 'Pay 130 ₾ by card');
  await clickButton(page, 'Decline payment');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await clickButton(page, 'Pay at the club');
  await expectText(page, 'Awaiting acceptance');
  await expectOrderLine(page, 'Coach', 80);

  await clickAndConfirm(await openApp('/coach', { user: coach }), 'Decline');
  await expectText(page, 'The coach declined this request.');
  await expectOrderLine(page, 'Total', 0);
});

test('takes a coach from the application to an accepted lesson', async ({ scenario, openApp }) => {
  const club = await scenario.createClub();
  const page = await openApp('/profile', {
    user: await scenario.createPlayer({ displayName: 'Levan A.' }),
  });
  await clickButton(page, /^Become a coach/);
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose PDF');
  await (
    await fileChooser
  ).setFiles({ name: 'diploma.pdf', mimeType: 'application/pdf', buffer: PDF_FILE });
  await clickButton(page, 'Send application');
  await clickButton(page, 'Set your prices');
  await clickButton(page, 'Add a lesson type');
  await fillField(page, 'Your price, ₾', '80');
  await clickButton(page, 'Save');

  const adminPage = await openApp('/admin', { user: await scenario.createAdmin() });
  await openMenuSection(adminPage, 'Coaches 1');
  const download = adminPage.waitForEvent('download');
  await clickButton(adminPage, 'Certificate');
  expect((await download).suggestedFilename()).toBe('certificate.pdf');
  await clickAndConfirm(adminPage, 'Certify');

  await openMenuSection(page, 'Clubs and hours');
  await clickButton(page, 'Add a club');
  await chooseOption(page, /^Blue Ridge Padel/);
  await clickButton(page, 'Ask to teach here');
  await clickButton(page, 'Set weekly hours');
  await clickButton(page, 'Save');
  await openMenuSection(page, 'Schedule');
  await expectText(page, 'Wait for a club to accept you');
  const managerPage = await openApp(`/clubs/${club.id}/console?section=coaches`, {
    user: await scenario.createManager(club),
  });
  await clickButton(managerPage, 'Accept');
  await expectText(managerPage, '0 upcoming lessons');

  const studentPage = await openApp('/coaches', { user: await scenario.createPlayer() });
  await chooseTomorrowAtTen(studentPage);
  await clickButton(studentPage, 'Request for 130 ₾');
  await expectText(studentPage, 'Awaiting acceptance');
  await clickButton(page, 'Accept');
  await expectText(studentPage, 'Lesson confirmed');
});

test('enters a lesson for a student who phones, takes the rest of the day off and sees the earnings', async ({
  server,
  scenario,
  clock,
  openApp,
}) => {
  const { coach } = await createLessonScenario(server, scenario);
  const page = await openApp('/coach', { user: coach });
  await clickButton(page, 'Add a lesson');
  await fillField(page, "Student's name", 'Nino');
  await clickButton(page, 'Book the lesson');
  await clickButton(page, /^Tomorrow, 12:00–13:00 Nino/);
  await clickButton(page, 'Take 130 ₾ in cash');
  await expectOrderLine(page, 'Paid to the coach in cash', 130);
  await clickButton(page, 'Back');

  await openMenuSection(page, 'Clubs and hours');
  await clickButton(page, 'Add days off or special hours');
  await clickButton(page, 'Save');
  await clickButton(page, 'Tue, 2 Mar Day off');
  await clickButton(page, /^Last day/);
  await clickButton(page, '5 March 2027');
  await clickButton(page, 'Save');
  await expect(getButton(page, '2 Mar – 5 Mar Day off')).toBeVisible();
  expect(await coach.listSlots(TOMORROW)).toEqual([]);

  clock.setTime(buildTbilisiTime(TOMORROW, '13:00'));
  await openMenuSection(page, 'Earnings');
  await expectText(page, /^Paid to you or at the desk80\s₾$/);
});

test('shows cached coaches and disables their hours when offline', async ({
  server,
  scenario,
  openApp,
}) => {
  const { student } = await createLessonScenario(server, scenario);
  const page = await openApp('/coaches', { user: student });
  await clickButton(page, /^Levan A\./);
  await expect(getButton(page, '12:00 130 ₾')).toBeEnabled();

  await page.context().setOffline(true);
  await expect(getButton(page, '12:00 130 ₾')).toBeDisabled();
  await clickButton(page, 'Back');
  await expectText(page, /^Offline/);
  await expectText(page, 'From 60 ₾ + court');
});

test('offers to pay the coach, and not the club, for a lesson at an external club', async ({
  server,
  scenario,
  openApp,
}) => {
  const { student } = await createLessonScenario(server, scenario, {
    clubOptions: { kind: 'external' },
  });
  const page = await openApp('/coaches', { user: student });
  await clickButton(page, /^Levan A\./);
  await clickButton(page, '12:00 80 ₾');
  await expect(page.getByRole('radio', { name: 'Pay the coach' })).toBeChecked();
  await chooseOption(page, 'Card');
  await clickButton(page, 'Book for 80 ₾');
  await clickButton(page, 'Decline payment');
  await clickButton(page, 'Pay the coach');
  await expectText(page, 'You can pay the coach in cash.');
});
