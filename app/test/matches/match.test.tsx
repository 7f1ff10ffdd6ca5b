import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { createApiClient } from '../../../server/test/support/apiClient.ts';
// Its first transform can block the event loop for longer than a request's timeout.
import '../../src/platform/SkiaLineChart';
import { callDevRoute, pressControl, renderApp } from '../support/renderApp';
import { createAccount, createPrivateMatch } from '../support/serverData';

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

test('offers the match to a Telegram chat, and invites a co-player', async () => {
  const organiser = await createAccount('admin');
  const { items: clubs } = await organiser.callApi('GET /clubs');
  const matchId = await createPrivateMatch(organiser, {
    clubId: clubs.find(({ name }) => name === 'Blue Ridge Padel').id,
    startsAt: `${Platform.select({ ios: '2027-03-11', android: '2027-03-12' })}T09:00:00+04:00`,
  });
  const { items: coPlayers } = await organiser.callApi('GET /me/co-players');
  // The next test reads the demo player's matches.
  const { displayName } = coPlayers.find((player) => !player.displayName.startsWith('Nino'));
  await renderApp(`/matches/${matchId}`, organiser.session);
  await pressControl('button', 'Invite');
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await pressControl('button', 'Share to Telegram');
  expect(openUrl).toHaveBeenLastCalledWith(expect.stringMatching(/^https:\/\/t\.me\//));

  await pressControl('checkbox', new RegExp(displayName));
  await pressControl('button', 'Invite 1 player');
  expect(await screen.findByText(`${displayName} is invited`)).toBeOnTheScreen();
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
