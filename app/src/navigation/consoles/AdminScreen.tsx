import Activity from 'lucide-react-native/icons/activity';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Flag from 'lucide-react-native/icons/flag';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MapPin from 'lucide-react-native/icons/map-pin';
import Scale from 'lucide-react-native/icons/scale';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Shield from 'lucide-react-native/icons/shield';
import Store from 'lucide-react-native/icons/store';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/account';
import { useApiQuery } from '../../api/useApiQuery';
import { AdministratorsSection } from '../../features/admin/AdministratorsSection';
import { CitiesSection } from '../../features/admin/CitiesSection';
import { ClubsSection } from '../../features/admin/ClubsSection';
import { AdminCoachesSection } from '../../features/coaches/staff/AdminCoachesSection';
import { VerificationsSection } from '../../features/coaches/staff/VerificationsSection';
import { DisputesSection } from '../../features/matches/result/DisputesSection';
import { ActionLogSection } from '../../features/moderation/ActionLogSection';
import { ComplaintsSection } from '../../features/moderation/ComplaintsSection';
import { DeletionsSection } from '../../features/moderation/DeletionsSection';
import { UsersSection } from '../../features/moderation/UsersSection';
import { PayoutsSection } from '../../features/payouts/PayoutsSection';
import { RefundsSection } from '../../features/payouts/RefundsSection';
import { StatusSection } from '../../features/status/StatusSection';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { ForbiddenScreen } from '../../ui/feedback/ForbiddenScreen';
import { ConsoleLayout, type ConsoleSection, groupSections } from './ConsoleLayout';

export const ADMIN_CONSOLE_SECTIONS: readonly ConsoleSection<object>[] = [
  { name: 'clubs', icon: Store, labelKey: 'admin.clubs.title', component: ClubsSection },
  { name: 'cities', icon: MapPin, labelKey: 'admin.cities.title', component: CitiesSection },
  {
    name: 'administrators',
    icon: Shield,
    labelKey: 'admin.administrators.title',
    component: AdministratorsSection,
  },
  ...groupSections('moderation', [
    {
      name: 'coaches',
      icon: GraduationCap,
      labelKey: 'coaches.title',
      component: AdminCoachesSection,
    },
    {
      name: 'verifications',
      icon: BadgeCheck,
      labelKey: 'coachAdmin.verifications',
      component: VerificationsSection,
    },
    { name: 'disputes', icon: Scale, labelKey: 'disputes.title', component: DisputesSection },
    {
      name: 'reports',
      icon: Flag,
      labelKey: 'moderation.reports.title',
      component: ComplaintsSection,
    },
    { name: 'users', icon: Users, labelKey: 'moderation.users.title', component: UsersSection },
    {
      name: 'deletions',
      icon: UserX,
      labelKey: 'moderation.deletions.title',
      component: DeletionsSection,
    },
  ]),
  ...groupSections('money', [
    {
      name: 'refunds',
      icon: Undo2,
      labelKey: 'failingRefunds.title',
      component: RefundsSection,
    },
    {
      name: 'payouts',
      icon: Wallet,
      labelKey: 'payouts.title',
      component: PayoutsSection,
    },
  ]),
  { name: 'status', icon: Activity, labelKey: 'status.title', component: StatusSection },
  { name: 'log', icon: ScrollText, labelKey: 'moderation.log.title', component: ActionLogSection },
];

export default function AdminScreen({ section }: ScreenProps<'Admin'>) {
  const { t } = useTranslation();
  const me = useMe().data;
  const pendingCounts = useApiQuery('GET /admin/pending-counts', me?.isAdmin ? {} : null).data;
  if (!me?.isAdmin) return <ForbiddenScreen />;
  return (
    <ConsoleLayout
      title={t('common.administration')}
      roleName={t('moderation.users.administrator')}
      sections={ADMIN_CONSOLE_SECTIONS}
      sectionName={section}
      sectionProps={{}}
      pendingCounts={pendingCounts}
    />
  );
}
