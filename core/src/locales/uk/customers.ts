import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/customers.ts';

export default {
  errors: {
    banned_from_club: 'Клуб не приймає ваші бронювання. Зв’яжіться з клубом.',
    customer_banned:
      'Цей номер у чорному списку клубу. Менеджер може прибрати його звідти на сторінці клієнта.',
    customer_has_no_phone: 'Для чорного списку потрібен номер телефону. Спершу додайте його.',
    customer_phone_taken: 'Цей номер має інший клієнт. Менеджер може їх об’єднати.',
    customer_has_payments: 'Цей клієнт має платежі, тому номер може змінити лише менеджер.',
    customers_both_linked:
      'Ці клієнти мають різні акаунти в застосунку, тому їх не можна об’єднати.',
    order_has_payments:
      'За цим бронюванням є платежі, тому його не можна передати іншому клієнту. Змініть або об’єднайте клієнта.',
    nothing_to_write_off:
      'Боргів перед клубом тут немає. Свою частку за заняття може списати лише тренер.',
  },
  effects: {
    debtsWrittenOff:
      'Списує {{amountTetri, price}}. Бронювань: {{orderCount}}, клієнтів: {{customerCount}}',
    coachDebtWrittenOff: 'Списує {{amountTetri, price}}',
    coachDebtKept: 'Борг тренерам залишається: {{amountTetri, price}}',
  },
  messages: {
    bookings: {
      debtWrittenOff: {
        title: 'Сплачувати {{amountTetri, price}} не потрібно',
        body: 'Клуб «{{clubName}}» списав цей борг за ігри по {{startsAt, date}}.',
      },
      coachDebtWrittenOff: {
        title: 'Тренер списав ваш борг {{amountTetri, price}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      writeOffReversed: {
        title: 'Знову до сплати: {{amountTetri, price}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      linkRequested: {
        title: 'Це ваше бронювання?',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
    },
    clubs: {
      wrongNumber: {
        title: 'Номер клієнта виявився неправильним',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Власник номера відповів, що це не його бронювання, тому номер видалено.',
      },
    },
  },
  debts: {
    collect: 'Прийняти',
    collectAmount: 'Погасити борг {{amountTetri, price}}',
    dates: 'Не позначено повну оплату за {{dates}}',
    writeOff: 'Списати',
    writtenOff: 'Списано',
    writeOffTitle: 'Списати борг: {{name}}',
    writeOffHint:
      'Клуб більше не чекає на ці гроші, і у виручку вони не потраплять. Списання можна скасувати в кожному бронюванні.',
    writeOffCoachPart: 'Списати свою частку',
    coachWriteOffHint:
      'Учень більше не винен цю суму. Списання можна скасувати. Борг за корт може списати лише клуб.',
    writeOffOld: 'Списати старі борги',
    beforeDate: 'Ігри до',
    reverseWriteOff: 'Скасувати списання',
  },
  customers: {
    title: 'Клієнти',
    search: 'Знайти клієнта',
    searchPlaceholder: 'Ім’я або телефон',
    filters: {
      all: 'Усі',
      owing: 'Боржники',
      owed: 'До повернення',
      withCredit: 'З депозитом',
      absent: 'Не були {{dayCount}} днів',
      overpaid: 'До повернення',
      cancelledLate: 'Пізні скасування',
      banned: 'Чорний список',
    },
    empty: {
      cancelledLate: {
        title: 'Пізніх скасувань немає',
        hint: 'Тут з’являться пізні скасування за останні 30 днів і плата за них.',
      },
      all: {
        title: 'Клієнтів поки немає',
        hint: 'Додайте бронювання в календарі, і клієнт з’явиться тут.',
      },
      search: {
        title: 'Клієнтів не знайдено',
        hint: 'Спробуйте частину імені або останні цифри номера.',
      },
      withCredit: {
        title: 'Ніхто не має депозиту',
        hint: 'Поповнити депозит можна на сторінці клієнта.',
      },
      absent: {
        title: 'Усі нещодавно приходили',
        hint: 'Тут з’являться клієнти, які перестали приходити.',
      },
      owing: {
        title: 'Боргів немає',
        hint: 'Тут з’являться несплачені минулі ігри та плата за скасування.',
      },
      owed: {
        title: 'Повертати нічого',
        hint: 'Сплачена гра, яку скасували або скоротили, залишається тут до повернення коштів.',
      },
      banned: {
        title: 'Чорний список порожній',
        hint: 'Щоб додати клієнта, відкрийте його сторінку.',
      },
    },
    open: 'Сторінка клієнта',
    openInCalendar: 'Відкрити в календарі',
    suggestions: 'Знайдені клієнти',
    phoneOwner: 'Це номер клієнта «{{name}}»',
    existing: 'Клієнт із вашої бази',
    deleted: 'Видалений клієнт {{reference}}',
    deletedHint: 'Клієнт видалив акаунт. Для решти розрахунків йому показали цей самий код.',
    noPhone: 'Немає телефону',
    linked: 'Пов’язаний із застосунком',
    unlinked: 'Не пов’язаний із застосунком',
    unlinkWarning:
      'Інший номер відв’яже клієнта від його акаунта в застосунку. Він більше не бачитиме бронювань, які ви для нього робите, і не отримуватиме сповіщень про них.',
    lastVisit: 'Останній візит',
    coachStudents: 'Заняття, які внесли тренери',
    book: 'Забронювати',
    newCustomer: 'Новий клієнт',
    money: 'Розрахунки',
    charged: 'Нараховано',
    paid: 'Сплачено',
    visits: 'Візити',
    visitCount_one: '{{count}} візит',
    visitCount_few: '{{count}} візити',
    visitCount_many: '{{count}} візитів',
    visitCount_other: '{{count}} візиту',
    noShows: 'Неявки',
    noShowCount_one: '{{count}} неявка',
    noShowCount_few: '{{count}} неявки',
    noShowCount_many: '{{count}} неявок',
    noShowCount_other: '{{count}} неявки',
    owes: 'Борг {{amountTetri, price}}',
    comingOrders: 'Майбутні бронювання',
    pastOrders: 'Минулі бронювання',
    orderDate: 'За {{date}}',
    noOrders: 'Бронювань поки немає.',
    trusted: 'Надійний',
    trustedHint: 'Ліміти несплачених бронювань і турнірів не діють.',
    banned: 'У чорному списку',
    ban: 'До чорного списку',
    unban: 'Прибрати з чорного списку',
    banMessage:
      'Із цим номером не можна буде бронювати, займатися й долучатися до ігор у вашому клубі. Поточні бронювання збережуться.',
    unlistedBans:
      'Номер залишається в чорному списку, навіть якщо клієнт видалив акаунт або змінив номер. Щоб прибрати його, додайте клієнта з цим номером.',
    banWarning: 'У чорному списку залишиться старий номер, новий туди не потрапить.',
    merge: {
      title: 'Об’єднати з дублем',
      search: 'Знайти дубль',
      question: 'Об’єднати цих двох клієнтів?',
      kept: 'Якого клієнта залишити',
      outcome:
        'Залишиться «{{name}}» із бронюваннями, платежами й нотатками обох. Дубль «{{duplicateName}}» буде видалено.',
      keptPhone: 'Залишиться номер {{phone}}.',
      removedPhone: 'Номер {{phone}} буде видалено.',
      trusted: 'Клієнт залишиться надійним.',
      banned: 'Клієнт залишиться в чорному списку.',
      discount: 'Залишиться більша знижка: {{percent}}%.',
      credit: 'На депозиті буде {{creditTetri, price}}.',
      irreversible: 'Ця дія незворотна.',
      confirm: 'Об’єднати',
    },
    add: 'Додати клієнта',
    customer: 'Клієнт',
    balance: 'Баланс',
  },
} satisfies Translation<typeof english>;
