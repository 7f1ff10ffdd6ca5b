// Visits every case on the demo data, with long Georgian names. With SCREENSHOT_DIRECTORY set, each is also saved in three variants.
import { join } from 'node:path';
import { CATALOGS } from '@padel/core/locales/catalogs.ts';
import { expect } from '@playwright/test';
import { sql } from 'kysely';
import { getTranslator } from '../../server/src/translator.ts';
import { auditGeorgianScreen } from '../support/auditScreen.ts';
import { BLANK_PATH, reopenApp } from '../support/fixtures.ts';
import { createDemoTest } from './demoFixtures.ts';
import { CASE_FILE_NAMES, loadCases } from './screenCases.ts';

const test = createDemoTest({ hasLongNames: true });

const { SCREENSHOT_DIRECTORY } = process.env;
const AUDITED_VARIANT = { language: 'ka', viewport: { width: 320, height: 700 } };
const SCREENSHOT_VARIANTS = [
  { language: 'en', viewport: { width: 390, height: 820 } },
  { language: 'ru', viewport: { width: 1280, height: 820 }, colorScheme: 'dark' },
];
const VARIANTS = [AUDITED_VARIANT, ...(SCREENSHOT_DIRECTORY ? SCREENSHOT_VARIANTS : [])];

/** Columns that hold what users typed or a diagnostic, neither of which is translated. */
const USER_TEXT_COLUMN =
  /name|address|title|description|note|bio|comment|time_zone|url|frames|scoreboard_code|slug|(?<!cancellation_)reason/;

const listStrings = (value) =>
  typeof value === 'string' ? [value] : Object.values(value ?? {}).flatMap(listStrings);

async function collectAllowedLatinWords({ db, config }) {
  const texts = [
    'English',
    `${config.publicUrl}/tv`,
    ...listStrings(config.operator),
    ...listStrings(CATALOGS.ka).map((text) => text.replace(/\{\{.+?\}\}/g, '')),
  ];
  const { rows: columns } =
    await sql`select table_name, column_name from information_schema.columns where table_schema = 'public' and table_name not like 'kysely%'`.execute(
      db,
    );
  for (const { tableName, columnName } of columns.filter((column) =>
    USER_TEXT_COLUMN.test(column.columnName),
  )) {
    texts.push(
      ...listStrings(await db.selectFrom(tableName).select(columnName).distinct().execute()),
    );
  }
  return new Set(texts.join(' ').match(/[A-Za-z]{2,}/g));
}

async function waitForContent(page) {
  await expect(page.getByRole('main')).toBeVisible();
  // A button stays busy behind the confirmation of its write.
  const topLayer = page.locator('body, [role="dialog"]').last();
  await expect(topLayer.locator('[aria-busy="true"]:visible')).toHaveCount(0);
}

for (const fileName of CASE_FILE_NAMES) {
  test(`shows every screen of ${fileName} in Georgian at 320 px without violations`, async ({
    demo,
    server,
    scenario,
    openApp,
  }) => {
    test.slow();
    const cases = await loadCases(fileName, { demo, server, scenario });
    const allowedLatinWords = await collectAllowedLatinWords(server.context);
    const problems = [];

    const pageByVariant = new Map();
    for (const variant of VARIANTS) pageByVariant.set(variant, await openApp(BLANK_PATH, variant));

    for (const { name, path, user, prepareScreen } of cases) {
      for (const [variant, page] of pageByVariant) {
        const t = getTranslator(variant.language);
        await reopenApp(page, path, { user, ...variant });
        await waitForContent(page);
        await prepareScreen?.(page, t);
        await waitForContent(page);
        const failureTitles = [
          'common.loadFailed',
          'common.unavailableOffline',
          'missing.title',
          'missing.linkTitle',
        ].map((key) => t(key));
        await expect(
          page.getByText(new RegExp(`^(${failureTitles.join('|')})$`)).filter({ visible: true }),
          name,
        ).toHaveCount(name.startsWith('missing-') ? 1 : 0);
        if (variant === AUDITED_VARIANT)
          problems.push(
            ...(await auditGeorgianScreen(page, allowedLatinWords)).map(
              (problem) => `${name}: ${problem}`,
            ),
          );
        if (SCREENSHOT_DIRECTORY) {
          await page.waitForLoadState('networkidle');
          await page.screenshot({
            path: join(SCREENSHOT_DIRECTORY, `${variant.language}-${name}.png`),
          });
        }
      }
    }
    expect(problems).toEqual([]);
  });
}
