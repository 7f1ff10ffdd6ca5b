import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { act, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { signOut } from '../../src/api/signOut';
import { FetchUploadRequest } from '../support/FetchUploadRequest';
import { pressControl, renderApp } from '../support/renderApp';
import { createAccount } from '../support/serverData';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

globalThis.XMLHttpRequest = FetchUploadRequest;

const CANCELLED_RESULT = { canceled: true, assets: null };

/** Writes `content` to jest-expo's in-memory file system, and returns a picker's result for it. */
async function createPickerResult(name, content) {
  const file = new File(Paths.cache, name);
  await file.write(new Uint8Array(content));
  return { canceled: false, assets: [{ uri: file.uri, name, fileName: name }] };
}

test('uploads a photo from the picker, after a cancelled attempt', async () => {
  const image = readFileSync(join(__dirname, '../../assets/icon.png'));
  launchImageLibraryAsync
    .mockResolvedValueOnce(CANCELLED_RESULT)
    .mockResolvedValueOnce(await createPickerResult('photo.png', image));
  const account = await createAccount();
  await renderApp('/settings/profile', account.session);
  await pressControl('button', 'Choose photo');
  expect((await account.callApi('GET /me')).photoId).toBeNull();

  await pressControl('button', 'Choose photo');
  expect(await screen.findByText('Remove photo')).toBeOnTheScreen();
  expect((await account.callApi('GET /me')).photoId).toEqual(expect.any(String));
});

test('previews a file from the document picker, after a cancelled attempt', async () => {
  const rows = 'Date,Start,End,Court,Customer\n2027-04-20,18:00,19:00,Court 1,Dato';
  getDocumentAsync
    .mockResolvedValueOnce(CANCELLED_RESULT)
    .mockResolvedValueOnce(await createPickerResult('bookings.csv', Buffer.from(rows)));
  const { session } = await createAccount('manager');
  await renderApp(`/clubs/${session.user.managedClubs[0].id}/console?section=import`, session);
  await pressControl('button', 'Choose a file');
  await pressControl('button', 'Choose a file');
  expect(
    await screen.findByRole('button', { name: 'Import 1 booking', disabled: false }),
  ).toBeOnTheScreen();
  expect(new File(Paths.cache, 'bookings.csv').exists).toBe(false);
});

test('passes a downloaded file to the share sheet, and deletes it at sign-out', async () => {
  const { session } = await createAccount();
  await renderApp('/settings', session);
  await pressControl('button', /^Download my data/);

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, options] = shareAsync.mock.lastCall;
  expect([uri, options]).toEqual([
    expect.stringMatching(/my-data\.json$/),
    { mimeType: 'application/json' },
  ]);
  expect(JSON.parse(await new File(uri).text()).profile.phone).toBe(session.user.phone);

  await act(signOut);
  expect(new File(uri).exists).toBe(false);
});

test("passes a club's link to the share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderApp('/c/blue-ridge');
  await pressControl('button', 'Share');
  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining(`\n${process.env.EXPO_PUBLIC_SERVER_URL}/c/blue-ridge`),
  });
});

test("passes a club's poster to the share sheet as a PDF", async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///poster.pdf' });
  const { session } = await createAccount('manager');
  const [club] = session.user.managedClubs;
  await renderApp(`/clubs/${club.id}/console?section=page`, session);
  await pressControl('button', 'Share the poster');

  await waitFor(() =>
    expect(shareAsync).toHaveBeenLastCalledWith(
      'file:///poster.pdf',
      expect.objectContaining({ mimeType: 'application/pdf' }),
    ),
  );
  expect(printToFileAsync.mock.lastCall[0].html).toContain(`>${club.name}</h1>`);
});
