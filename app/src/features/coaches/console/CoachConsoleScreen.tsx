import type { CoachAccount } from '@padel/core/contract/coaches.ts';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Clock from 'lucide-react-native/icons/clock';
import Tag from 'lucide-react-native/icons/tag';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../api/useApiQuery';
import { ConsoleLayout, type ConsoleSection } from '../../../ui/Console';
import { PlaceholderScreen, Screen } from '../../../ui/Screen';
import { CoachingSection } from '../CoachingSection';
import type { CoachParams } from '../screens';
import { AvailabilitySection } from './AvailabilitySection';
import { EarningsSection } from './EarningsSection';
import { useLessonRequests } from './LessonRequests';
import { PricesSection } from './PricesSection';
import { ProfileSection } from './ProfileSection';
import { ScheduleSection } from './ScheduleSection';
import { VerifySection } from './VerifySection';

export type CoachSectionProps = { coach: CoachAccount };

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
      sections={COACH_CONSOLE_SECTIONS}
      sectionName={section}
      sectionProps={{ coach }}
      pendingCounts={{ schedule: requests.length }}
    />
  );
}

export default function CoachConsoleScreen({ section }: NonNullable<CoachParams['CoachConsole']>) {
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
