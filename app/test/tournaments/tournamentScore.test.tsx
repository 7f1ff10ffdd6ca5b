import { fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createApiClient } from '../../../server/test/support/apiClient';
import { callDevRoute, pressControl, renderApp } from '../support/renderApp';

// Both platforms use the demo player's tournament, each on its own court.
const gameIndex = Platform.select({ ios: 0, android: 1 });

test("fills in the other side's points and stores the score", async () => {
  const session = await callDevRoute('sessions', { role: 'player' });
  const { callApi } = createApiClient(process.env.EXPO_PUBLIC_SERVER_URL, session.token);
  const { items } = await callApi('GET /tournaments', { query: { period: 'mine' } });
  const params = { tournamentId: items.find(({ ownRole }) => ownRole === 'organiser').id };
  const { courts } = await callApi('PUT /tournaments/:tournamentId/rounds/:roundNumber', {
    params: { ...params, roundNumber: 1 },
  });

  await renderApp(`/tournaments/${params.tournamentId}`, session);
  const game = within(await screen.findByLabelText(courts[gameIndex].name));
  await fireEvent.press(game.getAllByRole('button')[0]);
  await pressControl('radio', '15');
  await pressControl('button', 'Save score');

  expect(await game.findByText('Saved')).toBeOnTheScreen();
  const { games } = await callApi('GET /tournaments/:tournamentId', { params });
  expect(games[gameIndex]).toMatchObject({ scoreA: 15, scoreB: 6 });
});
