import { act, screen } from '@testing-library/react-native';
import { createApiClient } from '../../../server/test/support/apiClient.ts';
import { device } from '../support/fakeNotifications';
import { pressControl, renderApp } from '../support/renderApp';

const expectClubScreen = async ({ name }) =>
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();

test('opens a link to another subject over the current screen, and keeps the back history', async () => {
  const client = createApiClient(process.env.EXPO_PUBLIC_SERVER_URL);
  const [firstClub, secondClub] = (await client.callApi('GET /clubs')).items;
  await renderApp(`/clubs/${firstClub.id}`);
  await expectClubScreen(firstClub);

  // The second link differs only in its query, so it adds no route.
  for (const [club, query] of [
    [secondClub, ''],
    [secondClub, '?section=info'],
    [firstClub, ''],
  ]) {
    await act(() => device.tapPush({ path: `/clubs/${club.id}${query}` }));
    await expectClubScreen(club);
  }

  for (const club of [secondClub, firstClub]) {
    await pressControl('button', 'Back');
    await expectClubScreen(club);
  }
});
