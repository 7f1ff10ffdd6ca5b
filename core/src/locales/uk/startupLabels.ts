import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/startupLabels.ts';

export default {
  bookingMoves: {
    title: 'Змінити час',
  },
  classes: {
    class: 'Групове заняття',
    spot: 'Місце в групі',
    cancellationReasons: {
      player: 'Запис скасовано.',
      coach: 'Скасовано тренером.',
    },
  },
  desk: {
    kinds: {
      class: 'Групове заняття',
      enrollment: 'Місце в групі',
      lesson: 'Заняття',
      tournament: 'Турнір',
      credit_purchase: 'Поповнення депозиту',
    },
  },
  lessons: {
    cancellationReasons: {
      below_minimum: 'Група не набралася.',
      player: 'Заняття скасував учень.',
      coach: 'Заняття скасував тренер.',
      declined: 'Тренер відхилив запит.',
      club: 'Клуб закрив корт на цей час.',
      account_suspended: 'Акаунт заблоковано до оплати.',
      coach_unavailable: 'Тренер більше не працює в цьому клубі.',
      request_expired: 'На запит не відповіли вчасно.',
    },
    requestExpires: 'Запит чекає на відповідь до {{expiresAt, dateAndTime}}.',
    cancelledByYou: 'Ви скасували це заняття.',
    freeUntilAccepted: 'Доки заняття не підтверджено, скасування безкоштовне.',
  },
  clubPage: {
    events: 'Події',
  },
  clubSettings: {
    application: {
      title: 'Додати свій клуб',
    },
  },
  coaches: {
    title: 'Тренери',
    clubs: 'Клуби',
  },
  matches: {
    courtNotBooked: 'Корт не заброньовано',
    title: 'Матчі',
    team: 'Команда {{number}}',
    guest: 'Гість',
  },
  deletion: {
    done: 'Акаунт видалено',
  },
  products: {
    unitPrice: 'по {{priceTetri, price}}',
  },
  orders: {
    returnToCard: 'Повернеться на вашу картку: {{amountTetri, price}}',
  },
  telegram: {
    downloadHint: 'Якщо файл не зберігся, завантажте його в браузері, а не в Telegram.',
  },
  tournaments: {
    formats: {
      groups_knockout: 'Групи і плей-оф',
      americano: 'Американо',
      mexicano: 'Мексикано',
      king_of_hill: 'Цар гори',
    },
    title: 'Турніри',
    scores: {
      rejected: 'Рахунок не збережено',
      gameRemoved: 'Цю гру скасовано або складено заново.',
    },
    openPage: 'Сторінка турніру',
  },
} satisfies Translation<typeof english>;
