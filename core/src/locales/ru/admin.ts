import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/admin.ts';

export default {
  adminActions: {
    adminGranted: 'Назначен администратор',
  },
} satisfies Translation<typeof english>;
