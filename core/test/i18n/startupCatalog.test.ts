import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, test } from 'vitest';
import deferredSections from '../../src/locales/en/enDeferred.ts';
import { flattenCatalog } from './flattenCatalog.ts';

const PROJECT_DIRECTORY = join(import.meta.dirname, '../../..');
const STATIC_IMPORT = /^(?:import|export) (?!type )[^;]*?from '(\.|@padel\/core\/)([^']+)';/gm;
/** A catalog key, or the part of one before a placeholder. */
const KEY_LITERAL = /['`](\w+\.[\w.]*)(\$?)/g;
/** A refused request loads the deferred sections before its text is read. */
const REFUSAL_KEY = /^(?:errors|effects)\./;

const SUFFIXES_BY_PLATFORM = {
  web: ['.web.tsx', '.web.ts', '.tsx', '.ts', ''],
  native: ['.tsx', '.ts', ''],
};

/** Returns the source of the app's entry point and of every module that it imports statically. */
function readStartupSources(platform) {
  const paths = new Set([join(PROJECT_DIRECTORY, 'app/index.ts')]);
  const sources = [];
  for (const path of paths) {
    const source = readFileSync(path, 'utf8');
    if (!path.includes('/locales/')) sources.push(source);
    for (const [, prefix, rest] of source.matchAll(STATIC_IMPORT)) {
      const stem =
        prefix === '.'
          ? join(dirname(path), `.${rest}`)
          : join(PROJECT_DIRECTORY, 'core/src', rest);
      paths.add(
        SUFFIXES_BY_PLATFORM[platform]
          .map((suffix) => stem + suffix)
          .find((candidate) => existsSync(candidate)),
      );
    }
  }
  return sources;
}

test.each(['web', 'native'])(
  'has every text that the %s startup code names in the startup sections',
  (platform) => {
    const literals = readStartupSources(platform).flatMap((source) => [
      ...source.matchAll(KEY_LITERAL),
    ]);
    const isNamed = (key) =>
      literals.some(([, name, placeholder]) =>
        placeholder
          ? key.startsWith(name) && !REFUSAL_KEY.test(key)
          : key.replace(/_(?:one|other)$/, '') === name,
      );

    expect(isNamed('courts.title')).toBe(true);
    expect(
      flattenCatalog(deferredSections)
        .map(([key]) => key)
        .filter(isNamed),
    ).toEqual([]);
  },
);
