import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/clubSettings.ts';

export default {
  errors: {
    club_application_limit_reached: 'Достигнут лимит заявок на рассмотрении ({{limit}}).',
    club_photo_limit_reached: 'Лимит фотографий: {{limit}}. Сначала удалите одну.',
    club_court_limit_reached: 'Лимит кортов: {{limit}}, включая архивные.',
    club_invitation_limit_reached: 'Лимит открытых приглашений: {{limit}}. Сначала отзовите одно.',
    price_table_limit_reached: 'Лимит запланированных изменений цен: {{limit}}.',
    court_name_taken: 'Так называется другой корт, возможно архивный.',
    court_sport_locked: 'Нельзя сменить вид спорта, пока на корте есть будущие бронирования.',
    last_club_manager: 'Опубликованному клубу нужен менеджер. Сначала пригласите коллегу.',
  },
  messages: {
    clubs: {
      applied: {
        title: 'Новая заявка клуба',
        body: '{{clubName}}, заявитель: {{actorName}}',
      },
      readyForApproval: {
        title: 'Клуб готов к одобрению',
        body: '{{clubName}}: настройка завершена.',
      },
      approved: {
        title: 'Ваш клуб опубликован',
        body: 'Игроки теперь видят клуб {{clubName}}.',
      },
      hidden: {
        title: 'Ваш клуб не опубликован',
        body: 'Администратор скрыл клуб {{clubName}} от игроков.',
      },
      invited: {
        title: 'Приглашение управлять клубом',
        body: '{{actorName}} приглашает вас в клуб {{clubName}}.',
      },
      invitationAccepted: {
        title: 'Приглашение принято',
        body: '{{actorName}} теперь управляет клубом {{clubName}}.',
      },
      managerAssigned: {
        title: 'Теперь вы менеджер клуба',
        body: 'Клуб {{clubName}} добавлен в ваш профиль.',
      },
      managerRemoved: {
        title: 'Ваш доступ к клубу закрыт',
        body: 'Вы больше не управляете клубом {{clubName}}.',
      },
      lastManagerRemoved: {
        title: 'У клуба нет менеджера',
        body: 'Клуб {{clubName}} скрыт. Назначьте менеджера, чтобы опубликовать его снова.',
      },
    },
  },
} satisfies Translation<typeof english>;
