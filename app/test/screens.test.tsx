import { format } from 'node:util';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { mutate } from 'swr';
import { i18n } from '../src/state/language';
import { forkServer } from './support/forkServer';

/** Responses of the real server arrive outside `act`. */
const ACT_WARNING = /act\(\.\.\.\)/;

let server;

// The tour replaces the data, so it has its own server. The app reads that origin when it is imported.
beforeAll(async () => {
  server = await forkServer(require.resolve('../../e2e/tour/tourServerProcess.ts'));
  process.env.EXPO_PUBLIC_SERVER_URL = server.origin;
});
afterAll(() => server.stopServer());

/** Returns the name of every registered screen and console section, with a spy on its component. */
async function spyOnComponents() {
  const { screens, tabs } = await import('../src/navigation/screens');
  const sectionsByConsole = {
    Admin: (await import('../src/features/consoles/AdminScreen')).ADMIN_CONSOLE_SECTIONS,
    ClubConsole: (await import('../src/features/consoles/ClubConsoleScreen')).CLUB_CONSOLE_SECTIONS,
    CoachConsole: (await import('../src/features/coaches/console/CoachConsoleScreen'))
      .COACH_CONSOLE_SECTIONS,
  };
  const sectionEntries = Object.entries(sectionsByConsole).flatMap(([consoleName, sections]) =>
    sections.map((section) => [`${consoleName}/${section.name}`, section]),
  );
  return [...Object.entries({ ...tabs, ...screens }), ...sectionEntries].map(
    ([name, definition]) => ({ name, spy: jest.spyOn(definition, 'component') }),
  );
}

/** Stops with the same path and user differ only in `prepare`, which needs a browser. */
function deduplicateStops(stops) {
  return new Map(stops.map((stop) => [`${stop.path} ${stop.session?.user.id}`, stop])).values();
}

/** The demo accounts keep their ids when the data is replaced, so their cached responses would be stale. */
async function clearResponseCaches() {
  await AsyncStorage.clear();
  await mutate(() => true, undefined);
}

function waitForContent(stopName) {
  return waitFor(() => {
    const hasElement = (matchesProps) =>
      screen.container.queryAll(({ props }) => matchesProps(props)).length > 0;
    if (!hasElement(({ role }) => role === 'main') || hasElement((props) => props['aria-busy']))
      throw new Error(`The stop ${stopName} is still loading`);
  });
}

test('mounts every tour stop without an error, and every screen and console section at some stop', async () => {
  const { renderApp } = await import('./support/renderApp');
  const components = await spyOnComponents();
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const problems = [];

  for (let stops; (stops = await server.sendMessage('loadNextStops'));) {
    await clearResponseCaches();
    for (const { name, path, session } of deduplicateStops(stops)) {
      await renderApp(path, session);
      await waitForContent(name);
      if (screen.queryAllByText(i18n.t('common.loadFailed')).length > 0)
        problems.push(`${name}: failed to load`);
      await screen.unmount();
      const messages = consoleError.mock.calls.map((values) => format(...values));
      problems.push(
        ...messages
          .filter((message) => !ACT_WARNING.test(message))
          .map((message) => `${name}: ${message}`),
      );
      consoleError.mockClear();
    }
  }

  const namesWithoutStop = components
    .filter(({ spy }) => spy.mock.calls.length === 0)
    .map(({ name }) => name);
  expect({ problems, namesWithoutStop }).toEqual({ problems: [], namesWithoutStop: [] });
});
