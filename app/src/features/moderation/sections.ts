import Flag from 'lucide-react-native/icons/flag';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { AdminSection } from '../consoles/screens';
import { ActionLogSection } from './ActionLogSection';
import { DeletionsSection } from './DeletionsSection';
import { PayoutsSection } from './PayoutsSection';
import { RefundsSection } from './RefundsSection';
import { ReportsSection } from './ReportsSection';
import { UsersSection } from './UsersSection';

export const moderationSections: readonly AdminSection[] = [
  {
    name: 'reports',
    icon: Flag,
    labelKey: 'moderation.reports.title',
    component: ReportsSection,
  },
  {
    name: 'users',
    icon: Users,
    labelKey: 'moderation.users.title',
    component: UsersSection,
  },
  {
    name: 'deletions',
    icon: UserX,
    labelKey: 'moderation.deletions.title',
    component: DeletionsSection,
  },
  {
    name: 'refunds',
    icon: Undo2,
    labelKey: 'moderation.refunds.title',
    component: RefundsSection,
  },
  {
    name: 'payouts',
    icon: Wallet,
    labelKey: 'moderation.payouts.title',
    component: PayoutsSection,
  },
  {
    name: 'log',
    icon: ScrollText,
    labelKey: 'moderation.log.title',
    component: ActionLogSection,
  },
];
