import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/admin.ts';

export default {
  adminActions: {
    adminGranted: 'Назначен администратор',
    adminRevoked: 'Снят администратор',
    clubApproved: 'Клуб опубликован',
    clubHidden: 'Клуб скрыт',
    clubEdited: 'Изменены настройки клуба',
    clubKindChanged: 'Изменён способ бронирования в клубе',
    externalClubAdded: 'Добавлен внешний клуб',
    clubManagerAssigned: 'Назначен менеджер клуба',
    clubManagerRemoved: 'Снят менеджер клуба',
    cityActivated: 'Город включён',
    cityDeactivated: 'Город отключён',
  },
  errors: {
    phone_has_no_account:
      'С этим номером нет активного аккаунта. Попросите человека сначала войти.',
    club_setup_incomplete:
      'Настройка клуба не завершена. Для бронирований здесь нужны также менеджер и цены.',
    club_has_reservations: 'У клуба есть будущие бронирования. Сначала отмените их.',
    last_active_city: 'Хотя бы один город должен остаться активным.',
    last_administrator: 'Сначала назначьте другого администратора.',
  },
  messages: {
    account: {
      adminGranted: {
        title: 'Теперь вы администратор',
        body: 'Раздел «Администрирование» доступен в профиле.',
      },
    },
  },
} satisfies Translation<typeof english>;
