import BadgeCheck from 'lucide-react-native/icons/badge-check';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { createLazyComponent } from '../../ui/LoadBoundary';
import type { AdminSection, ClubSection } from '../consoles/screens';

export const coachClubSections: readonly ClubSection[] = [
  {
    name: 'coaches',
    icon: GraduationCap,
    labelKey: 'coaches.title',
    component: createLazyComponent(() => import('./staff/ClubCoachesSection')),
  },
];

export const coachAdminSections: readonly AdminSection[] = [
  {
    name: 'coaches',
    icon: GraduationCap,
    labelKey: 'coaches.title',
    component: createLazyComponent(() => import('./staff/AdminCoachesSection')),
  },
  {
    name: 'verifications',
    icon: BadgeCheck,
    labelKey: 'coachAdmin.verifications',
    component: createLazyComponent(() => import('./staff/VerificationsSection')),
  },
];
