import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/discounts.ts';

export default {
  discounts: {
    title: 'Скидка',
    percent: 'От обычной цены корта',
    hint: 'Действует на новые брони, продления и турниры; в приложении клиент видит свои цены. Существующие брони, цены, введённые вручную, и занятия не меняются.',
  },
} satisfies Translation<typeof english>;
