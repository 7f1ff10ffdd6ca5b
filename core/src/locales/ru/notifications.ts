import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/notifications.ts';

export default {
  notifications: {
    title: 'Уведомления',
    unread: 'Уведомления, непрочитанных: {{unreadCount}}',
    new: 'Новое',
    emptyTitle: 'Пока ничего нет',
    emptyMessage:
      'Забронируйте корт или запишитесь на игру, и здесь появятся напоминания и изменения.',
    settingsHint:
      'Выберите, что присылать через push или Telegram. В приложении видны все уведомления.',
    categories: {
      bookings: 'Изменения броней',
      reminders: 'Напоминания',
      slotAlerts: 'Освободившиеся корты',
      matches: 'Матчи',
      tournaments: 'Турниры',
      lessons: 'Занятия',
      clubs: 'Управление клубом',
      account: 'Мой аккаунт',
    },
  },
} satisfies Translation<typeof english>;
