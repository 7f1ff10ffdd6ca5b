import ChartColumn from 'lucide-react-native/icons/chart-column';
import Upload from 'lucide-react-native/icons/upload';
import type { ClubSection } from '../consoles/screens';
import { ImportExportSection } from './ImportExportSection';
import { ReportSection } from './ReportSection';

export const dataSections: readonly ClubSection[] = [
  {
    name: 'reports',
    icon: ChartColumn,
    labelKey: 'clubReport.title',
    component: ReportSection,
  },
  {
    name: 'import',
    icon: Upload,
    labelKey: 'bookingImport.sectionTitle',
    component: ImportExportSection,
  },
];
