import { fireEvent, screen } from '@testing-library/react-native';
import { requestForegroundPermissionsAsync } from 'expo-location';
import { Platform } from 'react-native';
import { callDevRoute, fillField, pressControl, renderApp } from '../support/renderApp';

jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: async () => ({ granted: false }),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

const { phone, courtName } = Platform.select({
  ios: { phone: '+995555111001', courtName: 'Court 1' },
  android: { phone: '+995555111002', courtName: 'Court 2' },
});

test('signs in, completes onboarding, books a court and cancels it', async () => {
  await renderApp();
  await pressControl('button', 'Sign in');
  await fillField('Phone number', phone);
  await pressControl('button', 'Send code');
  await screen.findByLabelText('Six-digit code');
  await fillField('Six-digit code', (await callDevRoute(`codes/${phone}`)).code);

  await fillField('Your name', 'Nino');
  await pressControl('button', 'Continue');
  for (let questionNumber = 1; questionNumber <= 8; questionNumber += 1) {
    await screen.findByText(`Question ${questionNumber} of 8`);
    await fireEvent.press(screen.getAllByRole('radio')[1]);
  }
  await pressControl('button', 'Get my rating');
  expect(await screen.findByText('2.33')).toBeOnTheScreen();
  await pressControl('button', 'Continue');
  await screen.findByText('See the nearest courts first');
  expect(screen.getAllByRole('button')).toHaveLength(1);
  await pressControl('button', 'Continue');
  expect(requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);

  await pressControl('button', /Quiet Garden Courts/);
  await pressControl('button', new RegExp(`${courtName}, 18:00`));
  await pressControl('button', /Book for 60/);
  expect(await screen.findByText('Your court is booked')).toBeOnTheScreen();
  expect(screen.getByText('18:00–19:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Charges and payments')).toHaveTextContent(/To pay60\s₾/);

  await pressControl('button', 'Cancel booking');
  expect(await screen.findByText('There is no fee.')).toBeOnTheScreen();
  await fireEvent.press(screen.getAllByRole('button', { name: 'Cancel booking' }).at(-1));
  expect(await screen.findByText('You cancelled this booking.')).toBeOnTheScreen();
});
