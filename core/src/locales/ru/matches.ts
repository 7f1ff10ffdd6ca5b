import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/matches.ts';

export default {
  errors: {
    opponent_answer_required: 'Подтвердить или оспорить этот счёт может только другая команда.',
    match_started: 'Этот матч уже начался.',
    match_cancelled: 'Этот матч отменён.',
    match_not_played: 'Счёт можно внести после начала матча.',
    match_overlap: 'У вас уже есть матч в это время.',
    match_has_court: 'У этого матча уже есть корт.',
    booking_has_match: 'На это бронирование уже создан матч.',
    booking_unusable_for_match: 'Выберите подтверждённое бронирование, не занятое турниром.',
    seat_taken: 'Это место только что заняли.',
    match_guests_not_allowed:
      'Гости играют только в товарищеских матчах, где не нужен подтверждённый уровень.',
    result_not_reported: 'Счёт ещё никто не внёс.',
    result_already_reported: 'Другой игрок уже внёс счёт.',
    result_changed: 'Счёт только что исправили. Проверьте его ещё раз.',
    result_confirmed: 'Этот результат уже подтверждён.',
    result_disputed: 'Этот счёт оспорен. Решение примет администратор.',
    dispute_not_open: 'По этому матчу нет открытого спора.',
    match_start_out_of_range: 'Выберите время в ближайшие {{horizonDays}} дней.',
    match_sport_unavailable: 'Здесь нет корта для этого вида спорта.',
    finished_set_required: 'Хотя бы один сет должен быть доигран.',
    set_after_match_won: 'После победы 2–0 сет не играется. Удалите третий сет.',
    invalid_set: 'Сет {{setNumber}} не может закончиться с таким счётом.',
    invalid_unfinished_set: 'Сет {{setNumber}}: укажите промежуточный счёт.',
  },
  messages: {
    matches: {
      seatTaken: {
        title: 'В вашем матче новый игрок: {{actorName}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      guestSeated: {
        title: 'К вашему матчу присоединился гость',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      full: {
        title: 'Ваш матч собран',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Все четыре места заняты.',
      },
      seatFreed: {
        title: 'В вашем матче освободилось место',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Пригласите ещё игрока.',
      },
      removed: {
        title: 'Организатор убрал вас из матча',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      courtBooked: {
        title: 'Для вашего матча забронирован корт',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      moved: {
        title: 'У вашего матча новое время или корт',
        body: 'Теперь: {{clubName}}, {{startsAt, dateAndTime}}',
      },
      movedWithConflict: {
        title: 'Матч перенесён, ваше место освобождено',
        body: 'Теперь: {{clubName}}, {{startsAt, dateAndTime}}. В это время у вас другой матч.',
      },
      cancelled: {
        title: 'Ваш матч отменён',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      notFilled: {
        title: 'Матч не собрался и отменён',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Если корт был забронирован, бронь сохраняется.',
      },
      scoreToConfirm: {
        title: 'Подтвердите счёт',
        body: '{{actorName}} указывает счёт своей команды: {{score}}. Если не оспорить, он будет засчитан через 48 часов.',
      },
      resultConfirmed: {
        title: 'Результат подтверждён: {{score}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      resultDisputed: {
        title: '{{actorName}} оспаривает счёт',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Решение примет администратор.',
      },
      resultVoided: {
        title: 'Администратор аннулировал результат',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Рейтинг не меняется.',
      },
    },
    reminders: {
      match: {
        title: 'Ваш матч начнётся в {{startsAt, time}}',
        body: '{{clubName}}',
      },
    },
  },
  adminActions: {
    resultUpheld: 'Оспоренный результат оставлен в силе',
    resultCorrected: 'Оспоренный результат исправлен',
    resultVoided: 'Оспоренный результат аннулирован',
  },
} satisfies Translation<typeof english>;
