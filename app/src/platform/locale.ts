// Hermes has no Intl.PluralRules, without which Russian and Ukrainian plurals are wrong.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/ka.js';
import '@formatjs/intl-pluralrules/locale-data/ru.js';
import '@formatjs/intl-pluralrules/locale-data/uk.js';
import type { Language } from '@padel/core/enums.ts';
import { getLocales } from 'expo-localization';

/** Returns the device's language tags, most preferred first. */
export function listDeviceLanguages(): readonly string[] {
  return getLocales().map(({ languageTag }) => languageTag);
}

/** Only the web has a document whose language a screen reader needs. */
export function setDocumentLanguage(_language: Language): void {}
