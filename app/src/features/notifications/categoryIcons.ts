import type { NotificationCategory } from '@padel/core/enums.ts';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Clock from 'lucide-react-native/icons/clock';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Store from 'lucide-react-native/icons/store';
import Trophy from 'lucide-react-native/icons/trophy';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { IconComponent } from '../../ui/Icon';

export const CATEGORY_ICONS: Record<NotificationCategory, IconComponent> = {
  bookings: CalendarClock,
  reminders: Clock,
  slotAlerts: BellRing,
  matches: UsersRound,
  tournaments: Trophy,
  lessons: GraduationCap,
  clubs: Store,
  account: CircleUserRound,
};
