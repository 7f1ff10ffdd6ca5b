import type { ClubPermission } from '@padel/core/domain/clubRoles.ts';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Clock from 'lucide-react-native/icons/clock';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Images from 'lucide-react-native/icons/images';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Settings from 'lucide-react-native/icons/settings';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import Upload from 'lucide-react-native/icons/upload';
import UserSearch from 'lucide-react-native/icons/user-search';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/account';
import { useApiQuery } from '../../api/useApiQuery';
import { useClubPermissions } from '../../api/useClubPermissions';
import { CalendarSection } from '../../features/clubCalendar/CalendarSection';
import { ImportExportSection } from '../../features/clubImport/ImportExportSection';
import { ClubPageSection } from '../../features/clubPage/ClubPageSection';
import { ReportSection } from '../../features/clubReports/ReportSection';
import { CourtsSection } from '../../features/clubSettings/courts/CourtsSection';
import { HoursSection } from '../../features/clubSettings/hours/HoursSection';
import { PhotosSection } from '../../features/clubSettings/photos/PhotosSection';
import { PricesSection } from '../../features/clubSettings/prices/PricesSection';
import { ProfileSection } from '../../features/clubSettings/profile/ProfileSection';
import { SetupSection } from '../../features/clubSettings/setup/SetupSection';
import { TeamSection } from '../../features/clubSettings/team/TeamSection';
import { getInitialSection } from '../../features/clubSettings/useClubSettings';
import { ClubCoachesSection } from '../../features/coaches/staff/ClubCoachesSection';
import { useClubCoaches } from '../../features/coaches/staff/useClubCoaches';
import { CustomersSection } from '../../features/customers/CustomersSection';
import { ProductsSection } from '../../features/products/ProductsSection';
import { ShiftSection } from '../../features/shifts/ShiftSection';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { updatePreferences } from '../../state/preferences';
import { ForbiddenScreen } from '../../ui/feedback/ForbiddenScreen';
import { ConsoleLayout, type ConsoleSection, groupSections } from './ConsoleLayout';

type SectionProps = ScreenProps<'ClubConsole'>;

const SCHEDULE_SECTIONS = groupSections<SectionProps>('schedule', [
  { name: 'prices', icon: Tag, labelKey: 'clubSettings.prices.title', component: PricesSection },
  { name: 'products', icon: ShoppingBag, labelKey: 'products.title', component: ProductsSection },
  { name: 'hours', icon: Clock, labelKey: 'courts.openingHours', component: HoursSection },
  { name: 'courts', icon: LayoutGrid, labelKey: 'courts.title', component: CourtsSection },
  {
    name: 'coaches',
    icon: GraduationCap,
    labelKey: 'coaches.title',
    component: ClubCoachesSection,
  },
]);

const PROFILE_SECTIONS = groupSections<SectionProps>('profile', [
  {
    name: 'profile',
    icon: Settings,
    labelKey: 'clubSettings.profile.title',
    component: ProfileSection,
  },
  { name: 'page', icon: Store, labelKey: 'clubPage.title', component: ClubPageSection },
  { name: 'photos', icon: Images, labelKey: 'courts.photos', component: PhotosSection },
  { name: 'team', icon: Users, labelKey: 'clubSettings.team.title', component: TeamSection },
  {
    name: 'import',
    icon: Upload,
    labelKey: 'bookingImport.sectionTitle',
    component: ImportExportSection,
  },
  {
    name: 'setup',
    icon: ListChecks,
    labelKey: 'clubSettings.setup.title',
    component: SetupSection,
  },
]);

export const CLUB_CONSOLE_SECTIONS: readonly ConsoleSection<SectionProps>[] = [
  { name: 'calendar', icon: CalendarDays, labelKey: 'calendar.title', component: CalendarSection },
  {
    name: 'customers',
    icon: UserSearch,
    labelKey: 'customers.title',
    component: CustomersSection,
  },
  { name: 'shift', icon: Wallet, labelKey: 'shifts.title', component: ShiftSection },
  { name: 'reports', icon: ChartColumn, labelKey: 'clubReport.title', component: ReportSection },
  ...SCHEDULE_SECTIONS,
  ...PROFILE_SECTIONS,
];

/** An external club has no bookings here. Its prices can be entered before it becomes managed. */
const EXTERNAL_CLUB_SECTIONS = [...PROFILE_SECTIONS, ...SCHEDULE_SECTIONS].filter(
  ({ name }) => name !== 'products' && name !== 'import',
);

/** Any other section needs `editSettings`. */
const PERMISSION_BY_SECTION: Partial<Record<string, ClubPermission>> = {
  calendar: 'useCalendar',
  customers: 'serveCustomers',
  shift: 'takePayments',
  reports: 'viewReports',
  coaches: 'manageTeam',
  team: 'manageTeam',
  import: 'transferData',
};

export default function ClubConsoleScreen(params: ScreenProps<'ClubConsole'>) {
  const { t } = useTranslation();
  const { clubId } = params;
  const hasPermission = useClubPermissions(clubId);
  const ownClub = useMe().data?.managedClubs.find(({ id }) => id === clubId);
  const club = useApiQuery(
    'GET /clubs/:clubId/settings',
    hasPermission('editSettings') ? { params: { clubId } } : null,
  ).data;
  const coaches = useClubCoaches(hasPermission('manageTeam') ? clubId : undefined).data?.items;
  const consoleClubId = ownClub?.id;
  useEffect(() => {
    if (consoleClubId) updatePreferences({ consoleClubId, isConsoleOpen: true });
    return () => updatePreferences({ isConsoleOpen: false });
  }, [consoleClubId]);
  const sections = (
    club?.kind === 'external' ? EXTERNAL_CLUB_SECTIONS : CLUB_CONSOLE_SECTIONS
  ).filter(({ name }) => hasPermission(PERMISSION_BY_SECTION[name] ?? 'editSettings'));
  if (sections.length === 0) return <ForbiddenScreen />;
  return (
    <ConsoleLayout
      title={(club ?? ownClub)?.name ?? t('common.club')}
      subtitle={(club ?? ownClub)?.address}
      roleName={t(ownClub ? `common.${ownClub.role}` : 'moderation.users.administrator')}
      sections={sections}
      sectionName={params.section ?? (club && getInitialSection(club))}
      sectionProps={params}
      pendingCounts={{ coaches: coaches?.filter(({ isAccepted }) => !isAccepted).length }}
    />
  );
}
