import Clock from 'lucide-react-native/icons/clock';
import Images from 'lucide-react-native/icons/images';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Settings from 'lucide-react-native/icons/settings';
import Tag from 'lucide-react-native/icons/tag';
import Users from 'lucide-react-native/icons/users';
import type { ClubSection } from '../consoles/screens';
import { CourtsSection } from './courts/CourtsSection';
import { HoursSection } from './hours/HoursSection';
import { PhotosSection } from './photos/PhotosSection';
import { PricesSection } from './prices/PricesSection';
import { ProfileSection } from './profile/ProfileSection';
import { SetupSection } from './setup/SetupSection';
import { TeamSection } from './team/TeamSection';

export const scheduleSections: readonly ClubSection[] = [
  {
    name: 'prices',
    icon: Tag,
    labelKey: 'clubSettings.prices.title',
    component: PricesSection,
  },
  {
    name: 'hours',
    icon: Clock,
    labelKey: 'courts.openingHours',
    component: HoursSection,
  },
  {
    name: 'courts',
    icon: LayoutGrid,
    labelKey: 'courts.title',
    component: CourtsSection,
  },
];

export const profileSections: readonly ClubSection[] = [
  {
    name: 'profile',
    icon: Settings,
    labelKey: 'clubSettings.profile.title',
    component: ProfileSection,
  },
  {
    name: 'photos',
    icon: Images,
    labelKey: 'courts.photos',
    component: PhotosSection,
  },
  {
    name: 'team',
    icon: Users,
    labelKey: 'clubSettings.team.title',
    component: TeamSection,
  },
  {
    name: 'setup',
    icon: ListChecks,
    labelKey: 'clubSettings.setup.title',
    component: SetupSection,
  },
];
