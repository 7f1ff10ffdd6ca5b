import { act, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { startSession } from '../../src/api/session';
import { requestNotificationPermission } from '../../src/features/notifications/requestNotificationPermission';
import { device } from '../support/fakeNotifications';
import { callDevRoute, pressControl, renderApp } from '../support/renderApp';

const fetchSpy = jest.spyOn(globalThis, 'fetch');
const createSession = () => callDevRoute('sessions', { ratingMilli: 3000 });

/** Returns the app's token registrations, each with the status of the server's response. */
function listRegistrations() {
  const { calls, results } = fetchSpy.mock;
  return Promise.all(
    calls
      .map(([url, init], index) => ({ url, init, response: results[index].value }))
      .filter(({ url }) => url.endsWith('/me/push-token'))
      .map(async ({ init, response }) => ({
        ...JSON.parse(init.body),
        authorization: init.headers.authorization,
        status: (await response).status,
      })),
  );
}

const buildRegistration = (session) => ({
  token: 'ExponentPushToken[a]',
  platform: Platform.OS,
  authorization: `Bearer ${session.token}`,
  status: 204,
});

beforeEach(() => {
  device.isPermissionGranted = false;
  jest.clearAllMocks();
});

test('registers the token after the prompt, and again for the next session', async () => {
  const sessions = [await createSession(), await createSession()];
  await renderApp('/notifications', sessions[0]);
  await screen.findByText('Nothing here yet');
  expect(await listRegistrations()).toEqual([]);

  await act(requestNotificationPermission);
  await act(() => startSession(sessions[1]));
  await waitFor(async () =>
    expect(await listRegistrations()).toEqual(sessions.map(buildRegistration)),
  );
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.setNotificationChannelAsync.mock.calls[0]?.[0]).toBe(
    Platform.select({ android: 'default' }),
  );
});

test('asks once, then offers the permission in Settings, where a token failure is not fatal', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  Notifications.getExpoPushTokenAsync.mockRejectedValueOnce(new Error('No "projectId" found'));
  await renderApp('/settings/notifications', await createSession());
  await screen.findByText('Allow notifications');

  await act(requestNotificationPermission);
  await act(requestNotificationPermission);
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);

  await pressControl('button', 'Allow notifications');
  await waitFor(() => expect(screen.queryByText('Allow notifications')).not.toBeOnTheScreen());
  expect(await listRegistrations()).toEqual([]);
});

test('opens the screen of a tapped push, from a cold start and while running', async () => {
  device.tapPush({ path: '/notifications' });
  await renderApp('/', await createSession());
  expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
  expect(device.lastTap).toBeNull();

  await act(() => device.tapPush({ path: '/settings/notifications' }));
  expect(await screen.findByText('Changes to my bookings')).toBeOnTheScreen();
});
