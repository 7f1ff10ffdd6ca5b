import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/tournaments.ts';

export default {
  errors: {
    game_not_own: 'Вводити рахунок можна лише у своїх іграх.',
    game_scored_by_organiser: 'Організатор уже ввів цей рахунок.',
    round_closed: 'Раунд завершено. Попросіть організатора виправити рахунок.',
    round_incomplete: 'Спершу введіть рахунок усіх ігор раунду.',
    round_not_next: 'Це не наступний за планом раунд.',
    round_too_few_players: 'Для раунду потрібно щонайменше 4 гравці на місці.',
    tournament_cancelled: 'Цей турнір скасовано.',
    tournament_capacity_too_low:
      'Уже записалося більше гравців ({{entryCount}}). Спершу вилучіть зайвих.',
    tournament_ended: 'Цей турнір уже закінчився.',
    tournament_has_no_scores: 'Ще немає жодного рахунку. Введіть рахунок або скасуйте турнір.',
    tournament_limit_reached:
      'Досягнуто ліміту ваших майбутніх турнірів у цьому клубі ({{maxTournaments}}).',
    tournament_not_started: 'Турнір ще не почався.',
    tournament_players_missing:
      'Для старту потрібно від 8 гравців, кратно чотирьом. Бракує: {{missingCount}}.',
    tournament_started: 'Турнір уже почався.',
    tournament_waitlist_full: 'Список очікування заповнено: ліміт {{limit}}.',
    game_drawn: 'У «Царі гори» нічиїх не буває.',
    game_total_mismatch: 'Сума очок має бути {{pointsPerGame}}.',
    tournament_needs_more_courts:
      'У «Царі гори» потрібен корт на кожну четвірку: виберіть {{courtCount}}.',
    tournament_too_long: 'Турнір триває не більше ніж {{maxMinutes}} хв.',
    tournament_too_many_courts:
      'Не більше одного корту на четвірку: виберіть щонайбільше {{courtCount}}.',
  },
  messages: {
    tournaments: {
      roundStarted: {
        title: 'Раунд {{roundNumber}}: {{courtName}}',
        body: 'Ваша гра починається. Подивіться, з ким граєте.',
      },
      bye: {
        title: 'Раунд {{roundNumber}}: ви відпочиваєте',
        body: 'За це ви отримаєте половину очок гри.',
      },
      promoted: {
        title: 'Ви отримали місце в турнірі',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      removed: {
        title: 'Організатор вилучив вас із турніру',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      moved: {
        title: 'Час турніру змінився',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      cancelled: {
        title: 'Організатор скасував турнір',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      cancelledByClub: {
        title: 'Клуб скасував турнір',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
    },
    reminders: {
      tournament: {
        title: 'Ваш турнір почнеться о {{startsAt, time}}',
        body: '{{clubName}}',
      },
    },
  },
} satisfies Translation<typeof english>;
