import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/activity.ts';

export default {
  errors: {
    announcement_limit_reached:
      'Клуб може надіслати не більше {{limit}} повідомлень за 24 години. Зателефонуйте клієнтам або спробуйте пізніше.',
    announcement_has_no_recipients: 'На цей час ніхто не записаний.',
  },
  messages: {
    bookings: {
      announcement: {
        title: 'Повідомлення від клубу {{clubName}}',
        body: '{{text}}',
      },
    },
  },
  activity: {
    title: 'Події',
    open: 'Події, нових: {{itemCount}}',
    markRead: 'Позначити все прочитаним',
    unread: 'Не прочитано',
    empty: 'Тут з’являться нові, перенесені та скасовані бронювання за останні 24 години.',
    actions: {
      booked: 'Нове бронювання',
      imported: 'Імпорт із файлу',
      moved: 'Змінено корти або час',
      cancelled: 'Скасування',
      cancelledLate: 'Пізнє скасування',
    },
    movedFrom: 'Перенесено, було: {{source}}',
    orderCount_one: '{{count}} бронювання',
    orderCount_few: '{{count}} бронювання',
    orderCount_many: '{{count}} бронювань',
    orderCount_other: '{{count}} бронювання',
  },
  calls: {
    title_one: 'Зателефонуйте {{count}} клієнту',
    title_few: 'Зателефонуйте {{count}} клієнтам',
    title_many: 'Зателефонуйте {{count}} клієнтам',
    title_other: 'Зателефонуйте {{count}} клієнтам',
    allCalled: 'Усім зателефонували',
    called: 'Зателефонували',
    topics: {
      moved: 'Гру перенесено на цей корт',
      reduced: 'Залишилися лише ці корти',
      cancelled: 'Гру скасовано',
      announcement: 'Повідомлення',
    },
    reached: 'Уже знає',
    contact: 'Зателефонуйте гравцеві: {{name}}',
    onlyOthers: 'Клієнт уже знає. Попросіть попередити: {{names}}',
    others: 'Попросіть попередити: {{names}}',
  },
  announcements: {
    title: 'Написати гравцям',
    hint: 'Повідомлення отримають усі, у кого тут на цей час бронювання, матч, заняття або турнір.',
    text: 'Повідомлення',
    placeholder: 'Паркування сьогодні зачинене',
    send_one: 'Надіслати {{count}} отримувачу',
    send_few: 'Надіслати {{count}} отримувачам',
    send_many: 'Надіслати {{count}} отримувачам',
    send_other: 'Надіслати {{count}} отримувачам',
    unreachable:
      'Застосунок не зможе сповістити {{unreachableCount}} з {{recipientCount}}. Ви отримаєте список клієнтів, яким треба зателефонувати.',
    recent: 'Надіслано за 24 години: {{sentCount}} з {{limit}}',
    sent: 'Повідомлення надіслано',
  },
} satisfies Translation<typeof english>;
