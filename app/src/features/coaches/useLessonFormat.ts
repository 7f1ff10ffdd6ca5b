import type { LessonType } from '@padel/core/contract/coaches.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../ui/useFormat';

export function useLessonFormat() {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  return {
    toLessonTypeOption: ({ id, kind, sport, durationMinutes, priceTetri }: LessonType) => ({
      value: id,
      label: t(`lessons.kinds.${kind}`),
      description: joinDetails(
        t(`sports.${sport}`),
        formatDuration(durationMinutes),
        t('coaches.pricePlusCourt', { priceTetri }),
      ),
    }),
  };
}
