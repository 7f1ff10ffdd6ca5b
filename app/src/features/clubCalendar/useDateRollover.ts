import { useEffect, useEffectEvent, useRef } from 'react';
import { useToday } from '../../api/account';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useParamsUpdater } from '../../screenPaths/useAppNavigation';

/**
 * Returns the calendar to the club's `currentDate` when the chosen `date` ends while it is shown. A
 * date that was already past when it was chosen stays.
 */
export function useDateRollover(date: string | undefined, currentDate: string | undefined): void {
  const today = useToday();
  const updateParams = useParamsUpdater<ScreenProps<'ClubConsole'>>();
  const showCurrentDate = useEffectEvent(() => updateParams({ date: undefined }));
  const shownTodayRef = useRef<string>(undefined);
  useEffect(() => {
    if (date === today) shownTodayRef.current = date;
    else if (date !== shownTodayRef.current) shownTodayRef.current = undefined;
    else if (date && currentDate && date < currentDate) showCurrentDate();
  }, [date, today, currentDate]);
}
