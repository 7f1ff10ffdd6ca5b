import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/startupLabels.ts';

export default {
  bookingMoves: {
    title: 'Изменить время',
  },
  classes: {
    class: 'Групповое занятие',
    spot: 'Место в группе',
    cancellationReasons: {
      player: 'Запись отменена.',
      coach: 'Отменено тренером.',
    },
  },
  desk: {
    kinds: {
      class: 'Групповое занятие',
      enrollment: 'Место в группе',
      lesson: 'Занятие',
      tournament: 'Турнир',
      credit_purchase: 'Пополнение депозита',
    },
  },
  lessons: {
    cancellationReasons: {
      below_minimum: 'Группа не набралась.',
      player: 'Занятие отменил ученик.',
      coach: 'Занятие отменил тренер.',
      declined: 'Тренер отклонил запрос.',
      club: 'Клуб закрыл корт на это время.',
      account_suspended: 'Аккаунт заблокировали до оплаты.',
      coach_unavailable: 'Тренер больше не работает в этом клубе.',
      request_expired: 'На запрос не ответили вовремя.',
    },
    requestExpires: 'Запрос ждёт ответа до {{expiresAt, dateAndTime}}.',
    cancelledByYou: 'Вы отменили это занятие.',
    freeUntilAccepted: 'Пока занятие не подтверждено, отмена бесплатна.',
  },
  clubPage: {
    events: 'События',
  },
  clubSettings: {
    application: {
      title: 'Добавить свой клуб',
    },
  },
  coaches: {
    title: 'Тренеры',
    clubs: 'Клубы',
  },
  matches: {
    courtNotBooked: 'Корт не забронирован',
    title: 'Матчи',
    team: 'Команда {{number}}',
    guest: 'Гость',
  },
  deletion: {
    done: 'Аккаунт удалён',
  },
  products: {
    unitPrice: 'по {{priceTetri, price}}',
  },
  orders: {
    returnToCard: 'Вернётся на вашу карту: {{amountTetri, price}}',
  },
  telegram: {
    downloadHint: 'Если файл не сохранился, скачайте его в браузере, а не в Telegram.',
  },
  tournaments: {
    formats: {
      groups_knockout: 'Группы и плей-офф',
      americano: 'Американо',
      mexicano: 'Мексикано',
      king_of_hill: 'Царь горы',
    },
    title: 'Турниры',
    scores: {
      rejected: 'Счёт не сохранён',
      gameRemoved: 'Эта игра отменена или составлена заново.',
    },
    openPage: 'Страница турнира',
  },
} satisfies Translation<typeof english>;
