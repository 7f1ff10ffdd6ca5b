import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/notifications.ts';

export default {
  notifications: {
    title: 'Сповіщення',
    unread: 'Сповіщення, непрочитаних: {{unreadCount}}',
    new: 'Нове',
    emptyTitle: 'Поки нічого немає',
    emptyMessage: 'Забронюйте корт або запишіться на гру, і тут з’являться нагадування та зміни.',
    settingsHint:
      'Виберіть, що надсилати через push або Telegram. У застосунку видно всі сповіщення.',
    categories: {
      bookings: 'Зміни бронювань',
      reminders: 'Нагадування',
      slotAlerts: 'Корти, що звільнилися',
      matches: 'Матчі',
      tournaments: 'Турніри',
      lessons: 'Заняття',
      clubs: 'Керування клубом',
      account: 'Мій акаунт',
    },
  },
} satisfies Translation<typeof english>;
