import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../src/App';
import { writeStoredSession } from '../../src/platform/storedSession';
import { startApp } from '../../src/startApp';

// Importing Expo installs a `fetch` whose native part is a stub, but these tests use the real server.
Object.assign(globalThis, globalThis.nodeNetworking);
// With an empty cache, a wait includes the transforms of the modules that the screen loads.
configure({ asyncUtilTimeout: 120_000 });

/** Calls a `/dev` route of the test server, which holds the demo data and serves both platforms. */
export async function callDevRoute(path, body?) {
  const response = await fetch(`${process.env.EXPO_PUBLIC_SERVER_URL}/dev/${path}`, {
    method: body ? 'POST' : 'GET',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Mounts the whole app as if a link to `path` had opened it. */
export async function renderApp(path = '/', session?) {
  await writeStoredSession(session ? JSON.stringify(session) : null);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`padel:/${path}`);
  await startApp();
  await render(<App />);
}

export async function pressControl(role, name) {
  const [control] = await screen.findAllByRole(role, { name, disabled: false });
  await fireEvent.press(control);
}

export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
