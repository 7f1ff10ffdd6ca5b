import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/activity.ts';

export default {
  errors: {
    announcement_limit_reached:
      'კლუბს 24 საათში {{limit}} შეტყობინების გაგზავნა შეუძლია. დაურეკეთ კლიენტებს ან სცადეთ მოგვიანებით.',
    announcement_has_no_recipients: 'ამ დროისთვის ჯავშანი არავის აქვს.',
  },
  messages: {
    bookings: {
      announcement: {
        title: 'შეტყობინება კლუბისგან: {{clubName}}',
        body: '{{text}}',
      },
    },
  },
  activity: {
    title: 'აქტივობა',
    open: 'აქტივობა, ახალი: {{itemCount}}',
    markRead: 'ყველას წაკითხულად მონიშვნა',
    unread: 'წაუკითხავი',
    empty: 'აქ გამოჩნდება ბოლო 24 საათის ახალი, გადატანილი და გაუქმებული ჯავშნები.',
    actions: {
      booked: 'ახალი ჯავშანი',
      imported: 'იმპორტი ფაილიდან',
      moved: 'შეიცვალა კორტები ან დრო',
      cancelled: 'გაუქმდა',
      cancelledLate: 'გვიანი გაუქმება',
    },
    movedFrom: 'გადატანილია, იყო: {{source}}',
    orderCount_one: '{{count}} ჯავშანი',
    orderCount_other: '{{count}} ჯავშანი',
  },
  calls: {
    title_one: 'დაურეკეთ {{count}} კლიენტს',
    title_other: 'დაურეკეთ {{count}} კლიენტს',
    allCalled: 'ყველასთან დარეკილია',
    called: 'დარეკილია',
    topics: {
      moved: 'გადატანილია ამ კორტზე',
      reduced: 'დარჩა მხოლოდ ეს კორტები',
      cancelled: 'თამაში გაუქმდა',
      announcement: 'შეტყობინება',
    },
    reached: 'უკვე იცის',
    contact: 'დაურეკეთ მოთამაშეს: {{name}}',
    onlyOthers: 'თავად უკვე იცის. სთხოვეთ, გააგებინოს: {{names}}',
    others: 'სთხოვეთ, გააგებინოს: {{names}}',
  },
  announcements: {
    title: 'შეტყობინების გაგზავნა',
    hint: 'მიუვა ყველას, ვისაც ამ დროს აქ ჯავშანი, მატჩი, ვარჯიში ან ტურნირი აქვს.',
    text: 'შეტყობინება',
    placeholder: 'პარკინგი დღეს დაკეტილია',
    send_one: 'გაგზავნა {{count}} ადამიანისთვის',
    send_other: 'გაგზავნა {{count}} ადამიანისთვის',
    unreachable:
      'აპი ვერ დაუკავშირდება {{recipientCount}}-დან {{unreachableCount}} ადამიანს. მიიღებთ იმ კლიენტების სიას, ვისაც უნდა დაურეკოთ.',
    recent: 'ბოლო 24 საათში გაიგზავნა: {{sentCount}} / {{limit}}',
    sent: 'შეტყობინება გაიგზავნა',
  },
} satisfies Translation<typeof english>;
