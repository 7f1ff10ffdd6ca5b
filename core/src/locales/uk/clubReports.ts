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
    presets: {
      last7Days: '7 днів',
      last30Days: '30 днів',
      monthToDate: 'Місяць',
    },
    show: 'Показати звіт',
    comparedWith: 'Порівняно з {{period}}',
    previousPeriod: 'Минулий період',
    was: 'Було {{value}}',
    hours: '{{hours}} год',
    bookedHours: '{{booked}} з {{available}} год',
    unpaid: 'Не сплачено',
    creditOutstanding: 'Залишок депозитів',
    customersNow_one: 'Зараз: {{count}} клієнт',
    customersNow_few: 'Зараз: {{count}} клієнти',
    customersNow_many: 'Зараз: {{count}} клієнтів',
    customersNow_other: 'Зараз: {{count}} клієнта',
    occupancyByHour: 'Завантаженість за годинами',
    byMethod: 'За способом оплати',
    bySource: 'За джерелами',
    byKind: 'За типом замовлення',
    sources: {
      courts: 'Корти',
      credit: 'Депозити',
      products: 'Товари',
      fees: 'Штрафи',
    },
    charged: 'Нараховано',
    chargedHint:
      'Включно з несплаченим, сплаченим із депозиту та передоплатою, утриманою як штраф.',
    occupancy: 'Завантаженість',
    revenue: 'Виручка',
    occupancyHint:
      'Частка робочого часу кортів, зайнята бронюваннями, заняттями й турнірами. Закритий час не враховується.',
    noOpenHours: 'У цьому періоді клуб не має годин роботи.',
    revenueByDay: 'Виручка за днями',
    noRevenue:
      'У цьому періоді оплат немає. Тут з’являться оплати карткою й ті, що ви позначите в календарі.',
    kinds: {
      booking: 'Бронювання',
      lesson: 'Корти для занять',
      tournament: 'Турніри',
      sale: 'Продажі без бронювання',
      credit_purchase: 'Поповнення депозитів',
    },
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
