import MapPin from 'lucide-react-native/icons/map-pin';
import Shield from 'lucide-react-native/icons/shield';
import Store from 'lucide-react-native/icons/store';
import { createLazyComponent } from '../../ui/LoadBoundary';
import type { AdminSection } from '../consoles/screens';

export const adminSections: readonly AdminSection[] = [
  {
    name: 'clubs',
    icon: Store,
    labelKey: 'admin.clubs.title',
    component: createLazyComponent(() => import('./ClubsSection')),
  },
  {
    name: 'cities',
    icon: MapPin,
    labelKey: 'admin.cities.title',
    component: createLazyComponent(() => import('./CitiesSection')),
  },
  {
    name: 'administrators',
    icon: Shield,
    labelKey: 'admin.administrators.title',
    component: createLazyComponent(() => import('./AdministratorsSection')),
  },
];
