import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/shares.ts';

export default {
  shares: {
    title: 'წილები',
    unpaid: 'გადაუხდელია {{amountTetri, price}}',
    paidMeDirectly: 'პირადად გადამიხადა',
    paidDirectly: 'გადახდილია დამჯავშნელთან',
    ownFreeSeat: 'თუ არავინ შემოვა, თქვენ იხდით',
    freeSeat: 'თუ არავინ შემოვა, დამჯავშნელი იხდის',
    retained: 'გვიან გავიდა. დაბრუნდება, როცა ახალი მოთამაშე გადაიხდის',
    returned: 'წილი დაბრუნდა',
    payHint: 'გადახდა კლუბშიც შეგიძლიათ.',
    payBookerHint: 'თუ კლუბში არ გადაგიხდიათ, თქვენი წილი კორტის დამჯავშნელს გადაუხადეთ.',
    prepaidHint:
      'კორტი გადახდილი გაქვთ. რასაც სხვები კლუბს გადაუხდიან, თამაშის შემდეგ დაგიბრუნდებათ.',
    leaveUntil: 'წილის დაბრუნებით გასვლის ბოლო ვადაა {{deadline, dateAndTime}}.',
    leaveLate:
      'თუ გახვალთ, გადახდილი წილი მხოლოდ მაშინ დაგიბრუნდებათ, როცა ახალი მოთამაშე თავისას გადაიხდის.',
    reminderLine: 'თქვენი წილი გადაუხდელია: {{amountTetri, price}}',
    changeLine: 'წილი ახლა არის {{amountTetri, price}}.',
    moveLine:
      'წილი ახლა არის {{amountTetri, price}}. წილის დაბრუნებით გასვლა შეგიძლიათ 24 საათში, დაწყებამდე.',
    desk: {
      title: 'გადამხდელები',
      dueShare: 'გადასახდელია წილი',
      dueRest: 'გადასახდელია ჯავშნის დანარჩენი',
      dueFromBooker: 'შედის დამჯავშნელის თანხაში',
      covered: 'დაფარა დამჯავშნელმა',
      toReturn: '{{amountTetri, price}} დასაბრუნებელი სხვა მოთამაშეებისთვის',
      choosePayers: 'აირჩიეთ, ვინ იხდის',
    },
  },
  effects: {
    shareReturned: 'ბრუნდება მოთამაშის წილი: {{name}}, {{amountTetri, price}}',
    guestShareReturned: 'კლუბი სტუმრის წილს პირადად დააბრუნებს: {{amountTetri, price}}',
    ownShareReturned: 'წილი ბრუნდება. $t(orders.pendingReturn.{{route}}): {{amountTetri, price}}',
    shareRetained:
      'უფასო გაუქმების ვადა ამოიწურა. წილი ({{amountTetri, price}}) მხოლოდ მაშინ დაბრუნდება, როცა ახალი მოთამაშე თავისას გადაიხდის',
  },
  errors: {
    share_not_payable: 'კლუბი ამ წილს ვეღარ მიიღებს. ის კორტის დამჯავშნელს უნდა გადაუხადონ.',
    share_already_paid: 'ეს წილი უკვე გადახდილია, ამიტომ არაფერი ჩაწერილა.',
  },
  messages: {
    matches: {
      sharePaid: {
        title: 'წილი გადახდილია: {{actorName}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      shareChanged: {
        title: 'კლუბმა კორტის ფასი შეცვალა',
        body: '{{clubName}}, {{startsAt, dateAndTime}}\nწილი ახლა არის {{amountTetri, price}}.',
      },
      shareMarkedPaid: {
        title: 'თქვენი წილი გადახდილად მოინიშნა',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      shareMarkedUnpaid: {
        title: 'თქვენი წილი გადახდილად აღარ ითვლება',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      shareReturned: {
        title: 'წილიდან თანხა გიბრუნდებათ',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
    },
  },
} satisfies Translation<typeof english>;
