import { expect, test } from 'vitest';
import { errorStatuses } from '../../src/contract/index.ts';
import { LANGUAGES, NOTIFICATION_CATEGORIES } from '../../src/enums.ts';
import { addCatalog, createI18n } from '../../src/i18n/createI18n.ts';
import {
  abbreviateName,
  formatDate,
  formatEditableAmount,
  formatHourCount,
  formatPrice,
  toSentenceCase,
} from '../../src/i18n/format.ts';
import { CATALOGS } from '../../src/locales/catalogs.ts';
import { flattenCatalog } from './flattenCatalog.ts';

const PLURAL_SUFFIX = /_(?:one|few|many|other)$/;

const listEntries = (language) => flattenCatalog(CATALOGS[language]);
const listPlaceholders = (text) => new Set(text.match(/\{\{(?!count\}).+?\}\}/g));
const englishTexts = new Map(listEntries('en'));

test.for(LANGUAGES)(
  '%s has every key once, with all its plural forms and placeholders',
  (language) => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = new Set(
      [...englishTexts.keys()].flatMap((key) =>
        pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
      ),
    );
    const entries = listEntries(language);
    const keys = entries.map(([key]) => key);

    expect([...expectedKeys.symmetricDifference(new Set(keys))]).toEqual([]);
    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
    for (const [key, text] of entries) {
      const englishText = englishTexts.get(key.replace(PLURAL_SUFFIX, '_other'));
      expect({ key, placeholders: listPlaceholders(text), isEmpty: !text }).toEqual({
        key,
        placeholders: listPlaceholders(englishText),
        isEmpty: false,
      });
    }
  },
);

test.for(LANGUAGES)('%s has no word that mixes scripts', (language) => {
  const scripts = [/\p{sc=Latin}/u, /\p{sc=Cyrillic}/u, /\p{sc=Georgian}/u];
  const words = listEntries(language).flatMap(([, text]) => text.match(/\p{L}+/gu) ?? []);
  expect(words.filter((word) => scripts.filter((script) => script.test(word)).length > 1)).toEqual(
    [],
  );
});

test('has a text for every error code, and only known notification categories', () => {
  expect(Object.keys(errorStatuses).filter((code) => !englishTexts.has(`errors.${code}`))).toEqual(
    [],
  );
  const categories = CATALOGS.en.flatMap((section) => Object.keys(section.messages ?? {}));
  expect(categories.filter((category) => !NOTIFICATION_CATEGORIES.includes(category))).toEqual([]);
});

test('falls back to English for a missing translation', () => {
  const i18n = createI18n(CATALOGS.en);
  addCatalog(i18n, 'ka', [{ sports: { padel: 'პადელი' } }]);
  expect(['sports.padel', 'sports.tennis'].map((key) => i18n.t(key, { lng: 'ka' }))).toEqual([
    'პადელი',
    'Tennis',
  ]);
});

test('does not expand placeholders inside an interpolated value', () => {
  const clubName = '<b>{{courtName}} $t(sports.padel)';
  expect(
    createI18n(CATALOGS.en).t('messages.reminders.booking.body', { clubName, courtName: 'A' }),
  ).toBe(`${clubName}, A`);
});

test.for([
  [90, 'en', '1.5'],
  [90, 'ka', '1,5'],
  [90, 'ru', '1,5'],
  [75, 'uk', '1,25'],
  [0, 'en', '0'],
  [600, 'ru', '10'],
  [60_000, 'en', '1,000'],
])('formats %i minutes as hours in %s', ([minutes, language, expected]) => {
  expect(formatHourCount(minutes, language)).toBe(expected);
});

test('formats an editable amount without digit grouping', () => {
  expect(formatEditableAmount(123_450, 'en')).toBe('1234.50');
  expect(formatEditableAmount(123_450, 'ru')).toBe('1234,50');
  expect(formatEditableAmount(7000, 'ka')).toBe('70');
});

test.for([
  ['Олександра Шевченко', 'Олександра Ш.'],
  ['ნინო კაპანაძე', 'ნინო კ.'],
  ['Nino K.', 'Nino K.'],
  ['Dato', 'Dato'],
  ['Guest 12', 'Guest 12'],
])('abbreviates the name %s to %s', ([name, expected]) => {
  expect(abbreviateName(name)).toBe(expected);
});

test('capitalizes the first letter, except in Georgian', () => {
  expect(toSentenceCase('пятница, 5 марта', 'ru')).toBe('Пятница, 5 марта');
  expect(toSentenceCase('პარასკევი', 'ka')).toBe('პარასკევი');
});

test.for([
  ['en', 'Friday, 5 March', '1,234.50 ₾'],
  ['ka', 'პარასკევი, 5 მარტი', '1 234,50 ₾'],
  ['ru', 'пятница, 5 марта', '1 234,50 ₾'],
  ['uk', 'п’ятниця, 5 березня', '1 234,50 ₾'],
])('formats dates and prices in %s', ([language, expectedDate, expectedPrice]) => {
  expect(formatDate('2027-03-05T00:30:00+04:00', language, 'long')).toBe(expectedDate);
  expect(formatPrice(123_450, language).replaceAll('\u00A0', ' ')).toBe(expectedPrice);
});
