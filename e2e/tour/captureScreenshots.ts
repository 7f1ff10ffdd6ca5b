// `npm run docs:screenshots` saves these tour stops as the README's pictures.
import { join } from 'node:path';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { PROJECT_DIRECTORY } from '../../server/src/config.ts';
import { test } from '../support/fixtures.ts';
import { createStops } from './stops.ts';

const DESKTOP = { viewport: { width: 1280, height: 800 } };

const VARIANTS_BY_STOP_FILE = {
  'foundation.stops.ts': {
    courts: {},
    club: {},
    'confirm-booking': {},
    profile: { language: 'ka' },
  },
  'matches.stops.ts': { 'open-match': {}, 'scored-match': {} },
  'tournaments.stops.ts': { 'tournament-live': { colorScheme: 'dark' } },
  'coaches.stops.ts': { coach: {} },
  'clubCalendar.stops.ts': { calendar: DESKTOP },
  'clubData.stops.ts': { report: DESKTOP },
};

for (const [fileName, variants] of Object.entries(VARIANTS_BY_STOP_FILE)) {
  test(`captures ${Object.keys(variants).join(', ')}`, async ({ server, scenario, openApp }) => {
    const stops = await createStops(fileName, { server, scenario });
    for (const [name, variant] of Object.entries(variants)) {
      const { path, user } = stops.find((stop) => stop.name === name);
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
