import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/privacy.ts';

export default {
  privacy: {
    download: 'Скачать мои данные',
  },
  deletion: {
    title: 'Удалить аккаунт',
    intro:
      'Здесь можно удалить аккаунт Padel Tennis Booking. Он удаляется сразу, и вернуть его нельзя.',
    effects: {
      erased: {
        title: 'Что стирается',
        body: 'Имя, фото, номер телефона, привязка Telegram, профиль тренера, уведомления и тексты, которые вы писали как игрок.',
      },
      cancelled: {
        title: 'Что отменяется',
        body: 'Предстоящие бронирования и занятия, по обычным правилам возврата, и всё, что вы организуете или ведёте.',
      },
      kept: {
        title: 'Что остаётся',
        body: 'Прошлые результаты, история рейтинга и записи о платежах, без вашего имени.',
      },
    },
    signIn: 'Войти и продолжить',
    contact: 'Не получается войти? Напишите на {{email}}.',
    upcoming: 'Будет отменено',
    nothingUpcoming: 'Предстоящих броней и игр нет.',
    counts: {
      bookings: 'Бронирования кортов',
      lessons: 'Записи на занятия',
      matchSeats: 'Места в матчах',
      tournamentEntries: 'Участие в турнирах',
      organisedMatches: 'Организованные матчи',
      organisedTournaments: 'Организованные турниры',
      taughtLessons: 'Занятия учеников, с полным возвратом',
    },
    refund: 'Возврат на карту',
    forfeited: 'Оплата {{amountTetri, price}} не возвращается: срок бесплатной отмены истёк.',
    openAmounts: {
      title: 'Незавершённые расчёты',
      kinds: {
        debt: 'Осталось оплатить',
        credit: 'Депозит в клубе',
        return: 'Вернут лично',
        payout: 'Остаток к выплате',
        owedByClub: 'Долг клуба',
        owedToClub: 'Долг перед клубом',
        owedByStudents: 'Не оплачено учениками',
        owedToStudents: 'Вернуть ученикам наличными',
      },
      reference: 'Код {{reference}}',
      hint: 'Эти суммы останутся и после удаления аккаунта. Сохраните каждый код: клуб или администратор увидит его вместо имени.',
    },
    clubHidden: 'У клуба «{{clubName}}» нет другого менеджера, он будет скрыт от игроков.',
    submit: 'Удалить мой аккаунт',
    confirmTitle: 'Удалить ваш аккаунт?',
    confirmMessage:
      'Это нельзя отменить. Если войдёте снова, начнёте с новым аккаунтом и новым рейтингом.',
    confirm: 'Удалить навсегда',
    done: 'Аккаунт удалён',
    doneMessage: 'Спасибо, что играли с нами.',
  },
} satisfies Translation<typeof english>;
