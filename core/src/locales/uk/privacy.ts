import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/privacy.ts';

export default {
  privacy: {
    download: 'Завантажити мої дані',
  },
  deletion: {
    title: 'Видалити акаунт',
    intro:
      'Тут можна видалити акаунт Padel Tennis Booking. Він видаляється одразу, і повернути його не можна.',
    effects: {
      erased: {
        title: 'Що стирається',
        body: 'Ім’я, фото, номер телефону, прив’язка Telegram, профіль тренера, сповіщення й тексти, які ви писали як гравець.',
      },
      cancelled: {
        title: 'Що скасовується',
        body: 'Майбутні бронювання й заняття, за звичайними правилами повернення, і все, що ви організовуєте або проводите.',
      },
      kept: {
        title: 'Що залишається',
        body: 'Минулі результати, історія рейтингу й записи про платежі, без вашого імені.',
      },
    },
    signIn: 'Увійти й продовжити',
    contact: 'Не вдається увійти? Напишіть на {{email}}.',
    upcoming: 'Буде скасовано',
    nothingUpcoming: 'Майбутніх бронювань та ігор немає.',
    counts: {
      bookings: 'Бронювання кортів',
      lessons: 'Записи на заняття',
      matchSeats: 'Місця в матчах',
      tournamentEntries: 'Участь у турнірах',
      organisedMatches: 'Організовані матчі',
      organisedTournaments: 'Організовані турніри',
      taughtLessons: 'Заняття учнів, з повним поверненням',
    },
    refund: 'Повернення на картку',
    forfeited:
      'Оплата {{amountTetri, price}} не повертається: термін безкоштовного скасування минув.',
    clubHidden: 'Клуб «{{clubName}}» не має іншого менеджера, його буде приховано від гравців.',
    submit: 'Видалити мій акаунт',
    confirmTitle: 'Видалити ваш акаунт?',
    confirmMessage:
      'Це не можна скасувати. Якщо ввійдете знову, почнете з новим акаунтом і новим рейтингом.',
    confirm: 'Видалити назавжди',
    done: 'Акаунт видалено',
    doneMessage: 'Дякуємо, що грали з нами.',
  },
} satisfies Translation<typeof english>;
