import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/discounts.ts';

export default {
  discounts: {
    title: 'Знижка',
    percent: 'Від звичайної ціни корту',
    hint: 'Діє на нові бронювання, подовження й турніри; у застосунку клієнт бачить свої ціни. Наявні бронювання, ціни, введені вручну, і заняття не змінюються.',
  },
} satisfies Translation<typeof english>;
