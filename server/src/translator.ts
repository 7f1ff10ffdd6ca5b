import { type Language, LANGUAGES } from '@padel/core/enums.ts';
import { addCatalog, createI18n } from '@padel/core/i18n/createI18n.ts';
import { CATALOGS } from '@padel/core/locales/catalogs.ts';

const i18n = createI18n([]);
for (const language of LANGUAGES) addCatalog(i18n, language, CATALOGS[language]);

export function getTranslator(language: Language) {
  return i18n.getFixedT(language);
}
