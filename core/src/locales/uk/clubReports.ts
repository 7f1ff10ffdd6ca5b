import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/clubReports.ts';

export default {
  clubReport: {
    title: 'Звіти',
    period: 'Період',
    periods: {
      last7Days: 'За 7 днів',
      last30Days: 'За 30 днів',
      next30Days: 'Найближчі 30 днів',
      thisMonth: 'Цей місяць',
      lastMonth: 'Минулий місяць',
      lastYear: 'За 12 місяців',
    },
    occupancy: 'Завантаженість',
    bookedHours: 'Зайнято годин',
    revenue: 'Виручка',
    occupancyByHour: 'Завантаженість за днями тижня та годинами',
    occupancyHint:
      'Частка робочого часу кортів, зайнята бронюваннями, заняттями й турнірами. Закритий час не враховується.',
    noOpenHours: 'У цьому періоді клуб не має годин роботи.',
    revenueByDay: 'Виручка за днями',
    revenueHint:
      'Оплата кортів за вирахуванням повернень, за днем операції: бронювання, турніри та корти для занять.',
    noRevenue:
      'У цьому періоді оплат немає. Тут з’являться оплати карткою й ті, що ви позначите в календарі.',
    revenueByKind: 'Виручка за джерелами',
    kinds: {
      booking: 'Бронювання',
      lesson: 'Корти для занять',
      tournament: 'Турніри',
      sale: 'Продажі без бронювання',
      credit_purchase: 'Поповнення депозитів',
    },
    wholePeriod: 'Увесь період',
    previousDay: 'Попередній день',
    nextDay: 'Наступний день',
    methods: {
      card: 'Карткою в застосунку',
      credit: 'Депозит',
      cash: 'Готівка',
      terminal: 'Термінал',
      transfer: 'Переказ',
    },
  },
} satisfies Translation<typeof english>;
