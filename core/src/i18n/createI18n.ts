import { createInstance, type i18n as I18n } from 'i18next';
import { type Language, LANGUAGES, parseEnum } from '../enums.ts';
import type { Catalog, EnglishResources } from './catalog.ts';
import { appendNight, formatDate, formatPrice, formatRating, formatTime } from './format.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: EnglishResources };
  }
}

export function addCatalog(i18n: I18n, language: Language, catalog: Catalog): void {
  for (const section of catalog) i18n.addResourceBundle(language, 'translation', section, true);
}

/**
 * Returns an instance with English, the fallback language, loaded. Translations can use the
 * formats `price`, `rating`, `time`, `date` and `dateAndTime`, as in `{{priceTetri, price}}`.
 */
export function createI18n(englishCatalog: Catalog): I18n {
  const i18n = createInstance();
  // Values are not HTML-escaped: React and every message channel treat the result as plain text.
  void i18n.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: {},
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  addCatalog(i18n, 'en', englishCatalog);

  function addFormat<Value>(
    name: string,
    formatValue: (value: Value, language: Language) => string,
  ) {
    i18n.services.formatter?.add(name, (value: Value, language) =>
      formatValue(value, parseEnum(LANGUAGES, language) ?? 'en'),
    );
  }
  addFormat('price', formatPrice);
  addFormat('rating', formatRating);
  addFormat('time', formatTime);
  addFormat('date', (value: string, language) => formatDate(value, language, 'dayMonth'));
  addFormat(
    'dateAndTime',
    (value: string, language) =>
      `${appendNight(formatDate(value, language, 'dayMonth'), value, language)}, ${formatTime(value)}`,
  );
  return i18n;
}
