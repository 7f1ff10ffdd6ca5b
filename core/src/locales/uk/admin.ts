import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/admin.ts';

export default {
  adminActions: {
    adminGranted: 'Призначено адміністратора',
  },
} satisfies Translation<typeof english>;
