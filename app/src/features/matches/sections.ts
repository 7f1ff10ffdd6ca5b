import Scale from 'lucide-react-native/icons/scale';
import type { AdminSection } from '../consoles/screens';
import { DisputesSection } from './DisputesSection';

export const matchAdminSections: readonly AdminSection[] = [
  {
    name: 'disputes',
    icon: Scale,
    labelKey: 'disputes.title',
    component: DisputesSection,
  },
];
