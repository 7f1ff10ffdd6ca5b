import type { Language } from '@padel/core/enums.ts';
import { addCatalog, createI18n } from '@padel/core/i18n/createI18n.ts';
import georgianCatalog from '@padel/core/locales/ka/index.ts';
import russianCatalog from '@padel/core/locales/ru/index.ts';
import ukrainianCatalog from '@padel/core/locales/uk/index.ts';

const i18n = createI18n();
addCatalog(i18n, 'ka', georgianCatalog);
addCatalog(i18n, 'ru', russianCatalog);
addCatalog(i18n, 'uk', ukrainianCatalog);

export function getTranslator(language: Language) {
  return i18n.getFixedT(language);
}
