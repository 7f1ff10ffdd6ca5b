import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/account';
import { ConsoleLayout } from '../../ui/Console';
import { calendarSections } from '../clubCalendar/sections';
import { dataSections } from '../clubData/sections';
import { settingsSections } from '../clubSettings/sections';
import { coachClubSections } from '../coaches/sections';
import { ForbiddenScreen } from './ForbiddenScreen';
import type { ConsoleParams } from './screens';

const SECTIONS = [...calendarSections, ...settingsSections, ...coachClubSections, ...dataSections];

export default function ClubConsoleScreen(params: ConsoleParams['ClubConsole']) {
  const { t } = useTranslation();
  const me = useMe().data;
  const club = me?.managedClubs.find(({ id }) => id === params.clubId);
  if (!club && !me?.isAdmin) return <ForbiddenScreen />;
  return (
    <ConsoleLayout
      title={club?.name ?? t('common.club')}
      sections={SECTIONS}
      sectionName={params.section}
      sectionProps={params}
    />
  );
}
