import { expect } from '@playwright/test';
import { bookLesson, createLessonScenario } from '../../server/test/support/coaches.ts';
import {
  chooseOption,
  clickButton,
  expectText,
  fillField,
  getButton,
  getDialog,
} from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

test('books a lesson with a partner again, with one more student', async ({
  server,
  scenario,
  openApp,
}) => {
  const { coach, student } = await createLessonScenario(server, scenario, {
    extraStudentPriceTetri: 2000,
  });
  const { id } = await bookLesson(
    student,
    coach.buildLesson({ extraStudentCount: 1, expectedPriceTetri: 15_000 }),
  );
  const page = await openApp(`/lessons/${id}`, { user: student });
  await clickButton(page, /^Book again/);
  await expect(getButton(page, 'Book for 150 ₾')).toBeVisible();
  await chooseOption(page, '3');
  await clickButton(page, 'Book for 170 ₾');

  for (const text of ['Lesson confirmed', 'Friday, 12 March', 'Students: 3'])
    await expectText(page, text);
});

test('a coach enters a weekly series, and cancels its later weeks', async ({
  server,
  scenario,
  openApp,
}) => {
  const { coach } = await createLessonScenario(server, scenario);
  const page = await openApp('/coach', { user: coach });
  await clickButton(page, 'Add a lesson');
  await fillField(page, "Student's name", 'Nino');
  await clickButton(page, /^Repeat weekly/);
  await chooseOption(page, /^3 weeks/);
  await expectText(page, '390 ₾');
  await clickButton(page, 'Book 3 weeks');

  await clickButton(page, /9 Mar, 12:00/);
  await clickButton(page, 'Cancel lesson');
  await chooseOption(page, 'This and later weeks');
  await expectText(page, /Cancels the lesson: Nino.*16 Mar/);
  await clickButton(getDialog(page), 'Cancel lesson');
  await expectText(page, 'The coach cancelled this lesson.');
  expect((await coach.callApi('GET /me/coach/lessons')).items).toHaveLength(1);
});
