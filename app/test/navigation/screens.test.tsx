import { readdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { format } from 'node:util';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { mutate } from 'swr';
import { ADMIN_CONSOLE_SECTIONS } from '../../src/navigation/consoles/AdminScreen';
import { CLUB_CONSOLE_SECTIONS } from '../../src/navigation/consoles/ClubConsoleScreen';
import { COACH_CONSOLE_SECTIONS } from '../../src/navigation/consoles/CoachConsoleScreen';
import { screenComponents } from '../../src/navigation/screenComponents';
// Its first transform can block the event loop for longer than a request's timeout.
import '../../src/platform/SkiaLineChart';
import { i18n } from '../../src/state/language';
import { forkServer } from '../support/forkServer';
import { renderApp } from '../support/renderApp';

/** Responses of the real server arrive outside `act`. */
const ACT_WARNING = /act\(\.\.\.\)/;

const AUDIT_SERVER_PATH = require.resolve('../../../e2e/screenAudit/auditServerProcess.ts');

// Each case file has a server of its own.
jest.mock('../../src/platform/serverOrigin', () => ({
  get SERVER_ORIGIN() {
    return process.env.EXPO_PUBLIC_SERVER_URL;
  },
}));

let server;
const components = spyOnComponents();

beforeAll(async () => {
  server = await forkServer(AUDIT_SERVER_PATH);
});
afterAll(() => server.stopServer());

/** Returns the name of every registered screen and console section, with a spy on its component. */
function spyOnComponents() {
  const sectionsByConsole = {
    Admin: ADMIN_CONSOLE_SECTIONS,
    ClubConsole: CLUB_CONSOLE_SECTIONS,
    CoachConsole: COACH_CONSOLE_SECTIONS,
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

async function mountCases(fileName) {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const problems = [];
  const { origin, cases } = await server.sendMessage(fileName);
  process.env.EXPO_PUBLIC_SERVER_URL = origin;
  await clearResponseCaches();
  for (const { name, path, session } of deduplicateCases(cases)) {
    await renderApp(path, session);
    await waitForContent(name);
    const hasFailed = [
      'common.loadFailed',
      'common.unavailableOffline',
      'missing.title',
      'missing.linkTitle',
    ].some((key) => screen.queryAllByText(i18n.t(key)).length > 0);
    if (hasFailed && !name.startsWith('missing-')) problems.push(`${name}: failed to load`);
    await screen.unmount();
    const messages = consoleError.mock.calls.map((values) => format(...values));
    problems.push(
      ...messages
        .filter((message) => !ACT_WARNING.test(message))
        .map((message) => `${name}: ${message}`),
    );
    consoleError.mockClear();
  }
  return problems;
}

const caseFileNames = readdirSync(dirname(AUDIT_SERVER_PATH)).filter((name) =>
  name.endsWith('.cases.ts'),
);

test.each(caseFileNames)('mounts every case of %s without an error', async (fileName) => {
  expect(await mountCases(fileName)).toEqual([]);
});

// This reads the spies that the tests above have filled.
test('has a case for every screen and console section', () => {
  const unmountedComponents = components.filter(({ spy }) => spy.mock.calls.length === 0);
  expect(unmountedComponents.map(({ name }) => name)).toEqual([]);
});
