import { screen } from '@testing-library/react-native';
import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';
import { callDevRoute, pressControl, renderApp } from '../support/renderApp';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(), dismissBrowser: jest.fn() }));

const { startTime, endTime } = Platform.select({
  ios: { startTime: '11:00', endTime: '12:00' },
  android: { startTime: '14:00', endTime: '15:00' },
});

test('books a lesson with the demo coach, and opens a checkout for what is due', async () => {
  const { user: coach } = await callDevRoute('sessions', { role: 'coach' });
  await renderApp(`/coaches/${coach.id}`, await callDevRoute('sessions', { ratingMilli: 3000 }));
  await pressControl('radio', /Play with the coach/);
  await pressControl('radio', 'Thursday, 11 March');
  await pressControl('button', new RegExp(startTime));
  expect(await screen.findByText('Free cancellation until 10 March, 23:59.')).toBeOnTheScreen();
  await pressControl('button', /Book for 110/);

  expect(await screen.findByText('Lesson confirmed')).toBeOnTheScreen();
  expect(screen.getByText(`${startTime}–${endTime}`)).toBeOnTheScreen();
  expect(screen.getByLabelText('Charges and payments')).toHaveTextContent(
    /Coach60\s₾.*To pay110\s₾/,
  );

  await pressControl('button', /^Pay 110\s₾ by card/);
  expect(await screen.findByText('Checking your payment')).toBeOnTheScreen();
  expect(WebBrowser.openBrowserAsync).toHaveBeenCalledWith(expect.stringContaining('/dev/'));
});
