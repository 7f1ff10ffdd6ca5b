import Clock from 'lucide-react-native/icons/clock';
import Images from 'lucide-react-native/icons/images';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Settings from 'lucide-react-native/icons/settings';
import Tag from 'lucide-react-native/icons/tag';
import Users from 'lucide-react-native/icons/users';
import { createLazyComponent } from '../../ui/LoadBoundary';
import type { ClubSection } from '../consoles/screens';

export const scheduleSections: readonly ClubSection[] = [
  {
    name: 'prices',
    icon: Tag,
    labelKey: 'clubSettings.prices.title',
    component: createLazyComponent(() => import('./prices/PricesSection')),
  },
  {
    name: 'hours',
    icon: Clock,
    labelKey: 'courts.openingHours',
    component: createLazyComponent(() => import('./hours/HoursSection')),
  },
  {
    name: 'courts',
    icon: LayoutGrid,
    labelKey: 'courts.title',
    component: createLazyComponent(() => import('./courts/CourtsSection')),
  },
];

export const profileSections: readonly ClubSection[] = [
  {
    name: 'profile',
    icon: Settings,
    labelKey: 'clubSettings.profile.title',
    component: createLazyComponent(() => import('./profile/ProfileSection')),
  },
  {
    name: 'photos',
    icon: Images,
    labelKey: 'courts.photos',
    component: createLazyComponent(() => import('./photos/PhotosSection')),
  },
  {
    name: 'team',
    icon: Users,
    labelKey: 'clubSettings.team.title',
    component: createLazyComponent(() => import('./team/TeamSection')),
  },
  {
    name: 'setup',
    icon: ListChecks,
    labelKey: 'clubSettings.setup.title',
    component: createLazyComponent(() => import('./setup/SetupSection')),
  },
];
