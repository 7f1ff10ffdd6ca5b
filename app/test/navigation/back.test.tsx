import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { loadDrafts } from '../../src/state/drafts';
import { pressBack } from '../support/pressBack';
import { fillField, pressControl, renderApp } from '../support/renderApp';
import { createAccount } from '../support/serverData';

const findQuestion = (questionNumber) => screen.findByText(`Question ${questionNumber} of 8`);
const getAnswer = (answerIndex) => screen.getAllByRole('radio')[answerIndex];

test('steps back through the questionnaire, whose answers survive a restart', async () => {
  const { session } = await createAccount();
  await renderApp('/questionnaire/tennis', session);
  for (const questionNumber of [1, 2]) {
    await findQuestion(questionNumber);
    await fireEvent.press(getAnswer(questionNumber));
  }

  await screen.unmount();
  // Empties the drafts in memory, as a restart does.
  await loadDrafts();
  await renderApp('/questionnaire/tennis', session);
  await findQuestion(3);
  for (const questionNumber of [2, 1]) {
    await pressBack();
    await findQuestion(questionNumber);
    expect(getAnswer(questionNumber)).toBeChecked();
  }

  await pressBack();
  expect(await screen.findByRole('tab', { name: 'Courts' })).toBeSelected();
});

test('steps back through sign-in on a tab, then to the previous tab', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  await renderApp();
  await pressControl('tab', 'Profile');
  await fillField('Phone number', Platform.select({ ios: '555111003', android: '555111004' }));
  await pressControl('button', 'Send code');
  await screen.findByLabelText('Six-digit code');

  await pressBack();
  expect(await screen.findByLabelText('Phone number')).toHaveDisplayValue(/555.?11.?10/);
  if (Platform.OS === 'ios') return;

  await pressBack();
  expect(screen.getByRole('tab', { name: 'Courts' })).toBeSelected();
  expect(exitApp).not.toHaveBeenCalled();
  await pressBack();
  expect(exitApp).toHaveBeenCalledTimes(1);
});
