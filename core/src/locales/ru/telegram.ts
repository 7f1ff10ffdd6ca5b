import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/telegram.ts';

export default {
  telegram: {
    bot: {
      welcome:
        'Бронируйте корты для падела и тенниса, находите матчи, участвуйте в турнирах и записывайтесь к тренерам. Напоминания будут приходить в этот чат.',
      openApp: 'Открыть приложение',
    },
    open: 'Открыть в Telegram',
    signInTitle: 'Войдите через Telegram',
    signInMessage: 'Для входа достаточно аккаунта Telegram, пароль не нужен.',
    link: 'Привязать Telegram',
    linkHint: 'Откройте приложение в Telegram и подтвердите там этот номер.',
    linked: 'Telegram привязан',
    unlink: 'Отвязать Telegram',
    unlinkTitle: 'Отвязать Telegram?',
    unlinkMessage:
      'Вход в этот аккаунт через Telegram и сообщения бота отключатся. Брони и рейтинг останутся за вашим номером.',
    unlinked: 'Telegram отвязан',
  },
  telegramCard: {
    share: 'Отправить в Telegram',
    join: 'Присоединиться',
    started: 'Начался',
    unconfirmed: 'Ждёт подтверждения',
    updated: 'Обновлено {{updatedAt, dateAndTime}}',
    chooseChatHint:
      'Отправьте этот матч в чат. Друзья запишутся одним нажатием, а карточка будет обновляться сама.',
    chooseChat: 'Выбрать чат',
    openMatchHint: 'Чтобы занять место, откройте матч в приложении.',
    joined: 'Вы в игре! {{clubName}}, {{startsAt, dateAndTime}}',
  },
  errors: {
    invalid_init_data: 'Telegram не подтвердил вход. Закройте приложение и откройте его снова.',
    invalid_telegram_contact: 'Telegram не подтвердил этот номер.',
    phone_already_verified: 'В вашем аккаунте уже есть номер телефона.',
    phone_account_suspended: 'Аккаунт с этим номером заблокирован.',
    phone_has_other_telegram:
      'Этот номер привязан к другому аккаунту Telegram. Сначала войдите по номеру вне Telegram и отвяжите его в настройках.',
    telegram_is_only_sign_in: 'Войти можно только через Telegram, поэтому отвязать его нельзя.',
  },
  phoneVerification: {
    title: 'Подтвердите номер',
    reason: 'Чтобы бронировать и играть, нужен номер телефона',
    message:
      'Другие игроки его не видят. Если у вас уже есть аккаунт, по номеру он откроется и здесь.',
    share: 'Поделиться номером',
    notShared: 'Номер не передан.',
    useCode: 'Подтвердить кодом',
    codeIntro: 'Мы отправим код на этот номер.',
    linkNotice: 'После ввода кода этот аккаунт Telegram сможет входить в аккаунт с этим номером.',
  },
  notificationPermission: {
    missing: 'Уведомления выключены',
    allow: 'Разрешить уведомления',
  },
} satisfies Translation<typeof english>;
