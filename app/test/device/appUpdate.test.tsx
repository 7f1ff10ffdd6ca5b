import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { readStoredSession } from '../../src/platform/storedSession';
import { pressControl, renderApp } from '../support/renderApp';
import { createAccount } from '../support/serverData';

// The test server's `MIN_APP_VERSION` is 1.0.0.
jest.mock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants');
  return { ...constants, __esModule: true, default: { expoConfig: { version: '0.9.0' } } };
});

test('shows the store link in a build that is too old, and keeps the session and unsent scores', async () => {
  const { session } = await createAccount();
  const queueKey = `scoreQueue:${session.user.id}`;
  const params = { tournamentId: session.user.id, gameId: session.user.id };
  const queueJson = JSON.stringify([{ params, body: { scoreA: 15, scoreB: 6, operationId: 'a' } }]);
  await AsyncStorage.setItem(queueKey, queueJson);
  // Only the score reaches the server, so that the refusal of another request cannot precede it.
  const nodeFetch = globalThis.fetch;
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url, init) =>
      url.endsWith('/score') ? nodeFetch(url, init) : new Promise(() => {}),
    );
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();

  await renderApp('/', session);
  expect(await screen.findByText('Update the app')).toBeOnTheScreen();
  expect(screen.queryAllByRole('tab')).toEqual([]);
  await pressControl('button', 'Update');

  await waitFor(() => expect(openUrl).toHaveBeenCalledWith(`https://store.example/${Platform.OS}`));
  expect(JSON.parse(await readStoredSession()).token).toBe(session.token);
  expect(await AsyncStorage.getItem(queueKey)).toBe(queueJson);
});
