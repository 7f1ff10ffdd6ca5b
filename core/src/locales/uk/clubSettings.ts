import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/clubSettings.ts';

export default {
  errors: {
    club_application_limit_reached: 'Досягнуто ліміту заявок на розгляді ({{limit}}).',
    club_photo_limit_reached: 'Ліміт фотографій: {{limit}}. Спершу видаліть одну.',
    club_court_limit_reached: 'Ліміт кортів: {{limit}}, разом з архівними.',
    club_invitation_limit_reached: 'Ліміт відкритих запрошень: {{limit}}. Спершу відкличте одне.',
    price_table_limit_reached: 'Ліміт запланованих змін цін: {{limit}}.',
    court_name_taken: 'Таку назву має інший корт, можливо архівний.',
    court_sport_locked: 'Не можна змінити вид спорту, доки на корті є майбутні бронювання.',
    last_club_manager: 'Опублікованому клубу потрібен менеджер. Спершу запросіть колегу.',
  },
  messages: {
    clubs: {
      applied: {
        title: 'Нова заявка клубу',
        body: '{{clubName}}, заявник: {{actorName}}',
      },
      readyForApproval: {
        title: 'Клуб готовий до схвалення',
        body: '{{clubName}}: налаштування завершено.',
      },
      approved: {
        title: 'Ваш клуб опубліковано',
        body: 'Гравці тепер бачать клуб {{clubName}}.',
      },
      hidden: {
        title: 'Ваш клуб не опубліковано',
        body: 'Адміністратор приховав клуб {{clubName}} від гравців.',
      },
      invited: {
        title: 'Запрошення керувати клубом',
        body: '{{actorName}} запрошує вас до клубу {{clubName}}.',
      },
      invitationAccepted: {
        title: 'Запрошення прийнято',
        body: '{{actorName}} тепер керує клубом {{clubName}}.',
      },
      managerAssigned: {
        title: 'Тепер ви менеджер клубу',
        body: 'Клуб {{clubName}} додано до вашого профілю.',
      },
      managerRemoved: {
        title: 'Ваш доступ до клубу закрито',
        body: 'Ви більше не керуєте клубом {{clubName}}.',
      },
      lastManagerRemoved: {
        title: 'Клуб не має менеджера',
        body: 'Клуб {{clubName}} приховано. Призначте менеджера, щоб опублікувати його знову.',
      },
    },
  },
} satisfies Translation<typeof english>;
