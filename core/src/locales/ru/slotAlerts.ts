import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/slotAlerts.ts';

export default {
  slotAlerts: {
    title: 'Ожидание корта',
    newTitle: 'Ждать свободный корт',
    notifyMe: 'Сообщить мне',
    notifyForAnyClub: 'Сообщить, если корт освободится',
    timeTaken: 'Нужное время занято?',
    anyClub: 'Любой клуб города',
    explanation:
      'Вы получите одно уведомление, как только освободится подходящий корт. Он не удерживается за вами, поэтому бронируйте сразу.',
    create: 'Включить ожидание',
    created: 'Сообщим, если корт освободится',
    delete: 'Удалить ожидание',
    deleteTitle: 'Удалить это ожидание?',
    deleteMessage: 'Мы не сообщим, если на это время освободится корт.',
    emptyTitle: 'Вы не ждёте корт',
    emptyMessage: 'Если поиск ничего не нашёл, нажмите «Сообщить мне».',
  },
  errors: {
    slot_alert_limit_reached:
      'У вас уже {{maxAlerts}} ожиданий. Сначала удалите одно в разделе уведомлений.',
    slot_alert_has_free_slot:
      'Корт уже свободен: {{clubName}}, {{startsAt, dateAndTime}}. Забронируйте его или уточните время.',
    slot_alert_not_offered: 'На это время корт не освободится: оно прошло или не продаётся.',
    slot_alert_window_too_short: 'Промежуток времени короче игры. Расширьте его.',
  },
  messages: {
    slotAlerts: {
      courtFreed: {
        title: 'Освободился корт',
        body: '{{clubName}}, {{startsAt, dateAndTime}}, {{durationMinutes}} мин за {{priceTetri, price}}',
      },
    },
  },
} satisfies Translation<typeof english>;
