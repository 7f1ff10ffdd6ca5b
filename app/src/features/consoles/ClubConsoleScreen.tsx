import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/account';
import { useApiQuery } from '../../api/useApiQuery';
import { ConsoleLayout } from '../../ui/Console';
import { calendarSections } from '../clubCalendar/sections';
import { dataSections } from '../clubData/sections';
import { profileSections, scheduleSections } from '../clubSettings/sections';
import { getInitialSection } from '../clubSettings/useClubSettings';
import { coachClubSections } from '../coaches/sections';
import { useClubCoaches } from '../coaches/staff/useClubCoaches';
import { ForbiddenScreen } from './ForbiddenScreen';
import type { ConsoleParams } from './screens';

export const CLUB_CONSOLE_SECTIONS = [
  ...calendarSections,
  ...scheduleSections,
  ...coachClubSections,
  ...dataSections,
  ...profileSections,
];

/** An external club has no bookings here. Its prices can be entered before it becomes managed. */
const EXTERNAL_CLUB_SECTIONS = [...profileSections, ...scheduleSections, ...coachClubSections];

export default function ClubConsoleScreen(params: ConsoleParams['ClubConsole']) {
  const { t } = useTranslation();
  const me = useMe().data;
  const { clubId } = params;
  const hasAccess = me?.isAdmin || me?.managedClubs.some(({ id }) => id === clubId);
  const club = useApiQuery(
    'GET /clubs/:clubId/settings',
    hasAccess ? { params: { clubId } } : null,
  ).data;
  const coaches = useClubCoaches(hasAccess ? clubId : undefined).data?.items;
  if (!hasAccess) return <ForbiddenScreen />;
  return (
    <ConsoleLayout
      title={club?.name ?? t('common.club')}
      sections={club?.kind === 'external' ? EXTERNAL_CLUB_SECTIONS : CLUB_CONSOLE_SECTIONS}
      sectionName={params.section ?? (club && getInitialSection(club))}
      sectionProps={params}
      pendingCounts={{ coaches: coaches?.filter(({ isAccepted }) => !isAccepted).length }}
    />
  );
}
