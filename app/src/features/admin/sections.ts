import MapPin from 'lucide-react-native/icons/map-pin';
import Shield from 'lucide-react-native/icons/shield';
import Store from 'lucide-react-native/icons/store';
import type { AdminSection } from '../consoles/screens';
import { AdministratorsSection } from './AdministratorsSection';
import { CitiesSection } from './CitiesSection';
import { ClubsSection } from './ClubsSection';

export const adminSections: readonly AdminSection[] = [
  {
    name: 'clubs',
    icon: Store,
    labelKey: 'admin.clubs.title',
    component: ClubsSection,
  },
  {
    name: 'cities',
    icon: MapPin,
    labelKey: 'admin.cities.title',
    component: CitiesSection,
  },
  {
    name: 'administrators',
    icon: Shield,
    labelKey: 'admin.administrators.title',
    component: AdministratorsSection,
  },
];
