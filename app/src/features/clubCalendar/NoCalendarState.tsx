import type { CalendarDay } from '@padel/core/contract/clubCalendar.ts';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { useClubPermissions } from '../../api/useClubPermissions';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useParamsUpdater } from '../../screenPaths/useAppNavigation';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/feedback/StateViews';

export function NoCalendarState({ clubId, clubKind }: Pick<CalendarDay, 'clubId' | 'clubKind'>) {
  const hasPermission = useClubPermissions(clubId);
  const { t } = useTranslation();
  const updateParams = useParamsUpdater<ScreenProps<'ClubConsole'>>();
  if (clubKind === 'external')
    return <EmptyState icon={CalendarDays} title={t('errors.external_club_has_no_calendar')} />;
  return (
    <EmptyState icon={CalendarDays} title={t('calendar.noCourts')}>
      {hasPermission('editSettings') && (
        <Button
          label={t('calendar.addCourts')}
          onPress={() => updateParams({ section: 'courts' })}
        />
      )}
    </EmptyState>
  );
}
