import { type Language, resolveLanguage } from '@padel/core/enums.ts';
import { addCatalog, createI18n } from '@padel/core/i18n/createI18n.ts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { atom, useAtomValue } from 'jotai';
import { initReactI18next } from 'react-i18next';
import { listDeviceLanguages, setDocumentLanguage } from '../platform/locale';
import { store } from './store';

const STORAGE_KEY = 'language';

const CATALOG_LOADERS = {
  ka: () => import('@padel/core/locales/ka/index.ts'),
  ru: () => import('@padel/core/locales/ru/index.ts'),
  uk: () => import('@padel/core/locales/uk/index.ts'),
};

export const i18n = createI18n();
initReactI18next.init(i18n);

const languageAtom = atom<Language>('en');

async function loadCatalog(language: Language): Promise<void> {
  if (language !== 'en') addCatalog(i18n, language, (await CATALOG_LOADERS[language]()).default);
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

async function readPreferredLanguage(): Promise<Language> {
  return resolveLanguage([await AsyncStorage.getItem(STORAGE_KEY), ...listDeviceLanguages()]);
}

/** Starts the download that `restoreLanguage` will wait for. */
export async function preloadCatalog(): Promise<void> {
  await loadCatalog(await readPreferredLanguage());
}

export async function restoreLanguage(): Promise<void> {
  await applyLanguage(await readPreferredLanguage());
}

export function useLanguage(): Language {
  return useAtomValue(languageAtom);
}
