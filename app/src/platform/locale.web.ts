import type * as Native from './locale';

export const listDeviceLanguages: typeof Native.listDeviceLanguages = () => navigator.languages;

export const setDocumentLanguage: typeof Native.setDocumentLanguage = (language) => {
  document.documentElement.lang = language;
};
