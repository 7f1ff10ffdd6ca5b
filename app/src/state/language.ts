import { type Language, resolveLanguage } from '@padel/core/enums.ts';
import { addCatalog, createI18n } from '@padel/core/i18n/createI18n.ts';
import englishStartupCatalog from '@padel/core/locales/en/enStartup.ts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { atom, useAtomValue } from 'jotai';
import { initReactI18next } from 'react-i18next';
import { listDeviceLanguages, setDocumentLanguage } from '../platform/locale';
import { store } from './store';

const STORAGE_KEY = 'language';
const UNSENT_STORAGE_KEY = 'unsentLanguage';

const STARTUP_CATALOG_LOADERS = {
  ka: () => import('@padel/core/locales/ka/kaStartup.ts'),
  ru: () => import('@padel/core/locales/ru/ruStartup.ts'),
  uk: () => import('@padel/core/locales/uk/ukStartup.ts'),
};

const DEFERRED_CATALOG_LOADERS = {
  en: () => import('@padel/core/locales/en/enDeferred.ts'),
  ka: () => import('@padel/core/locales/ka/kaDeferred.ts'),
  ru: () => import('@padel/core/locales/ru/ruDeferred.ts'),
  uk: () => import('@padel/core/locales/uk/ukDeferred.ts'),
};

export const i18n = createI18n(englishStartupCatalog);
initReactI18next.init(i18n);

const languageAtom = atom<Language>('en');

/** The language that the user has chosen on this device, until an account has saved it. */
export const unsentLanguageAtom = atom<Language | undefined>(undefined);

const completeLanguages = new Set<Language>();
let needsDeferredCatalog = false;

/** Loads the texts that no startup screen shows. From then on, so does every change of language. */
export async function loadDeferredCatalog(language = store.get(languageAtom)): Promise<void> {
  needsDeferredCatalog = true;
  if (completeLanguages.has(language)) return;
  addCatalog(i18n, language, (await DEFERRED_CATALOG_LOADERS[language]()).default);
  completeLanguages.add(language);
}

async function loadCatalog(language: Language): Promise<void> {
  if (language !== 'en')
    addCatalog(i18n, language, (await STARTUP_CATALOG_LOADERS[language]()).default);
  if (needsDeferredCatalog) await loadDeferredCatalog(language);
}

async function applyLanguage(language: Language): Promise<void> {
  await loadCatalog(language);
  await i18n.changeLanguage(language);
  store.set(languageAtom, language);
  setDocumentLanguage(language);
}

/** Rejects if the language's catalog cannot be downloaded. */
export async function selectLanguage(language: Language): Promise<void> {
  await applyLanguage(language);
  await AsyncStorage.setItem(STORAGE_KEY, language);
}

/** Like `selectLanguage`, for the user's own choice, which also becomes their account's language. */
export async function chooseLanguage(language: Language): Promise<void> {
  await selectLanguage(language);
  await AsyncStorage.setItem(UNSENT_STORAGE_KEY, language);
  store.set(unsentLanguageAtom, language);
}

export async function markLanguageSent(language: Language): Promise<void> {
  if (store.get(unsentLanguageAtom) !== language) return;
  store.set(unsentLanguageAtom, undefined);
  await AsyncStorage.removeItem(UNSENT_STORAGE_KEY);
}

/** Like `selectLanguage`, unless this device already has a stored language. */
export async function selectDefaultLanguage(language: Language): Promise<void> {
  if (!(await AsyncStorage.getItem(STORAGE_KEY)) && language !== store.get(languageAtom))
    await selectLanguage(language);
}

export async function restoreLanguage(): Promise<void> {
  const unsentLanguage = await AsyncStorage.getItem(UNSENT_STORAGE_KEY);
  if (unsentLanguage) store.set(unsentLanguageAtom, resolveLanguage([unsentLanguage]));
  const storedLanguage = await AsyncStorage.getItem(STORAGE_KEY);
  await applyLanguage(resolveLanguage([storedLanguage, ...listDeviceLanguages()]));
}

export function useLanguage(): Language {
  return useAtomValue(languageAtom);
}
