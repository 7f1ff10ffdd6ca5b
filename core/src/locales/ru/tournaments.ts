import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/tournaments.ts';

export default {
  errors: {
    game_not_own: 'Вводить счёт можно только в своих играх.',
    game_scored_by_organiser: 'Организатор уже ввёл этот счёт.',
    round_closed: 'Раунд завершён. Попросите организатора исправить счёт.',
    round_incomplete: 'Сначала введите счёт всех игр раунда.',
    round_not_next: 'Это не следующий по плану раунд.',
    round_too_few_players: 'Для раунда нужно минимум 4 игрока на месте.',
    tournament_cancelled: 'Этот турнир отменён.',
    tournament_capacity_too_low:
      'Уже записалось больше игроков ({{entryCount}}). Сначала удалите лишних.',
    tournament_ended: 'Этот турнир уже закончился.',
    tournament_has_no_scores: 'Ещё нет ни одного счёта. Введите счёт или отмените турнир.',
    tournament_limit_reached:
      'Достигнут лимит ваших предстоящих турниров в этом клубе ({{maxTournaments}}).',
    tournament_not_started: 'Турнир ещё не начался.',
    tournament_players_missing:
      'Для старта нужно от 8 игроков, кратно четырём. Не хватает: {{missingCount}}.',
    tournament_started: 'Турнир уже начался.',
    tournament_waitlist_full: 'Лист ожидания заполнен: лимит {{limit}}.',
    game_drawn: 'В «Царе горы» ничьих не бывает.',
    game_total_mismatch: 'Сумма очков должна быть {{pointsPerGame}}.',
    tournament_needs_more_courts:
      'В «Царе горы» нужен корт на каждую четвёрку: выберите {{courtCount}}.',
    tournament_too_long: 'Турнир длится не больше {{maxMinutes}} мин.',
    tournament_too_many_courts:
      'Не больше одного корта на четвёрку: выберите максимум {{courtCount}}.',
  },
  messages: {
    tournaments: {
      roundStarted: {
        title: 'Раунд {{roundNumber}}: {{courtName}}',
        body: 'Ваша игра начинается. Посмотрите, с кем играете.',
      },
      bye: {
        title: 'Раунд {{roundNumber}}: вы отдыхаете',
        body: 'За это вы получите половину очков игры.',
      },
      promoted: {
        title: 'Вы получили место в турнире',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      removed: {
        title: 'Организатор убрал вас из турнира',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      moved: {
        title: 'Время турнира изменилось',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      cancelled: {
        title: 'Организатор отменил турнир',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      cancelledByClub: {
        title: 'Клуб отменил турнир',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
    },
    reminders: {
      tournament: {
        title: 'Ваш турнир начнётся в {{startsAt, time}}',
        body: '{{clubName}}',
      },
    },
  },
} satisfies Translation<typeof english>;
