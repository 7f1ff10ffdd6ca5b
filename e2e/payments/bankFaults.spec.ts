import { expect } from '@playwright/test';
import { readDevConfig } from '../../server/dev/environment.ts';
import { createProviders } from '../../server/src/adapters/createProviders.ts';
import { startProviderMocks } from '../../server/test/mocks/providerMocks.ts';
import { buildSlot } from '../../server/test/support/slots.ts';
import {
  buildConfirmPath,
  chooseOption,
  clickButton,
  expectText,
  getButton,
} from '../support/actions.ts';
import { test as baseTest } from '../support/fixtures.ts';

/** `bank` is the mock that the server's real adapter calls during the test. */
const test = baseTest.extend({
  bank: async ({ server, clock }, use) => {
    const { bank, environment, stopMocks } = await startProviderMocks();
    const providers = createProviders(environment, { config: readDevConfig(environment), clock });
    Object.assign(server.dependencies.paymentProvider, providers.paymentProvider);
    await use(bank);
    await stopMocks();
  },
});

async function returnFromCheckout(scenario, openApp) {
  const [club, user] = await Promise.all([scenario.createClub(), scenario.createPlayer()]);
  const { id, payment } = await user.bookCourt(buildSlot(club), 'card');
  const page = await openApp(`/payment-return/booking/${id}`, { user });
  await expectText(page, 'Checking your payment');
  await expect(getButton(page, /^Pay /)).toHaveCount(0);
  return { page, payment };
}

test('says that a hanging bank is not answering, after one request', async ({
  scenario,
  bank,
  openApp,
}) => {
  const [club, user] = await Promise.all([scenario.createClub(), scenario.createPlayer()]);
  bank.setFaultSelector(() => 'timeout');
  const page = await openApp(buildConfirmPath(buildSlot(club)), { user });
  await chooseOption(page, 'Card');
  await Promise.all([
    // The server responds after its checkout timeout of 12 s.
    page.waitForResponse('**/api/v1/bookings', { timeout: 60_000 }),
    clickButton(page, 'Book for 70 ₾'),
  ]);

  await expectText(page, 'The bank is not answering');
  await chooseOption(page, 'Pay at the club');
  await clickButton(page, 'Book for 70 ₾');
  await expectText(page, 'Your court is booked');
  expect(bank.requests).toHaveLength(1);
});

test('offers no payment while the outcome of one is unknown', async ({
  scenario,
  bank,
  openApp,
}) => {
  const { page, payment } = await returnFromCheckout(scenario, openApp);
  bank.injectFault({ status: 502 }, '/receipt');
  expect(await bank.finalizeOrder(payment.id)).toEqual([503]);
  await expectText(page, 'Checking your payment');

  await scenario.runJobs();
  await expectText(page, 'Paid by card');
});

test('lets a player who did not pay choose again', async ({ scenario, openApp }) => {
  const { page } = await returnFromCheckout(scenario, openApp);
  await clickButton(page, "I didn't pay");
  await expect(getButton(page, 'Pay 70 ₾ by card')).toBeVisible();
  await clickButton(page, 'Pay at the club');
  await expectText(page, 'Your court is booked');
});
