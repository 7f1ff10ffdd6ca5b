import { act, screen, waitFor } from '@testing-library/react-native';
import * as WebBrowser from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { callDevRoute, pressControl, renderApp } from '../support/renderApp';
import { createAccount, findFreeSlot } from '../support/serverData';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(), dismissBrowser: jest.fn() }));

const date = Platform.select({ ios: '2027-03-09', android: '2027-03-10' });

test('pays in the checkout browser and returns to the confirmed booking', async () => {
  // On iOS the promise settles when the browser closes, and on Android when it opens.
  const browserResult = Promise.withResolvers();
  WebBrowser.openBrowserAsync.mockReturnValue(browserResult.promise);
  WebBrowser.dismissBrowser.mockImplementation(() => browserResult.resolve({ type: 'dismiss' }));
  if (Platform.OS === 'android') browserResult.resolve({ type: 'opened' });
  const addLinkListener = jest.spyOn(Linking, 'addEventListener');

  const account = await createAccount();
  const { courtId, startsAt } = await findFreeSlot(account, date);
  await renderApp(`/book/${courtId}?startsAt=${encodeURIComponent(startsAt)}`, account.session);
  await pressControl('radio', /^Card/);
  await pressControl('button', /^Book for/);
  await screen.findByText(/^Held for you/);
  const [{ id: bookingId }] = (await account.callApi('GET /bookings')).items;
  const { payment } = await account.getBooking(bookingId);
  expect(WebBrowser.openBrowserAsync.mock.calls).toEqual([[payment.checkoutUrl]]);
  expect(WebBrowser.dismissBrowser).not.toHaveBeenCalled();

  await callDevRoute(`payments/${payment.id}`, { status: 'paid' });
  if (Platform.OS === 'ios')
    await waitFor(() => expect(WebBrowser.dismissBrowser).toHaveBeenCalled());
  else await act(() => addLinkListener.mock.lastCall[1]({ url: `padel://bookings/${bookingId}` }));
  expect(await screen.findByText('Paid by card')).toBeOnTheScreen();
});
