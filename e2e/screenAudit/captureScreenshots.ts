// `npm run docs:screenshots` saves these screen cases as the README's pictures.
import { join } from 'node:path';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { PROJECT_DIRECTORY } from '../../server/src/config.ts';
import { createDemoTest } from './demoFixtures.ts';
import { loadCases } from './screenCases.ts';

const test = createDemoTest();

const DESKTOP = { viewport: { width: 1280, height: 800 } };

const VARIANTS_BY_CASE_FILE = {
  'availability.cases.ts': { courts: {}, club: {} },
  'bookings.cases.ts': { 'confirm-booking': {} },
  'profiles.cases.ts': { profile: { language: 'ka' } },
  'matches.cases.ts': { 'open-match': {}, 'scored-match': {} },
  'tournaments.cases.ts': { 'tournament-live': { colorScheme: 'dark' } },
  'coaches.cases.ts': { coach: {} },
  'clubCalendar.cases.ts': { calendar: DESKTOP },
  'clubReports.cases.ts': { report: DESKTOP },
};

for (const [fileName, variants] of Object.entries(VARIANTS_BY_CASE_FILE)) {
  test(`captures ${Object.keys(variants).join(', ')}`, async ({
    demo,
    server,
    scenario,
    openApp,
  }) => {
    const cases = await loadCases(fileName, { demo, server, scenario });
    for (const [name, variant] of Object.entries(variants)) {
      const { path, user } = cases.find((screenCase) => screenCase.name === name);
      const page = await openApp(path, { user, deviceScaleFactor: 1.5, ...variant });
      await page.waitForLoadState('networkidle');
      await expect(page.getByRole('main')).toBeVisible();
      await expect(page.locator('[aria-busy="true"]:visible')).toHaveCount(0);
      await sharp(await page.screenshot())
        .webp({ quality: 88 })
        .toFile(join(PROJECT_DIRECTORY, 'docs/screenshots', `${name}.webp`));
    }
  });
}
