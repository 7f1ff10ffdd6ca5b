import { type Language, LANGUAGES, parseEnum } from '@padel/core/enums.ts';

/** Returns the language of an IETF tag such as `uk-UA`, or English if the app lacks it. */
export function parseLanguageTag(tag: string | undefined): Language {
  return parseEnum(LANGUAGES, tag?.split('-')[0]) ?? 'en';
}
