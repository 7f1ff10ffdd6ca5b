import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { screen } from '@testing-library/react-native';
import { fillField, pressControl, renderApp } from '../support/renderApp';
import { createAccount } from '../support/serverData';

test('signs in with the access key that the server command printed', async () => {
  const { user } = (await createAccount()).session;
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('../../../server/src/manageReviewKey.ts'), 'issue', user.phone],
    { env: { DATABASE_URL: process.env.DEMO_DATABASE_URL } },
  );
  await renderApp('/settings/profile');
  await pressControl('button', 'I have an access key');
  await fillField('Access key', 'wrong');
  await pressControl('button', 'Sign in');
  expect(await screen.findByText(/^This access key doesn't work/)).toBeOnTheScreen();

  await fillField('Access key', `${stdout.trim().split('\n').at(-1)} `);
  await pressControl('button', 'Sign in');
  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue(user.displayName);
});
