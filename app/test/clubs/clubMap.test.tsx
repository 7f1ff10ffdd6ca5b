import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../support/renderApp';
import { createAccount } from '../support/serverData';

const listRefreshableViews = () => screen.container.queryAll(({ props }) => props.refreshControl);

test("has no pull-to-refresh around a club's map, whose drags it would intercept", async () => {
  const [club] = (await createAccount('manager')).session.user.managedClubs;
  await renderApp(`/clubs/${club.id}`);
  await screen.findByText('Info and map');
  expect(listRefreshableViews()).toHaveLength(1);

  await pressControl('tab', 'Info and map');
  await screen.findByText('Opening hours');
  expect(listRefreshableViews()).toHaveLength(0);
});
