import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { callDevRoute, pressControl, renderApp } from '../support/renderApp';

const { startTime, endTime } = Platform.select({
  ios: { startTime: '11:00', endTime: '12:00' },
  android: { startTime: '14:00', endTime: '15:00' },
});

test('books a lesson with the demo coach', async () => {
  const { user: coach } = await callDevRoute('sessions', { role: 'coach' });
  await renderApp(`/coaches/${coach.id}`, await callDevRoute('sessions', { ratingMilli: 3000 }));
  await pressControl('radio', /Play with the coach/);
  await pressControl('radio', 'Thursday, 11 March');
  await pressControl('button', new RegExp(startTime));
  expect(await screen.findByText('Free cancellation until 10 March, 23:59.')).toBeOnTheScreen();
  await pressControl('button', /Book for 110/);

  expect(await screen.findByText('Lesson confirmed')).toBeOnTheScreen();
  expect(screen.getByText(`${startTime}–${endTime}`)).toBeOnTheScreen();
});
