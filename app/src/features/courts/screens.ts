import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ScreenTable, TabTable } from '../../navigation/screenDefinition';
import { ClubScreen } from './ClubScreen';
import { CourtsScreen } from './CourtsScreen';

export type CourtSearchParams = Partial<
  Record<'date' | 'from' | 'to' | 'duration' | 'indoor' | 'sort' | 'view', string>
>;

export type CourtTabParams = { Courts: CourtSearchParams | undefined };
export type CourtParams = {
  Club: { clubId: string; date?: string; duration?: string; section?: string };
};

// Visitors arrive at these two screens, so both are in the startup bundle.
export const courtTabs: TabTable<CourtTabParams> = {
  Courts: {
    path: '',
    access: 'public',
    icon: LayoutGrid,
    labelKey: 'courts.title',
    component: CourtsScreen,
  },
};

export const courtScreens: ScreenTable<CourtParams> = {
  Club: { path: 'clubs/:clubId', access: 'public', component: ClubScreen },
};
