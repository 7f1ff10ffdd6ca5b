import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/clubReports.ts';

export default {
  clubReport: {
    title: 'Отчёты',
    period: 'Период',
    periods: {
      last7Days: 'За 7 дней',
      last30Days: 'За 30 дней',
      next30Days: 'Ближайшие 30 дней',
      thisMonth: 'Этот месяц',
      lastMonth: 'Прошлый месяц',
      lastYear: 'За 12 месяцев',
    },
    occupancy: 'Загруженность',
    bookedHours: 'Занято часов',
    revenue: 'Выручка',
    occupancyByHour: 'Загруженность по дням недели и часам',
    occupancyHint:
      'Доля рабочего времени кортов, занятая бронированиями, занятиями и турнирами. Закрытое время не учитывается.',
    noOpenHours: 'В этом периоде у клуба нет часов работы.',
    revenueByDay: 'Выручка по дням',
    revenueHint:
      'Оплата кортов за вычетом возвратов, по дню операции: бронирования, турниры и корты для занятий.',
    noRevenue:
      'В этом периоде оплат нет. Здесь появятся оплаты картой и те, что вы отметите в календаре.',
    revenueByKind: 'Выручка по источникам',
    kinds: {
      booking: 'Бронирования',
      lesson: 'Корты для занятий',
      tournament: 'Турниры',
      sale: 'Продажи без брони',
      credit_purchase: 'Пополнения депозитов',
    },
    wholePeriod: 'Весь период',
    previousDay: 'Предыдущий день',
    nextDay: 'Следующий день',
    methods: {
      card: 'Картой в приложении',
      credit: 'Депозит',
      cash: 'Наличные',
      terminal: 'Терминал',
      transfer: 'Перевод',
    },
  },
} satisfies Translation<typeof english>;
