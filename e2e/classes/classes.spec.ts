import { expect } from '@playwright/test';
import { bookLesson, createLessonScenario } from '../../server/test/support/coaches.ts';
import { buildTbilisiTime } from '../../server/test/support/slots.ts';
import { chooseOption, clickButton, expectText, fillField, getDialog } from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

test('a coach schedules a weekly class around a conflict, fills it, and marks attendance', async ({
  server,
  scenario,
  clock,
  openApp,
}) => {
  const { coach, student, otherStudent } = await createLessonScenario(server, scenario, {
    dailyHours: [{ start: 540, end: 1200 }],
  });
  await bookLesson(
    otherStudent,
    coach.buildLesson({ date: '2027-03-11', startTime: '18:00', expectedPriceTetri: 15_000 }),
  );
  const coachPage = await openApp('/coach', { user: coach });
  await clickButton(coachPage, 'Schedule a class');
  await fillField(coachPage, 'Title', 'First steps');
  await fillField(coachPage, /^Price per person/, '40');
  await clickButton(coachPage, /^Repeat weekly/);
  await chooseOption(coachPage, /^3 weeks/);
  await expectText(coachPage, /will be skipped: 11 Mar/);
  await expectText(coachPage, 'The court costs you 140 ₾ in all.');
  await clickButton(coachPage, 'Schedule 2 classes');

  for (const name of ['Ana', 'Beka', 'Dato']) {
    await clickButton(coachPage, 'Add a student');
    await fillField(coachPage, "Student's name", name);
    await clickButton(getDialog(coachPage), 'Add for 40 ₾');
    await expect(coachPage.getByRole('button', { name: new RegExp(`${name}.*40`) })).toBeVisible();
  }
  const studentPage = await openApp('/coaches', { user: student });
  await clickButton(studentPage, /First steps.*1 spot left/);
  await chooseOption(studentPage, 'Card');
  await clickButton(studentPage, 'Take a spot for 40 ₾');
  await clickButton(studentPage, 'Approve payment');
  await expectText(studentPage, 'Spot confirmed');
  await expectText(coachPage, /^Full$/);

  await clickButton(coachPage, 'Change time');
  await clickButton(coachPage, /^Start/);
  await chooseOption(coachPage, '19:00');
  await expectText(coachPage, /Moves from .*18:00 to .*19:00/);
  await clickButton(coachPage, 'Save');
  await expectText(studentPage, '19:00–20:00');

  clock.setTime(buildTbilisiTime('2027-03-04', '19:05'));
  await coachPage.reload();
  await coachPage.getByRole('switch', { name: 'Beka' }).click();
  await expectText(coachPage, 'Missed');
  const cashButtons = coachPage.getByRole('button', { name: 'Take 40 ₾ in cash' });
  await cashButtons.first().click();
  await expect(cashButtons).toHaveCount(1);
});
