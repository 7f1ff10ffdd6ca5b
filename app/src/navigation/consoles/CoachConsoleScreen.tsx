import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Clock from 'lucide-react-native/icons/clock';
import Tag from 'lucide-react-native/icons/tag';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/useApiQuery';
import { CoachingSection } from '../../features/coaches/CoachingSection';
import { AvailabilitySection } from '../../features/coaches/console/AvailabilitySection';
import type { CoachSectionProps } from '../../features/coaches/console/CoachSectionProps';
import { PricesSection } from '../../features/coaches/console/PricesSection';
import { ProfileSection } from '../../features/coaches/console/ProfileSection';
import { VerifySection } from '../../features/coaches/console/VerifySection';
import { EarningsSection } from '../../features/lessons/console/EarningsSection';
import { useLessonRequests } from '../../features/lessons/console/LessonRequests';
import { ScheduleSection } from '../../features/lessons/console/ScheduleSection';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { PlaceholderScreen, Screen } from '../../ui/layout/Screen';
import { ConsoleLayout, type ConsoleSection } from './ConsoleLayout';

export const COACH_CONSOLE_SECTIONS: readonly ConsoleSection<CoachSectionProps>[] = [
  {
    name: 'schedule',
    icon: CalendarDays,
    labelKey: 'coachConsole.schedule.title',
    component: ScheduleSection,
  },
  {
    name: 'availability',
    icon: Clock,
    labelKey: 'coachConsole.availability.title',
    component: AvailabilitySection,
  },
  { name: 'prices', icon: Tag, labelKey: 'coachConsole.prices.title', component: PricesSection },
  {
    name: 'verify',
    icon: BadgeCheck,
    labelKey: 'coachConsole.verify.title',
    component: VerifySection,
  },
  {
    name: 'earnings',
    icon: Wallet,
    labelKey: 'coachConsole.earnings.title',
    component: EarningsSection,
  },
  {
    name: 'profile',
    icon: CircleUser,
    labelKey: 'coachConsole.profile.title',
    component: ProfileSection,
  },
];

function CoachConsole({ coach, section }: CoachSectionProps & { section: string | undefined }) {
  const { t } = useTranslation();
  const requests = useLessonRequests();
  return (
    <ConsoleLayout
      title={t('coachConsole.title')}
      roleName={t('coaches.coach')}
      sections={COACH_CONSOLE_SECTIONS}
      sectionName={section}
      sectionProps={{ coach }}
      pendingCounts={{ schedule: requests.length }}
    />
  );
}

export default function CoachConsoleScreen({ section }: ScreenProps<'CoachConsole'>) {
  const { t } = useTranslation();
  const title = t('coachConsole.title');
  const query = useApiQuery('GET /me/coach', {});
  if (!query.data) return <PlaceholderScreen title={title} query={query} />;
  const { coach } = query.data;
  return coach ? (
    <CoachConsole coach={coach} section={section} />
  ) : (
    <Screen title={title}>
      <CoachingSection />
    </Screen>
  );
}
