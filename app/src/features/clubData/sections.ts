import ChartColumn from 'lucide-react-native/icons/chart-column';
import Upload from 'lucide-react-native/icons/upload';
import { createLazyComponent } from '../../ui/LoadBoundary';
import type { ClubSection } from '../consoles/screens';

export const dataSections: readonly ClubSection[] = [
  {
    name: 'reports',
    icon: ChartColumn,
    labelKey: 'clubReport.title',
    component: createLazyComponent(() => import('./ReportSection')),
  },
  {
    name: 'import',
    icon: Upload,
    labelKey: 'bookingImport.sectionTitle',
    component: createLazyComponent(() => import('./ImportExportSection')),
  },
];
