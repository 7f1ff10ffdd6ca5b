import Scale from 'lucide-react-native/icons/scale';
import { createLazyComponent } from '../../ui/LoadBoundary';
import type { AdminSection } from '../consoles/screens';

export const matchAdminSections: readonly AdminSection[] = [
  {
    name: 'disputes',
    icon: Scale,
    labelKey: 'disputes.title',
    component: createLazyComponent(() => import('./DisputesSection')),
  },
];
