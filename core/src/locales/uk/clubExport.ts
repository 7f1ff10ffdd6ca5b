import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/clubExport.ts';

export default {
  clubExport: {
    title: 'Експорт',
    download: 'Завантажити XLSX',
    table: 'Що експортувати',
    tables: {
      booking: 'Бронювання',
      payment: 'Платежі',
      customer: 'Клієнти',
      statement: 'Виписка',
    },
    hints: {
      booking: 'Кожне бронювання та суми, сплачені кожним способом.',
      payment: 'Кожна оплата й повернення: спосіб і хто прийняв.',
      customer: 'Увесь список із візитами, боргами, депозитами й нотатками.',
      statement: 'Оплати карткою в застосунку, повернення та виплати.',
    },
    statuses: {
      confirmed: 'Підтверджено',
      cancelled: 'Скасовано',
      noShow: 'Неявка',
    },
    entryKinds: {
      payment: 'Оплата',
      return: 'Повернення',
      reversal: 'Скасування запису',
      settlement: 'Розрахунок із тренером',
    },
    columns: {
      includedProducts: 'У тому числі товари',
      notCharged: 'Скасовано або списано',
      due: 'До сплати',
      discount: 'Знижка, %',
      payer: 'Платник',
      actor: 'Хто прийняв',
    },
  },
} satisfies Translation<typeof english>;
