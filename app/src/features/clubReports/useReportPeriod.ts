import type { Period } from '@padel/core/contract/primitives.ts';
import { getPreviousPeriod } from '@padel/core/domain/periods.ts';
import { useState } from 'react';
import { useToday } from '../../api/account';
import { buildPresetPeriods } from '../../components/fields/PeriodField';

export const REPORT_PRESETS = ['last7Days', 'last30Days', 'monthToDate'] as const;

/** A preset is stored by its name, so that it follows today's date. */
export function useReportPeriod() {
  const today = useToday();
  const [choice, choosePeriod] = useState<(typeof REPORT_PRESETS)[number] | Period>('last7Days');
  const { last7Days, last30Days, thisMonth } = buildPresetPeriods(today);
  const presets = { last7Days, last30Days, monthToDate: { ...thisMonth, lastDate: today } };
  const period = typeof choice === 'string' ? presets[choice] : choice;
  const isMonthToDate = choice === 'monthToDate';
  return {
    period,
    presetName: typeof choice === 'string' ? choice : undefined,
    previousPeriod: getPreviousPeriod(period, isMonthToDate),
    /** A month's export also has its future bookings. */
    exportPeriod: isMonthToDate ? thisMonth : period,
    choosePeriod,
  };
}
