import { format } from 'node:util';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { mutate } from 'swr';
import { i18n } from '../../src/state/language';
import { forkServer } from '../support/forkServer';

/** Responses of the real server arrive outside `act`. */
const ACT_WARNING = /act\(\.\.\.\)/;

let server;

// The screen cases replace the data, so this test has its own server. The app reads that origin when it is imported.
beforeAll(async () => {
  server = await forkServer(require.resolve('../../../e2e/screenAudit/auditServerProcess.ts'));
  process.env.EXPO_PUBLIC_SERVER_URL = server.origin;
});
afterAll(() => server.stopServer());

/** Returns the name of every registered screen and console section, with a spy on its component. */
async function spyOnComponents() {
  const { screenComponents } = await import('../../src/navigation/screenComponents');
  const sectionsByConsole = {
    Admin: (await import('../../src/navigation/consoles/AdminScreen')).ADMIN_CONSOLE_SECTIONS,
    ClubConsole: (await import('../../src/navigation/consoles/ClubConsoleScreen'))
      .CLUB_CONSOLE_SECTIONS,
    CoachConsole: (await import('../../src/navigation/consoles/CoachConsoleScreen'))
      .COACH_CONSOLE_SECTIONS,
  };
  const screenSpies = Object.keys(screenComponents).map((name) => ({
    name,
    spy: jest.spyOn(screenComponents, name),
  }));
  const sectionSpies = Object.entries(sectionsByConsole).flatMap(([consoleName, sections]) =>
    sections.map((section) => ({
      name: `${consoleName}/${section.name}`,
      spy: jest.spyOn(section, 'component'),
    })),
  );
  return [...screenSpies, ...sectionSpies];
}

/** Cases with the same path and user differ only in `prepareScreen`, which needs a browser. */
function deduplicateCases(cases) {
  return new Map(
    cases.map((screenCase) => [`${screenCase.path} ${screenCase.session?.user.id}`, screenCase]),
  ).values();
}

/** The demo accounts keep their ids when the data is replaced, so their cached responses would be stale. */
async function clearResponseCaches() {
  await AsyncStorage.clear();
  await mutate(() => true, undefined);
}

function waitForContent(caseName) {
  return waitFor(() => {
    const hasElement = (matchesProps) =>
      screen.container.queryAll(({ props }) => matchesProps(props)).length > 0;
    if (!hasElement(({ role }) => role === 'main') || hasElement((props) => props['aria-busy']))
      throw new Error(`The screen case ${caseName} is still loading`);
  });
}

test('mounts every screen case without an error, and every screen and console section in some case', async () => {
  const { renderApp } = await import('../support/renderApp');
  const components = await spyOnComponents();
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const problems = [];

  for (let cases; (cases = await server.sendMessage('loadNextCases'));) {
    await clearResponseCaches();
    for (const { name, path, session } of deduplicateCases(cases)) {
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

  const namesWithoutCase = components
    .filter(({ spy }) => spy.mock.calls.length === 0)
    .map(({ name }) => name);
  expect({ problems, namesWithoutCase }).toEqual({ problems: [], namesWithoutCase: [] });
});
