import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/slotAlerts.ts';

export default {
  slotAlerts: {
    title: 'კორტის მოლოდინი',
    newTitle: 'კორტის მოლოდინი',
    notifyMe: 'შემატყობინეთ',
    notifyForAnyClub: 'გათავისუფლებისას შემატყობინეთ',
    timeTaken: 'სასურველი დრო დაკავებულია?',
    anyClub: 'ქალაქის ნებისმიერი კლუბი',
    explanation:
      'შესაფერისი კორტის გათავისუფლებისთანავე ერთ შეტყობინებას მიიღებთ. კორტი თქვენთვის არ ინახება, ამიტომ სწრაფად დაჯავშნეთ.',
    create: 'მოლოდინის ჩართვა',
    created: 'შეგატყობინებთ, თუ კორტი გათავისუფლდება',
    delete: 'მოლოდინის წაშლა',
    deleteTitle: 'წავშალოთ ეს მოლოდინი?',
    deleteMessage: 'ამ დროს კორტის გათავისუფლების შესახებ აღარ შეგატყობინებთ.',
    emptyTitle: 'კორტს არ ელოდებით',
    emptyMessage: 'თუ ძიებამ ვერაფერი იპოვა, აირჩიეთ „შემატყობინეთ“.',
  },
  errors: {
    slot_alert_limit_reached:
      'უკვე გაქვთ {{maxAlerts}} მოლოდინი. ჯერ წაშალეთ ერთი შეტყობინებების გვერდიდან.',
    slot_alert_has_free_slot:
      'კორტი უკვე თავისუფალია: {{clubName}}, {{startsAt, dateAndTime}}. დაჯავშნეთ ან დააზუსტეთ დრო.',
    slot_alert_not_offered: 'ამ დროს კორტი ვერ გათავისუფლდება: დრო გასულია ან არ იყიდება.',
    slot_alert_window_too_short: 'დროის შუალედი თამაშზე მოკლეა. გააფართოვეთ.',
  },
  messages: {
    slotAlerts: {
      courtFreed: {
        title: 'კორტი გათავისუფლდა',
        body: '{{clubName}}, {{startsAt, dateAndTime}}, {{durationMinutes}} წთ, {{priceTetri, price}}',
      },
    },
  },
} satisfies Translation<typeof english>;
