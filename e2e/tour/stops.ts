// Each `*.stops.ts` file returns one feature's stops: `{ name, path, role?, user?, prepare? }`, where
// `role` or `user` signs in and `prepare` opens a state that has no URL. `tour.spec.ts` visits them
// in a browser, and `app/test/screens.test.tsx` mounts them under jest-expo.
import { globSync } from 'node:fs';
import { seedDemoData } from '../../server/dev/seed/index.ts';

export const STOP_FILE_NAMES = globSync('*.stops.ts', { cwd: import.meta.dirname }).toSorted();

/** Seeds the empty database of `server`, and returns the stops of `fileName` with `role` resolved to `user`. */
export async function createStops(fileName, { server, scenario }) {
  const demo = await seedDemoData(server.context);
  const { default: listStops } = await import(`./${fileName}`);
  const stops = await listStops({ demo, scenario, server });
  return Promise.all(
    stops.map(async ({ role, ...stop }) => ({
      user: role && (await scenario.signIn(demo.accounts[role])),
      ...stop,
    })),
  );
}
