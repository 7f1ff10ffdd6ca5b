import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/telegram.ts';

export default {
  telegram: {
    bot: {
      welcome:
        'Бронюйте корти для паделу й тенісу, знаходьте матчі, беріть участь у турнірах і записуйтеся до тренерів. Нагадування надходитимуть у цей чат.',
      openApp: 'Відкрити застосунок',
    },
    open: 'Відкрити в Telegram',
    signInTitle: 'Увійдіть через Telegram',
    signInMessage: 'Для входу достатньо акаунта Telegram, пароль не потрібен.',
    link: 'Прив’язати Telegram',
    linkHint: 'Відкрийте застосунок у Telegram і підтвердьте там цей номер.',
    linked: 'Telegram прив’язано',
    unlink: 'Відв’язати Telegram',
    unlinkTitle: 'Відв’язати Telegram?',
    unlinkMessage:
      'Вхід у цей акаунт через Telegram і повідомлення бота вимкнуться. Бронювання й рейтинг залишаться за вашим номером.',
    unlinked: 'Telegram відв’язано',
  },
  telegramCard: {
    share: 'Надіслати в Telegram',
    join: 'Приєднатися',
    started: 'Почався',
    unconfirmed: 'Чекає на підтвердження',
    updated: 'Оновлено {{updatedAt, dateAndTime}}',
    chooseChatHint:
      'Надішліть цей матч у чат. Друзі запишуться одним дотиком, а картка оновлюватиметься сама.',
    chooseChat: 'Вибрати чат',
    openMatchHint: 'Щоб зайняти місце, відкрийте матч у застосунку.',
    joined: 'Ви у грі! {{clubName}}, {{startsAt, dateAndTime}}',
  },
  errors: {
    invalid_init_data: 'Telegram не підтвердив вхід. Закрийте застосунок і відкрийте його знову.',
    invalid_telegram_contact: 'Telegram не підтвердив цей номер.',
    phone_already_verified: 'У вашому акаунті вже є номер телефону.',
    phone_account_suspended: 'Акаунт із цим номером заблоковано.',
    phone_has_other_telegram:
      'Цей номер прив’язано до іншого акаунта Telegram. Спершу увійдіть за номером поза Telegram і відв’яжіть його в налаштуваннях.',
    telegram_is_only_sign_in: 'Увійти можна лише через Telegram, тому відв’язати його не можна.',
  },
  phoneVerification: {
    title: 'Підтвердьте номер',
    reason: 'Щоб бронювати й грати, потрібен номер телефону',
    message:
      'Інші гравці його не бачать. Якщо у вас уже є акаунт, за номером він відкриється й тут.',
    share: 'Поділитися номером',
    notShared: 'Номер не передано.',
    useCode: 'Підтвердити кодом',
    codeIntro: 'Ми надішлемо код на цей номер.',
    linkNotice: 'Після введення коду цей акаунт Telegram зможе входити в акаунт із цим номером.',
  },
  notificationPermission: {
    missing: 'Сповіщення вимкнено',
    allow: 'Дозволити сповіщення',
  },
} satisfies Translation<typeof english>;
