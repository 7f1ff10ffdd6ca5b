import { expect } from '@playwright/test';
import { createFrontDesk } from '../../server/test/support/frontDesk.ts';
import { buildTbilisiTime, FRIDAY } from '../../server/test/support/slots.ts';
import { chooseOption, clickButton, expectText, getDialog } from '../support/actions.ts';
import { buildConsolePath } from '../support/deskActions.ts';
import { test } from '../support/fixtures.ts';

for (const [name, dailyHours] of Object.entries({
  'that closes at 03:00': [{ start: 480, end: 1620 }],
  'that never closes': [{ start: 0, end: 1440 }],
})) {
  test(`moves 01:00 to 01:30 of the same night at a club ${name}`, async ({
    scenario,
    openApp,
  }) => {
    const { club, manager, desk } = await createFrontDesk(scenario, { dailyHours });
    const { id, date } = await desk.createBooking({ startTime: '01:00', priceTetri: 4000 });
    const page = await openApp(buildConsolePath(club, { date, bookingId: id }), { user: manager });
    await expectText(getDialog(page), 'Fri, 5 Mar (night from Thu to Fri)');
    await clickButton(page, 'Move');
    await clickButton(page, 'Start: 01:00');
    await chooseOption(page.getByRole('radiogroup', { name: 'Night from Thu to Fri' }), '01:30');
    await expectText(getDialog(page), /^Night from Thu to Fri$/);
    await clickButton(page, /^Move to 01:30–02:30/);
    await expect
      .poll(async () => (await desk.getBooking(id)).startsAt)
      .toBe(buildTbilisiTime(FRIDAY, '01:30'));
  });
}
