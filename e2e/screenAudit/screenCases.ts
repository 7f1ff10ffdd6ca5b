// Each `*.cases.ts` file returns one feature's cases: `{ name, path, role?, user?, prepareScreen? }`, where
// `role` or `user` signs in and `prepareScreen` opens a state that has no URL. `screenAudit.spec.ts` visits them
// in a browser, and `app/test/navigation/screens.test.tsx` mounts them under jest-expo.
// The audit lengthens the seeded names, so a case reads them from `demo` or the database.
import { globSync } from 'node:fs';

export const CASE_FILE_NAMES = globSync('*.cases.ts', { cwd: import.meta.dirname }).toSorted();

/** Adds the data of `fileName` to a seeded `server`, and returns its cases with `role` resolved to `user`. */
export async function loadCases(fileName, { demo, scenario, server }) {
  const { default: listCases } = await import(`./${fileName}`);
  const cases = await listCases({ demo, scenario, server });
  return Promise.all(
    cases.map(async ({ role, ...screenCase }) => ({
      user: role && (await scenario.signIn(demo.accounts[role])),
      ...screenCase,
    })),
  );
}
