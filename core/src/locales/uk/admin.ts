import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/admin.ts';

export default {
  adminActions: {
    adminGranted: 'Призначено адміністратора',
    adminRevoked: 'Знято адміністратора',
    clubApproved: 'Клуб опубліковано',
    clubHidden: 'Клуб приховано',
    clubEdited: 'Змінено налаштування клубу',
    clubKindChanged: 'Змінено спосіб бронювання в клубі',
    externalClubAdded: 'Додано зовнішній клуб',
    clubManagerAssigned: 'Призначено менеджера клубу',
    clubManagerRemoved: 'Знято менеджера клубу',
    cityActivated: 'Місто ввімкнено',
    cityDeactivated: 'Місто вимкнено',
  },
  errors: {
    phone_has_no_account: 'З цим номером немає активного акаунта. Попросіть людину спершу ввійти.',
    club_setup_incomplete:
      'Налаштування клубу не завершено. Для бронювань тут потрібні також менеджер і ціни.',
    club_has_reservations: 'Клуб має майбутні бронювання. Спершу скасуйте їх.',
    last_active_city: 'Принаймні одне місто має лишитися активним.',
    last_administrator: 'Спершу призначте іншого адміністратора.',
  },
  messages: {
    account: {
      adminGranted: {
        title: 'Тепер ви адміністратор',
        body: 'Розділ «Адміністрування» доступний у профілі.',
      },
    },
  },
} satisfies Translation<typeof english>;
