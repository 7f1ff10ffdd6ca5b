// The props of the language, city and sport pickers, for any single-choice control.
import { type Language, LANGUAGES, type Sport, SPORTS } from '@padel/core/enums.ts';
import { useTranslation } from 'react-i18next';
import { useCity, useConfig, useSport } from '../../api/account';
import { useApiMutation } from '../../api/useApiMutation';
import { chooseLanguage, useLanguage } from '../../state/language';
import { showToast } from '../../state/overlays';
import { updatePreferences } from '../../state/preferences';
import type { ChoiceProps } from '../../ui/fields/Chip';

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ka: 'ქართული',
  ru: 'Русский',
  uk: 'Українська',
};

export function useLanguageChoice(): ChoiceProps<Language> {
  const { t } = useTranslation();
  const language = useLanguage();
  return {
    label: t('settings.language'),
    options: LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
    value: language,
    onChange: (value) =>
      void chooseLanguage(value).catch(() => showToast(t('errors.network_error'))),
  };
}

/** Changes only what this device shows. */
export function useCityChoice(): ChoiceProps<string> {
  const { t } = useTranslation();
  const language = useLanguage();
  const cities = useConfig().data?.cities ?? [];
  const city = useCity();
  return {
    label: t('settings.city'),
    options: cities.map(({ id, names }) => ({ value: id, label: names[language] })),
    value: city?.id,
    onChange: (cityId) => updatePreferences({ cityId }),
  };
}

/** Saves the account's home city, which the lists then show. */
export function useHomeCityUpdate() {
  return useApiMutation('PATCH /me', { onSuccess: () => updatePreferences({ cityId: undefined }) });
}

export function useSportChoice(): ChoiceProps<Sport> {
  const { t } = useTranslation();
  const sport = useSport();
  return {
    label: t('common.sport'),
    options: SPORTS.map((value) => ({ value, label: t(`sports.${value}`) })),
    value: sport,
    onChange: (value) => updatePreferences({ sport: value }),
  };
}

export function formatLanguages(languages: readonly Language[]): string {
  return languages.map((language) => LANGUAGE_NAMES[language]).join(', ');
}
