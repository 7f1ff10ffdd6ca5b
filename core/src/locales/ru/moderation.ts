import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/moderation.ts';

export default {
  safety: {
    report: 'Пожаловаться',
    reason: 'Что случилось?',
    reasons: {
      profile: 'Оскорбительное имя, фото или текст',
      abuse: 'Грубость или преследование',
      cheating: 'Ложный счёт или уровень',
      spam: 'Спам или мошенничество',
      other: 'Другое',
    },
    chooseReason: 'Выберите причину',
    comment: 'Подробности (необязательно)',
    commentHint: 'Жалобу видят только администраторы.',
    send: 'Отправить жалобу',
    sent: 'Жалоба отправлена',
    block: 'Заблокировать',
    blockTitle: 'Заблокировать игрока?',
    blockMessage:
      'Игрок не сможет записываться на ваши матчи, турниры и занятия. Уже занятые места сохранятся.',
    unblock: 'Разблокировать',
    unblockPlayer: 'Разблокировать: {{name}}',
    blockedPlayers: 'Чёрный список',
    noBlocks: 'Вы никого не блокировали',
    noBlocksHint: 'Заблокируйте игрока в его профиле, и он не сможет записаться на ваши игры.',
  },
  moderation: {
    reports: {
      title: 'Жалобы',
      open: 'Открытые',
      closed: 'Закрытые',
      empty: 'Жалоб нет',
      emptyHint: 'Жалобы отправляют из профиля игрока или тренера.',
      sender: 'Автор: {{name}}',
      close: 'Закрыть жалобу',
    },
    users: {
      title: 'Пользователи',
      search: 'Имя, телефон или идентификатор',
      empty: 'Никого не нашли',
      emptyHint: 'Попробуйте часть имени или номера.',
      account: 'Аккаунт',
      administrator: 'Администратор',
      suspended: 'Доступ закрыт',
      joined: 'Регистрация',
      remove: {
        name: 'Удалить имя',
        photo: 'Удалить фото',
        bio: 'Удалить описание тренера',
      },
      removeMessage:
        'Это нельзя отменить. Человек получит уведомление и сможет заполнить профиль заново.',
      suspend: 'Закрыть доступ',
      suspendMessage: 'Человек больше не сможет войти. Его оплаченные брони и занятия останутся.',
      removeSuspension: 'Вернуть доступ',
      deleteWarning:
        'Удаляйте аккаунт только по просьбе владельца, убедившись, что это его номер. Отменить это нельзя.',
    },
    deletions: {
      title: 'Удалённые аккаунты',
      empty: 'Удалённых аккаунтов нет',
      emptyHint:
        'Чтобы удалить аккаунт по просьбе владельца, найдите его в разделе «Пользователи».',
      byOwner: 'Удалён владельцем',
      byAdmin: 'Удалён по просьбе владельца. Администратор: {{name}}',
    },
    log: {
      title: 'Журнал действий',
      empty: 'Действий пока нет',
      serverCommand: 'Команда сервера',
    },
  },
  adminActions: {
    reportClosed: 'Жалоба закрыта',
    nameRemoved: 'Имя удалено',
    photoRemoved: 'Фото удалено',
    bioRemoved: 'Описание тренера удалено',
    userSuspended: 'Доступ к аккаунту закрыт',
    suspensionLifted: 'Доступ возвращён',
    userDeleted: 'Аккаунт удалён по просьбе владельца',
  },
  effects: {
    seatWithdrawn: 'Место в матче освобождается: {{startsAt, dateAndTime}}',
    entryWithdrawn: 'Участие в турнире отменяется: {{startsAt, dateAndTime}}',
  },
  errors: {
    report_limit_reached: 'Ваших жалоб на рассмотрении: {{limit}}. Дождитесь ответа.',
    administrator_not_suspendable: 'Сначала снимите роль администратора.',
  },
  messages: {
    account: {
      playerReported: {
        title: 'Новая жалоба',
        body: 'Жалоба на игрока ждёт рассмотрения.',
      },
      reportClosed: {
        title: 'Ваша жалоба рассмотрена',
        body: 'Спасибо, что сообщили.',
      },
      nameRemoved: {
        title: 'Ваше имя удалено',
        body: 'Оно нарушало условия использования. Укажите другое.',
      },
      photoRemoved: {
        title: 'Ваше фото удалено',
        body: 'Оно нарушало условия использования. Можно добавить другое.',
      },
      bioRemoved: {
        title: 'Ваше описание тренера удалено',
        body: 'Оно нарушало условия использования. Можно написать новое.',
      },
    },
  },
} satisfies Translation<typeof english>;
