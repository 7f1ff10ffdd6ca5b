import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/activity.ts';

export default {
  errors: {
    announcement_limit_reached:
      'Клуб может отправить не больше {{limit}} сообщений за 24 часа. Позвоните клиентам или попробуйте позже.',
    announcement_has_no_recipients: 'На это время никто не записан.',
  },
  messages: {
    bookings: {
      announcement: {
        title: 'Сообщение от клуба {{clubName}}',
        body: '{{text}}',
      },
    },
  },
  activity: {
    title: 'События',
    open: 'События, новых: {{itemCount}}',
    markRead: 'Отметить всё прочитанным',
    unread: 'Не прочитано',
    empty: 'Здесь появятся новые, перенесённые и отменённые брони за последние 24 часа.',
    actions: {
      booked: 'Новая бронь',
      imported: 'Импорт из файла',
      moved: 'Изменены корты или время',
      cancelled: 'Отмена',
      cancelledLate: 'Поздняя отмена',
    },
    movedFrom: 'Перенос, было: {{source}}',
    orderCount_one: '{{count}} бронь',
    orderCount_few: '{{count}} брони',
    orderCount_many: '{{count}} броней',
    orderCount_other: '{{count}} брони',
  },
  calls: {
    title_one: 'Позвоните {{count}} клиенту',
    title_few: 'Позвоните {{count}} клиентам',
    title_many: 'Позвоните {{count}} клиентам',
    title_other: 'Позвоните {{count}} клиентам',
    allCalled: 'Всем позвонили',
    called: 'Позвонили',
    topics: {
      moved: 'Игра перенесена на этот корт',
      reduced: 'Остались только эти корты',
      cancelled: 'Игра отменена',
      announcement: 'Сообщение',
    },
    reached: 'Уже знает',
    contact: 'Позвоните игроку: {{name}}',
    onlyOthers: 'Клиент уже знает. Попросите предупредить: {{names}}',
    others: 'Попросите предупредить: {{names}}',
  },
  announcements: {
    title: 'Написать игрокам',
    hint: 'Сообщение получат все, у кого здесь в это время бронь, матч, занятие или турнир.',
    text: 'Сообщение',
    placeholder: 'Парковка сегодня закрыта',
    send_one: 'Отправить {{count}} получателю',
    send_few: 'Отправить {{count}} получателям',
    send_many: 'Отправить {{count}} получателям',
    send_other: 'Отправить {{count}} получателям',
    unreachable:
      'Приложение не сможет оповестить {{unreachableCount}} из {{recipientCount}}. Вы получите список клиентов для обзвона.',
    recent: 'Отправлено за 24 часа: {{sentCount}} из {{limit}}',
    sent: 'Сообщение отправлено',
  },
} satisfies Translation<typeof english>;
