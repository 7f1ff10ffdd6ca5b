import CalendarDays from 'lucide-react-native/icons/calendar-days';
import UserSearch from 'lucide-react-native/icons/user-search';
import { createLazyComponent } from '../../ui/LoadBoundary';
import type { ClubSection } from '../consoles/screens';

export const calendarSections: readonly ClubSection[] = [
  {
    name: 'calendar',
    icon: CalendarDays,
    labelKey: 'calendar.title',
    component: createLazyComponent(() => import('./CalendarSection')),
  },
  {
    name: 'customers',
    icon: UserSearch,
    labelKey: 'calendar.customers.title',
    component: createLazyComponent(() => import('./customers/CustomersSection')),
  },
];
