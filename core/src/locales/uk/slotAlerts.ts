import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/slotAlerts.ts';

export default {
  slotAlerts: {
    title: 'Очікування корту',
    newTitle: 'Чекати на вільний корт',
    notifyMe: 'Сповістити мене',
    notifyForAnyClub: 'Сповістити, якщо корт звільниться',
    timeTaken: 'Потрібний час зайнятий?',
    anyClub: 'Будь-який клуб міста',
    explanation:
      'Ви отримаєте одне сповіщення, щойно звільниться відповідний корт. Він не утримується за вами, тож бронюйте одразу.',
    create: 'Увімкнути очікування',
    created: 'Сповістимо, якщо корт звільниться',
    delete: 'Видалити очікування',
    deleteTitle: 'Видалити це очікування?',
    deleteMessage: 'Ми не сповістимо, якщо на цей час звільниться корт.',
    emptyTitle: 'Ви не чекаєте на корт',
    emptyMessage: 'Якщо пошук нічого не знайшов, натисніть «Сповістити мене».',
  },
  errors: {
    slot_alert_limit_reached:
      'У вас уже {{maxAlerts}} очікувань. Спершу видаліть одне в розділі сповіщень.',
    slot_alert_has_free_slot:
      'Корт уже вільний: {{clubName}}, {{startsAt, dateAndTime}}. Забронюйте його або уточніть час.',
    slot_alert_not_offered: 'На цей час корт не звільниться: він минув або не продається.',
    slot_alert_window_too_short: 'Проміжок часу коротший за гру. Розширте його.',
  },
  messages: {
    slotAlerts: {
      courtFreed: {
        title: 'Звільнився корт',
        body: '{{clubName}}, {{startsAt, dateAndTime}}, {{durationMinutes}} хв за {{priceTetri, price}}',
      },
    },
  },
} satisfies Translation<typeof english>;
