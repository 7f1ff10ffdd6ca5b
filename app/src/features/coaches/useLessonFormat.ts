import type { LessonType } from '@padel/core/contract/coaches.ts';
import type { Sport } from '@padel/core/enums.ts';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormat } from '../../ui/useFormat';

/** Extends `useFormat` with the formats of this feature. */
export function useLessonFormat() {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    ...format,
    formatSports: (sports: readonly Sport[]) =>
      sports.map((sport) => t(`sports.${sport}`)).join(', '),
    toLessonTypeOption: ({ id, kind, sport, durationMinutes, priceTetri }: LessonType) => ({
      value: id,
      label: t(`lessons.kinds.${kind}`),
      description: joinDetails(
        t(`sports.${sport}`),
        format.formatDuration(durationMinutes),
        t('coaches.pricePlusCourt', { priceTetri }),
      ),
    }),
  };
}
