import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { reportCrash } from '../../src/api/reportCrash';
import { observeUnhandledErrors } from '../../src/platform/unhandledErrors';

test("sends a fatal error's report before React Native's handler ends the process", async () => {
  const fetchSpy = jest.fn(globalThis.nodeNetworking.fetch);
  globalThis.fetch = fetchSpy;
  const defaultHandler = jest.fn();
  ErrorUtils.setGlobalHandler(defaultHandler);
  observeUnhandledErrors(reportCrash);
  const error = new TypeError('Nino');

  ErrorUtils.getGlobalHandler()(error, true);

  expect(defaultHandler).not.toHaveBeenCalled();
  expect(await fetchSpy.mock.results[0]?.value).toHaveProperty('status', 204);
  await waitFor(() => expect(defaultHandler).toHaveBeenCalledWith(error, true));
  const body = fetchSpy.mock.calls[0]?.[1]?.body as string;
  expect(JSON.parse(body)).toMatchObject({ platform: Platform.OS, errorName: 'TypeError' });
  expect(body).not.toContain('Nino');
});
