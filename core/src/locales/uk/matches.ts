import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/matches.ts';

export default {
  errors: {
    opponent_answer_required: 'Підтвердити чи оскаржити цей рахунок може лише інша команда.',
    match_started: 'Цей матч уже почався.',
    match_cancelled: 'Цей матч скасовано.',
    match_not_played: 'Рахунок можна внести після початку матчу.',
    match_overlap: 'У вас уже є матч у цей час.',
    match_has_court: 'Цей матч уже має корт.',
    booking_has_match: 'На це бронювання вже створено матч.',
    booking_unusable_for_match: 'Оберіть підтверджене бронювання, не зайняте турніром.',
    seat_taken: 'Це місце щойно зайняли.',
    match_guests_not_allowed:
      'Гості грають лише в товариських матчах, де не потрібен підтверджений рівень.',
    result_not_reported: 'Рахунок ще ніхто не вніс.',
    result_already_reported: 'Інший гравець уже вніс рахунок.',
    result_changed: 'Рахунок щойно виправили. Перевірте його ще раз.',
    result_confirmed: 'Цей результат уже підтверджено.',
    result_disputed: 'Цей рахунок оскаржено. Рішення ухвалить адміністратор.',
    dispute_not_open: 'Щодо цього матчу немає відкритої суперечки.',
    match_start_out_of_range: 'Оберіть час у найближчі {{horizonDays}} днів.',
    match_sport_unavailable: 'Тут немає корту для цього виду спорту.',
    finished_set_required: 'Принаймні один сет має бути дограний.',
    set_after_match_won: 'Після перемоги 2–0 сет не грають. Видаліть третій сет.',
    invalid_set: 'Сет {{setNumber}} не може закінчитися з таким рахунком.',
    invalid_unfinished_set: 'Сет {{setNumber}}: вкажіть проміжний рахунок.',
  },
  messages: {
    matches: {
      seatTaken: {
        title: 'У вашому матчі новий гравець: {{actorName}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      guestSeated: {
        title: 'До вашого матчу приєднався гість',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      full: {
        title: 'Ваш матч зібрано',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Усі чотири місця зайнято.',
      },
      seatFreed: {
        title: 'У вашому матчі звільнилося місце',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Запросіть іще гравця.',
      },
      removed: {
        title: 'Організатор вилучив вас із матчу',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      courtBooked: {
        title: 'Для вашого матчу заброньовано корт',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      moved: {
        title: 'Ваш матч має новий час або корт',
        body: 'Тепер: {{clubName}}, {{startsAt, dateAndTime}}',
      },
      movedWithConflict: {
        title: 'Матч перенесено, ваше місце звільнено',
        body: 'Тепер: {{clubName}}, {{startsAt, dateAndTime}}. У цей час у вас інший матч.',
      },
      cancelled: {
        title: 'Ваш матч скасовано',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      notFilled: {
        title: 'Матч не зібрався, його скасовано',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Якщо корт було заброньовано, бронювання зберігається.',
      },
      scoreToConfirm: {
        title: 'Підтвердьте рахунок',
        body: '{{actorName}} вказує рахунок своєї команди: {{score}}. Якщо не оскаржити, його буде зараховано через 48 годин.',
      },
      resultConfirmed: {
        title: 'Результат підтверджено: {{score}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      resultDisputed: {
        title: '{{actorName}} оскаржує рахунок',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Рішення ухвалить адміністратор.',
      },
      resultVoided: {
        title: 'Адміністратор анулював результат',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Рейтинг не змінюється.',
      },
    },
    reminders: {
      match: {
        title: 'Ваш матч почнеться о {{startsAt, time}}',
        body: '{{clubName}}',
      },
    },
  },
  adminActions: {
    resultUpheld: 'Оскаржений результат залишено в силі',
    resultCorrected: 'Оскаржений результат виправлено',
    resultVoided: 'Оскаржений результат анульовано',
  },
} satisfies Translation<typeof english>;
