import { act, screen, waitFor } from '@testing-library/react-native';
import * as WebBrowser from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { callDevRoute, pressControl, renderApp } from '../support/renderApp';
import { createAccount, createSharedBooking, findFreeSlot } from '../support/serverData';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(), dismissBrowser: jest.fn() }));

const date = Platform.select({ ios: '2027-03-09', android: '2027-03-10' });
const addLinkListener = jest.spyOn(Linking, 'addEventListener');

beforeEach(() => {
  // On iOS the promise settles when the browser closes, and on Android when it opens.
  const { promise, resolve } = Promise.withResolvers();
  WebBrowser.openBrowserAsync.mockReset().mockReturnValue(promise);
  WebBrowser.dismissBrowser.mockReset().mockImplementation(() => resolve({ type: 'dismiss' }));
  if (Platform.OS === 'android') resolve({ type: 'opened' });
});

/** Pays in the open browser, and returns to the app's `returnPath` as the platform does. */
async function completeCheckout(payment, returnPath) {
  expect(WebBrowser.openBrowserAsync.mock.calls).toEqual([[payment.checkoutUrl]]);
  expect(WebBrowser.dismissBrowser).not.toHaveBeenCalled();

  await callDevRoute(`payments/${payment.id}`, { status: 'paid' });
  if (Platform.OS === 'ios')
    await waitFor(() => expect(WebBrowser.dismissBrowser).toHaveBeenCalled());
  else await act(() => addLinkListener.mock.lastCall[1]({ url: `padel:/${returnPath}` }));
}

test('pays in the checkout browser and returns to the confirmed booking', async () => {
  const account = await createAccount();
  const { courtId, startsAt } = await findFreeSlot(account, date);
  await renderApp(`/book/${courtId}?startsAt=${encodeURIComponent(startsAt)}`, account.session);
  await pressControl('radio', /^Card/);
  await pressControl('button', /^Book for/);
  await screen.findByText(/^Held for you/);
  const [{ id: bookingId }] = (await account.callApi('GET /bookings')).items;

  await completeCheckout((await account.getBooking(bookingId)).payment, `/bookings/${bookingId}`);
  expect(await screen.findByText('Paid by card')).toBeOnTheScreen();
});

test('pays a share in the checkout browser and returns to its match', async () => {
  const { friend, bookingId, matchId } = await createSharedBooking(date);
  await renderApp(`/matches/${matchId}`, friend.session);
  await pressControl('button', /^Pay .* by card/);
  await screen.findByText('Checking your payment');
  const { payment, priceTetri } = await friend.getOrder(bookingId);
  expect(payment.amountTetri).toBe(priceTetri / 4);

  await completeCheckout(payment, `/matches/${matchId}`);
  expect(await screen.findByText(/Paid by card/)).toBeOnTheScreen();
});
