import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/moderation.ts';

export default {
  safety: {
    report: 'Поскаржитися',
    reason: 'Що сталося?',
    reasons: {
      profile: 'Образливе ім’я, фото або текст',
      abuse: 'Грубість або переслідування',
      cheating: 'Неправдивий рахунок або рівень',
      spam: 'Спам або шахрайство',
      other: 'Інше',
    },
    chooseReason: 'Виберіть причину',
    comment: 'Подробиці (необов’язково)',
    commentHint: 'Скаргу бачать лише адміністратори.',
    send: 'Надіслати скаргу',
    sent: 'Скаргу надіслано',
    block: 'Заблокувати',
    blockTitle: 'Заблокувати гравця?',
    blockMessage:
      'Гравець не зможе записуватися на ваші матчі, турніри й заняття. Уже зайняті місця залишаться.',
    unblock: 'Розблокувати',
    unblockPlayer: 'Розблокувати: {{name}}',
    blockedPlayers: 'Чорний список',
    noBlocks: 'Ви нікого не блокували',
    noBlocksHint: 'Заблокуйте гравця в його профілі, і він не зможе записатися на ваші ігри.',
  },
  moderation: {
    reports: {
      title: 'Скарги',
      open: 'Відкриті',
      closed: 'Закриті',
      empty: 'Скарг немає',
      emptyHint: 'Скарги надсилають із профілю гравця або тренера.',
      sender: 'Автор: {{name}}',
      close: 'Закрити скаргу',
    },
    users: {
      title: 'Користувачі',
      search: 'Ім’я, телефон або ідентифікатор',
      empty: 'Нікого не знайдено',
      emptyHint: 'Спробуйте частину імені або номера.',
      account: 'Акаунт',
      administrator: 'Адміністратор',
      suspended: 'Доступ закрито',
      joined: 'Реєстрація',
      remove: {
        name: 'Видалити ім’я',
        photo: 'Видалити фото',
        bio: 'Видалити опис тренера',
      },
      removeMessage:
        'Це не можна скасувати. Людина отримає сповіщення й зможе заповнити профіль знову.',
      suspend: 'Закрити доступ',
      suspendMessage: 'Людина більше не зможе ввійти. Її сплачені бронювання й заняття залишаться.',
      removeSuspension: 'Повернути доступ',
      deleteWarning:
        'Видаляйте акаунт лише на прохання власника, переконавшись, що це його номер. Скасувати це не можна.',
    },
    deletions: {
      title: 'Видалені акаунти',
      empty: 'Видалених акаунтів немає',
      emptyHint: 'Щоб видалити акаунт на прохання власника, знайдіть його в розділі «Користувачі».',
      byOwner: 'Видалено власником',
      byAdmin: 'Видалено на прохання власника. Адміністратор: {{name}}',
    },
    log: {
      title: 'Журнал дій',
      empty: 'Дій поки немає',
      serverCommand: 'Команда сервера',
    },
  },
  adminActions: {
    reportClosed: 'Скаргу закрито',
    nameRemoved: 'Ім’я видалено',
    photoRemoved: 'Фото видалено',
    bioRemoved: 'Опис тренера видалено',
    userSuspended: 'Доступ до акаунта закрито',
    suspensionLifted: 'Доступ повернено',
    userDeleted: 'Акаунт видалено на прохання власника',
  },
  effects: {
    seatWithdrawn: 'Місце в матчі звільняється: {{startsAt, dateAndTime}}',
    entryWithdrawn: 'Участь у турнірі скасовується: {{startsAt, dateAndTime}}',
  },
  errors: {
    report_limit_reached: 'Ваших скарг на розгляді: {{limit}}. Дочекайтеся відповіді.',
    administrator_not_suspendable: 'Спершу зніміть роль адміністратора.',
  },
  messages: {
    account: {
      playerReported: {
        title: 'Нова скарга',
        body: 'Скарга на гравця чекає на розгляд.',
      },
      reportClosed: {
        title: 'Вашу скаргу розглянуто',
        body: 'Дякуємо, що повідомили.',
      },
      nameRemoved: {
        title: 'Ваше ім’я видалено',
        body: 'Воно порушувало умови використання. Укажіть інше.',
      },
      photoRemoved: {
        title: 'Ваше фото видалено',
        body: 'Воно порушувало умови використання. Можна додати інше.',
      },
      bioRemoved: {
        title: 'Ваш опис тренера видалено',
        body: 'Він порушував умови використання. Можна написати новий.',
      },
    },
  },
} satisfies Translation<typeof english>;
