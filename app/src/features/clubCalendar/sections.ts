import CalendarDays from 'lucide-react-native/icons/calendar-days';
import UserSearch from 'lucide-react-native/icons/user-search';
import type { ClubSection } from '../consoles/screens';
import { CalendarSection } from './CalendarSection';
import { CustomersSection } from './customers/CustomersSection';

export const calendarSections: readonly ClubSection[] = [
  {
    name: 'calendar',
    icon: CalendarDays,
    labelKey: 'calendar.title',
    component: CalendarSection,
  },
  {
    name: 'customers',
    icon: UserSearch,
    labelKey: 'calendar.customers.title',
    component: CustomersSection,
  },
];
