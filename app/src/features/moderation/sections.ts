import Flag from 'lucide-react-native/icons/flag';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import { createLazyComponent } from '../../ui/LoadBoundary';
import type { AdminSection } from '../consoles/screens';

export const moderationSections: readonly AdminSection[] = [
  {
    name: 'reports',
    icon: Flag,
    labelKey: 'moderation.reports.title',
    component: createLazyComponent(() => import('./ReportsSection')),
  },
  {
    name: 'users',
    icon: Users,
    labelKey: 'moderation.users.title',
    component: createLazyComponent(() => import('./UsersSection')),
  },
  {
    name: 'deletions',
    icon: UserX,
    labelKey: 'moderation.deletions.title',
    component: createLazyComponent(() => import('./DeletionsSection')),
  },
  {
    name: 'refunds',
    icon: Undo2,
    labelKey: 'moderation.refunds.title',
    component: createLazyComponent(() => import('./RefundsSection')),
  },
  {
    name: 'payouts',
    icon: Wallet,
    labelKey: 'moderation.payouts.title',
    component: createLazyComponent(() => import('./PayoutsSection')),
  },
  {
    name: 'log',
    icon: ScrollText,
    labelKey: 'moderation.log.title',
    component: createLazyComponent(() => import('./ActionLogSection')),
  },
];
