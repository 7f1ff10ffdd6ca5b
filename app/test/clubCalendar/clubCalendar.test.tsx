import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { callDevRoute, fillField, pressControl, renderApp } from '../support/renderApp';

const date = Platform.select({ ios: '2027-04-05', android: '2027-04-06' });

test('books an empty cell for a walk-in customer, moves the booking, takes its payment and opens the customer', async () => {
  const session = await callDevRoute('sessions', { role: 'manager' });
  const response = await fetch(`${process.env.EXPO_PUBLIC_SERVER_URL}/api/v1/me`, {
    headers: { authorization: `Bearer ${session.token}` },
  });
  const [club] = (await response.json()).managedClubs;
  await renderApp(`/clubs/${club.id}/console?date=${date}`, session);

  await pressControl('button', 'New booking: Court 1, 18:00');
  await fillField("Customer's name", 'Dato');
  await pressControl('button', /Book for 70/);
  await pressControl('button', /^Dato/);
  await pressControl('button', 'Move');
  await pressControl('radio', 'Court 2');
  await pressControl('button', 'Move to 18:00–19:00');
  await screen.findByText(/^Moved: Court 1.*Court 2/);
  await pressControl('button', /^Take 70.*in cash$/);
  await screen.findByText('Paid in cash');
  await pressControl('button', "Customer's page");
  expect(await screen.findByText('Not linked to the app')).toBeOnTheScreen();
});
