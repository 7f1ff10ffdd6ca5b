import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createApiClient } from '../../../server/test/support/apiClient.ts';
import { callDevRoute, pressControl, renderApp } from '../support/renderApp';

// Both platforms share one server, so each scores another of the demo player's two played matches.
const { matchType, expectedOutcome } = Platform.select({
  ios: { matchType: 'competitive', expectedOutcome: 'Won by 2 sets' },
  android: { matchType: 'friendly', expectedOutcome: 'A friendly match changes no ratings.' },
});

const createClient = ({ token }) => createApiClient(process.env.EXPO_PUBLIC_SERVER_URL, token);

test('takes a seat in a match from the list', async () => {
  await renderApp('/matches?type=friendly', await callDevRoute('sessions', { ratingMilli: 2750 }));
  await pressControl('button', /Tomorrow, 14:00/);
  await pressControl('button', 'Take seat');
  expect(await screen.findByRole('button', { name: 'Leave my seat' })).toBeOnTheScreen();
});

test("submits a score and shows the opponent's confirmation", async () => {
  const session = await callDevRoute('sessions', { role: 'player' });
  const { items } = await createClient(session).callApi('GET /me/matches');
  const matchId = items.find((match) => match.matchType === matchType).id;
  await renderApp(`/matches/${matchId}`, session);
  await pressControl('button', 'Report score');
  await pressControl('radio', '7–5');
  await pressControl('button', 'Add a set');
  await pressControl('button', 'Save: Win 7–5 6–4');
  await screen.findByText('Reported by Nino K.');

  const opponent = createClient(await callDevRoute('sessions', { role: 'admin' }));
  await opponent.callApi('POST /matches/:matchId/result/confirmation', { params: { matchId } });
  expect(await screen.findByText(expectedOutcome)).toBeOnTheScreen();
});

test('draws the rating chart with its grid lines at the labels, and opens the city ranking', async () => {
  await renderApp('/profile', await callDevRoute('sessions', { role: 'player' }));
  const chart = await screen.findByLabelText(/^Rating chart, from 3.00/);
  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300, height: 64 } } });

  const findNodes = (nodeType) => chart.queryAll(({ type }) => type === nodeType);
  expect(findNodes('skLine').map(({ props }) => props.p1.y)).toEqual([7.5, 32, 56.5]);
  expect(findNodes('skPath').filter(({ props }) => props.color === '#D7F541')).toHaveLength(1);
  expect(screen.getByText(/^#\d+$/).parent).toHaveTextContent(/^#\d+Tbilisi$/);

  await pressControl('button', 'City ranking');
  expect(await screen.findByRole('radio', { name: 'Around me' })).toBeOnTheScreen();
});
