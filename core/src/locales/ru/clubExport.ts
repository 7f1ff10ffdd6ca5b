import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/clubExport.ts';

export default {
  clubExport: {
    title: 'Экспорт',
    download: 'Скачать XLSX',
    table: 'Что выгрузить',
    tables: {
      booking: 'Бронирования',
      payment: 'Платежи',
      customer: 'Клиенты',
      statement: 'Выписка',
    },
    hints: {
      booking: 'Каждое бронирование и суммы, оплаченные каждым способом.',
      payment: 'Каждая оплата и возврат: способ и кто принял.',
      customer: 'Весь список с визитами, долгами, депозитами и заметками.',
      statement: 'Оплаты картой в приложении, возвраты и выплаты.',
    },
    statuses: {
      confirmed: 'Подтверждено',
      cancelled: 'Отменено',
      noShow: 'Неявка',
    },
    entryKinds: {
      payment: 'Оплата',
      return: 'Возврат',
      reversal: 'Отмена записи',
      settlement: 'Расчёт с тренером',
    },
    columns: {
      includedProducts: 'В том числе товары',
      notCharged: 'Отменено или списано',
      due: 'К оплате',
      discount: 'Скидка, %',
      payer: 'Плательщик',
      actor: 'Кто принял',
    },
  },
} satisfies Translation<typeof english>;
