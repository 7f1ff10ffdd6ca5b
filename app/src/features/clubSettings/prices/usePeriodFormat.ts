import type { PricePeriod } from '@padel/core/domain/pricing.ts';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../ui/useFormat';

export function usePeriodFormat() {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  return ({ firstDate, lastDate }: PricePeriod) =>
    lastDate
      ? formatDateRange({ firstDate, lastDate })
      : t('clubSettings.prices.scheduled', { date: firstDate });
}
