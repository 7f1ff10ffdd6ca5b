import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/customers.ts';

export default {
  errors: {
    banned_from_club: 'ეს კლუბი თქვენს ჯავშნებს არ იღებს. დაუკავშირდით კლუბს.',
    customer_banned:
      'ეს ნომერი კლუბში დაბლოკილია. მენეჯერს მისი განბლოკვა კლიენტის გვერდზე შეუძლია.',
    customer_has_no_phone: 'დაბლოკვისთვის ტელეფონის ნომერია საჭირო. ჯერ ნომერი დაამატეთ.',
    customer_phone_taken: 'ეს ნომერი სხვა კლიენტს აქვს. მენეჯერს მათი გაერთიანება შეუძლია.',
    customer_has_payments:
      'ამ კლიენტს გადახდები აქვს, ამიტომ ნომრის შეცვლა მხოლოდ მენეჯერს შეუძლია.',
    customers_both_linked:
      'ამ ორ კლიენტს აპლიკაციაში სხვადასხვა ანგარიში აქვს, ამიტომ მათ ვერ გააერთიანებთ.',
    order_has_payments:
      'ამ ჯავშანზე გადახდებია, ამიტომ სხვა კლიენტს ვერ გადაეცემა. შეცვალეთ ან გააერთიანეთ კლიენტი.',
  },
  messages: {
    bookings: {
      linkRequested: {
        title: 'ეს თქვენი ჯავშანია?',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
    },
    clubs: {
      wrongNumber: {
        title: 'კლიენტის ნომერი არასწორი იყო',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. ნომრის მფლობელი ამბობს, რომ ეს ჯავშანი მისი არ არის, ამიტომ ნომერი წაიშალა.',
      },
    },
  },
} satisfies Translation<typeof english>;
