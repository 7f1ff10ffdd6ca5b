import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/limits.ts';

export default {
  limits: {
    payByCard: 'Оплатить картой',
    myMatches: 'Мои матчи',
    myTournaments: 'Мои турниры',
  },
  cities: {
    home: 'Мой город',
    homeHint: 'Здесь считается ваше место в рейтинге. Просмотр другого города его не меняет.',
    inactive: 'Ваш город больше недоступен',
    inactiveHint: 'Пока показываем: {{cityName}}.',
    choose: 'Выбрать город',
  },
  auth: {
    sentToTelegram: 'SMS отправить не удалось, поэтому код придёт в Telegram.',
    codeUnconfirmed: 'Если на {{phone}} пришёл код, введите его. Он действует 5 минут.',
    haveCode: 'У меня есть код',
  },
  messages: {
    clubs: {
      tournamentBooked: {
        title: 'Корты забронированы под турнир: {{clubName}}',
        body: '{{startsAt, dateAndTime}}. Кортов: {{courtCount}}. Организатор: {{actorName}}.',
      },
    },
  },
  errors: {
    unpaid_hours_limit_reached:
      'Во всех клубах вместе можно иметь до {{limit}} ч неоплаченных броней и занятий. Оплатите эту бронь картой либо оплатите или отмените другую.',
    entered_lesson_limit_reached:
      'Внесённые вами предстоящие занятия могут занимать до {{limit}} ч на кортах. Отмените занятие или попросите клуб сделать вас надёжным клиентом.',
    checkout_limit_reached:
      'Достигнут лимит оплат картой за час ({{limit}}). Повторите через {{waitMinutes}} мин.',
    court_tournament_limit_reached:
      'Достигнут лимит предстоящих турниров с забронированными кортами ({{limit}}). Отмените один, дождитесь его начала или попросите клуб сделать вас надёжным клиентом.',
    organised_tournament_limit_reached:
      'Достигнут лимит предстоящих турниров, которые вы организуете ({{limit}}). Отмените один или дождитесь его начала.',
    entry_limit_reached:
      'Достигнут лимит записей на предстоящие турниры ({{limit}}). Сначала выйдите из одного.',
    match_limit_reached:
      'Достигнут лимит предстоящих матчей, которые вы организуете ({{limit}}). Отмените один или дождитесь его начала.',
    seat_limit_reached:
      'Достигнут лимит мест в предстоящих матчах ({{limit}}). Сначала выйдите из одного.',
    competitive_limit_reached:
      'Достигнут лимит рейтинговых матчей на эту дату ({{limit}}). Выберите другую дату или товарищеский матч.',
    score_edit_limit_reached: 'Достигнут лимит ваших изменений этого счёта ({{limit}}).',
    substitution_limit_reached: 'В этом турнире достигнут лимит замен ({{limit}}).',
    pending_club_limit_reached:
      'До одобрения клуб может хранить до {{limit}} броней, клиентов и блокировок.',
    daily_limit_reached:
      'Достигнут суточный лимит для этого действия ({{limit}}). Повторите завтра.',
    own_dispute: 'Это ваш матч, поэтому решение примет другой администратор.',
  },
} satisfies Translation<typeof english>;
