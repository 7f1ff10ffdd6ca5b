import BadgeCheck from 'lucide-react-native/icons/badge-check';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { AdminSection, ClubSection } from '../consoles/screens';
import { AdminCoachesSection } from './staff/AdminCoachesSection';
import { ClubCoachesSection } from './staff/ClubCoachesSection';
import { VerificationsSection } from './staff/VerificationsSection';

export const coachClubSections: readonly ClubSection[] = [
  {
    name: 'coaches',
    icon: GraduationCap,
    labelKey: 'coaches.title',
    component: ClubCoachesSection,
  },
];

export const coachAdminSections: readonly AdminSection[] = [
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
];
