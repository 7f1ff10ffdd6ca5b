import type { Coordinates } from '@padel/core/domain/coordinates.ts';
import { createFormatters } from '@padel/core/i18n/createFormatters.ts';
import { formatDecimal } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { useToday } from '../api/account';
import { useLanguage } from '../state/language';
import { useDistances } from '../state/location';

export const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

/** Returns formatters for the current language. */
export function useFormat() {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const { getDistanceMeters } = useDistances();
  return {
    ...createFormatters(t, language, today),
    /** Returns `undefined` without the device's location. */
    formatDistance: (destination: Coordinates) => {
      const meters = getDistanceMeters(destination);
      return meters === undefined
        ? undefined
        : t('common.kilometers', {
            distance: formatDecimal(meters / 1000, meters < 100_000 ? 1 : 0, language),
          });
    },
  };
}
