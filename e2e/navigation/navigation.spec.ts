import { expect } from '@playwright/test';
import { createFrontDesk } from '../../server/test/support/frontDesk.ts';
import { createMatch } from '../../server/test/support/matches.ts';
import { buildSlot, buildTbilisiTime, TODAY } from '../../server/test/support/slots.ts';
import {
  answerQuestionnaire,
  buildConfirmPath,
  chooseOption,
  clickButton,
  expectText,
  fillField,
  getButton,
  getText,
  openFilters,
  openTab,
  signInByPhone,
} from '../support/actions.ts';
import { buildConsolePath, DESKTOP_VIEWPORT, getPanel } from '../support/deskActions.ts';
import { test } from '../support/fixtures.ts';

/** A user-initiated traversal. `page.goBack` would wait for a navigation that the app reverts. */
async function pressBrowserBack(page) {
  const session = await page.context().newCDPSession(page);
  const { currentIndex, entries } = await session.send('Page.getNavigationHistory');
  await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

async function pressKeys(page, ...keys) {
  for (const key of keys) await page.keyboard.press(key);
}

test('operates radios, checkboxes, sheets and tabs by keyboard', async ({ scenario, openApp }) => {
  await scenario.createClub();
  const page = await openApp('/', { user: await scenario.createPlayer() });
  await page.getByRole('radio', { name: 'Monday, 1 March' }).focus();
  await pressKeys(page, 'ArrowRight', 'ArrowRight', 'ArrowLeft', 'Space', 'Tab');
  await expect(page.getByRole('radio', { name: 'Tuesday, 2 March' })).toBeChecked();
  await expect(getButton(page, /^Filters/)).toBeFocused();

  await pressKeys(page, 'Enter');
  await expect(page.getByRole('dialog')).toBeVisible();
  await pressKeys(page, 'Escape');
  await expect(getButton(page, /^Filters/)).toBeFocused();

  await openTab(page, 'Matches');
  await page.getByRole('tab', { name: 'Open' }).focus();
  await pressKeys(page, 'Tab', 'Space');
  await expect(page.getByRole('checkbox', { name: 'My level' })).toBeChecked();

  await page.getByRole('tab', { name: 'Courts' }).focus();
  await pressKeys(page, 'ArrowLeft', 'Space');
  await expect(page).toHaveURL('/profile');
});

test("closes sheets and dialogs with the browser's back button, and asks about typed text", async ({
  scenario,
  openApp,
}) => {
  const user = await scenario.createPlayer();
  const match = await createMatch(await scenario.createClub(), [user]);
  const page = await openApp('/', { user });
  const dialogs = page.getByRole('dialog');
  await openTab(page, 'Matches');
  await clickButton(page, /Blue Ridge Padel.*Court not booked/);

  await clickButton(page, 'Edit match');
  await fillField(page, 'Description (optional)', 'Bring balls');
  await pressBrowserBack(page);
  await clickButton(page, 'Discard');
  await expect(dialogs).toHaveCount(0);
  await expect(page).toHaveURL(match.path);

  await clickButton(page, 'Cancel match');
  await expect(dialogs).toBeVisible();
  await pressBrowserBack(page);
  await expect(dialogs).toHaveCount(0);
  await expect(page).toHaveURL(match.path);

  await pressBrowserBack(page);
  await openFilters(page);
  await pressBrowserBack(page);
  await expect(dialogs).toHaveCount(0);
  await expect(page).toHaveURL('/matches');
  expect(await match.getDetails(user)).toMatchObject({ status: 'open' });
});

test('closes nested sheets on the first page of a visit, and then leaves the site', async ({
  openApp,
}) => {
  const page = await openApp('/');
  await openFilters(page);
  await clickButton(page, 'From: 18:00');
  await expect(page.getByRole('dialog', { name: 'From' })).toBeVisible();
  await pressBrowserBack(page);
  await expect(page.getByRole('dialog', { name: 'Filters' })).toBeVisible();
  await pressBrowserBack(page);
  await expect(getButton(page, /^Filters/)).toBeFocused();
  await pressBrowserBack(page);
  await expect(page).toHaveURL('about:blank');
});

test('asks each time before the back button leaves an edited form', async ({
  scenario,
  openApp,
}) => {
  const page = await openApp('/profile', {
    user: await scenario.createPlayer({ displayName: 'Nino' }),
  });
  await clickButton(page, /Nino/);
  await fillField(page, 'Your name', 'Keti');
  for (const expectedDialogCount of [1, 0, 1]) {
    await pressBrowserBack(page);
    await expect(page.getByRole('dialog')).toHaveCount(expectedDialogCount);
    await expect(page).toHaveURL('/settings/profile');
  }
  await clickButton(page, 'Discard');
  await expect(page).toHaveURL('/profile');
});

test("closes a stack screen's dialog in a browser without the Navigation API", async ({
  scenario,
  openApp,
}) => {
  const user = await scenario.createPlayer();
  const match = await createMatch(await scenario.createClub(), [user]);
  const page = await openApp('/matches', { user });
  await page.addInitScript(() => (window.navigation = undefined));
  await page.reload();
  await clickButton(page, /Court not booked/);
  await clickButton(page, 'Cancel match');
  await expect(page.getByRole('dialog')).toBeVisible();
  await pressBrowserBack(page);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page).toHaveURL(match.path);
});

test('focuses a side panel, and closes it with Escape and with the back button', async ({
  scenario,
  openApp,
}) => {
  const { club, manager, desk } = await createFrontDesk(scenario);
  const { startsAt } = await desk.createBooking();
  const page = await openApp(buildConsolePath(club, { date: startsAt.slice(0, 10) }), {
    user: manager,
    viewport: DESKTOP_VIEWPORT,
  });
  const entry = getButton(page, /Court 1, 18:00–/);
  for (const closePanel of [() => pressKeys(page, 'Escape'), () => pressBrowserBack(page)]) {
    await entry.press('Enter');
    await expect(getPanel(page)).toContainText('To pay');
    await expect(getPanel(page)).toBeFocused();
    await closePanel();
    await expect(getPanel(page)).toHaveCount(0);
    await expect(entry).toBeFocused();
  }
});

test("steps back through onboarding with the browser's back button, and resumes it after a reload", async ({
  server,
  openApp,
}) => {
  const page = await openApp('/');
  const getAnswer = (answerIndex) => page.getByRole('radio').nth(answerIndex);
  await clickButton(page, 'Sign in');
  await signInByPhone(page, server, '+995555123456');
  await fillField(page, 'Your name', 'Nino');
  await clickButton(page, 'Continue');
  for (const questionNumber of [1, 2, 3]) {
    await expectText(page, `Question ${questionNumber} of 8`);
    await getAnswer(questionNumber - 1).click();
  }

  for (const questionNumber of [3, 2]) {
    await pressBrowserBack(page);
    await expectText(page, `Question ${questionNumber} of 8`);
    await expect(getAnswer(questionNumber - 1)).toBeChecked();
    await expect(page).toHaveURL('/sign-in');
  }

  await page.reload();
  await expectText(page, 'Question 2 of 8');
  await expect(getAnswer(1)).toBeChecked();
  await pressBrowserBack(page);
  await expectText(page, 'Question 1 of 8');
});

test('leaves a completed questionnaire instead of stepping back in it', async ({
  scenario,
  openApp,
}) => {
  const page = await openApp('/questionnaire/tennis', { user: await scenario.createPlayer() });
  await answerQuestionnaire(page);
  await expect(page).toHaveURL('/');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('tennisQuestionnaire');
});

test('recolors mounted and new components alike when the color scheme changes', async ({
  openApp,
}) => {
  const page = await openApp('/');
  await expectText(page, 'No clubs in this city yet');
  await Promise.all([
    page.setViewportSize({ width: 1280, height: 800 }),
    page.emulateMedia({ colorScheme: 'dark' }),
  ]);
  await expect(page.getByRole('navigation', { name: 'Padel Tennis Booking' })).toHaveCSS(
    'background-color',
    'rgb(26, 34, 56)',
  );
  await expect(getText(page, 'No clubs in this city yet')).toHaveCSS('color', 'rgb(242, 244, 248)');
});

test('replaces a past date with today, and shows court names beside evening slots', async ({
  scenario,
  openApp,
}) => {
  const club = await scenario.createClub({ courtCount: 8 });
  const page = await openApp(`/clubs/${club.id}?date=2027-02-20`);
  await expect(page.getByRole('radio', { name: 'Monday, 1 March' })).toBeChecked();
  await getButton(page, /^Court 8, 01:00/).scrollIntoViewIfNeeded();
  await expect(getText(page, 'Court 8').last()).toBeInViewport();
});

test('offers the next day instead of an alert at a club that has closed', async ({
  scenario,
  clock,
  openApp,
}) => {
  await scenario.createClub({ dailyHours: [{ start: 540, end: 1320 }] });
  clock.setTime(buildTbilisiTime(TODAY, '21:10'));
  const page = await openApp('/');
  await clickButton(page, 'Show the next day');
  await expect(page.getByRole('radio', { name: 'Tuesday, 2 March' })).toBeChecked();
  await expect(getButton(page, /^Court 1, 09:00/)).toBeVisible();
});

test("shows a manager's club on the profile without scrolling", async ({ scenario, openApp }) => {
  const user = await scenario.createManager(await scenario.createClub());
  const page = await openApp('/profile', { user });
  await expect(getButton(page, /^Blue Ridge Padel/)).toBeInViewport();
});

test('names the night of a slot after midnight', async ({ scenario, openApp }) => {
  const slot = buildSlot(await scenario.createClub(), { startTime: '00:30' });
  const page = await openApp(buildConfirmPath(slot), { user: await scenario.createPlayer() });
  await expectText(page, 'Night from Thu to Fri');
});

test("leads from a tennis tournament at an external club to the club's phone", async ({
  scenario,
  openApp,
}) => {
  const courts = [{ sport: 'tennis' }, { sport: 'tennis' }];
  await scenario.createClub({ kind: 'external', phone: '+995555123456', courts });
  const page = await openApp('/tournaments/new', { user: await scenario.createPlayer() });
  await expectText(page, 'No clubs in this city yet');
  await chooseOption(page, 'Tennis');
  await clickButton(page, 'Club: Choose');
  await chooseOption(page, /^Blue Ridge Padel/);
  await clickButton(page, 'Create tournament');
  await clickButton(page, /^About the club/);
  await expectText(page, /555.12.34.56/);
});

test("opens the courts of a match's sport at a club with both sports", async ({
  scenario,
  openApp,
}) => {
  const club = await scenario.createClub({ courts: [{ sport: 'tennis' }, { sport: 'padel' }] });
  const user = await scenario.createPlayer();
  await createMatch(club, [user]);
  const page = await openApp('/matches?view=current', { user });
  await clickButton(page, 'Switch to tennis');
  await clickButton(page, /Court not booked/);
  await clickButton(page, 'Add a court');
  await expect(getButton(page, /^Court \d · 105/)).toHaveText([/^Court 2/]);
  await clickButton(page, 'Other times at this club');
  await expect(getButton(page, /^Court 2, 18:00/)).toBeVisible();
});
